import { createError } from '@sis/contract/errors';
import { isStaffRole } from '@sis/contract/route';
import {
  getTimetableWeek,
  type TimetableOwner,
  type TimetableView,
  type TimetableWeek,
} from '@sis/contract/timetable';
import { addDays, getWeekStart } from '@sis/rules/dates';
import { type ActorContext, defineHandler } from '../../http/handler.ts';
import { loadWeekContext } from '../../system/timetable/week-context.ts';
import type { LessonFilter } from './select-occurrences.ts';
import { resolveLessons } from './resolve-lessons.ts';
import { loadStudentTimetable } from './student-timetable.ts';

const FILTER_KEYS: Record<Exclude<TimetableView, 'student'>, keyof LessonFilter> = {
  class: 'classId',
  teacher: 'teacherId',
  room: 'roomId',
};

/** The caller must have checked that the actor may see this timetable. */
export async function loadTimetable(
  { db, actor }: Pick<ActorContext, 'db' | 'actor'>,
  { view, id }: TimetableOwner,
  dateRange: Pick<LessonFilter, 'fromDate' | 'toDate'>,
): Promise<TimetableWeek> {
  if (view === 'student') {
    return loadStudentTimetable({ db, actor }, { ...dateRange, studentId: id });
  }
  const [lessons, weekContext] = await Promise.all([
    resolveLessons(db, { ...dateRange, [FILTER_KEYS[view]]: id }),
    loadWeekContext(db, { ...dateRange, schoolId: actor.schoolId }),
  ]);
  return { ...weekContext, lessons, tentativeLessons: [] };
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
