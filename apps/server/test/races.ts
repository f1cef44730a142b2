import { expect } from 'vitest';
import { runInTransaction } from '../src/db/transaction.ts';

/**
 * Runs `first(transaction)` and keeps its transaction open, starts `second()` on another
 * connection, commits once `second` waits for a lock, and returns the result of `second`.
 */
export async function raceTransactions(server, first, second, db = server.db) {
  let secondResult;
  await runInTransaction(db, async (transaction) => {
    await first(transaction);
    secondResult = second();
    // The caller handles a rejection, which can arrive before the commit below returns.
    secondResult.catch(() => {});
    await waitForBlockedConnection(server);
  });
  return secondResult;
}

export function waitForBlockedConnection(server) {
  return expect.poll(() => countBlockedConnections(server), { timeout: 20_000 }).toBeGreaterThan(0);
}

async function countBlockedConnections({ database }) {
  const { rowCount } = await database.pool.query(
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
  );
  return rowCount;
}
