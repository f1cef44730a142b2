import { sql } from 'kysely';
import { getSystemDatabase } from '../../access/system-database.ts';
import type { Database } from '../../db/tables.ts';

export async function deleteUnattachedFiles(
  db: Database,
  createdBefore: Date,
  now: Date,
): Promise<void> {
  await sql`select sis.delete_unattached_files(${createdBefore}, ${now})`.execute(
    getSystemDatabase(db),
  );
}

/** Forgets the files deleted before `deletedBefore` and returns their storage keys. */
export async function takeExpiredStorageKeys(db: Database, deletedBefore: Date): Promise<string[]> {
  const rows = await getSystemDatabase(db)
    .deleteFrom('deletedFile')
    .where('deletedAt', '<', deletedBefore)
    .returning('storageKey')
    .execute();
  return rows.map(({ storageKey }) => storageKey);
}
