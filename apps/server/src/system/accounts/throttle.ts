import { createAccountError } from '@sis/contract/accounts';
import { MINUTE_MS } from '@sis/rules/durations';
import { getSystemDatabase } from '../../access/system-database.ts';
import type { Database } from '../../db/tables.ts';
import { runInTransaction } from '../../db/transaction.ts';

export interface Throttle {
  key: string;
  /** The count is forgotten this long after its first attempt, or its last if `isSliding`. */
  windowMs: number;
  isSliding: boolean;
  /** How long attempt number `attemptCount` blocks the next one, at most until the window ends. */
  getDelayMs(attemptCount: number): number;
}

async function countAttempt(transaction: Database, throttle: Throttle, now: Date): Promise<void> {
  const { key } = throttle;
  // The update changes nothing; it locks and returns an existing row.
  const row = await transaction
    .insertInto('throttle')
    .values({ key, attemptCount: 0, expiresAt: now })
    .onConflict((conflict) => conflict.column('key').doUpdateSet({ key }))
    .returningAll()
    .executeTakeFirstOrThrow();
  if (row.blockedUntil && row.blockedUntil > now) {
    const minutes = Math.ceil((row.blockedUntil.getTime() - now.getTime()) / MINUTE_MS);
    throw createAccountError('too_many_attempts', { params: { count: minutes } });
  }

  const isNewWindow = row.expiresAt <= now;
  const attemptCount = isNewWindow ? 1 : row.attemptCount + 1;
  const expiresAt =
    isNewWindow || throttle.isSliding ? new Date(now.getTime() + throttle.windowMs) : row.expiresAt;
  const delayMs = throttle.getDelayMs(attemptCount);
  const blockedUntil =
    delayMs > 0 ? new Date(Math.min(now.getTime() + delayMs, expiresAt.getTime())) : null;
  await transaction
    .updateTable('throttle')
    .set({ attemptCount, blockedUntil, expiresAt })
    .where('key', '=', key)
    .execute();
}

/**
 * Counts an attempt against all of `throttles`, or throws `too_many_attempts` and counts nothing.
 * Call it before the attempt is evaluated, so that parallel attempts cannot exceed a limit.
 */
export function reserveAttempt(db: Database, throttles: Throttle[], now: Date): Promise<void> {
  return runInTransaction(getSystemDatabase(db), async (transaction) => {
    for (const throttle of throttles) {
      await countAttempt(transaction, throttle, now);
    }
  });
}

/** Takes back one attempt that `reserveAttempt` counted. */
export async function releaseAttempt(db: Database, { key }: Throttle): Promise<void> {
  await getSystemDatabase(db)
    .updateTable('throttle')
    .set((eb) => ({ attemptCount: eb('attemptCount', '-', 1), blockedUntil: null }))
    .where('key', '=', key)
    .where('attemptCount', '>', 0)
    .execute();
}

export async function resetThrottle(db: Database, { key }: Throttle): Promise<void> {
  await getSystemDatabase(db).deleteFrom('throttle').where('key', '=', key).execute();
}
