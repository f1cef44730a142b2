import type { Conflict } from '@sis/contract/commands';
import { type Edit, listChangedKeys } from '@sis/rules/edits';
import { formatGradeValue, hasResult, type Mark, pickMark } from '@sis/rules/grades';
import { isAnyOf } from '../../db/expressions.ts';
import type { Database } from '../../db/tables.ts';
import type { ActorContext } from '../../http/handler.ts';
import { recordSupersededChanges } from '../../system/grades/superseded-changes.ts';
import type { AssessmentRow, GradeRow } from './assessments.ts';

interface Resolution {
  isApplied: boolean;
  /** True if the edit overwrites a value that its author did not see, or is itself dropped. */
  isConflict: boolean;
}

/**
 * Decides whether `edit.edited` replaces the stored row: the later made wins, and on a tie the
 * later arrival.
 */
export function resolveEdit<Fields extends object>(
  { actor, madeAt }: ActorContext,
  stored: NoInfer<Fields> & { updatedBy: string; updatedAt: Date },
  { seen, edited }: Edit<Fields>,
): Resolution {
  const overwrittenKeys = listChangedKeys<Fields>({ seen: stored, edited });
  const hasSeenStored = overwrittenKeys.every((key) => stored[key] === seen[key]);
  // madeAt includes network latency, which can invert two quick edits from one device.
  const followsOwnEdit = stored.updatedBy === actor.userId && hasSeenStored;
  const isApplied = madeAt >= stored.updatedAt || followsOwnEdit;
  return { isApplied, isConflict: overwrittenKeys.length > 0 && !(isApplied && hasSeenStored) };
}

/** In both marks, `EMPTY_MARK` stands for a deletion. */
export interface GradeResolution extends Resolution {
  gradeId: string | null;
  studentId: string;
  ownMark: Mark;
  otherMark: Mark;
  otherAuthorId: string | null;
}

export function resolveGradeEdit(
  context: ActorContext,
  stored: GradeRow,
  edit: Edit<Mark>,
): GradeResolution {
  return {
    ...resolveEdit(context, stored, edit),
    gradeId: stored.id,
    studentId: stored.studentId,
    ownMark: edit.edited,
    otherMark: pickMark(stored),
    otherAuthorId: stored.updatedBy,
  };
}

export async function getDisplayNames(
  db: Database,
  userIds: (string | null)[],
): Promise<Map<string | null, string>> {
  const users = await db
    .selectFrom('userDirectory')
    .select(['id', 'displayName'])
    .where(isAnyOf('id', userIds))
    .execute();
  return new Map(users.map(({ id, displayName }) => [id, displayName]));
}

function describeMark(mark: Mark, maxPoints: number | null): string {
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
  await recordSupersededChanges(
    context,
    conflicts
      .filter(({ isApplied }) => !isApplied)
      .map(({ gradeId, studentId, ownMark }) => ({
        tableName: 'superseded_grade',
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
