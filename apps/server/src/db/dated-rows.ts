import type { IsoDate } from '@sis/rules/dates';
import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';
import type { Database } from './tables.ts';

type DatedTable = 'enrollment' | 'groupMember' | 'parentLink' | 'courseTeacher';

/** Tests that the dated row of `tableAlias` covers `date` or any later day. */
export function isRowValidSince(tableAlias: string, date: IsoDate): RawBuilder<boolean> {
  const validFrom = sql.ref(`${tableAlias}.validFrom`);
  const validTo = sql.ref(`${tableAlias}.validTo`);
  return sql`coalesce(${validTo}, 'infinity') >= greatest(${validFrom}, ${date}::date)`;
}

/** Ends the rows that meet all `conditions`, so that none covers `date` or a later day. */
export async function endRowsBefore(
  db: Database,
  table: DatedTable,
  date: IsoDate,
  conditions: Expression<SqlBool>[],
): Promise<void> {
  await db
    .updateTable(table)
    .set({ validTo: sql<IsoDate>`greatest(valid_from, ${date}::date) - 1` })
    .where(isRowValidSince(table, date))
    .where((eb) => eb.and(conditions))
    .execute();
}
