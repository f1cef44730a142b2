import {
  getClassAttendance,
  getCourseAttendance,
  getStudentAttendance,
  listAttendanceDays,
  listSubjectAttendance,
} from '@sis/contract/attendance';
import { getWeekday, listDates } from '@sis/rules/dates';
import { afterAll, beforeEach, expect, test } from 'vitest';
import {
  cancelLesson,
  getLessonKey,
  insertExcusedRange,
  transferEva,
} from '../../../test/test-class-book.ts';
import { insertAttendance } from '../../../test/test-records.ts';
import { createTestSchool } from '../../../test/test-school.ts';
import { createTestServer, TEST_TODAY } from '../../../test/test-server.ts';

const server = await createTestServer();
afterAll(() => server.close());

let school;
beforeEach(async () => {
  school = await createTestSchool(server, { unexcusedThresholdHours: 2 });
});

function insertMark(options = {}) {
  return insertAttendance(server, school, options);
}

/** Reads `route` for Eva, 7.A or its mathematics in the first semester. */
function readRoute(route, user = school.parent, input = {}) {
  return server.actAs(user).call(route, {
    studentId: school.eva.id,
    classId: school.classA.id,
    courseId: school.courses.math.id,
    semesterId: school.firstSemester.id,
    ...input,
  });
}

test('an excuse turns absences into excused hours and leaves late arrivals late', async () => {
  await insertMark({ course: 'czech' });
  await insertExcusedRange(school);
  await insertMark({ course: 'math' });
  await insertMark({ course: 'english', status: 'late' });
  await insertMark({ date: '2027-01-11' });
  const { totals, absences } = await readRoute(getStudentAttendance);
  expect(totals).toEqual({ excusedHours: 2, unexcusedHours: 1, lateCount: 1 });
  expect(absences.map(({ status }) => status)).toEqual(['excused', 'excused', 'late', 'absent']);
});

test('the threshold is reached at exactly its number of hours', async () => {
  await insertMark({ course: 'czech' });
  expect((await readRoute(getStudentAttendance)).isAtThreshold).toBe(false);
  await insertMark({ course: 'math' });
  expect((await readRoute(getStudentAttendance)).isAtThreshold).toBe(true);
});

test('totals do not cross semesters', async () => {
  await insertMark();
  await insertMark({ date: '2027-02-01' });
  expect((await readRoute(getStudentAttendance)).totals.unexcusedHours).toBe(1);
});

test('a lesson cancelled after it was recorded counts for nothing', async () => {
  await insertMark();
  await cancelLesson(school, getLessonKey(school));
  expect((await readRoute(getStudentAttendance)).totals.unexcusedHours).toBe(0);
  expect((await readRoute(listSubjectAttendance)).subjects).toEqual([]);
});

test('pages list every recorded day once, newest first', async () => {
  const dates = listDates('2026-10-01', '2026-10-27').filter((date) => getWeekday(date) <= 5);
  await Promise.all(dates.map((date) => insertMark({ date, status: 'present' })));
  const firstPage = await readRoute(listAttendanceDays);
  const lastPage = await readRoute(listAttendanceDays, school.parent, {
    beforeDate: firstPage.nextBeforeDate,
  });
  expect([...firstPage.days, ...lastPage.days].map(({ date }) => date)).toEqual(dates.reverse());
  expect(lastPage.nextBeforeDate).toBeNull();
});

test('the absence filter keeps whole days that have an absence', async () => {
  await insertMark({ date: '2027-01-11', status: 'present' });
  await insertMark({ course: 'czech', status: 'present' });
  await insertMark();
  const { days } = await readRoute(listAttendanceDays, school.parent, { isAbsenceOnly: true });
  expect(days).toMatchObject([
    { date: TEST_TODAY, lessons: [{ status: 'present' }, { status: 'absent' }] },
  ]);
});

test.each([getStudentAttendance, listAttendanceDays, listSubjectAttendance])(
  '$path is only for those who see the whole record',
  async (route) => {
    for (const user of [school.eva, school.parent, school.classTeacher, school.admin]) {
      await expect(readRoute(route, user)).resolves.toBeDefined();
    }
    for (const user of [school.jan, school.otherParent, school.mathTeacher]) {
      await expect(readRoute(route, user)).rejects.toThrow('not_found');
    }
  },
);

test("another school's admin sees no absence", async () => {
  await insertMark();
  const otherSchool = await createTestSchool(server);
  expect((await readRoute(getStudentAttendance, otherSchool.admin)).absences).toEqual([]);
  expect((await readRoute(getStudentAttendance, school.admin)).absences).toHaveLength(1);
});

test('only the class teacher sees who in the class is at the threshold', async () => {
  await insertMark({ course: 'czech' });
  await insertMark({ course: 'math' });
  expect((await readRoute(getClassAttendance, school.classTeacher)).students).toMatchObject([
    { givenName: 'Petr', isAtThreshold: false, days: [] },
    { givenName: 'Eva', isAtThreshold: true, days: [{ date: TEST_TODAY, unexcusedHours: 2 }] },
    { givenName: 'Jan', isAtThreshold: false, days: [] },
  ]);
  await expect(readRoute(getClassAttendance, school.mathTeacher)).rejects.toThrow('not_found');
});

test("a class's attendance lists the free days of that semester only", async () => {
  const christmas = { fromDate: '2026-12-23', toDate: '2027-01-03' };
  const springBreak = { fromDate: '2027-03-01', toDate: '2027-03-05' };
  for (const range of [christmas, springBreak]) {
    await school.insertRow('freeDay', {
      ...range,
      name: 'Prázdniny',
      schoolYearId: school.schoolYear.id,
    });
  }
  expect((await readRoute(getClassAttendance, school.classTeacher)).freeDays).toEqual([christmas]);
});

test('a former class teacher keeps the days in their class but gets no totals', async () => {
  await insertMark({ date: '2026-11-13' });
  await transferEva(server, school);
  await insertMark({ course: 'otherMath' });
  const { students } = await readRoute(getClassAttendance, school.classTeacher);
  expect(students[1]).toMatchObject({ totals: null, days: [{ date: '2026-11-13' }] });
});

test('a subject teacher sees the share missed in their own course only', async () => {
  await insertMark();
  await insertMark({ date: '2027-01-11', status: 'late' });
  await insertMark({ course: 'czech' });
  expect((await readRoute(getCourseAttendance, school.mathTeacher)).students).toMatchObject([
    { id: school.eva.id, recordedHours: 2, missedHours: 1 },
  ]);
  await expect(readRoute(getCourseAttendance, school.englishTeacher)).rejects.toThrow('not_found');
});
