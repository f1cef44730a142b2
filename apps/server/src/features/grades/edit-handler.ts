import { createError } from '@sis/contract/errors';
import { editAssessment } from '@sis/contract/grades';
import type { Input } from '@sis/contract/route';
import { applyEdit } from '@sis/rules/edits';
import { EMPTY_MARK, pickMark } from '@sis/rules/grades';
import { sql } from 'kysely';
import { isAnyOf } from '../../db/expressions.ts';
import type { Database } from '../../db/tables.ts';
import { defineHandler } from '../../http/handler.ts';
import { announceGrades } from './announce-grades.ts';
import {
  assertDistinctStudents,
  assertValidResults,
  assertValuesAllowed,
  lockAssessment,
} from './assessments.ts';
import { type GradeResolution, reportGradeConflicts, resolveGradeEdit } from './conflicts.ts';
import { editDetails } from './edit-details.ts';
import { updateGrades } from './update-grades.ts';

type GradeEdits = Input<typeof editAssessment>['grades'];

/** An edit of a deleted grade is dropped whenever it was made. The history names who deleted it. */
async function resolveEditsOfDeletedGrades(
  db: Database,
  assessmentId: string,
  edits: GradeEdits,
): Promise<GradeResolution[]> {
  if (edits.length === 0) {
    return [];
  }
  const deletions = await db
    .selectFrom('history')
    .select(['recordId', 'studentId', 'actorId'])
    .where(
      isAnyOf(
        'studentId',
        edits.map(({ studentId }) => studentId),
      ),
    )
    .where('tableName', '=', 'grade')
    .where('newRow', 'is', null)
    .where(sql`old_row ->> 'assessment_id'`, '=', assessmentId)
    .orderBy('id', 'desc')
    .execute();
  return edits.map(({ studentId, edited }) => {
    const deletion = deletions.find((row) => row.studentId === studentId);
    if (!deletion) {
      throw createError('not_found');
    }
    return {
      isApplied: false,
      isConflict: true,
      gradeId: deletion.recordId,
      studentId,
      ownMark: edited,
      otherMark: EMPTY_MARK,
      otherAuthorId: deletion.actorId,
    };
  });
}

export const editAssessmentHandler = defineHandler(
  editAssessment,
  async ({ assessmentId, details, grades: edits }, context) => {
    const { db } = context;
    const stored = await lockAssessment(context, assessmentId);
    const { gradesByStudent } = stored;
    assertDistinctStudents(edits);
    const newValues = edits
      .filter(({ seen, edited }) => edited.value !== seen.value)
      .map(({ edited }) => edited.value);
    await assertValuesAllowed(db, newValues);

    const { assessment, conflicts } = details
      ? await editDetails(context, stored, details)
      : { assessment: stored, conflicts: [] };

    const resolutions = edits.flatMap((edit) => {
      const grade = gradesByStudent.get(edit.studentId);
      return grade
        ? resolveGradeEdit(context, grade, {
            seen: edit.seen,
            edited: applyEdit(pickMark(grade), edit),
          })
        : [];
    });
    // A lowered maximum also constrains the grades that this command leaves alone.
    const finalMarks = [...gradesByStudent.values()].map(
      (grade) =>
        resolutions.find(({ gradeId, isApplied }) => isApplied && gradeId === grade.id)?.ownMark ??
        grade,
    );
    assertValidResults(finalMarks, assessment.maxPoints);
    await updateGrades(context, resolutions);
    await announceGrades(context, {
      courseId: assessment.courseId,
      studentIds: details
        ? [...gradesByStudent.keys()]
        : resolutions.map(({ studentId }) => studentId),
      edits: resolutions,
    });

    const droppedEdits = await resolveEditsOfDeletedGrades(
      db,
      assessmentId,
      edits.filter(({ studentId }) => !gradesByStudent.has(studentId)),
    );
    const gradeConflicts = await reportGradeConflicts(context, assessment, [
      ...resolutions,
      ...droppedEdits,
    ]);
    return { conflicts: [...conflicts, ...gradeConflicts] };
  },
);
