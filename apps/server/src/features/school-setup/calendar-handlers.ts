import {
  createFreeDay,
  createSetupError,
  deleteFreeDay,
  getYearCalendar,
  updateFreeDay,
} from '@sis/contract/school-setup';
import type { PlannedFreeDay } from '@sis/rules/school-calendar';
import { listUsualPeriods } from '@sis/rules/school-year-plan';
import type { Database } from '../../db/tables.ts';
import { defineHandler } from '../../http/handler.ts';
import { assertSemestersOpen } from '../timetable/guards.ts';
import { listMissingFreeDays } from './planned-free-days.ts';
import { assertWithinYear, getSchoolYear } from './school-years.ts';
import { lockSemesters } from './semesters.ts';
import { defineSetupHandler } from './setup-handler.ts';

const getYearCalendarHandler = defineHandler(getYearCalendar, async ({ schoolYearId }, { db }) => {
  const [year, school, periods, freeDays] = await Promise.all([
    getSchoolYear(db, schoolYearId),
    db.selectFrom('school').select(['country', 'region']).executeTakeFirstOrThrow(),
    db
      .selectFrom('period')
      .selectAll()
      .where('schoolYearId', '=', schoolYearId)
      .orderBy('number')
      .execute(),
    db
      .selectFrom('freeDay')
      .selectAll()
      .where('schoolYearId', '=', schoolYearId)
      .orderBy('fromDate')
      .execute(),
  ]);
  return {
    year,
    periods,
    usualPeriods: listUsualPeriods(school.country),
    freeDays,
    suggestedFreeDays: listMissingFreeDays(year, school, freeDays),
  };
});

async function assertCanBeFree(
  db: Database,
  schoolYearId: string,
  { fromDate, toDate }: PlannedFreeDay,
): Promise<void> {
  assertWithinYear(await getSchoolYear(db, schoolYearId), { fromDate, toDate });
  await lockSemesters(db, schoolYearId);
  await assertSemestersOpen(db, fromDate, toDate);
  const { count } = await db
    .selectFrom('lesson')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where((eb) => eb.between('date', fromDate, toDate))
    .executeTakeFirstOrThrow();
  if (count > 0) {
    throw createSetupError('free_day_has_lessons', { params: { count } });
  }
}

const createFreeDayHandler = defineSetupHandler(createFreeDay, async (freeDay, { db, actor }) => {
  await assertCanBeFree(db, freeDay.schoolYearId, freeDay);
  return db
    .insertInto('freeDay')
    .values({ ...freeDay, schoolId: actor.schoolId })
    .returning('id')
    .executeTakeFirstOrThrow();
});

const updateFreeDayHandler = defineSetupHandler(
  updateFreeDay,
  async ({ id, ...freeDay }, { db }) => {
    const previous = await db
      .selectFrom('freeDay')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    await assertCanBeFree(db, previous.schoolYearId, freeDay);
    await assertSemestersOpen(db, previous.fromDate, previous.toDate);
    await db.updateTable('freeDay').set(freeDay).where('id', '=', id).execute();
    return {};
  },
);

const deleteFreeDayHandler = defineSetupHandler(deleteFreeDay, async ({ id }, { db }) => {
  const deleted = await db
    .deleteFrom('freeDay')
    .where('id', '=', id)
    .returning(['fromDate', 'toDate'])
    .executeTakeFirstOrThrow();
  await assertSemestersOpen(db, deleted.fromDate, deleted.toDate);
  return {};
});

export const calendarHandlers = [
  getYearCalendarHandler,
  createFreeDayHandler,
  updateFreeDayHandler,
  deleteFreeDayHandler,
];
