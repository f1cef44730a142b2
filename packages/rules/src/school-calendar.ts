import type { ClockTime, IsoDate } from './dates.ts';

export const SCHOOL_TYPES = ['primary', 'secondary'] as const;
export type SchoolType = (typeof SCHOOL_TYPES)[number];

export interface PublicHoliday {
  name: string;
  date: IsoDate;
}

export interface PlannedFreeDay {
  name: string;
  fromDate: IsoDate;
  toDate: IsoDate;
}

export interface UsualSubject {
  name: string;
  shortCode: string;
}

/** What a country offers a school for a new school year. Names are in the country's language. */
export interface SchoolCalendar {
  /** The districts or regions that decide the spring break. */
  regions: readonly string[];
  /** Indexed by period number, so the first is period 0. */
  periodStartTimes: readonly ClockTime[];
  subjectsBySchoolType: Record<SchoolType, readonly UsualSubject[]>;
  listPublicHolidays(calendarYear: number): PublicHoliday[];
  /** Omits a break whose dates are not known for `startYear` or `region`. */
  listBreaks(startYear: number, region: string | null): PlannedFreeDay[];
}
