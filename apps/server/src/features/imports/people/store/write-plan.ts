import { type Insertable, sql } from 'kysely';
import { insertRows, isAnyOf } from '../../../../db/expressions.ts';
import {
  type Database,
  SCHEMA_NAME,
  type TableName,
  type Tables,
  toSnakeCase,
} from '../../../../db/tables.ts';
import { IMPORTED_USER_FIELDS, type ImportPlan } from './plan.ts';

/** Runs at most one INSERT and one UPDATE for each table, whatever the size of the list. */
export async function writePlan(db: Database, plan: ImportPlan): Promise<void> {
  await insertAll(db, 'user', plan.users.inserted);
  await updateAll(db, 'user', plan.users.updated, IMPORTED_USER_FIELDS);
  await insertAll(db, 'class', plan.classes.inserted);
  await updateAll(db, 'class', plan.classes.updated, ['classTeacherId']);
  await insertAll(db, 'studentGroup', plan.groups.inserted);
  // Dated rows are ended first, or their successors would violate the overlap constraints.
  await updateAll(db, 'enrollment', plan.enrollments.updated, ['validTo']);
  await insertAll(db, 'enrollment', plan.enrollments.inserted);
  await updateAll(db, 'groupMember', plan.memberships.updated, ['validTo']);
  await insertAll(db, 'groupMember', plan.memberships.inserted);
  await insertAll(db, 'parentLink', plan.parentLinks.inserted);
}

async function insertAll<Table extends TableName>(
  db: Database,
  table: Table,
  rows: ReadonlySet<Insertable<Tables[Table]>>,
): Promise<void> {
  if (rows.size > 0) {
    await insertRows(db, table, [...rows]).execute();
  }
}

/** Looks each row up in one JSON object by id. A join could be quadratic under stale statistics. */
async function updateAll<Item extends { id: string }>(
  db: Database,
  table: 'user' | 'class' | 'enrollment' | 'groupMember',
  rows: ReadonlySet<Item>,
  columns: readonly (keyof Item & string)[],
): Promise<void> {
  if (rows.size === 0) {
    return;
  }
  const recordsById = Object.fromEntries(
    [...rows].map((row) => [
      row.id,
      Object.fromEntries(columns.map((column) => [toSnakeCase(column), row[column]])),
    ]),
  );
  const rowType = sql.raw(`null::${SCHEMA_NAME}.${toSnakeCase(table)}`);
  const record = sql`jsonb_populate_record(${rowType}, ${JSON.stringify(recordsById)}::jsonb -> id::text)`;
  await db
    .updateTable(table)
    .set(Object.fromEntries(columns.map((column) => [column, sql`(${record}).${sql.ref(column)}`])))
    .where(isAnyOf('id', Object.keys(recordsById)))
    .execute();
}
