import pg from 'pg';
import { SCHEMA_NAME } from '../db/tables.ts';
import type { TableSummary } from './manifest.ts';

/** Returns each table's row count and a checksum of its rows that ignores their order. */
export async function summarizeTables(client: pg.Pool | pg.PoolClient): Promise<TableSummary[]> {
  const { rows: tables } = await client.query<{ name: string }>(
    'select tablename as name from pg_tables where schemaname = $1 order by name',
    [SCHEMA_NAME],
  );
  const summaries: TableSummary[] = [];
  for (const { name } of tables) {
    const { rows } = await client.query<TableSummary>(
      `select $1::text as name, count(*) as "rowCount",
         coalesce(sum(('x' || md5(table_row::text))::bit(64)::bigint), 0)::text as checksum
       from ${SCHEMA_NAME}.${pg.escapeIdentifier(name)} as table_row`,
      [name],
    );
    summaries.push(...rows);
  }
  return summaries;
}
