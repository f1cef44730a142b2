import { isTestOfLesson, listWeekTests, type PlannedTest } from '@sis/contract/planned-tests';
import type { TimetableOwner, TimetableWeek } from '@sis/contract/timetable';
import type { IsoDate } from '@sis/rules/dates';
import { useQuery } from '../../sync/use-query.ts';
import type { GridLesson } from '../timetable/lesson-marks.ts';

const NO_TESTS: PlannedTest[] = [];

export function useWeekTests(owner: TimetableOwner, week: IsoDate): PlannedTest[] {
  return useQuery(listWeekTests, { ...owner, week }).data?.tests ?? NO_TESTS;
}

/** What has no test keeps its identity, so that its memoised cell is not rendered again. */
export function markTestLessons(week: TimetableWeek, tests: PlannedTest[]): TimetableWeek {
  if (tests.length === 0) {
    return week;
  }
  const lessons = week.lessons.map((lesson): GridLesson =>
    tests.some((test) => isTestOfLesson(test, lesson)) ? { ...lesson, hasTest: true } : lesson,
  );
  return { ...week, lessons };
}
