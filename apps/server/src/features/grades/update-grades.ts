import type { Mark } from '@sis/rules/grades';
import { sql } from 'kysely';
import type { ActorContext } from '../../http/handler.ts';
import type { GradeResolution } from './conflicts.ts';

/** Stores the marks of the applied `resolutions` with one UPDATE. */
export async function updateGrades(
  { db, actor, madeAt }: ActorContext,
  resolutions: GradeResolution[],
): Promise<void> {
  const records = resolutions
    .filter(({ isApplied }) => isApplied)
    .map(({ gradeId, ownMark }) => ({ id: gradeId, ...ownMark }));
  if (records.length === 0) {
    return;
  }
  const edits = sql<
    Mark & { id: string }
  >`json_populate_recordset(null::sis.grade, ${JSON.stringify(records)})`;
  await db
    .updateTable('grade')
    .from(edits.as('edit'))
    .set((eb) => ({
      value: eb.ref('edit.value'),
      points: eb.ref('edit.points'),
      note: eb.ref('edit.note'),
      updatedBy: actor.userId,
      updatedAt: madeAt,
    }))
    .whereRef('grade.id', '=', 'edit.id')
    .execute();
}
