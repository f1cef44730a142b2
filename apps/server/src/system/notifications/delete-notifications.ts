import { getSystemDatabase } from '../../access/system-database.ts';
import type { Database } from '../../db/tables.ts';

export async function deleteNotificationsBefore(db: Database, cutoff: Date): Promise<void> {
  await getSystemDatabase(db).deleteFrom('notification').where('createdAt', '<', cutoff).execute();
}
