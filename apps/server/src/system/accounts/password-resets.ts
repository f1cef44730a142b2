import { createAccountError } from '@sis/contract/accounts';
import type { Insertable } from 'kysely';
import { getSystemDatabase } from '../../access/system-database.ts';
import type { Database, Tables } from '../../db/tables.ts';
import { runInTransaction } from '../../db/transaction.ts';
import type { Account } from './accounts.ts';

/** Returns the address to mail the code to, or undefined if the account no longer exists. */
export async function createPasswordReset(
  db: Database,
  reset: Insertable<Tables['passwordReset']>,
): Promise<string | undefined> {
  const systemDb = getSystemDatabase(db);
  const account = await systemDb
    .selectFrom('account')
    .select('email')
    .where('id', '=', reset.accountId)
    .executeTakeFirst();
  if (account) {
    await systemDb.insertInto('passwordReset').values(reset).execute();
  }
  return account?.email;
}

/** Throws `reset_code_invalid` if the code with `codeHash` is unknown, used or expired. */
export function getAccountByResetCode(db: Database, codeHash: string, now: Date): Promise<Account> {
  return getSystemDatabase(db)
    .selectFrom('passwordReset')
    .innerJoin('account', 'account.id', 'passwordReset.accountId')
    .selectAll('account')
    .where('codeHash', '=', codeHash)
    .where('expiresAt', '>', now)
    .executeTakeFirstOrThrow(() => createAccountError('reset_code_invalid'));
}

/** Replaces the password, and deletes every reset code and every session of the account. */
export function redeemPasswordReset(
  db: Database,
  {
    accountId,
    codeHash,
    passwordHash,
  }: { accountId: string; codeHash: string; passwordHash: string },
): Promise<Account> {
  return runInTransaction(getSystemDatabase(db), async (transaction) => {
    // The update comes first because its row lock serializes resets and new sessions.
    const account = await transaction
      .updateTable('account')
      .set({ passwordHash })
      .where('id', '=', accountId)
      .returningAll()
      .executeTakeFirstOrThrow();
    const deletedResets = await transaction
      .deleteFrom('passwordReset')
      .where('accountId', '=', accountId)
      .returning('codeHash')
      .execute();
    if (!deletedResets.some((reset) => reset.codeHash === codeHash)) {
      throw createAccountError('reset_code_invalid');
    }
    await transaction.deleteFrom('session').where('accountId', '=', accountId).execute();
    return account;
  });
}
