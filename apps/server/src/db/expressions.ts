import type { IsoDate } from '@sis/rules/dates';
import {
  type Expression,
  type Insertable,
  type InsertQueryBuilder,
  type InsertResult,
  type RawBuilder,
  sql,
} from 'kysely';
import { type Database, SCHEMA_NAME, type TableName, type Tables, toSnakeCase } from './tables.ts';

/** Tests that the dated row of `tableAlias` (validFrom, validTo) covers `date`. */
export function isRowValidOn(
  tableAlias: string,
  date: IsoDate | Expression<IsoDate>,
): RawBuilder<boolean> {
  const validFrom = sql.ref(`${tableAlias}.validFrom`);
  const validTo = sql.ref(`${tableAlias}.validTo`);
  return sql`${date}::date between ${validFrom} and coalesce(${validTo}, 'infinity')`;
}

/** Like `in`, but it accepts an empty list and its SQL text does not depend on the list's length. */
export function isAnyOf(columnReference: string, values: readonly unknown[]): RawBuilder<boolean> {
  return sql`${sql.ref(columnReference)} = any(${values})`;
}

/** A null of the row type of `table`, which tells `json_populate_record` the columns' types. */
export function getRowType(table: TableName): RawBuilder<unknown> {
  return sql.raw(`null::${SCHEMA_NAME}.${toSnakeCase(table)}`);
}

/** Picks `columns` of each row, under their SQL names. */
export function toSnakeCaseRecords(rows: readonly object[], columns: string[]): object[] {
  const columnNames = columns.map((column) => [column, toSnakeCase(column)] as const);
  return rows.map((row) =>
    Object.fromEntries(columnNames.map(([column, name]) => [name, Reflect.get(row, column)])),
  );
}

/**
 * Starts an INSERT of any number of rows, sent as one JSON parameter. Unlike `values`, it has no
 * parameter limit and is prepared once. Every row must have the keys of the first one.
 */
export function insertRows<Table extends TableName>(
  db: Database,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
): InsertQueryBuilder<Tables, Table, InsertResult> {
  const columns = Object.keys(rows[0] ?? { schoolId: null }) as (keyof Tables[Table] & string)[];
  const records = JSON.stringify(toSnakeCaseRecords(rows, columns));
  const selection = sql.join(columns.map((column) => sql.ref(column)));
  return db
    .insertInto(table)
    .columns(columns)
    .expression(
      sql`select ${selection} from json_populate_recordset(${getRowType(table)}, ${records})`,
    );
}

/** Collects the rows of a one-column `subquery` into an array. */
export function selectArray<Row>(subquery: Expression<Row>): RawBuilder<Row[keyof Row][]> {
  return sql`array${subquery}`;
}

/** Formats a column as `toISOString` does, which saves parsing a Date for each row of a response. */
export function formatInstant(columnReference: string): RawBuilder<string> {
  return sql`to_char(${sql.ref(columnReference)}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
