import type { ResolvedLesson } from '@sis/contract/lessons';
import { getSystemDatabase } from '../../access/system-database.ts';
import type { ActorContext } from '../../http/handler.ts';

export interface SupersededEdit {
  tableName: 'attendance' | 'lesson';
  studentId: string | null;
  /** By column name, as the history triggers write them. */
  values: Record<string, unknown>;
}

/**
 * Adds the actor's edits that lost to later ones to the history. They change no row, so no trigger
 * sees them.
 */
export async function recordSupersededEdits(
  { db, actor, madeAt }: Pick<ActorContext, 'db' | 'actor' | 'madeAt'>,
  lesson: ResolvedLesson,
  edits: SupersededEdit[],
): Promise<void> {
  if (edits.length === 0) {
    return;
  }
  const rows = edits.map(({ tableName, studentId, values }) => ({
    schoolId: actor.schoolId,
    tableName,
    studentId,
    courseId: lesson.courseId,
    actorId: actor.userId,
    newRow: JSON.stringify({
      ...values,
      entry_id: lesson.entryId,
      date: lesson.date,
      updated_by: actor.userId,
      updated_at: madeAt,
      is_superseded: true,
    }),
  }));
  await getSystemDatabase(db).insertInto('history').values(rows).execute();
}
