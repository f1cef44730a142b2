import { createError } from '@sis/contract/errors';
import type { ResolvedLesson } from '@sis/contract/lessons';
import { isStaffRole } from '@sis/contract/route';
import {
  getTimetableWeek,
  type TimetableOwner,
  type TimetableView,
  type TimetableWeek,
} from '@sis/contract/timetable';
import { groupBy } from '@sis/rules/collections';
import { addDays, getWeekStart } from '@sis/rules/dates';
import { isValidOn } from '@sis/rules/occurrence';
import type { Database } from '../../db/tables.ts';
import { type ActorContext, defineHandler } from '../../http/handler.ts';
import { type EmptyGroupCourse, loadWeekContext } from '../../system/timetable/week-context.ts';
import type { LessonFilter } from './select-occurrences.ts';
import { resolveLessons } from './resolve-lessons.ts';

const FILTER_KEYS: Record<TimetableView, keyof LessonFilter> = {
  student: 'studentId',
  class: 'classId',
  teacher: 'teacherId',
  room: 'roomId',
};

async function resolveEmptyGroupLessons(
  db: Database,
  dateRange: LessonFilter,
  courses: EmptyGroupCourse[],
): Promise<ResolvedLesson[]> {
  const lessons: ResolvedLesson[] = [];
  for (const [classId, classCourses] of groupBy(courses, (course) => course.classId)) {
    const classLessons = await resolveLessons(db, { ...dateRange, classId });
    lessons.push(
      ...classLessons.filter(({ courseId, date }) =>
        classCourses.some((course) => course.courseId === courseId && isValidOn(course, date)),
      ),
    );
  }
  return lessons;
}

function isDuringOwnLesson(lesson: ResolvedLesson, ownLessons: ResolvedLesson[]): boolean {
  return ownLessons.some(
    ({ date, period }) => date === lesson.date && period.id === lesson.period.id,
  );
}

/** The caller must have checked that the actor may see this timetable. */
export async function loadTimetable(
  { db, actor }: Pick<ActorContext, 'db' | 'actor'>,
  { view, id }: TimetableOwner,
  dateRange: Pick<LessonFilter, 'fromDate' | 'toDate'>,
): Promise<TimetableWeek> {
  const [lessons, { emptyGroupCourses, ...calendar }] = await Promise.all([
    resolveLessons(db, { ...dateRange, [FILTER_KEYS[view]]: id }),
    loadWeekContext(db, {
      ...dateRange,
      schoolId: actor.schoolId,
      studentId: view === 'student' ? id : null,
    }),
  ]);
  const emptyGroupLessons = await resolveEmptyGroupLessons(db, dateRange, emptyGroupCourses);
  const tentativeLessons = emptyGroupLessons.filter(
    (lesson) => !isDuringOwnLesson(lesson, lessons),
  );
  return { ...calendar, lessons, tentativeLessons };
}

export const getTimetableWeekHandler = defineHandler(
  getTimetableWeek,
  async ({ week, view, id }, { db, actor }) => {
    const isOwnStudent = view === 'student' && actor.studentIds.includes(id);
    if (!isOwnStudent && !isStaffRole(actor.role)) {
      throw createError('not_found');
    }
    const fromDate = getWeekStart(week);
    return loadTimetable({ db, actor }, { view, id }, { fromDate, toDate: addDays(fromDate, 4) });
  },
);
