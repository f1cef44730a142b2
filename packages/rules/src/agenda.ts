import { groupBy } from './collections.ts';
import type { ClockTime, IsoDate } from './dates.ts';
import type { LocalTime } from './local-time.ts';

interface TimeSpan {
  startTime: ClockTime;
  endTime: ClockTime;
}

interface TimedLesson {
  date: IsoDate;
  period: TimeSpan;
  isCancelled: boolean;
  isAdded: boolean;
}

export interface SchoolDay<Lesson = TimedLesson> {
  date: IsoDate;
  lessons: Lesson[];
  /** Null if every lesson is cancelled. */
  hours: TimeSpan | null;
  /** The hours without that date's changes. Null if every lesson is added. */
  regularHours: TimeSpan | null;
}

export type DayHeadline =
  | { kind: 'allCancelled' }
  | ({ kind: 'regularHours' } & TimeSpan)
  | {
      kind: 'startsLater' | 'startsEarlier' | 'endsEarlier' | 'endsLater' | 'ends';
      time: ClockTime;
    };

function getHours(lessons: TimedLesson[]): TimeSpan | null {
  const startTime = lessons.at(0)?.period.startTime;
  const endTime = lessons.at(-1)?.period.endTime;
  return startTime && endTime ? { startTime, endTime } : null;
}

/**
 * Returns today, if it has lessons, and the next date that has some. `lessons` are in time order,
 * and those that pass `isHeld` give a day's `hours`.
 */
export function listAgendaDays<Lesson extends TimedLesson>(
  lessons: readonly Lesson[],
  today: IsoDate,
  isHeld: (lesson: Lesson) => boolean = ({ isCancelled }) => !isCancelled,
): SchoolDay<Lesson>[] {
  const nextDate = lessons.find(({ date }) => date > today)?.date;
  const agendaLessons = lessons.filter(({ date }) => date === today || date === nextDate);
  return [...groupBy(agendaLessons, ({ date }) => date)].map(([date, dayLessons]) => ({
    date,
    lessons: dayLessons,
    hours: getHours(dayLessons.filter(isHeld)),
    regularHours: getHours(dayLessons.filter(({ isAdded }) => !isAdded)),
  }));
}

export function hasDayEnded({ date, hours, regularHours }: SchoolDay, now: LocalTime): boolean {
  const endTime = (hours ?? regularHours)?.endTime ?? '00:00';
  return date < now.date || (date === now.date && endTime <= now.time);
}

/** Picks what a family most needs to know about a day's hours. A start that has passed is left out. */
export function getDayHeadline(day: SchoolDay, now: LocalTime): DayHeadline {
  if (!day.hours) {
    return { kind: 'allCancelled' };
  }
  const { startTime, endTime } = day.hours;
  const regular = day.regularHours ?? day.hours;
  const hasStarted = day.date === now.date && startTime <= now.time;
  if (!hasStarted && startTime !== regular.startTime) {
    return {
      kind: startTime > regular.startTime ? 'startsLater' : 'startsEarlier',
      time: startTime,
    };
  }
  if (endTime !== regular.endTime) {
    return { kind: endTime < regular.endTime ? 'endsEarlier' : 'endsLater', time: endTime };
  }
  return hasStarted
    ? { kind: 'ends', time: endTime }
    : { kind: 'regularHours', startTime, endTime };
}
