import type { ResolvedLesson } from '@sis/contract/lessons';
import { addDays, getWeekStart, type IsoDate } from '@sis/rules/dates';
import type { ActorContext } from '../../http/handler.ts';
import { findNumberingStart } from '../../system/class-book/numbering-start.ts';
import { resolveLessons } from '../timetable/resolve-lessons.ts';
import { getClassTimetable } from '../timetable/timetable-cache.ts';

export interface CourseKey {
  courseId: string;
  /** Any class that attends the course. */
  classId: string | null;
  revisionIds: string[];
}

/** Lists the course's lessons in a date range. Those of one week come from the cache. */
export async function listCourseLessons(
  { db, actor: { schoolId } }: ActorContext,
  { courseId, classId, revisionIds }: CourseKey,
  fromDate: IsoDate,
  toDate: IsoDate,
): Promise<ResolvedLesson[]> {
  const weekStart = getWeekStart(toDate);
  if (classId === null || fromDate < weekStart) {
    return resolveLessons(db, { courseId, fromDate, toDate });
  }
  const weekKey = { schoolId, revisionIds, fromDate: weekStart, toDate: addDays(weekStart, 4) };
  const { lessons } = await getClassTimetable(db, weekKey, classId);
  return lessons.filter(
    (lesson) => lesson.courseId === courseId && lesson.date >= fromDate && lesson.date <= toDate,
  );
}

/** Unrecorded lessons count too, so that recording them later repeats no number. */
export async function proposeLessonNumber(
  context: ActorContext,
  courseKey: CourseKey,
  lesson: ResolvedLesson,
): Promise<number> {
  const start = await findNumberingStart(context, lesson);
  const courseLessons = await listCourseLessons(context, courseKey, start.date, lesson.date);
  const earlierLessons = courseLessons.filter(
    (other) =>
      !other.isCancelled &&
      (other.date > start.date || other.period.number >= start.periodNumber) &&
      (other.date < lesson.date || other.period.number < lesson.period.number),
  );
  return start.number + earlierLessons.length;
}
