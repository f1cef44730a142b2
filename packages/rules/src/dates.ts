import { addDays as addDaysToDate } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { getISOWeek } from 'date-fns/getISOWeek';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

/** A calendar day as `YYYY-MM-DD`. Values compare correctly as strings. */
export type IsoDate = string;

/** A wall-clock time as `HH:MM`. Values compare correctly as strings. */
export type ClockTime = string;

/** As `getWeekday` numbers it. */
export const FRIDAY = 5;

export function isIsoDate(value: string): boolean {
  return /^(19|20|21)\d\d-\d\d-\d\d$/.test(value) && isValid(parseISO(value));
}

/** Returns midnight of `date` in the runtime's time zone, for date pickers and formatters. */
export function toLocalMidnight(date: IsoDate): Date {
  return parseISO(date);
}

/** The inverse of `toLocalMidnight`. For the date of an instant at a school use `getLocalTime`. */
export function toIsoDate(localDate: Date): IsoDate {
  return formatISO(localDate, { representation: 'date' });
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(addDaysToDate(parseISO(date), dayCount));
}

/** Returns `toDate - fromDate` in days. */
export function countDaysBetween(fromDate: IsoDate, toDate: IsoDate): number {
  return differenceInCalendarDays(parseISO(toDate), parseISO(fromDate));
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getWeekday(date: IsoDate): number {
  return getISODay(parseISO(date));
}

export function getWeekStart(date: IsoDate): IsoDate {
  return addDays(date, 1 - getWeekday(date));
}

export function getIsoWeekNumber(date: IsoDate): number {
  return getISOWeek(parseISO(date));
}

/** Lists every date from `fromDate` to `toDate`, both included. */
export function listDates(fromDate: IsoDate, toDate: IsoDate): IsoDate[] {
  const length = Math.max(0, countDaysBetween(fromDate, toDate) + 1);
  return Array.from({ length }, (_, index) => addDays(fromDate, index));
}

export function isWeekend(date: IsoDate): boolean {
  return getWeekday(date) > FRIDAY;
}

/** Returns the day from `startDate` to `endDate` that is nearest to `date`. */
export function clampDate(
  date: IsoDate,
  { startDate, endDate }: { startDate: IsoDate; endDate: IsoDate },
): IsoDate {
  if (date < startDate) {
    return startDate;
  }
  return date > endDate ? endDate : date;
}
