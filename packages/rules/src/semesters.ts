import type { IsoDate } from './dates.ts';

interface DateSpan {
  startDate: IsoDate;
  endDate: IsoDate;
}

export function findSemesterOn<Semester extends DateSpan>(
  semesters: readonly Semester[],
  date: IsoDate,
): Semester | undefined {
  return semesters.find(({ startDate, endDate }) => startDate <= date && date <= endDate);
}

/**
 * Returns the semester that screens open with: the latest that has started by `today`, else the
 * first. `semesters` must be in date order.
 */
export function findCurrentSemester<Semester extends DateSpan>(
  semesters: readonly Semester[],
  today: IsoDate,
): Semester | undefined {
  return semesters.filter(({ startDate }) => startDate <= today).at(-1) ?? semesters[0];
}
