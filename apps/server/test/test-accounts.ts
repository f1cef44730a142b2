import { randomUUID } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import { getSystemDatabase } from '../src/access/system-database.ts';

export const TEST_PASSWORD = randomUUID();
const passwordHash = await hash(TEST_PASSWORD);

/** Gives `user` an account with TEST_PASSWORD, unless they have one, and returns that account. */
export async function ensureTestAccount(services, user) {
  const db = getSystemDatabase(services.db);
  const profile = await db
    .selectFrom('user')
    .selectAll()
    .where('id', '=', user.id)
    .executeTakeFirstOrThrow();
  if (profile.authId) {
    return db
      .selectFrom('account')
      .selectAll()
      .where('id', '=', profile.authId)
      .executeTakeFirstOrThrow();
  }
  const account = await db
    .insertInto('account')
    .values({ email: profile.email ?? `${user.id}@example.org`, passwordHash })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ passwordHash }))
    .returningAll()
    .executeTakeFirstOrThrow();
  const status = profile.status === 'invited' ? 'active' : profile.status;
  await db
    .updateTable('user')
    .set({ authId: account.id, status })
    .where('id', '=', user.id)
    .execute();
  return account;
}

export async function createTestSession(services, user) {
  const account = await ensureTestAccount(services, user);
  const session = await getSystemDatabase(services.db)
    .insertInto('session')
    .values({ accountId: account.id, createdAt: services.clock(), expiresAt: '2100-01-01' })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { accountId: account.id, sessionId: session.id };
}
