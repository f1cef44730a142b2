import { createAssessment } from '@sis/contract/grades';
import { announceTest, getTestColumn } from '@sis/contract/planned-tests';
import { getWeekday } from '@sis/rules/dates';
import { createAssessmentInput, createNewGrade } from './test-grades.ts';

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

/** Saves a grade as a device that has not yet seen a column for the mathematics test `key`. */
export async function gradePlannedTest(
  server,
  school,
  key,
  { student = school.jan, ...details } = {},
) {
  const teacher = server.actAs(school.mathTeacher);
  const { assessmentId, date } = await teacher.call(getTestColumn, key);
  const grades = [createNewGrade(student, '2')];
  return teacher.call(
    createAssessment,
    createAssessmentInput(school, { assessmentId, date, grades, ...details }),
  );
}

export function cancelLesson(school, course, date = TEST_TOMORROW) {
  const key = getLessonKey(school, course, date);
  return school.insertRow('timetableChange', { ...key, kind: 'cancelled' });
}

export function assignSubstitute(school, course, teacher) {
  const change = { kind: 'substitute', substituteTeacherId: teacher.id };
  return school.insertRow('timetableChange', { ...getLessonKey(school, course), ...change });
}
