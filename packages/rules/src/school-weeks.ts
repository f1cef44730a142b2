import { addDays, getWeekStart, type IsoDate, listDates } from './dates.ts';
import { findSemesterOn } from './semesters.ts';

interface SchoolCalendar {
  /** In date order. */
  semesters: readonly { startDate: IsoDate; endDate: IsoDate }[];
  freeDays: readonly { fromDate: IsoDate; toDate: IsoDate }[];
}

/** Lists Monday to Friday of the week of `date`. */
export function listWorkdays(date: IsoDate): IsoDate[] {
  const weekStart = getWeekStart(date);
  return listDates(weekStart, addDays(weekStart, 4));
}

/** Returns the Monday of the week that a timetable opens with: the next one from Saturday on. */
export function getDefaultWeekStart(today: IsoDate): IsoDate {
  return getWeekStart(addDays(today, 2));
}

export function findFreeDayOn<FreeDay extends SchoolCalendar['freeDays'][number]>(
  freeDays: readonly FreeDay[],
  date: IsoDate,
): FreeDay | undefined {
  return freeDays.find(({ fromDate, toDate }) => fromDate <= date && date <= toDate);
}

function hasSchoolDay({ semesters, freeDays }: SchoolCalendar, weekStart: IsoDate): boolean {
  return listWorkdays(weekStart).some(
    (date) => findSemesterOn(semesters, date) && !findFreeDayOn(freeDays, date),
  );
}

/**
 * Returns the Monday of the first week from `weekStart` on that has a school day. If there is
 * none, it returns that of the last week of the last semester.
 */
export function findNearestSchoolWeek(calendar: SchoolCalendar, weekStart: IsoDate): IsoDate {
  const lastWeekStart = getWeekStart(calendar.semesters.at(-1)?.endDate ?? weekStart);
  for (let candidate = weekStart; candidate < lastWeekStart; candidate = addDays(candidate, 7)) {
    if (hasSchoolDay(calendar, candidate)) {
      return candidate;
    }
  }
  return lastWeekStart;
}
