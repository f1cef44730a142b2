import type { CompiledQuery, DatabaseConnection, Driver, QueryResult } from 'kysely';
import type pg from 'pg';

/** The column that the scoped compiler adds to RETURNING for its check. Callers never see it. */
export const SCOPE_CHECK_COLUMN = '_scope';

const MAX_PREPARED_STATEMENTS = 1000;
const MAX_PREPARED_PARAMETERS = 100;

const statementNames = new Map<string, string>();

/** Names a statement so that PostgreSQL parses and plans it once for each connection. */
function getStatementName({ sql, parameters }: CompiledQuery): string | undefined {
  const canPrepare =
    statementNames.size < MAX_PREPARED_STATEMENTS && parameters.length <= MAX_PREPARED_PARAMETERS;
  if (canPrepare && !statementNames.has(sql)) {
    statementNames.set(sql, `statement_${statementNames.size}`);
  }
  return statementNames.get(sql);
}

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
      const { rows, rowCount, fields } = await client.query({
        name: getStatementName(query),
        text: query.sql,
        values: [...query.parameters],
      });
      if (fields.at(-1)?.name === SCOPE_CHECK_COLUMN) {
        for (const row of rows) {
          delete row[SCOPE_CHECK_COLUMN];
        }
      }
      return { rows, numAffectedRows: BigInt(rowCount ?? 0) };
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
