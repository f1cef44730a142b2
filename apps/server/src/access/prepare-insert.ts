import { type Insertable, sql } from 'kysely';
import { getRowType, toSnakeCaseRecords } from '../db/expressions.ts';
import type { Database, TableName, Tables } from '../db/tables.ts';
import { prepareQuery } from './prepare-query.ts';

type Values<Table extends TableName> = Insertable<Tables[Table]>;
type Column<Table extends TableName> = keyof Values<Table> & keyof Tables[Table] & string;

/** Like `insertRows`, for a hot path. The values that all rows share are sent and parsed once. */
export function prepareInsert<
  Table extends TableName,
  SharedColumn extends Column<Table>,
  RowColumn extends Column<Table>,
>(
  table: Table,
  sharedColumns: SharedColumn[],
  rowColumns: RowColumn[],
): (
  db: Database,
  sharedValues: Pick<Values<Table>, SharedColumn>,
  rows: Pick<Values<Table>, RowColumn>[],
) => Promise<void> {
  const columns = [...sharedColumns, ...rowColumns];
  const insertRecords = prepareQuery((db, json: { shared: string; rows: string }) =>
    db.insertInto(table).columns(columns).expression(sql`
      select ${sql.join(columns.map((column) => sql.ref(column)))}
      from json_populate_recordset(
        json_populate_record(${getRowType(table)}, ${json.shared}), ${json.rows})`),
  );

  return async function executeInsert(db, sharedValues, rows) {
    if (rows.length > 0) {
      await insertRecords(db, {
        shared: JSON.stringify(toSnakeCaseRecords([sharedValues], sharedColumns)[0]),
        rows: JSON.stringify(toSnakeCaseRecords(rows, rowColumns)),
      });
    }
  };
}
