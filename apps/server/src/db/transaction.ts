import pg from 'pg';
import { createHandle, getHandleConfig } from './handle.ts';
import type { Database } from './tables.ts';

/**
 * Runs `callback` in a READ COMMITTED transaction with the scope of `db`. If `db` is already in a
 * transaction, the callback joins it.
 */
export async function runInTransaction<Result>(
  db: Database,
  callback: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  const config = getHandleConfig(db);
  if (!(config.client instanceof pg.Pool)) {
    return callback(db);
  }

  const client = await config.client.connect();
  let isConnectionBroken = false;
  try {
    await client.query(`begin; set local app.actor_id = ${pg.escapeLiteral(config.actorId ?? '')}`);
    const result = await callback(createHandle({ ...config, client }));
    // PostgreSQL answers the COMMIT of a failed transaction with ROLLBACK and no error.
    const { command } = await client.query('commit');
    if (command !== 'COMMIT') {
      throw new Error('The transaction was rolled back: callback ignored a failed statement');
    }
    return result;
  } catch (error) {
    await client.query('rollback').catch(() => {
      isConnectionBroken = true;
    });
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}
