import { getSystemDatabase } from '../access/system-database.ts';
import { toSnakeCase } from '../db/tables.ts';
import type { ActorContext } from '../http/handler.ts';

export interface SupersededEdit {
  tableName: 'attendance' | 'lesson' | 'grade' | 'assessment';
  recordId?: string | null;
  courseId: string;
  studentId?: string;
  /** The fields that the edit would have written, and the row's key if it has no id. */
  fields: object;
}

/** Adds edits that lost a conflict to the history. They alter no row, so no trigger records them. */
export async function recordSupersededEdits(
  { db, actor, madeAt }: Pick<ActorContext, 'db' | 'actor' | 'madeAt'>,
  edits: SupersededEdit[],
): Promise<void> {
  if (edits.length === 0) {
    return;
  }
  const rows = edits.map(({ fields, ...keys }) => {
    const columns = Object.entries({ ...fields, updatedBy: actor.userId, updatedAt: madeAt });
    const newRow = Object.fromEntries(columns.map(([name, value]) => [toSnakeCase(name), value]));
    return {
      ...keys,
      schoolId: actor.schoolId,
      actorId: actor.userId,
      newRow: JSON.stringify(newRow),
      isSuperseded: true,
    };
  });
  await getSystemDatabase(db).insertInto('history').values(rows).execute();
}
