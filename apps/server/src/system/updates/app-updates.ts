import type { Selectable } from 'kysely';
import { getSystemDatabase } from '../../access/system-database.ts';
import { isAnyOf } from '../../db/expressions.ts';
import type { Database, Tables } from '../../db/tables.ts';

export type AppUpdate = Selectable<Tables['appUpdate']>;

/** The binaries that an update is for. */
export type UpdateTarget = Pick<AppUpdate, 'platform' | 'runtimeVersion'>;

/** Lists the newest `count` updates of `target`, newest first. */
export function listLatestUpdates(
  db: Database,
  target: UpdateTarget,
  count: number,
): Promise<AppUpdate[]> {
  return getSystemDatabase(db)
    .selectFrom('appUpdate')
    .selectAll()
    .where('platform', '=', target.platform)
    .where('runtimeVersion', '=', target.runtimeVersion)
    .orderBy('createdAt', 'desc')
    .limit(count)
    .execute();
}

export async function insertUpdate(db: Database, update: AppUpdate): Promise<void> {
  await getSystemDatabase(db).insertInto('appUpdate').values(update).execute();
}

export async function deleteUpdates(db: Database, updateIds: string[]): Promise<void> {
  await getSystemDatabase(db).deleteFrom('appUpdate').where(isAnyOf('id', updateIds)).execute();
}
