import pg from 'pg';
import { createHandle, getHandleConfig } from './handle.ts';
import type { Database } from './tables.ts';

/** The NOTIFY statements of each open transaction. They are sent together with its COMMIT. */
const notifyStatementsByClient = new Map<pg.Pool | pg.PoolClient, string[]>();

async function commitTransaction(client: pg.PoolClient, notifyStatements: string[]): Promise<void> {
  // pg returns an array if the text has several statements.
  const results = [await client.query([...notifyStatements, 'commit'].join('; '))].flat();
  // PostgreSQL answers the COMMIT of a failed transaction with ROLLBACK and no error.
  if (results.at(-1)?.command !== 'COMMIT') {
    throw new Error('The transaction was rolled back: callback ignored a failed statement');
  }
}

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
  const notifyStatements: string[] = [];
  notifyStatementsByClient.set(client, notifyStatements);
  let isConnectionBroken = false;
  try {
    await client.query(`begin; set local app.actor_id = ${pg.escapeLiteral(config.actorId ?? '')}`);
    const result = await callback(createHandle({ ...config, client }));
    await commitTransaction(client, notifyStatements);
    return result;
  } catch (error) {
    await client.query('rollback').catch(() => {
      isConnectionBroken = true;
    });
    throw error;
  } finally {
    notifyStatementsByClient.delete(client);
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
  const pendingStatements = notifyStatementsByClient.get(client);
  if (pendingStatements) {
    pendingStatements.push(statement);
  } else {
    await client.query(statement);
  }
}
