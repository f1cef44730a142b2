import type { SchoolYearPlan } from '@sis/rules/school-year-plan';
import { insertRows } from '../../db/expressions.ts';
import type { Database } from '../../db/tables.ts';

/** Stores a planned school year and returns its id. `db` may be an admin's scoped handle. */
export async function insertSchoolYear(
  db: Database,
  schoolId: string,
  { semesters, periods, freeDays, ...year }: SchoolYearPlan,
): Promise<string> {
  const { id: schoolYearId } = await db
    .insertInto('schoolYear')
    .values({ schoolId, ...year })
    .returning('id')
    .executeTakeFirstOrThrow();
  const keys = { schoolId, schoolYearId };
  await insertRows(
    db,
    'semester',
    semesters.map((semester) => ({ ...keys, ...semester })),
  ).execute();
  await insertRows(
    db,
    'period',
    periods.map((period) => ({ ...keys, ...period })),
  ).execute();
  await insertRows(
    db,
    'freeDay',
    freeDays.map((freeDay) => ({ ...keys, ...freeDay })),
  ).execute();
  return schoolYearId;
}
