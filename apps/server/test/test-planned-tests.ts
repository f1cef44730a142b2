import { announceTest } from '@sis/contract/planned-tests';
import { getWeekday } from '@sis/rules/dates';

export const TEST_TOMORROW = '2027-01-13';
export const TEST_DETAILS = { title: 'Zlomky', description: '', type: 'test', weight: 6 };

/** `course` is a key of `school.courses`. */
export function getLessonKey(school, course, date = TEST_TOMORROW) {
  return { entryId: school.entries[course][getWeekday(date)].id, date };
}

/** Announces a test as the admin, and returns `{ testId }`. */
export function createPlannedTest(server, school, { course = 'math', date, ...details } = {}) {
  return server
    .actAs(school.admin)
    .call(announceTest, { ...TEST_DETAILS, ...getLessonKey(school, course, date), ...details });
}

export function cancelLesson(school, course, date = TEST_TOMORROW) {
  const key = getLessonKey(school, course, date);
  return school.insertRow('timetableChange', { ...key, kind: 'cancelled' });
}

export function assignSubstitute(school, course, teacher) {
  const change = { kind: 'substitute', substituteTeacherId: teacher.id };
  return school.insertRow('timetableChange', { ...getLessonKey(school, course), ...change });
}
