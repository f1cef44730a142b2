import { getSystemDatabase } from '../../access/system-database.ts';
import type { Database } from '../../db/tables.ts';
import type { AccessClaims } from '../../http/access-token.ts';
import type { Account } from './accounts.ts';

export function getAccountById(db: Database, accountId: string): Promise<Account> {
  return getSystemDatabase(db)
    .selectFrom('account')
    .selectAll()
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow();
}

/** Also deletes the account's reset codes. */
export async function replacePasswordHash(
  transaction: Database,
  accountId: string,
  passwordHash: string,
): Promise<void> {
  const systemDb = getSystemDatabase(transaction);
  await systemDb.updateTable('account').set({ passwordHash }).where('id', '=', accountId).execute();
  await systemDb.deleteFrom('passwordReset').where('accountId', '=', accountId).execute();
}

/** Deleting a session also closes its sockets and deletes its push token. */
export async function deleteAccountSessions(db: Database, accountId: string): Promise<void> {
  await getSystemDatabase(db).deleteFrom('session').where('accountId', '=', accountId).execute();
}

/** Deletes the account's session `targetId`, or with null all of them, but never `sessionId`. */
export async function deleteOtherSessions(
  db: Database,
  { accountId, sessionId }: AccessClaims,
  targetId: string | null = null,
): Promise<void> {
  const query = getSystemDatabase(db)
    .deleteFrom('session')
    .where('accountId', '=', accountId)
    .where('id', '<>', sessionId);
  await (targetId === null ? query : query.where('id', '=', targetId)).execute();
}
