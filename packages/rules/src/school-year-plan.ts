import { getCountryRules } from './country-rules.ts';
import type { Country } from './country.ts';
import { czechCalendar } from './cz/school-calendar.ts';
import type { ClockTime, IsoDate } from './dates.ts';
import type { PlannedFreeDay, SchoolCalendar } from './school-calendar.ts';
import { slovakCalendar } from './sk/school-calendar.ts';
import { Temporal } from 'temporal-polyfill';

/** CZ: act 561/2004, section 26. SK: decree 223/2022, section 2. */
export const LESSON_MINUTES = 45;

const CALENDARS_BY_COUNTRY: Record<Country, SchoolCalendar> = {
  CZ: czechCalendar,
  SK: slovakCalendar,
};

export interface PlannedSemester {
  number: 1 | 2;
  name: string;
  startDate: IsoDate;
  endDate: IsoDate;
}

export interface PlannedPeriod {
  number: number;
  label: string;
  startTime: ClockTime;
  endTime: ClockTime;
}

export interface SchoolYearPlan {
  name: string;
  startDate: IsoDate;
  endDate: IsoDate;
  semesters: PlannedSemester[];
  periods: PlannedPeriod[];
  /** In date order, with no overlaps. */
  freeDays: PlannedFreeDay[];
}

export function getSchoolCalendar(country: Country): SchoolCalendar {
  return CALENDARS_BY_COUNTRY[country];
}

/** Returns the start year of a new school's first school year: in July and August, the coming one. */
export function getInitialStartYear(today: IsoDate): number {
  const year = Number(today.slice(0, 4));
  return today >= `${year}-07-01` ? year : year - 1;
}

export function addMinutes(time: ClockTime, minutes: number): ClockTime {
  return Temporal.PlainTime.from(time).add({ minutes }).toString({ smallestUnit: 'minute' });
}

export function listUsualPeriods(country: Country): PlannedPeriod[] {
  return getSchoolCalendar(country).periodStartTimes.map((startTime, number) => ({
    number,
    label: String(number),
    startTime,
    endTime: addMinutes(startTime, LESSON_MINUTES),
  }));
}

function listFreeDays(
  calendar: SchoolCalendar,
  startYear: number,
  region: string | null,
): PlannedFreeDay[] {
  const breaks = calendar.listBreaks(startYear, region);
  const holidays = [startYear, startYear + 1]
    .flatMap((year) => calendar.listPublicHolidays(year))
    .filter(({ date }) => `${startYear}-09-01` <= date && date <= `${startYear + 1}-08-31`)
    .filter(
      ({ date }) => !breaks.some(({ fromDate, toDate }) => fromDate <= date && date <= toDate),
    )
    .map(({ name, date }) => ({ name, fromDate: date, toDate: date }));
  return [...breaks, ...holidays].sort((left, right) =>
    left.fromDate.localeCompare(right.fromDate),
  );
}

/**
 * Plans the school year that starts on 1 September of `startYear`. Semester dates are those of
 * CZ decree 16/2005, section 2, and SK decree 231/2009, section 2.
 */
export function planSchoolYear(
  country: Country,
  startYear: number,
  region: string | null,
): SchoolYearPlan {
  const endYear = startYear + 1;
  const [firstName, secondName] = getCountryRules(country).semesterNames;
  return {
    name: `${startYear}/${endYear}`,
    startDate: `${startYear}-09-01`,
    endDate: `${endYear}-08-31`,
    semesters: [
      { number: 1, name: firstName, startDate: `${startYear}-09-01`, endDate: `${endYear}-01-31` },
      { number: 2, name: secondName, startDate: `${endYear}-02-01`, endDate: `${endYear}-06-30` },
    ],
    periods: listUsualPeriods(country),
    freeDays: listFreeDays(getSchoolCalendar(country), startYear, region),
  };
}
