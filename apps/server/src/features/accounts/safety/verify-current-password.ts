import { createAccountError } from '@sis/contract/accounts';
import type { Database } from '../../../db/tables.ts';
import { runInTransaction } from '../../../db/transaction.ts';
import type { PublicContext } from '../../../http/handler.ts';
import { getAccountById } from '../../../system/accounts/account-changes.ts';
import { type Account, lockUnchangedAccount } from '../../../system/accounts/accounts.ts';
import { reserveAttempt, resetThrottle } from '../../../system/accounts/throttle.ts';
import { runPasswordTask, verifyPassword } from '../passwords.ts';
import { getThrottle } from '../throttles.ts';

/** Returns the account if `password` is right. Its counter is apart from those of sign-in. */
export function verifyCurrentPassword(
  context: PublicContext,
  accountId: string,
  password: string,
): Promise<Account> {
  const { db, clock } = context;
  const throttle = getThrottle(context, 'passwordGuesses', `account:${accountId}`);
  return runPasswordTask(async () => {
    const account = await getAccountById(db, accountId);
    await reserveAttempt(db, [throttle], clock());
    if (!(await verifyPassword(account.passwordHash, password))) {
      throw createAccountError('wrong_account_password', { field: 'currentPassword' });
    }
    await resetThrottle(db, throttle);
    return account;
  });
}

/** Runs `callback` in a transaction that fails if the password has changed since `account` was read. */
export function runWithAccountLock<Result>(
  db: Database,
  account: Account,
  callback: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(db, async (transaction) => {
    await lockUnchangedAccount(transaction, account);
    return callback(transaction);
  });
}
