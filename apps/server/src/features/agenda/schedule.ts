import type { DateRange, Schedule } from '@sis/contract/agenda';
import type { TimetableOwner } from '@sis/contract/timetable';
import { addDays } from '@sis/rules/dates';
import type { ActorContext } from '../../http/handler.ts';
import { compareLessons } from '../timetable/resolve-lessons.ts';
import { loadTimetable } from '../timetable/week-handler.ts';

const NEXT_SCHOOL_DAY_COUNT = 3;
const FIRST_SEARCH_DAYS = 6;
/** Spans the summer holidays. */
const MAX_SEARCH_DAYS = 77;

type ReadContext = Pick<ActorContext, 'db' | 'actor'>;
type LessonSchedule = Omit<Schedule, 'tests'>;

/** Loads the lessons of `range` in time order, with a student's tentative ones among them. */
export async function loadLessons(
  context: ReadContext,
  owner: TimetableOwner,
  range: DateRange,
): Promise<LessonSchedule> {
  const { lessons, tentativeLessons, freeDays } = await loadTimetable(context, owner, range);
  const markedLessons = tentativeLessons.map((lesson) => ({ ...lesson, isTentative: true }));
  return {
    toDate: range.toDate,
    freeDays,
    lessons: [...lessons, ...markedLessons].sort(compareLessons),
  };
}

/** Loads the lessons of today and of the next few dates that have some. */
export async function loadNextSchoolDays(
  context: ReadContext,
  owner: TimetableOwner,
): Promise<LessonSchedule> {
  const { today } = context.actor;
  const loadDays = (dayCount: number): Promise<LessonSchedule> =>
    loadLessons(context, owner, { fromDate: today, toDate: addDays(today, dayCount) });
  let schedule = await loadDays(FIRST_SEARCH_DAYS);
  if (!schedule.lessons.some(({ date }) => date > today)) {
    schedule = await loadDays(MAX_SEARCH_DAYS);
  }

  const dates = [...new Set(schedule.lessons.map(({ date }) => date))];
  const toDate = dates.filter((date) => date > today)[NEXT_SCHOOL_DAY_COUNT - 1] ?? schedule.toDate;
  return {
    toDate,
    lessons: schedule.lessons.filter(({ date }) => date <= toDate),
    freeDays: schedule.freeDays.filter(({ fromDate }) => fromDate <= toDate),
  };
}
