import type { TimetableFormat } from '@sis/contract/imports';
import type { ClockTime } from '@sis/rules/dates';
import { listUnique } from './collections.ts';
import type { SourceTimetable } from './source-timetable.ts';

export interface InspectedLesson {
  classes: string[];
  /** Empty for whole classes. */
  groups: string[];
  /** The position of the day in the school's week. */
  weekday: number;
  /** The file's key of the period, which need not be its label. */
  period: number;
  start: ClockTime | null;
  subject: string;
  teachers: string[];
  rooms: string[];
}

export interface InspectedTimetable {
  format: TimetableFormat;
  warnings: string[];
  lessons: InspectedLesson[];
}

/** Lists every placed lesson in the file's own terms, including those that an import leaves out. */
export function inspectTimetable({
  format,
  periods,
  lessons,
  warnings,
}: SourceTimetable): InspectedTimetable {
  const startTimes = new Map(periods.map(({ key, times }) => [key, times?.startTime]));
  return {
    format,
    warnings: warnings.map(({ message }) => message),
    lessons: lessons.map((lesson) => ({
      classes: listUnique(lesson.audiences.map(({ className }) => className)),
      groups: listUnique(lesson.audiences.flatMap(({ group }) => group?.name ?? [])),
      weekday: lesson.dayPosition,
      period: lesson.periodKey,
      start: startTimes.get(lesson.periodKey) ?? null,
      subject: lesson.subject?.name ?? '',
      teachers: lesson.teachers.map(({ name, shortCode }) => name || shortCode),
      rooms: lesson.rooms,
    })),
  };
}
