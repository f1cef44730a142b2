import { getSystemDatabase } from '../../access/system-database.ts';
import { isAnyOf } from '../../db/expressions.ts';
import type { Database } from '../../db/tables.ts';
import type { NotificationContext } from './insert-notifications.ts';

/** Returns the ids of the users who had such a notification. */
export async function deleteNotificationsByKey(
  { db, actor }: NotificationContext,
  dedupeKeys: readonly string[],
): Promise<string[]> {
  const rows = await getSystemDatabase(db)
    .deleteFrom('notification')
    .where('schoolId', '=', actor.schoolId)
    .where(isAnyOf('dedupeKey', dedupeKeys))
    .where('dedupeKey', 'is not', null)
    .returning('userId')
    .execute();
  return rows.map(({ userId }) => userId);
}

export async function deleteNotificationsBefore(db: Database, cutoff: Date): Promise<void> {
  await getSystemDatabase(db).deleteFrom('notification').where('createdAt', '<', cutoff).execute();
}
