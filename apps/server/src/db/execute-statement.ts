import type { CompiledQuery, QueryResult } from 'kysely';
import pg from 'pg';
import type { QueryClient } from './open-transaction.ts';

/** The column that the scoped compiler adds to RETURNING for its check. Callers never see it. */
export const SCOPE_CHECK_COLUMN = '_scope';

const MAX_PREPARED_STATEMENTS = 2000;
const MAX_PREPARED_PARAMETERS = 100;
const JSON_TYPE_IDS: number[] = [pg.types.builtins.JSON, pg.types.builtins.JSONB];

type Statement = Pick<CompiledQuery, 'sql' | 'parameters'>;

const statementNames = new Map<string, string>();

/** Names a statement so that PostgreSQL parses and plans it once for each connection. */
function getStatementName({ sql, parameters }: Statement): string | undefined {
  const canPrepare =
    statementNames.size < MAX_PREPARED_STATEMENTS && parameters.length <= MAX_PREPARED_PARAMETERS;
  if (canPrepare && !statementNames.has(sql)) {
    statementNames.set(sql, `statement_${statementNames.size}`);
  }
  return statementNames.get(sql);
}

/** Only the names of columns contain an underscore, so this stays small. */
const camelCaseNames = new Map<string, string>();

function toCamelCase(name: string): string {
  if (!name.includes('_')) {
    return name;
  }
  let camelCaseName = camelCaseNames.get(name);
  if (!camelCaseName) {
    camelCaseName = name.replace(/(?<=.)_+(.)/g, (_, letter: string) => letter.toUpperCase());
    camelCaseNames.set(name, camelCaseName);
  }
  return camelCaseName;
}

function toCamelCaseKeys(value: unknown): unknown {
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  if (Array.isArray(value)) {
    return value.map(toCamelCaseKeys);
  }
  const result: Record<string, unknown> = {};
  for (const key in value) {
    result[toCamelCase(key)] = toCamelCaseKeys(Reflect.get(value, key));
  }
  return result;
}

/** Runs a compiled statement. Column names, and keys inside JSON columns, become camel case. */
export async function executeStatement<Row>(
  client: QueryClient,
  statement: Statement,
): Promise<QueryResult<Row>> {
  const result = await client.query({
    name: getStatementName(statement),
    text: statement.sql,
    values: [...statement.parameters],
    rowMode: 'array',
  });
  const columns = result.fields
    .map(({ name, dataTypeID }, index) => ({
      index,
      key: toCamelCase(name),
      isJson: JSON_TYPE_IDS.includes(dataTypeID),
    }))
    .filter(({ key }) => key !== SCOPE_CHECK_COLUMN);

  const rows = result.rows.map((values) => {
    const row: Record<string, unknown> = {};
    for (const { index, key, isJson } of columns) {
      row[key] = isJson ? toCamelCaseKeys(values[index]) : values[index];
    }
    return row as Row;
  });
  return { rows, numAffectedRows: BigInt(result.rowCount ?? 0) };
}
