import type { CompiledQuery, DatabaseConnection, Driver, QueryResult } from 'kysely';
import type pg from 'pg';
import { executeStatement } from './execute-statement.ts';

function rejectTransaction(): never {
  throw new Error('db.transaction() is not supported: use runInTransaction(db, callback)');
}

/** Creates a driver that runs only the queries in `compiledQueries`, which its dialect produced. */
export function createDriver(
  client: pg.Pool | pg.PoolClient,
  compiledQueries: WeakSet<CompiledQuery>,
): Driver {
  const connection: DatabaseConnection = {
    async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
      if (!compiledQueries.has(query)) {
        throw new Error('The query was not compiled by this database handle');
      }
      return executeStatement(client, query);
    },
    streamQuery(): never {
      throw new Error('Streaming queries are not supported: read in pages');
    },
  };

  return {
    init: async () => {},
    acquireConnection: async () => connection,
    releaseConnection: async () => {},
    beginTransaction: rejectTransaction,
    commitTransaction: rejectTransaction,
    rollbackTransaction: rejectTransaction,
    destroy: async () => {},
  };
}
