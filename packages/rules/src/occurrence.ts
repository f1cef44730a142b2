import {
  countDaysBetween,
  getIsoWeekNumber,
  getWeekday,
  getWeekStart,
  type IsoDate,
} from './dates.ts';

export const WEEK_PATTERNS = ['every', 'odd', 'even', 'cycle'] as const;
export type WeekPattern = (typeof WEEK_PATTERNS)[number];

export interface Validity {
  validFrom: IsoDate;
  validTo: IsoDate | null;
}

export interface Recurrence extends Validity {
  weekday: number;
  weekPattern: WeekPattern;
  /** One character a week of the cycle; `1` marks the weeks in which the lesson runs. */
  cycleMask: string | null;
  cycleStartDate: IsoDate | null;
}

export function isValidOn({ validFrom, validTo }: Validity, date: IsoDate): boolean {
  return validFrom <= date && (validTo === null || date <= validTo);
}

/** Tells whether a dated row is valid on `date` or on any later day. */
export function isValidOnOrAfter({ validFrom, validTo }: Validity, date: IsoDate): boolean {
  return validTo === null || (validTo >= date && validTo >= validFrom);
}

/** Returns 0 for week A, 1 for week B and so on. Cycles count weeks and ignore ISO week numbers. */
export function getCycleIndex(date: IsoDate, cycleStartDate: IsoDate, cycleLength: number): number {
  const weekCount = countDaysBetween(getWeekStart(cycleStartDate), getWeekStart(date)) / 7;
  return ((weekCount % cycleLength) + cycleLength) % cycleLength;
}

function matchesWeek(
  { weekPattern, cycleMask, cycleStartDate }: Recurrence,
  date: IsoDate,
): boolean {
  switch (weekPattern) {
    case 'every':
      return true;
    case 'odd':
      return getIsoWeekNumber(date) % 2 === 1;
    case 'even':
      return getIsoWeekNumber(date) % 2 === 0;
    case 'cycle':
      if (cycleMask === null || cycleStartDate === null) {
        throw new Error('weekPattern "cycle" requires cycleMask and cycleStartDate');
      }
      return cycleMask[getCycleIndex(date, cycleStartDate, cycleMask.length)] === '1';
  }
}

/** Tells whether a timetable entry falls on `date`. Free days are the caller's concern. */
export function occursOn(recurrence: Recurrence, date: IsoDate): boolean {
  return (
    isValidOn(recurrence, date) &&
    recurrence.weekday === getWeekday(date) &&
    matchesWeek(recurrence, date)
  );
}
