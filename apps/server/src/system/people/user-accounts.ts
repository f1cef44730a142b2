import type { Role } from '@sis/contract/route';
import { getSystemDatabase } from '../../access/system-database.ts';
import type { Database } from '../../db/tables.ts';
import { hideConversationHistory } from './hide-conversation-history.ts';

export async function getAccountEmail(db: Database, accountId: string): Promise<string> {
  const { email } = await getSystemDatabase(db)
    .selectFrom('account')
    .select('email')
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow();
  return email;
}

/** Lists the school's users who have `email` on record or sign in with it. */
export function listEmailHolders(
  db: Database,
  schoolId: string,
  email: string,
): Promise<{ id: string; role: Role; displayName: string }[]> {
  return getSystemDatabase(db)
    .selectFrom('user')
    .select(['id', 'role', 'displayName'])
    .where('schoolId', '=', schoolId)
    .where('status', '<>', 'removed')
    .where((eb) =>
      eb('email', '=', email).or(
        'authId',
        '=',
        eb.selectFrom('account').select('account.id').where('account.email', '=', email),
      ),
    )
    .execute();
}

/**
 * Unlinks `userId` from `accountId`, and deletes the account if it has no other profile. Management
 * decides who gets the profile next, so its earlier private messages are hidden from it.
 */
export async function detachUserAccount(
  db: Database,
  userId: string,
  accountId: string,
): Promise<void> {
  const systemDb = getSystemDatabase(db);
  // Serializes this with the acceptance of an invitation into the same account.
  await systemDb
    .selectFrom('account')
    .select('id')
    .where('id', '=', accountId)
    .forUpdate()
    .execute();
  const { schoolId } = await systemDb
    .updateTable('user')
    .set({ authId: null })
    .where('id', '=', userId)
    .returning('schoolId')
    .executeTakeFirstOrThrow();
  await hideConversationHistory(db, schoolId, userId);
  await systemDb
    .deleteFrom('account')
    .where('id', '=', accountId)
    .where((eb) =>
      eb.not(eb.exists(eb.selectFrom('user').select('user.id').where('authId', '=', accountId))),
    )
    .execute();
}
