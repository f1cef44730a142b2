import { getCatchUpList, getFamilyAgenda, getTeacherAgenda } from '@sis/contract/agenda';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { createTestAssignment } from '../../../test/test-assignments.ts';
import {
  assignSubstitute,
  createPlannedTest,
  gradePlannedTest,
  TEST_TOMORROW,
} from '../../../test/test-planned-tests.ts';
import { insertAttendance, insertGrade } from '../../../test/test-records.ts';
import { createTestSchool } from '../../../test/test-school.ts';
import { createTestServer, TEST_NOW, TEST_TODAY } from '../../../test/test-server.ts';

const THURSDAY_NOON = '2027-01-14T11:00:00Z';

const server = await createTestServer();
afterAll(() => server.close());

let school;
beforeEach(async () => {
  school = await createTestSchool(server);
  server.setTime(TEST_NOW);
});

describe("a family's agenda", () => {
  async function getEvasAgenda() {
    return (await server.actAs(school.parent).call(getFamilyAgenda)).students[0];
  }

  async function listLessonDates() {
    return [...new Set((await getEvasAgenda()).lessons.map(({ date }) => date))];
  }

  test("it holds each of a parent's children with their own tests", async () => {
    await createPlannedTest(server, school);
    const { students } = await server.actAs(school.otherParent).call(getFamilyAgenda);
    const testCounts = Object.fromEntries(
      students.map(({ studentId, tests }) => [studentId, tests.length]),
    );
    expect(testCounts).toEqual({ [school.jan.id]: 1, [school.otherStudent.id]: 0 });
  });

  test('it leaves out a child whose parent link has ended', async () => {
    const parent = server.actAs(school.otherParent);
    expect((await parent.call(getFamilyAgenda)).students).toHaveLength(2);

    await server.db
      .updateTable('parentLink')
      .set({ validTo: '2027-01-11' })
      .where('studentId', '=', school.jan.id)
      .execute();

    expect((await parent.call(getFamilyAgenda)).students).toMatchObject([
      { studentId: school.otherStudent.id },
    ]);
  });

  test('on Friday it continues with Monday', async () => {
    server.setTime('2027-01-15T18:00:00Z');
    expect(await listLessonDates()).toEqual([
      '2027-01-15',
      '2027-01-18',
      '2027-01-19',
      '2027-01-20',
    ]);
  });

  test('before a long holiday it reaches the first days after it', async () => {
    await school.insertRow('freeDay', {
      schoolYearId: school.schoolYear.id,
      name: 'Prázdniny',
      fromDate: TEST_TOMORROW,
      toDate: '2027-01-31',
    });
    expect(await listLessonDates()).toEqual([TEST_TODAY, '2027-02-01', '2027-02-02', '2027-02-03']);
  });

  test('a lesson of a group without members is tentative', async () => {
    await server.db.deleteFrom('groupMember').where('groupId', '=', school.group.id).execute();
    expect((await getEvasAgenda()).lessons[2]).toMatchObject({
      subjectCode: 'AJ',
      isTentative: true,
    });
  });

  test("the student's own grade is new for three days", async () => {
    await insertGrade(school, { value: '2' });
    await insertGrade(school, { student: school.jan });
    server.setTime('2027-01-15T22:59:00Z');
    expect((await getEvasAgenda()).newGrades).toMatchObject([
      { value: '2', subjectName: 'Matematika' },
    ]);
    server.setTime('2027-01-15T23:00:00Z');
    expect((await getEvasAgenda()).newGrades).toEqual([]);
  });

  test('an excused absence stays listed for catching up only', async () => {
    const range = { fromDate: TEST_TODAY, toDate: TEST_TODAY };
    await insertAttendance(server, school);
    expect((await getEvasAgenda()).absenceToExcuse).toMatchObject(range);
    await school.insertRow('excusedRange', {
      ...range,
      studentId: school.eva.id,
      semesterId: school.firstSemester.id,
    });
    expect(await getEvasAgenda()).toMatchObject({ absenceToExcuse: null, recentAbsence: range });
  });
});

describe("a teacher's agenda", () => {
  test('a substitute sees the test of the lesson that they cover, and no other', async () => {
    await assignSubstitute(school, 'math', school.otherTeacher);
    await createPlannedTest(server, school);
    await createPlannedTest(server, school, { date: '2027-01-14' });
    const { coveredTests } = await server.actAs(school.otherTeacher).call(getTeacherAgenda);
    expect(coveredTests).toMatchObject([{ date: TEST_TOMORROW }]);
  });

  test('a past test is listed until its first grade is saved', async () => {
    const key = await createPlannedTest(server, school);
    server.setTime(THURSDAY_NOON);
    const teacher = server.actAs(school.mathTeacher);
    expect((await teacher.call(getTeacherAgenda)).tests).toHaveLength(1);
    await gradePlannedTest(server, school, key);
    expect((await teacher.call(getTeacherAgenda)).tests).toEqual([]);
  });
});

describe('the catch-up list', () => {
  function getList({ user = school.parent, date } = {}) {
    return server.actAs(user).call(getCatchUpList, { studentId: school.eva.id, date });
  }

  test('it holds only the lessons marked absent', async () => {
    await insertAttendance(server, school, { course: 'czech', status: 'late' });
    await insertAttendance(server, school);
    await server.db
      .updateTable('lesson')
      .set({ topic: 'Zlomky' })
      .where('schoolId', '=', school.id)
      .execute();
    expect((await getList()).courses).toMatchObject([
      { subjectName: 'Matematika', lessons: [{ date: TEST_TODAY, topic: 'Zlomky' }] },
    ]);
  });

  test('a day at school separates two absences, and a weekend does not', async () => {
    await insertAttendance(server, school, { date: '2027-01-07', status: 'present' });
    for (const date of ['2027-01-06', '2027-01-08', '2027-01-11']) {
      await insertAttendance(server, school, { date });
    }
    expect((await getList()).absence).toEqual({ fromDate: '2027-01-08', toDate: '2027-01-11' });
    expect((await getList({ date: '2027-01-06' })).courses[0].lessons).toHaveLength(1);
  });

  test('work set in an attended lesson of the same days is left out', async () => {
    await createTestAssignment(server, school, { title: 'Úterní' });
    await insertAttendance(server, school, { course: 'english' });
    server.setTime('2027-01-13T09:00:00Z');
    await createTestAssignment(server, school, { title: 'Středeční' });
    await insertAttendance(server, school, { date: TEST_TOMORROW });
    expect((await getList()).courses).toMatchObject([
      { work: [] },
      { work: [{ title: 'Středeční' }] },
    ]);
  });

  test('a planned test of a missed lesson is listed once, also after a classmate is graded', async () => {
    const key = await createPlannedTest(server, school);
    await createPlannedTest(server, school, { course: 'czech' });
    server.setTime(THURSDAY_NOON);
    await insertAttendance(server, school, { date: TEST_TOMORROW });
    await gradePlannedTest(server, school, key);
    expect((await getList()).courses).toMatchObject([
      { tests: [{ title: 'Zlomky', isGraded: false }] },
    ]);
  });

  test("an unannounced test of the class is listed, but not one classmate's own", async () => {
    await insertAttendance(server, school);
    const grade = await insertGrade(school, { student: school.jan });
    expect((await getList()).courses[0].tests).toEqual([]);
    await school.insertRow('grade', { ...grade, id: undefined, studentId: school.petr.id });
    expect((await getList()).courses[0].tests).toMatchObject([{ title: 'Opakování' }]);
  });

  test("only those who see the student's whole record read it", async () => {
    await expect(getList({ user: school.otherParent })).rejects.toThrow('not_found');
    await expect(getList({ user: school.mathTeacher })).rejects.toThrow('not_found');
    expect(await getList({ user: school.classTeacher })).toMatchObject({ absence: null });
  });
});
