import { getSystemDatabase } from '../../access/system-database.ts';
import { isAnyOf } from '../../db/expressions.ts';
import type { Database } from '../../db/tables.ts';

/** Lists the profiles that each of `sessionIds` can still act as. */
export function listLiveProfiles(
  db: Database,
  sessionIds: string[],
  now: Date,
): Promise<{ sessionId: string; userId: string }[]> {
  return getSystemDatabase(db)
    .selectFrom('session')
    .innerJoin('user', 'user.authId', 'session.accountId')
    .select(['session.id as sessionId', 'user.id as userId'])
    .where(isAnyOf('session.id', sessionIds))
    .where('session.expiresAt', '>', now)
    .where('user.status', '<>', 'removed')
    .execute();
}
