import { getGradebook } from '@sis/contract/grades';
import { listNotifications } from '@sis/contract/notifications';
import {
  announceTest,
  editPlannedTest,
  getPlannedTest,
  getTestColumn,
  getTestLoad,
  listLessonTests,
  listTestLessons,
  listWeekTests,
  withdrawPlannedTest,
} from '@sis/contract/planned-tests';
import { moveLesson, replaceEntry, undoLessonChange } from '@sis/contract/timetable';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import {
  cancelLesson,
  createPlannedTest,
  getLessonKey,
  gradePlannedTest,
  TEST_DETAILS,
  TEST_TOMORROW,
} from '../../../test/test-planned-tests.ts';
import { createTestSchool } from '../../../test/test-school.ts';
import { createTestServer, TEST_NOW, TEST_TODAY } from '../../../test/test-server.ts';

const FRIDAY = '2027-01-15';
const AFTER_TEST = '2027-01-13T12:00:00Z';

const server = await createTestServer();
afterAll(() => server.close());

let school;
let teacher;
let mathLesson;
let key;
beforeEach(async () => {
  server.setTime(TEST_NOW);
  school = await createTestSchool(server);
  teacher = server.actAs(school.mathTeacher);
  mathLesson = getLessonKey(school, 'math');
  key = await teacher.call(announceTest, { ...TEST_DETAILS, ...mathLesson });
});

async function listStudentTitles(user, student) {
  const input = { week: TEST_TODAY, view: 'student', id: student.id };
  const { tests } = await server.actAs(user).call(listWeekTests, input);
  return tests.map(({ title }) => title);
}

async function listParentNotifications() {
  const { notifications } = await server.actAs(school.parent).call(listNotifications);
  return notifications.map(({ content }) => content);
}

describe('announcing', () => {
  test("a group's test reaches only the families of its members", async () => {
    const groupKey = await createPlannedTest(server, school, {
      course: 'english',
      title: 'Unit 4',
    });
    expect(await listStudentTitles(school.parent, school.eva)).toEqual(['Zlomky', 'Unit 4']);
    expect(await listStudentTitles(school.jan, school.jan)).toEqual(['Zlomky']);
    await expect(server.actAs(school.jan).call(getPlannedTest, groupKey)).rejects.toThrow(
      'not_found',
    );
    await expect(listStudentTitles(school.jan, school.eva)).rejects.toThrow('not_found');
  });

  test("only the course's teacher announces a test", async () => {
    const input = { ...TEST_DETAILS, ...getLessonKey(school, 'math', FRIDAY) };
    await expect(server.actAs(school.classTeacher).call(announceTest, input)).rejects.toThrow(
      'forbidden',
    );
    expect(await teacher.call(announceTest, input)).toHaveProperty('testId');
  });

  test('a lesson that has started or is cancelled is neither offered nor accepted', async () => {
    await cancelLesson(school, 'math', FRIDAY);
    const { lessons } = await teacher.call(listTestLessons, { courseId: school.courses.math.id });
    for (const date of [TEST_TODAY, FRIDAY]) {
      const input = { ...TEST_DETAILS, ...getLessonKey(school, 'math', date) };
      await expect(teacher.call(announceTest, input)).rejects.toThrow('test_lesson_unavailable');
    }
    expect(lessons.slice(0, 3).map(({ date }) => date)).toEqual([
      TEST_TOMORROW,
      '2027-01-14',
      '2027-01-18',
    ]);
  });

  test('a lesson takes one test', async () => {
    expect(await teacher.call(listLessonTests, mathLesson)).toMatchObject({ canAnnounce: false });
    await expect(createPlannedTest(server, school)).rejects.toThrow('test_lesson_taken');
  });

  test('a new date replaces the notification of the old one', async () => {
    expect(await listParentNotifications()).toMatchObject([
      { change: 'testAnnounced', date: TEST_TOMORROW },
    ]);
    await teacher.call(editPlannedTest, {
      ...key,
      ...TEST_DETAILS,
      ...getLessonKey(school, 'math', FRIDAY),
    });
    expect(await listParentNotifications()).toMatchObject([
      { change: 'testRescheduled', date: FRIDAY },
    ]);
  });

  test("only the course's teacher withdraws a test, and families are told", async () => {
    await expect(server.actAs(school.otherTeacher).call(withdrawPlannedTest, key)).rejects.toThrow(
      'forbidden',
    );
    await teacher.call(withdrawPlannedTest, key);
    expect(await listStudentTitles(school.eva, school.eva)).toEqual([]);
    expect(await listParentNotifications()).toMatchObject([{ change: 'testWithdrawn' }]);
  });
});

describe('load', () => {
  async function getCounts(input = {}) {
    const { weekCount, days } = await server
      .actAs(school.classTeacher)
      .call(getTestLoad, { courseId: school.courses.czech.id, date: TEST_TOMORROW, ...input });
    return { weekCount, dayCounts: days.map(({ count }) => count) };
  }

  test("the load counts these students' tests of that week only", async () => {
    await createPlannedTest(server, school, { course: 'english' });
    await createPlannedTest(server, school, { date: FRIDAY });
    await createPlannedTest(server, school, { date: '2027-01-18' });
    await createPlannedTest(server, school, { course: 'otherMath' });
    expect(await getCounts()).toEqual({ weekCount: 3, dayCounts: [0, 0, 2, 0, 1] });
  });

  test('tests that no student shares are not added up', async () => {
    await school.insertRow('courseAudience', {
      courseId: school.courses.czech.id,
      classId: school.classB.id,
    });
    await createPlannedTest(server, school, { course: 'otherMath' });
    expect(await getCounts()).toEqual({ weekCount: 1, dayCounts: [0, 0, 1, 0, 0] });
  });

  test('the test that is being edited is not counted', async () => {
    expect(await getCounts({ excludedTestId: key.testId })).toMatchObject({ weekCount: 0 });
  });

  test('a test whose lesson is cancelled is not counted', async () => {
    await cancelLesson(school, 'math');
    expect(await getCounts()).toMatchObject({ weekCount: 0 });
  });
});

describe('timetable changes', () => {
  function callWithPlacement(route, input) {
    const placement = {
      periodId: school.periods[5].id,
      teacherIds: [school.mathTeacher.id],
      roomIds: [],
    };
    return server.actAs(school.admin).call(route, { ...mathLesson, ...placement, ...input });
  }
  const moveToFriday = () =>
    callWithPlacement(moveLesson, { originalDate: TEST_TOMORROW, date: FRIDAY, note: '' });
  const getTest = () => server.actAs(school.eva).call(getPlannedTest, key);

  test('a test follows its moved lesson', async () => {
    const { entryId } = await moveToFriday();
    expect(await getTest()).toMatchObject({ date: FRIDAY, lesson: { entryId }, isMoved: true });
  });

  test('a test returns when the move is undone', async () => {
    await moveToFriday();
    await server.actAs(school.admin).call(undoLessonChange, mathLesson);
    expect(await getTest()).toMatchObject({
      date: TEST_TOMORROW,
      lesson: { entryId: mathLesson.entryId },
    });
  });

  test('a test follows a permanent change within its day', async () => {
    await callWithPlacement(replaceEntry, {
      weekday: 3,
      weekPattern: 'every',
      cycleMask: null,
      cycleStartDate: null,
    });
    expect(await getTest()).toMatchObject({ lesson: { period: { number: 5 } }, isMoved: true });
  });

  test('a test has no lesson after a permanent change to another weekday', async () => {
    await callWithPlacement(replaceEntry, {
      weekday: 5,
      weekPattern: 'every',
      cycleMask: null,
      cycleStartDate: null,
    });
    expect(await getTest()).toMatchObject({ date: TEST_TOMORROW, lesson: null });
  });

  test('a test has no lesson once that is cancelled', async () => {
    await cancelLesson(school, 'math');
    expect(await getTest()).toMatchObject({ lesson: null });
  });
});

describe('grading', () => {
  test('a test has no column before its day', async () => {
    await expect(teacher.call(getTestColumn, key)).rejects.toThrow('test_in_future');
  });

  test("only the course's teacher opens the column", async () => {
    server.setTime(AFTER_TEST);
    await expect(server.actAs(school.classTeacher).call(getTestColumn, key)).rejects.toThrow(
      'forbidden',
    );
    expect(await teacher.call(getTestColumn, key)).toMatchObject({ date: TEST_TOMORROW });
  });

  test('opening the grade form leaves the test ungraded', async () => {
    server.setTime(AFTER_TEST);
    await teacher.call(getTestColumn, key);
    expect((await teacher.call(getPlannedTest, key)).hasGradeColumn).toBe(false);
  });

  test('concurrent first saves fill one column', async () => {
    server.setTime(AFTER_TEST);
    await Promise.all(
      [school.eva, school.jan].map((student) => gradePlannedTest(server, school, key, { student })),
    );
    const { assessments } = await teacher.call(getGradebook, {
      courseId: school.courses.math.id,
      semesterId: school.firstSemester.id,
    });
    expect(assessments).toMatchObject([{ grades: { length: 2 } }]);
  });

  test('a second first save is refused if its weight differs', async () => {
    server.setTime(AFTER_TEST);
    await gradePlannedTest(server, school, key, { weight: 6 });
    await expect(
      gradePlannedTest(server, school, key, { student: school.eva, weight: 3 }),
    ).rejects.toThrow('already_exists');
  });

  test('a test with a column cannot be edited', async () => {
    server.setTime(AFTER_TEST);
    const input = { ...key, ...TEST_DETAILS, ...mathLesson };
    await teacher.call(editPlannedTest, input);
    await gradePlannedTest(server, school, key);
    await expect(teacher.call(editPlannedTest, input)).rejects.toThrow('test_already_graded');
  });
});
