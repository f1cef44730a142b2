import { getSystemDatabase } from '../../access/system-database.ts';
import type { Database } from '../../db/tables.ts';

/** Unscoped because a calendar app has no session. The feed's content is read as `userId`. */
export function findFeedByTokenHash(
  db: Database,
  tokenHash: string,
): Promise<{ userId: string; personId: string } | undefined> {
  return getSystemDatabase(db)
    .selectFrom('calendarFeed')
    .select(['userId', 'personId'])
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
}
