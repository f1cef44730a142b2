import type { LessonDetail } from '@sis/contract/timetable';
import { addDays, getWeekStart, type IsoDate } from '@sis/rules/dates';
import { useToday } from '../../../shell/school-time.ts';

/**
 * A permanent change starts on a Monday where it can, so that a new weekday neither doubles nor
 * skips a week's lesson. It never starts on a recorded lesson, or in the past for a coming one.
 */
export function useDefaultChangeDate({ lesson, record }: LessonDetail): IsoDate {
  const today = useToday();
  const weekStart = getWeekStart(lesson.date);
  if (record) {
    return addDays(weekStart, 7);
  }
  return weekStart < today && today <= lesson.date ? today : weekStart;
}
