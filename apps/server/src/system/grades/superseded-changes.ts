import type { Actor } from '../../access/actor.ts';
import { getSystemDatabase } from '../../access/system-database.ts';
import { type Database, toSnakeCase } from '../../db/tables.ts';

export interface SupersededChange {
  tableName: 'superseded_grade' | 'superseded_assessment';
  recordId: string | null;
  courseId: string;
  studentId: string | null;
  /** The fields that the change would have written. */
  fields: object;
}

/** Adds changes that lost a conflict to the history. They alter no row, so no trigger records them. */
export async function recordSupersededChanges(
  { db, actor, madeAt }: { db: Database; actor: Actor; madeAt: Date },
  changes: SupersededChange[],
): Promise<void> {
  if (changes.length === 0) {
    return;
  }
  const rows = changes.map(({ fields, ...keys }) => {
    const columns = Object.entries({ ...fields, updatedBy: actor.userId, updatedAt: madeAt });
    const newRow = Object.fromEntries(columns.map(([name, value]) => [toSnakeCase(name), value]));
    return {
      ...keys,
      schoolId: actor.schoolId,
      actorId: actor.userId,
      newRow: JSON.stringify(newRow),
    };
  });
  await getSystemDatabase(db).insertInto('history').values(rows).execute();
}
