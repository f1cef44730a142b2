import { createAccountError } from '@sis/contract/accounts';
import type { Role } from '@sis/contract/route';
import type { Selectable } from 'kysely';
import { getSystemDatabase } from '../../access/system-database.ts';
import type { Database, Tables } from '../../db/tables.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { type Account, lockUnchangedAccount } from './accounts.ts';

interface PendingInvitation extends Selectable<Tables['invitation']> {
  codeHash: string;
  displayName: string;
  schoolName: string;
}

/** Throws the reason if the code with `codeHash` cannot be used. */
export async function getPendingInvitation(
  db: Database,
  codeHash: string,
  now: Date,
): Promise<PendingInvitation> {
  const invitation = await getSystemDatabase(db)
    .selectFrom('invitationCode')
    .innerJoin('invitation', (join) =>
      join
        .onRef('invitation.schoolId', '=', 'invitationCode.schoolId')
        .onRef('invitation.id', '=', 'invitationCode.invitationId'),
    )
    .innerJoin('user', 'user.id', 'invitation.userId')
    .innerJoin('school', 'school.id', 'invitation.schoolId')
    .selectAll('invitation')
    .select(['codeHash', 'displayName', 'school.name as schoolName'])
    .where('codeHash', '=', codeHash)
    .executeTakeFirstOrThrow(() => createAccountError('invitation_not_found'));
  if (invitation.usedAt) {
    throw createAccountError('invitation_used');
  }
  if (invitation.revokedAt) {
    throw createAccountError('invitation_revoked');
  }
  if (invitation.expiresAt <= now) {
    throw createAccountError('invitation_expired');
  }
  return invitation;
}

/** A student never shares an account with another profile, even a suspended one. */
export async function assertCanJoinAccount(
  db: Database,
  account: Account,
  role: Role,
): Promise<void> {
  const profiles = await getSystemDatabase(db)
    .selectFrom('user')
    .select('role')
    .where('authId', '=', account.id)
    .where('status', '<>', 'removed')
    .execute();
  if (profiles.some((profile) => role === 'student' || profile.role === 'student')) {
    throw createAccountError('account_not_shareable');
  }
}

async function prepareExistingAccount(
  transaction: Database,
  account: Account,
  role: Role,
): Promise<Account> {
  await lockUnchangedAccount(transaction, account);
  await assertCanJoinAccount(transaction, account, role);
  // A student who has left one school keeps their address at the next, or later as a parent.
  await transaction
    .updateTable('user')
    .set({ authId: null })
    .where('authId', '=', account.id)
    .where('status', '=', 'removed')
    .$if(role !== 'student', (query) => query.where('role', '=', 'student'))
    .execute();
  return account;
}

function createAccount(transaction: Database, values: Omit<Account, 'id'>): Promise<Account> {
  return transaction
    .insertInto('account')
    .values(values)
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => createAccountError('account_just_created'));
}

/**
 * Marks `invitation` as used and links its user to an account, which it returns: an existing one
 * whose password the caller has verified, or a new one.
 */
export function redeemInvitation(
  db: Database,
  { schoolId, id, userId, email, role, codeHash }: PendingInvitation,
  credentials: { verifiedAccount: Account } | { newPasswordHash: string },
  now: Date,
): Promise<Account> {
  return runInTransaction(getSystemDatabase(db), async (transaction) => {
    // User before invitation is also the lock order of inviteUsers and of an address change.
    await transaction
      .selectFrom('user')
      .select('id')
      .where('id', '=', userId)
      .forNoKeyUpdate()
      .execute();
    await transaction
      .selectFrom('invitation')
      .select('id')
      .where((eb) => eb.and({ schoolId, id }))
      .forNoKeyUpdate()
      .execute();
    await getPendingInvitation(transaction, codeHash, now);

    const account =
      'verifiedAccount' in credentials
        ? await prepareExistingAccount(transaction, credentials.verifiedAccount, role)
        : await createAccount(transaction, {
            email,
            passwordHash: credentials.newPasswordHash,
            createdAt: now,
          });
    await transaction
      .updateTable('invitation')
      .set({ usedAt: now })
      .where((eb) => eb.and({ schoolId, id }))
      .execute();
    await transaction
      .updateTable('user')
      .set({ authId: account.id, status: 'active' })
      .where('id', '=', userId)
      .execute();
    return account;
  });
}
