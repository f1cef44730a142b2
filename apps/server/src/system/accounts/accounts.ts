import { createAccountError, type ProfileSummary } from '@sis/contract/accounts';
import type { Language } from '@sis/contract/fields';
import type { Selectable } from 'kysely';
import { getSystemDatabase } from '../../access/system-database.ts';
import type { Database, Tables } from '../../db/tables.ts';
import { needsAuthenticator } from './authenticators.ts';

export type Account = Selectable<Tables['account']>;

export function findAccountByEmail(db: Database, email: string): Promise<Account | undefined> {
  return getSystemDatabase(db)
    .selectFrom('account')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();
}

export function listProfiles(db: Database, accountId: string): Promise<ProfileSummary[]> {
  return getSystemDatabase(db)
    .selectFrom('user')
    .innerJoin('school', 'school.id', 'user.schoolId')
    .select(['user.id', 'user.role', 'user.displayName', 'school.name as schoolName'])
    .select(needsAuthenticator('user').as('needsAuthenticator'))
    .where('user.authId', '=', accountId)
    .where('user.status', '<>', 'removed')
    .where('user.suspendedAt', 'is', null)
    .orderBy('user.role')
    .orderBy('school.name')
    .execute();
}

/**
 * Locks `account` until `transaction` ends, and throws if its password has changed since it was
 * read. Without this, a password verified just before a reset would start a session after it.
 */
export async function lockUnchangedAccount(transaction: Database, account: Account): Promise<void> {
  await getSystemDatabase(transaction)
    .selectFrom('account')
    .select('id')
    .where('id', '=', account.id)
    .where('passwordHash', '=', account.passwordHash)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createAccountError('invalid_credentials'));
}

export async function setProfileLanguages(
  db: Database,
  accountId: string,
  language: Language,
): Promise<void> {
  await getSystemDatabase(db)
    .updateTable('user')
    .set({ language })
    .where('authId', '=', accountId)
    .execute();
}

export async function deleteExpiredCredentials(db: Database, now: Date): Promise<void> {
  const tables = ['session', 'passwordReset', 'emailChange', 'accountNotice', 'throttle'] as const;
  for (const table of tables) {
    await getSystemDatabase(db).deleteFrom(table).where('expiresAt', '<=', now).execute();
  }
}
