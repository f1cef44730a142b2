import { isAnyOf } from '../../db/expressions.ts';
import type { Database } from '../../db/tables.ts';

/** Returns the display names by user id. */
export async function getDisplayNames(
  db: Database,
  userIds: (string | null)[],
): Promise<Map<string | null, string>> {
  const users = await db
    .selectFrom('userDirectory')
    .select(['id', 'displayName'])
    .where(isAnyOf('id', userIds))
    .execute();
  return new Map(users.map(({ id, displayName }) => [id, displayName]));
}
