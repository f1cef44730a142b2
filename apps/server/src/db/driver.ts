import type { CompiledQuery, DatabaseConnection, Driver, QueryResult } from 'kysely';
import { executeStatement } from './execute-statement.ts';
import type { QueryClient } from './open-transaction.ts';

function rejectTransaction(): never {
  throw new Error('db.transaction() is not supported: use runInTransaction(db, callback)');
}

/** Runs only the queries in `compiledQueries`. `client` manages the connections. */
export class HandleDriver implements Driver, DatabaseConnection {
  readonly beginTransaction = rejectTransaction;
  readonly commitTransaction = rejectTransaction;
  readonly rollbackTransaction = rejectTransaction;
  readonly #client: QueryClient;
  readonly #compiledQueries: WeakSet<CompiledQuery>;

  constructor(client: QueryClient, compiledQueries: WeakSet<CompiledQuery>) {
    this.#client = client;
    this.#compiledQueries = compiledQueries;
  }

  async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    if (!this.#compiledQueries.has(query)) {
      throw new Error('The query was not compiled by this database handle');
    }
    return executeStatement(this.#client, query);
  }

  streamQuery(): never {
    throw new Error('Streaming queries are not supported: read in pages');
  }

  async acquireConnection(): Promise<DatabaseConnection> {
    return this;
  }

  async releaseConnection(): Promise<void> {}

  async init(): Promise<void> {}

  async destroy(): Promise<void> {}
}
