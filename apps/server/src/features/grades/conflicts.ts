import type { Conflict } from '@sis/contract/commands';
import { type Edit, type Resolution, resolveEdit } from '@sis/rules/edits';
import { formatGradeValue, hasResult, type Mark, pickMark } from '@sis/rules/grades';
import type { ActorContext } from '../../http/handler.ts';
import { recordSupersededEdits } from '../../system/superseded-edits.ts';
import { getDisplayNames } from '../directory/display-names.ts';
import type { AssessmentRow, GradeRow } from './assessments.ts';

/** In both marks, `EMPTY_MARK` stands for a deletion. */
export interface GradeResolution extends Resolution {
  gradeId: string | null;
  studentId: string;
  ownMark: Mark;
  otherMark: Mark;
  otherAuthorId: string | null;
}

export function resolveGradeEdit(
  { actor, madeAt }: ActorContext,
  stored: GradeRow,
  edit: Edit<Mark>,
): GradeResolution {
  return {
    ...resolveEdit(stored, { ...edit, authorId: actor.userId, madeAt }),
    gradeId: stored.id,
    studentId: stored.studentId,
    ownMark: edit.edited,
    otherMark: pickMark(stored),
    otherAuthorId: stored.updatedBy,
  };
}

export function describeMark(mark: Mark, maxPoints: number | null): string {
  if (!hasResult(mark)) {
    return '—';
  }
  const points = mark.points !== null && `${mark.points}/${maxPoints ?? '—'}`;
  return [mark.value && formatGradeValue(mark.value), points, mark.note]
    .filter(Boolean)
    .join(' · ');
}

/** Writes the dropped changes among `resolutions` to the history and describes every conflict. */
export async function reportGradeConflicts(
  context: ActorContext,
  { courseId, maxPoints }: AssessmentRow,
  resolutions: GradeResolution[],
): Promise<Conflict[]> {
  const conflicts = resolutions.filter(({ isConflict }) => isConflict);
  if (conflicts.length === 0) {
    return [];
  }
  await recordSupersededEdits(
    context,
    conflicts
      .filter(({ isApplied }) => !isApplied)
      .map(({ gradeId, studentId, ownMark }) => ({
        tableName: 'grade',
        recordId: gradeId,
        courseId,
        studentId,
        fields: ownMark,
      })),
  );
  const names = await getDisplayNames(
    context.db,
    conflicts.flatMap(({ studentId, otherAuthorId }) => [studentId, otherAuthorId]),
  );
  return conflicts.map((conflict) => ({
    kind: 'grade',
    studentName: names.get(conflict.studentId) ?? '',
    ownValue: describeMark(conflict.ownMark, maxPoints),
    otherValue: describeMark(conflict.otherMark, maxPoints),
    otherAuthorName: names.get(conflict.otherAuthorId) ?? '',
    isOwnValueKept: conflict.isApplied,
  }));
}
