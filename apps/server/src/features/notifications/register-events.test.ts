import {
  addGrades,
  createAssessment,
  deleteAssessment,
  deleteGrades,
  editAssessment,
} from '@sis/contract/grades';
import { readNotifications } from '@sis/contract/notifications';
import {
  addLesson,
  changeLesson,
  endEntry,
  moveLesson,
  undoLessonChange,
} from '@sis/contract/timetable';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { connectLiveClient } from '../../../test/live-client.ts';
import {
  createLessonClient,
  createMark as createAttendanceMark,
  getLessonKey,
  insertExcusedRange,
} from '../../../test/test-class-book.ts';
import { createAssessmentInput, createMark, createNewGrade } from '../../../test/test-grades.ts';
import { listUserNotifications } from '../../../test/test-notifications.ts';
import { createTestSchool } from '../../../test/test-school.ts';
import { createTestServer, TEST_TODAY } from '../../../test/test-server.ts';
import { checkAbsencesJob } from '../excuses/check-absences-job.ts';

const TOMORROW = '2027-01-13';

const server = await createTestServer();
afterAll(() => server.close());

let school;
beforeEach(async () => {
  school = await createTestSchool(server);
});

const listNotifications = (user) => listUserNotifications(server, user);

async function expectRefetchHint(user, topic, write) {
  const { events, socket } = await connectLiveClient(server, user);
  await write();
  await expect.poll(() => events.flatMap(({ topics }) => topics)).toContain(topic);
  socket.terminate();
}

describe('grades', () => {
  let teacher;
  let assessmentId;
  beforeEach(async () => {
    teacher = server.actAs(school.mathTeacher);
    const input = createAssessmentInput(school);
    assessmentId = input.assessmentId;
    await teacher.call(createAssessment, input);
  });

  function editGrade(edited) {
    const grades = [{ studentId: school.eva.id, seen: createMark('2'), edited }];
    return teacher.call(editAssessment, { assessmentId, details: null, grades });
  }

  test('a grade notifies its student and their parent, and no other family', async () => {
    const expected = [{ grade: { value: '2', subjectName: 'Matematika', title: 'Zlomky' } }];
    expect(await listNotifications(school.eva)).toMatchObject(expected);
    expect(await listNotifications(school.parent)).toMatchObject(expected);
    expect(await listNotifications(school.otherParent)).toEqual([]);
  });

  test('a grade added to an assessment notifies its family', async () => {
    await teacher.call(addGrades, { assessmentId, grades: [createNewGrade(school.jan, '1')] });
    expect(await listNotifications(school.otherParent)).toMatchObject([{ grade: { value: '1' } }]);
  });

  test('a corrected grade keeps its one unread notification', async () => {
    await editGrade(createMark('3'));
    const notifications = await listNotifications(school.parent);
    expect(notifications).toMatchObject([{ grade: { value: '3' } }]);
    expect(notifications[0].content.isChanged).toBeUndefined();
  });

  test('a grade that changes after it was read notifies again', async () => {
    await server.actAs(school.parent).call(readNotifications);
    await editGrade(createMark('3'));
    expect(await listNotifications(school.parent)).toMatchObject([
      { isRead: false, content: { isChanged: true } },
    ]);
  });

  test('a changed note does not notify again', async () => {
    await server.actAs(school.parent).call(readNotifications);
    await editGrade(createMark('2', { note: 'Oprava' }));
    expect(await listNotifications(school.parent)).toMatchObject([{ isRead: true }]);
  });

  test('a deleted grade leaves no notification', async () => {
    const grades = [{ studentId: school.eva.id, seen: createMark('2') }];
    await teacher.call(deleteGrades, { assessmentId, grades });
    expect(await listNotifications(school.parent)).toEqual([]);
  });

  test('a deleted assessment leaves no notification row', async () => {
    const rows = server.db
      .selectFrom('notification')
      .select('id')
      .where('schoolId', '=', school.id);
    expect(await rows.execute()).not.toEqual([]);
    const grades = [{ studentId: school.eva.id, seen: createMark('2') }];
    await teacher.call(deleteAssessment, { assessmentId, grades });
    expect(await rows.execute()).toEqual([]);
  });

  test("an edit refreshes the class teacher's open screens", () =>
    expectRefetchHint(school.classTeacher, 'grades', () => editGrade(createMark('3'))));
});

describe('attendance', () => {
  function saveMark(teacher, course, status, seenStatus?) {
    const lesson = createLessonClient(server, school, teacher, getLessonKey(school, course));
    return lesson.save({ marks: [createAttendanceMark(school.eva, status, seenStatus)] });
  }

  test('only the first absence of a day notifies the family', async () => {
    await saveMark(school.classTeacher, 'czech', 'absent');
    await saveMark(school.mathTeacher, 'math', 'absent');
    expect(await listNotifications(school.parent)).toMatchObject([
      { content: { kind: 'absence', date: TEST_TODAY } },
    ]);
    expect(await listNotifications(school.otherParent)).toEqual([]);
  });

  test('an absence that was excused in advance notifies nobody', async () => {
    await insertExcusedRange(school, {});
    await saveMark(school.mathTeacher, 'math', 'absent');
    expect(await listNotifications(school.parent)).toEqual([]);
  });

  test("the notification is withdrawn when the day's last absence is corrected", async () => {
    await saveMark(school.classTeacher, 'czech', 'absent');
    await saveMark(school.mathTeacher, 'math', 'absent');

    await saveMark(school.mathTeacher, 'math', 'present', 'absent');
    expect(await listNotifications(school.parent)).toHaveLength(1);

    await saveMark(school.classTeacher, 'czech', 'present', 'absent');
    expect(await listNotifications(school.parent)).toEqual([]);
  });

  test("a save that reaches the school's threshold warns the class teacher", async () => {
    school = await createTestSchool(server, { unexcusedThresholdHours: 1 });
    await saveMark(school.mathTeacher, 'math', 'absent');
    await checkAbsencesJob.run(null, server.services);
    expect(await listNotifications(school.classTeacher)).toMatchObject([
      { content: { kind: 'absenceWarning', warning: 'threshold' }, student: { id: school.eva.id } },
    ]);
  });

  test("a save refreshes the parent's open screens", () =>
    expectRefetchHint(school.parent, 'attendance', () =>
      saveMark(school.mathTeacher, 'math', 'late'),
    ));
});

describe('timetable', () => {
  const callAsAdmin = (route, input) => server.actAs(school.admin).call(route, input);

  function changeEnglish(change, date = TOMORROW) {
    const noChange = { isCancelled: false, substituteTeacherId: null, roomId: null, note: '' };
    return callAsAdmin(changeLesson, {
      ...getLessonKey(school, 'english', date),
      ...noChange,
      ...change,
    });
  }

  const getPlacement = () => ({
    date: TOMORROW,
    periodId: school.periods[5].id,
    teacherIds: [school.englishTeacher.id],
    roomIds: [],
    note: '',
  });
  const listChanges = async (user) =>
    (await listNotifications(user)).map(({ content }) => content.change);

  test("a cancelled lesson notifies its group's families and its teacher only", async () => {
    await changeEnglish({ isCancelled: true });
    expect(await listNotifications(school.parent)).toMatchObject([
      {
        content: { change: 'cancelled', date: TOMORROW, subjectName: 'Anglický jazyk' },
        student: { id: school.eva.id },
      },
    ]);
    expect(await listChanges(school.englishTeacher)).toEqual(['cancelled']);
    expect(await listChanges(school.jan)).toEqual([]);
  });

  test('saving the same change again does not notify again', async () => {
    await changeEnglish({ isCancelled: true });
    await changeEnglish({ isCancelled: true });
    expect(await listChanges(school.parent)).toEqual(['cancelled']);
  });

  test('a substitute hears of the substitution and of its withdrawal', async () => {
    await changeEnglish({ substituteTeacherId: school.otherTeacher.id });
    await callAsAdmin(undoLessonChange, getLessonKey(school, 'english', TOMORROW));
    expect(await listChanges(school.otherTeacher)).toEqual(['restored', 'substitute']);
  });

  test('removing an added lesson is announced as a cancellation', async () => {
    const key = await callAsAdmin(addLesson, {
      ...getPlacement(),
      courseId: school.courses.english.id,
    });
    await callAsAdmin(undoLessonChange, key);
    expect(await listChanges(school.eva)).toEqual(['cancelled', 'added']);
  });

  test('a moved lesson causes one notification', async () => {
    const { entryId } = getLessonKey(school, 'english', TOMORROW);
    await callAsAdmin(moveLesson, { ...getPlacement(), entryId, originalDate: TOMORROW });
    expect(await listChanges(school.eva)).toEqual(['moved']);
  });

  test('a change of a past lesson notifies nobody', async () => {
    await changeEnglish({ isCancelled: true }, '2027-01-11');
    expect(await listChanges(school.parent)).toEqual([]);
  });

  test('permanent changes that start on one date cause one notification', async () => {
    await callAsAdmin(endEntry, getLessonKey(school, 'english', TOMORROW));
    await callAsAdmin(endEntry, getLessonKey(school, 'math', TOMORROW));
    expect(await listChanges(school.parent)).toEqual(['permanent']);
  });

  test("a change refreshes the parent's open screens", () =>
    expectRefetchHint(school.parent, 'timetable', () => changeEnglish({ isCancelled: true })));
});
