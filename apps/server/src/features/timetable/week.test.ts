import { getLessonDetail, getTimetableWeek } from '@sis/contract/timetable';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { insertAttendance } from '../../../test/test-records.ts';
import { createTestSchool } from '../../../test/test-school.ts';
import { createTestServer, TEST_TODAY } from '../../../test/test-server.ts';

const server = await createTestServer();
afterAll(() => server.close());

let school;
let admin;
let todaysMath;
beforeEach(async () => {
  school = await createTestSchool(server);
  admin = server.actAs(school.admin);
  todaysMath = { entryId: school.entries.math[2].id, date: TEST_TODAY };
});

function getStudentWeek(user, student, week = TEST_TODAY) {
  return server.actAs(user).call(getTimetableWeek, { week, view: 'student', id: student.id });
}

async function insertEmptyGroupLesson(periodNumber) {
  const schoolYearId = school.schoolYear.id;
  const classId = school.classA.id;
  const group = await school.insertRow('studentGroup', { schoolYearId, classId, name: 'AJ2' });
  const course = await school.insertRow('course', {
    schoolYearId,
    subjectId: school.subjects.english.id,
  });
  await school.insertRow('courseAudience', { courseId: course.id, classId, groupId: group.id });
  await school.insertRow('timetableEntry', {
    courseId: course.id,
    weekday: 2,
    periodId: school.periods[periodNumber].id,
    validFrom: '2026-09-01',
  });
}

test('a week has the bell schedule and the lessons from Monday to Friday', async () => {
  const { periods, lessons } = await getStudentWeek(school.eva, school.eva, '2027-01-17');
  expect(periods[1]).toMatchObject({ label: '2', startTime: '08:55', endTime: '09:40' });
  expect([lessons[0].date, lessons.at(-1).date]).toEqual(['2027-01-11', '2027-01-15']);
});

test('a student’s week is for their family and staff only', async () => {
  expect((await getStudentWeek(school.parent, school.eva)).lessons).toHaveLength(15);
  expect((await getStudentWeek(school.otherTeacher, school.eva)).lessons).toHaveLength(15);
  await expect(getStudentWeek(school.otherParent, school.eva)).rejects.toThrow('not_found');
  await expect(getStudentWeek(school.jan, school.eva)).rejects.toThrow('not_found');
});

test('a teacher’s week is for staff only', async () => {
  const input = { week: TEST_TODAY, view: 'teacher', id: school.mathTeacher.id };
  expect((await admin.call(getTimetableWeek, input)).lessons).toHaveLength(5);
  await expect(server.actAs(school.eva).call(getTimetableWeek, input)).rejects.toThrow('not_found');
});

test('an admin of another school gets none of a student’s lessons', async () => {
  await insertEmptyGroupLesson(4);
  const otherSchool = await createTestSchool(server);
  expect(await getStudentWeek(otherSchool.admin, school.eva)).toMatchObject({
    lessons: [],
    tentativeLessons: [],
  });
});

test('a week names its free days', async () => {
  const freeDay = { name: 'Ředitelské volno', fromDate: TEST_TODAY, toDate: TEST_TODAY };
  await school.insertRow('freeDay', { ...freeDay, schoolYearId: school.schoolYear.id });
  expect((await getStudentWeek(school.eva, school.eva)).freeDays).toEqual([freeDay]);
});

test('a week reports the cycle that the school uses', async () => {
  await server.db
    .updateTable('timetableEntry')
    .set({ weekPattern: 'cycle', cycleMask: '010', cycleStartDate: '2026-12-21' })
    .where('id', '=', todaysMath.entryId)
    .execute();
  expect((await getStudentWeek(school.eva, school.eva)).cycle).toEqual({
    startDate: '2026-12-21',
    weekCount: 3,
  });
});

test('a lesson of a group with no members is tentative for the students who are free then', async () => {
  await insertEmptyGroupLesson(3);
  expect((await getStudentWeek(school.jan, school.jan)).tentativeLessons).toMatchObject([
    { audienceName: '7.A AJ2' },
  ]);
  expect((await getStudentWeek(school.eva, school.eva)).tentativeLessons).toEqual([]);
});

test('the recorded topic is shown to the students of the course only', async () => {
  await insertAttendance(server, school);
  await server.db
    .updateTable('lesson')
    .set({ topic: 'Zlomky' })
    .where('schoolId', '=', school.id)
    .execute();
  const getRecord = async (user) =>
    (await server.actAs(user).call(getLessonDetail, todaysMath)).record;
  expect(await getRecord(school.eva)).toMatchObject({ topic: 'Zlomky' });
  expect(await getRecord(school.otherStudent)).toBeNull();
});

test('a substitute is offered the class book of that lesson and no other', async () => {
  await school.insertRow('timetableChange', {
    ...todaysMath,
    kind: 'substitute',
    substituteTeacherId: school.otherTeacher.id,
  });
  const getDetail = (date) =>
    server.actAs(school.otherTeacher).call(getLessonDetail, { ...todaysMath, date });
  expect((await getDetail(TEST_TODAY)).canKeepClassBook).toBe(true);
  expect((await getDetail('2027-01-05')).canKeepClassBook).toBe(false);
});

test('an entry has no lesson detail on another weekday', async () => {
  await expect(admin.call(getLessonDetail, { ...todaysMath, date: '2027-01-13' })).rejects.toThrow(
    'not_found',
  );
});
