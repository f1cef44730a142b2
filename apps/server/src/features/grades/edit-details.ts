import type { Conflict } from '@sis/contract/commands';
import { type AssessmentDetails, createGradeError } from '@sis/contract/grades';
import type { IsoDate } from '@sis/rules/dates';
import { applyEdit, type Edit, listChangedKeys, resolveEdit } from '@sis/rules/edits';
import type { ActorContext } from '../../http/handler.ts';
import { recordSupersededEdits } from '../../system/superseded-edits.ts';
import { getDisplayNames } from '../directory/display-names.ts';
import { listCourseRoster } from '../directory/roster.ts';
import { type AssessmentRow, getAssessmentKeys, type LockedAssessment } from './assessments.ts';

async function assertGradedStudentsAttend(
  context: ActorContext,
  { courseId, gradesByStudent }: LockedAssessment,
  date: IsoDate,
): Promise<void> {
  const roster = await listCourseRoster(context, courseId, date);
  const offRosterId = [...gradesByStudent.keys()].find(
    (studentId) => !roster.some(({ id }) => id === studentId),
  );
  if (offRosterId) {
    const names = await getDisplayNames(context.db, [offRosterId]);
    throw createGradeError('student_not_in_course', {
      field: 'date',
      params: { studentName: names.get(offRosterId) ?? '' },
    });
  }
}

/** Applies `edit` unless a later one is stored, and returns the assessment as it then stands. */
export async function editDetails(
  context: ActorContext,
  stored: LockedAssessment,
  edit: Edit<AssessmentDetails>,
): Promise<{ assessment: AssessmentRow; conflicts: Conflict[] }> {
  const { db, actor, madeAt } = context;
  const { title, type, weight, date, maxPoints } = applyEdit(stored, edit);
  const edited = { title, type, weight, date, maxPoints };
  const { isApplied, isConflict } = resolveEdit(stored, {
    seen: edit.seen,
    edited,
    authorId: actor.userId,
    madeAt,
  });

  if (isApplied) {
    const { semesterId } = await getAssessmentKeys(db, stored.courseId, date);
    if (date !== stored.date) {
      await assertGradedStudentsAttend(context, stored, date);
    }
    await db
      .updateTable('assessment')
      .set({ ...edited, semesterId, updatedBy: actor.userId, updatedAt: madeAt })
      .where('id', '=', stored.id)
      .execute();
  } else if (isConflict) {
    await recordSupersededEdits(context, [
      { tableName: 'assessment', recordId: stored.id, courseId: stored.courseId, fields: edited },
    ]);
  }

  const assessment = isApplied ? { ...stored, ...edited } : stored;
  if (!isConflict) {
    return { assessment, conflicts: [] };
  }
  const names = await getDisplayNames(db, [stored.updatedBy]);
  const conflicts = listChangedKeys<AssessmentDetails>({ seen: stored, edited }).map((field) => ({
    kind: field,
    studentName: '',
    ownValue: String(edited[field] ?? ''),
    otherValue: String(stored[field] ?? ''),
    otherAuthorName: names.get(stored.updatedBy) ?? '',
    isOwnValueKept: isApplied,
  }));
  return { assessment, conflicts };
}
