import { listAttendanceDays } from '@sis/contract/attendance';
import {
  countPendingExcuses,
  listExcuseQueue,
  listStudentExcuses,
  withdrawExcuse,
} from '@sis/contract/excuses';
import { getParentView, setParentView } from '@sis/contract/excuses-absence';
import { downloadFile, uploadFile } from '@sis/contract/files';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import {
  cancelLesson,
  createLessonClient,
  getLessonKey,
  transferEva,
} from '../../../test/test-class-book.ts';
import { createExcuseClient, setBirthDate } from '../../../test/test-excuses.ts';
import { insertAttendance } from '../../../test/test-records.ts';
import { createTestSchool } from '../../../test/test-school.ts';
import { createTestServer } from '../../../test/test-server.ts';

const server = await createTestServer();
afterAll(() => server.close());

let school;
let client;
async function setUpSchool(country) {
  school = await createTestSchool(server, { country });
  client = createExcuseClient(server, school);
}
beforeEach(() => setUpSchool('CZ'));

const listQueue = async (user) =>
  (await client.call(user, listExcuseQueue, { view: 'pending', pageIndex: 0 })).excuses;
const uploadNote = (user) =>
  server.actAs(user).upload(uploadFile, { name: 'potvrzení.txt' }, Buffer.from('MUDr. Malá'));
const readFirstSemester = (route) =>
  client.call(school.parent, route, {
    studentId: school.eva.id,
    semesterId: school.firstSemester.id,
  });

describe('submitting', () => {
  test('31 days and a reason of 500 characters are accepted', async () => {
    const input = { toDate: '2027-02-11', reason: 'ř'.repeat(500) };
    expect(await client.getExcuse(await client.submit(input))).toMatchObject({
      ...input,
      state: 'pending',
    });
  });

  test.each([
    [{ toDate: '2027-02-12' }, 'excuse_too_long'],
    [{ toDate: '2027-01-11' }, 'excuse_dates_reversed'],
    [{ fromDate: '2027-02-30' }, 'invalid_date'],
    [{ fromPeriod: 3, toPeriod: 2 }, 'excuse_periods_reversed'],
    [{ reason: '  ' }, 'required'],
    [{ reason: 'ř'.repeat(501) }, 'invalid_input'],
    [{ fromDate: '2027-07-05', toDate: '2027-07-06' }, 'date_outside_semester'],
  ])('invalid input %# is refused', async (input, expectedCode) => {
    await expect(client.submit(input)).rejects.toThrow(expectedCode);
  });

  test("only the student's own parent can submit", async () => {
    await expect(client.submit({}, school.otherParent)).rejects.toThrow('not_found');
    await expect(client.submit()).resolves.toBeDefined();
  });

  test('a student can submit from their eighteenth birthday', async () => {
    await setBirthDate(server, school.eva, '2009-01-13');
    await expect(client.submit({}, school.eva)).rejects.toThrow('forbidden');
    await setBirthDate(server, school.eva, '2009-01-12');
    await expect(client.submit({}, school.eva)).resolves.toBeDefined();
  });

  test('one request for two children notifies each class teacher of their own student', async () => {
    await client.submit(
      { studentIds: [school.jan.id, school.otherStudent.id] },
      school.otherParent,
    );
    const notifications = await client.listNotifications('excuseSubmitted');
    expect(
      new Set(notifications.map(({ userId, content }) => [userId, content.studentId])),
    ).toEqual(
      new Set([
        [school.classTeacher.id, school.jan.id],
        [school.otherTeacher.id, school.otherStudent.id],
      ]),
    );
  });

  test('management is assigned the excuses of a class without a class teacher', async () => {
    await server.db
      .updateTable('class')
      .set({ classTeacherId: null })
      .where('id', '=', school.classA.id)
      .execute();
    await client.submit();
    expect(await client.listNotifications('excuseSubmitted')).toMatchObject([
      { userId: school.admin.id },
    ]);
    expect(await client.call(school.admin, countPendingExcuses)).toMatchObject({
      assignedCount: 1,
    });
  });

  test('an excuse for the next semester is listed in the current one too', async () => {
    const id = await client.submit({ fromDate: '2027-02-03', toDate: '2027-02-03' });
    expect((await readFirstSemester(listStudentExcuses)).excuses).toMatchObject([{ id }]);
  });

  test('a future excuse lists the timetabled lessons that it covers', async () => {
    await cancelLesson(school, getLessonKey(school, 'english', '2027-01-14'));
    const id = await client.submit({
      fromDate: '2027-01-14',
      toDate: '2027-01-15',
      fromPeriod: 2,
      toPeriod: 1,
    });
    expect((await client.getExcuse(id)).lessons).toMatchObject([
      { date: '2027-01-14', subjectCode: 'M', status: null },
      { date: '2027-01-15', subjectCode: 'ČJ', status: null },
    ]);
  });

  test('only the absences that a pending excuse covers await a decision', async () => {
    await insertAttendance(server, school, { course: 'czech' });
    await insertAttendance(server, school, { course: 'math' });
    await client.submit({ fromPeriod: 2 });
    const { days } = await readFirstSemester(listAttendanceDays);
    expect(days[0].lessons.map((lesson) => lesson.isAwaitingDecision)).toEqual([false, true]);
  });
});

describe('overlaps', () => {
  test('a pending excuse blocks its periods and no others', async () => {
    await client.submit({ toPeriod: 2 });
    await expect(client.submit({ fromPeriod: 2 })).rejects.toThrow('excuse_overlap');
    await expect(client.submit({ fromPeriod: 3 })).resolves.toBeDefined();
  });

  test('of concurrent overlapping requests exactly one is stored', async () => {
    await client.getTotals();
    await Promise.allSettled([client.submit(), client.submit(), client.submit()]);
    expect(await listQueue(school.classTeacher)).toHaveLength(1);
  });

  test("one child's overlap stores nothing for the other child", async () => {
    await client.submit({ studentIds: [school.jan.id] }, school.otherParent);
    const studentIds = [school.otherStudent.id, school.jan.id];
    await expect(client.submit({ studentIds }, school.otherParent)).rejects.toThrow(
      'excuse_overlap',
    );
    expect(await listQueue(school.otherTeacher)).toEqual([]);
  });
});

describe('withdrawal', () => {
  test('a withdrawn excuse leaves the queue and frees its days', async () => {
    await client.call(school.parent, withdrawExcuse, { excuseId: await client.submit() });
    const id = await client.submit();
    expect(await listQueue(school.classTeacher)).toMatchObject([{ id }]);
  });

  test('only the submitter can withdraw', async () => {
    const excuseId = await client.submit();
    await expect(client.call(school.eva, withdrawExcuse, { excuseId })).rejects.toThrow(
      'not_found',
    );
    await expect(client.call(school.parent, withdrawExcuse, { excuseId })).resolves.toEqual({});
  });

  test('an approved excuse cannot be withdrawn', async () => {
    const excuseId = await client.submit();
    await client.approve(excuseId);
    await expect(client.call(school.parent, withdrawExcuse, { excuseId })).rejects.toThrow(
      'excuse_state_changed',
    );
  });
});

describe('privacy', () => {
  test('a subject teacher sees that a student is excused, and not why', async () => {
    const excuseId = await client.submit();
    await client.approve(excuseId);
    const student = await createLessonClient(server, school, school.mathTeacher).getStudent(
      school.eva,
    );
    expect(student.excusedUntil).toBe('2027-01-12');
    await expect(client.getExcuse(excuseId, school.mathTeacher)).rejects.toThrow('not_found');
  });

  test("the class teacher can download a doctor's note and a subject teacher cannot", async () => {
    const file = await uploadNote(school.parent);
    const excuseId = await client.submit({ fileId: file.id });
    const download = (user) => server.actAs(user).send(downloadFile, { fileId: file.id });
    expect((await client.getExcuse(excuseId, school.classTeacher)).file).toEqual(file);
    expect((await download(school.classTeacher)).body).toBe('MUDr. Malá');
    expect((await download(school.mathTeacher)).statusCode).toBe(404);
  });

  test("another user's file cannot be attached", async () => {
    const file = await uploadNote(school.otherParent);
    await expect(client.submit({ fileId: file.id })).rejects.toThrow('forbidden');
  });

  test('a parent whose link has ended cannot read the excuse that they submitted', async () => {
    const excuseId = await client.submit();
    await server.db
      .updateTable('parentLink')
      .set({ validTo: '2027-01-11' })
      .where('parentId', '=', school.parent.id)
      .execute();
    await expect(client.getExcuse(excuseId)).rejects.toThrow('not_found');
  });

  test('a transfer moves the excuse to the new class teacher', async () => {
    const id = await client.submit({ fromDate: '2026-11-10', toDate: '2026-11-10' });
    await transferEva(server, school);
    await expect(client.getExcuse(id, school.classTeacher)).rejects.toThrow('not_found');
    expect(await listQueue(school.otherTeacher)).toMatchObject([{ id, className: '7.B' }]);
  });
});

describe("the parents' view", () => {
  const setView = (isAllowed) => client.call(school.eva, setParentView, { isAllowed });

  test('an adult in a Slovak school can withdraw and restore it', async () => {
    await setUpSchool('SK');
    await setBirthDate(server, school.eva);
    const excuseId = await client.submit({}, school.eva);
    await setView(false);
    expect(await client.call(school.eva, getParentView)).toEqual({ isAllowed: false });
    await expect(client.getExcuse(excuseId)).rejects.toThrow('not_found');
    await setView(true);
    await expect(client.getExcuse(excuseId)).resolves.toMatchObject({ id: excuseId });
  });

  test.each([
    ['a minor', '2010-01-12', true],
    ['an adult', '2008-01-12', false],
  ])('follows a birth date that is corrected to that of %s', async (_age, birthDate, isAllowed) => {
    await setUpSchool('SK');
    await setBirthDate(server, school.eva);
    await setView(false);
    await setBirthDate(server, school.eva, birthDate);
    expect(await client.call(school.eva, getParentView)).toEqual({ isAllowed });
  });

  test("returns when the school's country is corrected to the Czech Republic", async () => {
    await setUpSchool('SK');
    await setBirthDate(server, school.eva);
    await setView(false);
    await server.db
      .updateTable('school')
      .set({ country: 'CZ' })
      .where('id', '=', school.id)
      .execute();
    expect(await client.call(school.eva, getParentView)).toEqual({ isAllowed: true });
  });

  test.each([
    ['a minor in a Slovak school', 'SK', '2009-01-13'],
    ['an adult in a Czech school', 'CZ', '2009-01-12'],
  ])('%s cannot withdraw it', async (_name, country, birthDate) => {
    await setUpSchool(country);
    await setBirthDate(server, school.eva, birthDate);
    await expect(setView(false)).rejects.toThrow('forbidden');
  });
});
