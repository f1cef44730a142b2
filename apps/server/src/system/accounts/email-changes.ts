import { createSafetyError } from '@sis/contract/accounts-safety';
import { type Selectable, sql } from 'kysely';
import { getSystemDatabase } from '../../access/system-database.ts';
import type { Database, Tables } from '../../db/tables.ts';
import { type Account, findAccountByEmail, lockUnchangedAccount } from './accounts.ts';

type EmailChange = Selectable<Tables['emailChange']>;

/** Replaces the account's earlier request, whose code stops working. */
export async function saveEmailChange(
  db: Database,
  change: Omit<EmailChange, 'codeHash'>,
): Promise<void> {
  await getSystemDatabase(db)
    .insertInto('emailChange')
    .values(change)
    .onConflict((conflict) =>
      conflict.column('accountId').doUpdateSet({ ...change, codeHash: null }),
    )
    .execute();
}

/** Returns undefined if the request was replaced or revoked. */
export function setEmailChangeCode(
  db: Database,
  changeId: string,
  codeHash: string,
): Promise<EmailChange | undefined> {
  return getSystemDatabase(db)
    .updateTable('emailChange')
    .set({ codeHash })
    .where('id', '=', changeId)
    .returningAll()
    .executeTakeFirst();
}

/** Throws `email_code_invalid` if the code with `codeHash` is unknown, used or expired. */
export function getEmailChange(db: Database, codeHash: string, now: Date): Promise<EmailChange> {
  return getSystemDatabase(db)
    .selectFrom('emailChange')
    .selectAll()
    .where('codeHash', '=', codeHash)
    .where('expiresAt', '>', now)
    .executeTakeFirstOrThrow(() => createSafetyError('email_code_invalid'));
}

/** Locks schools, then users, then the account, in the order of changes to people and of invitations. */
async function lockProfilesAndAccount(systemDb: Database, account: Account): Promise<void> {
  const profiles = systemDb.selectFrom('user').select('schoolId').where('authId', '=', account.id);
  await systemDb
    .selectFrom('school')
    .select('id')
    .where('id', 'in', profiles)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  await profiles.orderBy('id').forNoKeyUpdate().execute();
  await lockUnchangedAccount(systemDb, account);
}

/**
 * Tells whether someone else has `email` on record and cannot share it with the account: either
 * of them is a student, or both have the same role at one school.
 */
async function hasConflictingHolder(
  systemDb: Database,
  accountId: string,
  email: string,
): Promise<boolean> {
  const { rows } = await sql`
    select from sis.user holder
    join sis.user profile on profile.auth_id = ${accountId} and profile.status <> 'removed'
    where holder.email = ${email} and holder.status <> 'removed'
      and holder.auth_id is distinct from profile.auth_id
      and ('student' in (holder.role, profile.role)
        or (holder.school_id = profile.school_id and holder.role = profile.role))`.execute(
    systemDb,
  );
  return rows.length > 0;
}

/** Moves `account`, and each of its profiles that has its address on record, to the new address. */
export async function redeemEmailChange(
  transaction: Database,
  account: Account,
  codeHash: string,
  now: Date,
): Promise<void> {
  const systemDb = getSystemDatabase(transaction);
  await lockProfilesAndAccount(systemDb, account);
  const { newEmail: email } = await getEmailChange(systemDb, codeHash, now);
  if (
    (await findAccountByEmail(systemDb, email)) ||
    (await hasConflictingHolder(systemDb, account.id, email))
  ) {
    throw createSafetyError('email_unavailable');
  }
  await systemDb.updateTable('account').set({ email }).where('id', '=', account.id).execute();
  await systemDb
    .updateTable('user')
    .set({ email })
    .where('authId', '=', account.id)
    .where('email', '=', account.email)
    .execute();
}
