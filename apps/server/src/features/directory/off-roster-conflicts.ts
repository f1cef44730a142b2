import type { Conflict } from '@sis/contract/commands';
import type { Database } from '../../db/tables.ts';
import { getDisplayNames } from './display-names.ts';

/**
 * Describes the values that a command left out because their students are not on the roster. A
 * roster can change while the command is queued, and a refusal would lose the other students' values.
 */
export async function describeOffRosterValues(
  db: Database,
  kind: 'attendance' | 'grade',
  values: { studentId: string; ownValue: string }[],
): Promise<Conflict[]> {
  if (values.length === 0) {
    return [];
  }
  const names = await getDisplayNames(
    db,
    values.map(({ studentId }) => studentId),
  );
  return values.map(({ studentId, ownValue }) => ({
    kind,
    studentName: names.get(studentId) ?? '',
    ownValue,
    otherValue: '',
    otherAuthorName: '',
    isOwnValueKept: false,
    isOffRoster: true,
  }));
}
