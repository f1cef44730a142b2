import type { Insertable } from 'kysely';
import { insertRows } from '../../../../db/expressions.ts';
import type { Database, TableName, Tables } from '../../../../db/tables.ts';
import { updateRows } from '../../../../db/update-rows.ts';
import { IMPORTED_USER_FIELDS, type ImportPlan } from './plan.ts';

/** Runs at most one INSERT and one UPDATE for each table, whatever the size of the list. */
export async function writePlan(db: Database, plan: ImportPlan): Promise<void> {
  await insertAll(db, 'user', plan.users.inserted);
  await updateRows(db, 'user', plan.users.updated, IMPORTED_USER_FIELDS);
  await insertAll(db, 'class', plan.classes.inserted);
  await updateRows(db, 'class', plan.classes.updated, ['classTeacherId']);
  await insertAll(db, 'studentGroup', plan.groups.inserted);
  // Dated rows are ended first, or their successors would violate the overlap constraints.
  await updateRows(db, 'enrollment', plan.enrollments.updated, ['validTo']);
  await insertAll(db, 'enrollment', plan.enrollments.inserted);
  await updateRows(db, 'groupMember', plan.memberships.updated, ['validTo']);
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
