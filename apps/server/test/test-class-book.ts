import { getClassBookLesson, saveClassBookLesson } from '@sis/contract/class-book';
import { getWeekday } from '@sis/rules/dates';
import { TEST_TODAY } from './test-server.ts';

/** `course` is a key of `school.courses`. */
export function getLessonKey(school, course = 'math', date = TEST_TODAY) {
  return { entryId: school.entries[course][getWeekday(date)].id, date };
}

/** Builds a mark that its author set while they saw `seenStatus`, or no recorded mark. */
export function createMark(student, status, seenStatus?) {
  const seen = seenStatus ? { status: seenStatus, lateMinutes: null } : null;
  return { studentId: student.id, status, lateMinutes: null, seen };
}

/** Opens and saves one lesson of 7.A as `user`. Students without a mark default to present. */
export function createLessonClient(server, school, user, key = getLessonKey(school)) {
  const client = server.actAs(user);
  const defaultPresentIds = [school.eva.id, school.jan.id, school.petr.id];
  const open = () => client.call(getClassBookLesson, key);
  return {
    open,
    getStudent: async (student) => (await open()).students.find(({ id }) => id === student.id),
    save: (input = {}, headers = {}) =>
      client.call(
        saveClassBookLesson,
        { ...key, marks: [], defaultPresentIds, defaultAbsentIds: [], ...input },
        headers,
      ),
  };
}

export function insertExcusedRange(school, range) {
  return school.insertRow('excusedRange', {
    studentId: school.eva.id,
    semesterId: school.firstSemester.id,
    fromDate: TEST_TODAY,
    toDate: TEST_TODAY,
    ...range,
  });
}

export function cancelLesson(school, key) {
  return school.insertRow('timetableChange', { ...key, kind: 'cancelled' });
}

/** Moves `school.eva` from 7.A to 7.B on Monday 16 November 2026. */
export async function transferEva({ db }, school) {
  const studentId = school.eva.id;
  await db
    .updateTable('enrollment')
    .set({ validTo: '2026-11-15' })
    .where('studentId', '=', studentId)
    .execute();
  await school.insertRow('enrollment', {
    studentId,
    classId: school.classB.id,
    validFrom: '2026-11-16',
  });
}
