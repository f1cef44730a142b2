import { isTestOfLesson, listWeekTests, type PlannedTest } from '@sis/contract/planned-tests';
import type { TimetableOwner, TimetableWeek } from '@sis/contract/timetable';
import type { IsoDate } from '@sis/rules/dates';
import { useQuery } from '../../sync/use-query.ts';
import type { GridLesson } from '../timetable/lesson-marks.ts';

export function useWeekTests(owner: TimetableOwner, week: IsoDate): PlannedTest[] {
  return useQuery(listWeekTests, { ...owner, week }).data?.tests ?? [];
}

export function markTestLessons(week: TimetableWeek, tests: PlannedTest[]): TimetableWeek {
  const lessons: GridLesson[] = week.lessons.map((lesson) => ({
    ...lesson,
    hasTest: tests.some((test) => isTestOfLesson(test, lesson)),
  }));
  return { ...week, lessons };
}
