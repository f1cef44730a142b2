import { createSafetyError } from '@sis/contract/accounts-safety';
import { DAY_MS, MINUTE_MS } from '@sis/rules/durations';
import type { Selectable } from 'kysely';
import { getSystemDatabase } from '../../access/system-database.ts';
import type { Database, Tables } from '../../db/tables.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { type Account, lockUnchangedAccount } from './accounts.ts';
import { findAuthenticator } from './authenticators.ts';

export type Session = Selectable<Tables['session']>;

const OWN_DEVICE_LIMITS = { idleMs: 90 * DAY_MS, absoluteMs: 365 * DAY_MS };
const SHARED_DEVICE_LIMITS = { idleMs: 30 * MINUTE_MS, absoluteMs: DAY_MS / 2 };

function computeExpiry(
  { isOwnDevice, createdAt }: Pick<Session, 'isOwnDevice' | 'createdAt'>,
  now: Date,
): Date {
  const { idleMs, absoluteMs } = isOwnDevice ? OWN_DEVICE_LIMITS : SHARED_DEVICE_LIMITS;
  return new Date(Math.min(now.getTime() + idleMs, createdAt.getTime() + absoluteMs));
}

interface SessionOptions {
  isOwnDevice: boolean;
  deviceName: string;
  hasPassedSecondFactor: boolean;
}

/** Throws if the password has changed, or an authenticator was enabled, since the caller verified them. */
export function createSession(
  db: Database,
  account: Account,
  { hasPassedSecondFactor, ...device }: SessionOptions,
  now: Date,
): Promise<Session> {
  const session = { accountId: account.id, ...device, createdAt: now };
  return runInTransaction(getSystemDatabase(db), async (transaction) => {
    await lockUnchangedAccount(transaction, account);
    if (!hasPassedSecondFactor && (await findAuthenticator(transaction, account.id))?.isConfirmed) {
      throw createSafetyError('second_factor_required');
    }
    return transaction
      .insertInto('session')
      .values({ ...session, expiresAt: computeExpiry(session, now) })
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

export async function deleteSession(db: Database, sessionId: string): Promise<void> {
  await getSystemDatabase(db).deleteFrom('session').where('id', '=', sessionId).execute();
}

/**
 * Advances a session to the generation after `presentedGeneration`. The previous generation gets
 * the same successor again, which covers a lost reply and a second tab. An older one means that
 * the token was copied, so the session ends.
 */
export function rotateSession(
  db: Database,
  sessionId: string,
  presentedGeneration: number,
  now: Date,
): Promise<Session | undefined> {
  return runInTransaction(getSystemDatabase(db), async (transaction) => {
    const session = await transaction
      .selectFrom('session')
      .selectAll()
      .where('id', '=', sessionId)
      .forUpdate()
      .executeTakeFirst();
    if (!session || session.expiresAt <= now || presentedGeneration < session.tokenGeneration - 1) {
      await deleteSession(transaction, sessionId);
      return undefined;
    }
    return transaction
      .updateTable('session')
      .set({
        tokenGeneration: presentedGeneration + 1,
        refreshedAt: now,
        expiresAt: computeExpiry(session, now),
      })
      .where('id', '=', sessionId)
      .returningAll()
      .executeTakeFirst();
  });
}
