import type { ClassBookWeek } from '@sis/contract/class-book';
import type { ResolvedLesson } from '@sis/contract/lessons';
import { addDays, type IsoDate, isWeekend } from '@sis/rules/dates';
import type { LocalTime } from '@sis/rules/local-time';

export function hasLessonStarted({ date, period }: ResolvedLesson, now: LocalTime): boolean {
  return date < now.date || (date === now.date && period.startTime <= now.time);
}

function hasLessonEnded({ date, period }: ResolvedLesson, now: LocalTime): boolean {
  return date < now.date || (date === now.date && period.endTime <= now.time);
}

/** Finds the lesson in progress, or else the next one. */
export function findCurrentLesson(
  currentWeek: ClassBookWeek,
  now: LocalTime,
): ResolvedLesson | null {
  return (
    currentWeek.lessons.find((lesson) => !lesson.isCancelled && !hasLessonEnded(lesson, now)) ??
    currentWeek.nextLesson
  );
}

export function getAdjacentWeekday(date: IsoDate, direction: 1 | -1): IsoDate {
  const adjacentDate = addDays(date, direction);
  return isWeekend(adjacentDate) ? getAdjacentWeekday(adjacentDate, direction) : adjacentDate;
}

/** Returns today if it has lessons, else the next day that has some, else the last one. */
export function getInitialDate(currentWeek: ClassBookWeek, now: LocalTime): IsoDate {
  if (currentWeek.lessons.some(({ date }) => date === now.date)) {
    return now.date;
  }
  return findCurrentLesson(currentWeek, now)?.date ?? currentWeek.lastLessonDate ?? now.date;
}
