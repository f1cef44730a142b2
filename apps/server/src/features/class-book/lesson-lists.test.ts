import { getClassBookWeek, listUnrecordedLessons } from '@sis/contract/class-book';
import { afterAll, beforeEach, expect, test } from 'vitest';
import {
  cancelLesson,
  createLessonClient,
  createMark,
  getLessonKey,
} from '../../../test/test-class-book.ts';
import { insertAttendance } from '../../../test/test-records.ts';
import { createTestSchool } from '../../../test/test-school.ts';
import { createTestServer, TEST_TODAY } from '../../../test/test-server.ts';

const server = await createTestServer();
afterAll(() => server.close());

let school;
beforeEach(async () => {
  school = await createTestSchool(server);
});

function getWeek(user, owner = {}) {
  return server.actAs(user).call(getClassBookWeek, { date: TEST_TODAY, ...owner });
}

test('the week tells what is recorded', async () => {
  await createLessonClient(server, school, school.mathTeacher).save({
    topic: 'Zlomky',
    marks: [createMark(school.eva, 'absent')],
  });
  const { lessons } = await getWeek(school.mathTeacher);
  expect(lessons.map(({ record }) => record)).toEqual([
    null,
    { topic: 'Zlomky', absentCount: 1, lateCount: 0 },
    null,
    null,
    null,
  ]);
});

test('a week of holidays names the first lesson after them', async () => {
  await school.insertRow('freeDay', {
    schoolYearId: school.schoolYear.id,
    name: 'Prázdniny',
    fromDate: '2027-01-11',
    toDate: '2027-01-26',
  });
  expect(await getWeek(school.mathTeacher)).toMatchObject({
    lessons: [],
    nextLesson: { date: '2027-01-27' },
  });
});

test('with no lesson ahead, the week names the last day with lessons', async () => {
  await school.insertRow('freeDay', {
    schoolYearId: school.schoolYear.id,
    name: 'Prázdniny',
    fromDate: '2027-01-11',
    toDate: '2027-08-31',
  });
  expect(await getWeek(school.mathTeacher)).toMatchObject({
    nextLesson: null,
    lastLessonDate: '2027-01-08',
  });
});

test("a class's week is for its class teacher", async () => {
  const owner = { classId: school.classA.id };
  expect((await getWeek(school.classTeacher, owner)).lessons).toHaveLength(15);
  await expect(getWeek(school.mathTeacher, owner)).rejects.toThrow('not_found');
});

test("a colleague's week is for management", async () => {
  const owner = { teacherId: school.mathTeacher.id };
  expect((await getWeek(school.admin, owner)).lessons).toHaveLength(5);
  await expect(getWeek(school.classTeacher, owner)).rejects.toThrow('not_found');
});

test('unrecorded lessons exclude the running, recorded and cancelled ones', async () => {
  await insertAttendance(server, school, { date: '2027-01-11' });
  await cancelLesson(school, getLessonKey(school, 'math', '2027-01-08'));
  const { lessons } = await server.actAs(school.mathTeacher).call(listUnrecordedLessons);
  expect(lessons[0].date).toBe('2027-01-07');
});

test('a class teacher sees that a lesson without students is recorded', async () => {
  const group = await school.insertRow('studentGroup', {
    schoolYearId: school.schoolYear.id,
    classId: school.classA.id,
    name: 'Seminář',
  });
  await server.db
    .updateTable('courseAudience')
    .set({ groupId: group.id })
    .where('courseId', '=', school.courses.math.id)
    .execute();
  await createLessonClient(server, school, school.mathTeacher).save({ topic: 'Zlomky' });
  const { lessons } = await getWeek(school.classTeacher, { classId: school.classA.id });
  expect(lessons.flatMap(({ record }) => record?.topic ?? [])).toEqual(['Zlomky']);
});

test('a closed semester has no unrecorded lessons', async () => {
  await server.db
    .updateTable('semester')
    .set({ state: 'closed' })
    .where('id', '=', school.firstSemester.id)
    .execute();
  expect(await server.actAs(school.classTeacher).call(listUnrecordedLessons)).toEqual({
    totalCount: 0,
    lessons: [],
  });
});
