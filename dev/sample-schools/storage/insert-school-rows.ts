import { insertRows } from '@sis/server/db/expressions';
import type { Database, TableName, Tables } from '@sis/server/db/tables';
import type { Insertable } from 'kysely';

export type InsertSchoolRows = <Table extends TableName>(
  table: Table,
  rows: Omit<Insertable<Tables[Table]>, 'schoolId'>[],
) => Promise<void>;

/** Returns a bulk insert that adds `schoolId` to each row. Rows must all have the same keys. */
export function bindSchoolInsert(db: Database, schoolId: string): InsertSchoolRows {
  return async (table, rows) => {
    const schoolRows = rows.map((row) => ({ ...row, schoolId }));
    await insertRows(db, table, schoolRows as Insertable<Tables[typeof table]>[]).execute();
  };
}
