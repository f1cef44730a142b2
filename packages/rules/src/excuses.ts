import type { IsoDate } from './dates.ts';

export const ADULT_AGE_YEARS = 18;

/** `fromPeriod` applies on `fromDate` and `toPeriod` on `toDate`. Null means the whole day. */
export interface ExcuseRange {
  fromDate: IsoDate;
  toDate: IsoDate;
  fromPeriod: number | null;
  toPeriod: number | null;
}

/** Adults excuse themselves: CZ act 561/2004 section 67, SK act 245/2008 section 144. */
export function isAdult(birthDate: IsoDate | null, today: IsoDate): boolean {
  const latestBirthDate = `${Number(today.slice(0, 4)) - ADULT_AGE_YEARS}${today.slice(4)}`;
  return birthDate !== null && birthDate <= latestBirthDate;
}

export function coversLesson(range: ExcuseRange, date: IsoDate, periodNumber: number): boolean {
  const hasStarted =
    date > range.fromDate || (date === range.fromDate && periodNumber >= (range.fromPeriod ?? 0));
  const hasEnded =
    date > range.toDate || (date === range.toDate && periodNumber > (range.toPeriod ?? Infinity));
  return hasStarted && !hasEnded;
}

/** Returns the part of `range` inside `semester`, which it must overlap. */
export function clipToSemester(
  range: ExcuseRange,
  semester: { startDate: IsoDate; endDate: IsoDate },
): ExcuseRange {
  const startsEarlier = range.fromDate < semester.startDate;
  const endsLater = range.toDate > semester.endDate;
  return {
    fromDate: startsEarlier ? semester.startDate : range.fromDate,
    fromPeriod: startsEarlier ? null : range.fromPeriod,
    toDate: endsLater ? semester.endDate : range.toDate,
    toPeriod: endsLater ? null : range.toPeriod,
  };
}
