import pg from 'pg';
import { createHandle, getHandleConfig } from './handle.ts';
import { OpenTransaction } from './open-transaction.ts';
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
  if (config.client instanceof OpenTransaction) {
    return callback(db);
  }

  const client = await config.client.connect();
  const transaction = new OpenTransaction(client);
  let isConnectionBroken = false;
  try {
    await transaction.begin(config.actorId);
    const result = await callback(createHandle({ ...config, client: transaction }));
    await transaction.commit();
    return result;
  } catch (error) {
    await transaction.rollback().catch(() => {
      isConnectionBroken = true;
    });
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}

/** Notifies `channel` when the transaction of `db` commits, or at once if it has none. */
export async function notifyOnCommit(
  db: Database,
  channel: string,
  payload: string,
): Promise<void> {
  const { client } = getHandleConfig(db);
  const statement = `notify ${pg.escapeIdentifier(channel)}, ${pg.escapeLiteral(payload)}`;
  if (client instanceof OpenTransaction) {
    client.deferredStatements.push(statement);
  } else {
    await client.query(statement);
  }
}
