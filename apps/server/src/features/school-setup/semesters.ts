import { createSetupError, updateSchoolYear } from '@sis/contract/school-setup';
import { addDays } from '@sis/rules/dates';
import type { Selectable } from 'kysely';
import type { Database, Tables } from '../../db/tables.ts';
import { updateRows } from '../../db/update-rows.ts';
import { assertWithinYear, getSchoolYear } from './school-years.ts';
import { defineSetupHandler } from './setup-handler.ts';

type Semester = Selectable<Tables['semester']>;

/** Waits for register writes in progress, which hold a share lock, and blocks new ones. */
export function lockSemesters(db: Database, schoolYearId: string): Promise<Semester[]> {
  return db
    .selectFrom('semester')
    .selectAll()
    .where('schoolYearId', '=', schoolYearId)
    .orderBy('number')
    .forNoKeyUpdate()
    .execute();
}

async function assertContainsRecords(
  db: Database,
  { id, number, startDate, endDate }: Semester,
): Promise<void> {
  const checks = [
    { code: 'semester_excludes_lesson', table: 'lesson', fromColumn: 'date', toColumn: 'date' },
    { code: 'semester_excludes_grade', table: 'assessment', fromColumn: 'date', toColumn: 'date' },
    {
      code: 'semester_excludes_excuse',
      table: 'excusedRange',
      fromColumn: 'fromDate',
      toColumn: 'toDate',
    },
  ] as const;
  for (const { code, table, fromColumn, toColumn } of checks) {
    const { count } = await db
      .selectFrom(table)
      .select((eb) => eb.fn.countAll<number>().as('count'))
      .where('semesterId', '=', id)
      .where((eb) => eb(fromColumn, '<', startDate).or(toColumn, '>', endDate))
      .executeTakeFirstOrThrow();
    if (count > 0) {
      throw createSetupError(code, { params: { number, count } });
    }
  }
}

export const updateSchoolYearHandler = defineSetupHandler(
  updateSchoolYear,
  async ({ schoolYearId, name, startDate, secondStartDate, endDate }, { db }) => {
    assertWithinYear(await getSchoolYear(db, schoolYearId), { startDate, endDate });
    const semesters = (await lockSemesters(db, schoolYearId)).map((semester) =>
      semester.number === 1
        ? { ...semester, startDate, endDate: addDays(secondStartDate, -1) }
        : { ...semester, startDate: secondStartDate, endDate },
    );
    await updateRows(db, 'semester', semesters, ['startDate', 'endDate']);
    for (const semester of semesters) {
      await assertContainsRecords(db, semester);
    }
    await db.updateTable('schoolYear').set({ name }).where('id', '=', schoolYearId).execute();
    return {};
  },
);
