import { runInTransaction } from '../../src/db/transaction.ts';

/**
 * Serves the requests that `callback` sends in one transaction and rolls it back, so that every
 * generated request meets the same rows. Calls must not overlap.
 */
export async function runAndRollBack({ services }, callback) {
  const { db } = services;
  const rollback = new Error('rollback');
  let result;
  try {
    await runInTransaction(db, async (transaction) => {
      services.db = transaction;
      result = await callback();
      throw rollback;
    });
  } catch (error) {
    if (error !== rollback) {
      throw error;
    }
  } finally {
    services.db = db;
  }
  return result;
}
