import { isWeekend, listDates } from '@sis/rules/dates';
import type { Database } from '@sis/server/db/tables';
import type { YearCalendar } from '../model.ts';

export async function loadCalendar(db: Database, schoolYearId: string): Promise<YearCalendar> {
  const year = await db
    .selectFrom('schoolYear')
    .select(['id', 'startDate', 'endDate'])
    .where('id', '=', schoolYearId)
    .executeTakeFirstOrThrow();
  const semesters = await db
    .selectFrom('semester')
    .select(['id', 'startDate', 'endDate'])
    .where('schoolYearId', '=', schoolYearId)
    .orderBy('number')
    .execute();
  const periods = await db
    .selectFrom('period')
    .select(['id', 'number', 'endTime'])
    .where('schoolYearId', '=', schoolYearId)
    .where('number', '>=', 1)
    .orderBy('number')
    .execute();
  const freeDays = await db
    .selectFrom('freeDay')
    .select(['fromDate', 'toDate'])
    .where('schoolYearId', '=', schoolYearId)
    .execute();

  const freeDates = new Set(
    freeDays.flatMap(({ fromDate, toDate }) => listDates(fromDate, toDate)),
  );
  const schoolDays = semesters.flatMap(({ id, startDate, endDate }) =>
    listDates(startDate, endDate)
      .filter((date) => !isWeekend(date) && !freeDates.has(date))
      .map((date) => ({ date, semesterId: id })),
  );
  return { ...year, semesters, periods, schoolDays };
}
