import {
  addLesson,
  changeLesson,
  getLessonDetail,
  moveLesson,
  undoLessonChange,
} from '@sis/contract/timetable';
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

function changeMath(change, client = admin) {
  return client.call(changeLesson, {
    ...todaysMath,
    isCancelled: false,
    substituteTeacherId: null,
    roomId: null,
    note: '',
    ...change,
  });
}

function createPlacement(date) {
  return {
    date,
    periodId: school.periods[5].id,
    teacherIds: [school.mathTeacher.id],
    roomIds: [],
    note: 'Za exkurzi',
  };
}

function addMath(date) {
  return admin.call(addLesson, { ...createPlacement(date), courseId: school.courses.math.id });
}

function moveLessonTo({ entryId, date: originalDate }, date) {
  return admin.call(moveLesson, { ...createPlacement(date), entryId, originalDate });
}

async function getLesson(key = todaysMath) {
  return (await admin.call(getLessonDetail, key)).lesson;
}

function closeFirstSemester() {
  return server.db
    .updateTable('semester')
    .set({ state: 'closed' })
    .where('id', '=', school.firstSemester.id)
    .execute();
}

test('a substitute applies on that date only', async () => {
  await changeMath({ substituteTeacherId: school.otherTeacher.id });
  expect((await getLesson()).teachers).toMatchObject([{ shortName: 'Dvo' }]);
  expect((await getLesson({ ...todaysMath, date: '2027-01-19' })).teachers).toMatchObject([
    { shortName: 'Nov' },
  ]);
});

test('only an admin of the school changes a lesson', async () => {
  const otherSchool = await createTestSchool(server);
  const change = { isCancelled: true };
  await expect(changeMath(change, server.actAs(school.mathTeacher))).rejects.toThrow('forbidden');
  await expect(changeMath(change, server.actAs(otherSchool.admin))).rejects.toThrow('not_found');
  await expect(changeMath(change)).resolves.toEqual({});
});

test('a cancellation replaces the substitute', async () => {
  await changeMath({ substituteTeacherId: school.otherTeacher.id });
  await changeMath({ isCancelled: true, note: 'Divadlo' });
  expect(await getLesson()).toMatchObject({
    isCancelled: true,
    hasSubstitute: false,
    changeNote: 'Divadlo',
  });
});

test('undo restores the regular teacher and room', async () => {
  const regularLesson = await getLesson();
  await changeMath({ substituteTeacherId: school.otherTeacher.id, roomId: school.otherRoom.id });
  await admin.call(undoLessonChange, todaysMath);
  expect(await getLesson()).toEqual(regularLesson);
});

test('clearing the substitute restores the regular teacher', async () => {
  await changeMath({ substituteTeacherId: school.otherTeacher.id });
  await changeMath({ substituteTeacherId: null });
  expect((await getLesson()).hasSubstitute).toBe(false);
});

test('a student cannot be a substitute', async () => {
  await expect(changeMath({ substituteTeacherId: school.eva.id })).rejects.toThrow('invalid_input');
});

test('a change to the regular teacher and room is refused as empty', async () => {
  await expect(
    changeMath({ substituteTeacherId: school.mathTeacher.id, roomId: school.room.id }),
  ).rejects.toThrow('lesson_change_empty');
});

test('a recorded lesson can get a substitute, but cannot be cancelled or moved', async () => {
  await insertAttendance(server, school);
  await expect(changeMath({ isCancelled: true })).rejects.toThrow('lesson_already_recorded');
  await expect(moveLessonTo(todaysMath, '2027-01-14')).rejects.toThrow('lesson_already_recorded');
  await expect(changeMath({ substituteTeacherId: school.otherTeacher.id })).resolves.toEqual({});
});

test('an added lesson exists on its date only', async () => {
  const added = await addMath('2027-01-14');
  expect(await getLesson(added)).toMatchObject({ isAdded: true, changeNote: 'Za exkurzi' });
  await expect(getLesson({ ...added, date: '2027-01-21' })).rejects.toThrow('not_found');
});

test.each([
  ['a Saturday', '2027-01-16'],
  ['a free day', '2027-01-29'],
  ['a day in the summer holidays', '2027-07-07'],
])('a lesson cannot be added on %s', async (_title, date) => {
  await school.insertRow('freeDay', {
    schoolYearId: school.schoolYear.id,
    name: 'Pololetní prázdniny',
    fromDate: '2027-01-29',
    toDate: '2027-01-29',
  });
  await expect(addMath(date)).rejects.toThrow('not_school_day');
});

test('the two ends of a move name each other', async () => {
  const target = await moveLessonTo(todaysMath, '2027-01-14');
  expect(await admin.call(getLessonDetail, todaysMath)).toMatchObject({
    lesson: { isCancelled: true },
    movedTo: target,
  });
  expect(await admin.call(getLessonDetail, target)).toMatchObject({
    lesson: { isAdded: true },
    movedFrom: todaysMath,
  });
});

test.each(['source', 'target'])('undo at the %s of a move undoes both ends', async (end) => {
  const target = await moveLessonTo(todaysMath, '2027-01-14');
  await admin.call(undoLessonChange, end === 'source' ? todaysMath : target);
  expect((await getLesson()).isCancelled).toBe(false);
  await expect(getLesson(target)).rejects.toThrow('not_found');
});

test.each(['source', 'target'])(
  'a second move from the %s leaves one added lesson',
  async (end) => {
    const firstTarget = await moveLessonTo(todaysMath, '2027-01-14');
    const secondTarget = await moveLessonTo(
      end === 'source' ? todaysMath : firstTarget,
      '2027-01-15',
    );
    expect((await admin.call(getLessonDetail, todaysMath)).movedTo).toMatchObject(secondTarget);
    await expect(getLesson(firstTarget)).rejects.toThrow('not_found');
  },
);

test('a closed semester refuses every one-day change, and the open one takes them', async () => {
  await closeFirstSemester();
  const februaryMath = { ...todaysMath, date: '2027-02-02' };
  await expect(changeMath({ isCancelled: true })).rejects.toThrow('semester_closed');
  await expect(admin.call(undoLessonChange, todaysMath)).rejects.toThrow('semester_closed');
  await expect(addMath('2027-01-14')).rejects.toThrow('semester_closed');
  await expect(moveLessonTo(februaryMath, '2027-01-14')).rejects.toThrow('semester_closed');
  await expect(changeMath({ ...februaryMath, isCancelled: true })).resolves.toEqual({});
});

test('a move out of a semester cannot be undone once that semester is closed', async () => {
  const target = await moveLessonTo(todaysMath, '2027-02-04');
  await closeFirstSemester();
  await expect(admin.call(undoLessonChange, target)).rejects.toThrow('semester_closed');
});
