import type { AccountOverview } from '@sis/contract/accounts-safety';
import { sql } from 'kysely';
import { getSystemDatabase } from '../../access/system-database.ts';
import type { Database } from '../../db/tables.ts';
import type { AccessClaims } from '../../http/access-token.ts';
import { isAuthenticatorRequired } from './authenticators.ts';

async function listDevices(
  systemDb: Database,
  { accountId, sessionId }: AccessClaims,
  now: Date,
): Promise<AccountOverview['devices']> {
  const sessions = await systemDb
    .selectFrom('session')
    .select((eb) => [
      'id',
      'deviceName',
      'createdAt',
      eb.fn.coalesce('refreshedAt', 'createdAt').as('lastUsedAt'),
    ])
    .where('accountId', '=', accountId)
    .where('expiresAt', '>', now)
    .orderBy((eb) => eb('id', '=', sessionId), 'desc')
    .orderBy('lastUsedAt', 'desc')
    .execute();
  return sessions.map(({ id, deviceName, createdAt, lastUsedAt }) => ({
    id,
    name: deviceName,
    signedInAt: createdAt.toISOString(),
    lastUsedAt: lastUsedAt.toISOString(),
    isCurrent: id === sessionId,
  }));
}

export async function readAccountOverview(
  db: Database,
  session: AccessClaims,
  now: Date,
): Promise<AccountOverview> {
  const systemDb = getSystemDatabase(db);
  const [account, devices] = await Promise.all([
    systemDb
      .selectFrom('account')
      .select([
        'email',
        sql<string | null>`(
          select new_email from sis.email_change
          where account_id = account.id and expires_at > ${now})`.as('pendingEmail'),
        sql<boolean>`exists (
          select from sis.authenticator
          where account_id = account.id and is_confirmed)`.as('hasAuthenticator'),
        sql<boolean>`exists (
          select from sis.user profile join sis.school on school.id = profile.school_id
          where profile.auth_id = account.id and profile.status <> 'removed'
            and ${isAuthenticatorRequired('profile')})`.as('isAuthenticatorRequired'),
        sql<number>`(
          select count(*)::int from sis.recovery_code
          where account_id = account.id)`.as('recoveryCodeCount'),
      ])
      .where('id', '=', session.accountId)
      .executeTakeFirstOrThrow(),
    listDevices(systemDb, session, now),
  ]);
  return { ...account, devices };
}
