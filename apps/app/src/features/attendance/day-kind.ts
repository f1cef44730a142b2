import type { ClassAttendance } from '@sis/contract/attendance';
import type { IsoDate } from '@sis/rules/dates';

/** `elapsed` is a school day up to and including today, and `upcoming` a later one. */
export type DayKind = 'elapsed' | 'upcoming' | 'free';

export function getDayKind(
  date: IsoDate,
  today: IsoDate,
  freeDays: ClassAttendance['freeDays'],
): DayKind {
  if (freeDays.some(({ fromDate, toDate }) => fromDate <= date && date <= toDate)) {
    return 'free';
  }
  return date > today ? 'upcoming' : 'elapsed';
}
