import { type Kysely, type Selectable, sql } from 'kysely';
import { isAnyOf } from './expressions.ts';
import { type Database, SCHEMA_NAME, type TableName, type Tables, toSnakeCase } from './tables.ts';

/** Sets `columns` of any number of rows, each to values of its own, in one statement. */
export async function updateRows<
  Table extends TableName,
  Column extends keyof Selectable<Tables[Table]> & string,
>(
  db: Database,
  table: Table,
  rows: Iterable<{ id: string } & Pick<Selectable<Tables[Table]>, NoInfer<Column>>>,
  columns: readonly Column[],
): Promise<void> {
  const recordsById = Object.fromEntries(
    Array.from(rows, (row) => [
      row.id,
      Object.fromEntries(columns.map((column) => [toSnakeCase(column), row[column]])),
    ]),
  );
  const rowType = sql.raw(`null::${SCHEMA_NAME}.${toSnakeCase(table)}`);
  const record = sql`jsonb_populate_record(${rowType}, ${JSON.stringify(recordsById)}::jsonb -> id::text)`;
  // Kysely cannot infer the columns of a generic table; the signature has checked them.
  await (db as unknown as Kysely<Record<string, Record<string, unknown>>>)
    .updateTable<string>(table)
    .set(Object.fromEntries(columns.map((column) => [column, sql`(${record}).${sql.ref(column)}`])))
    .where(isAnyOf('id', Object.keys(recordsById)))
    .execute();
}
