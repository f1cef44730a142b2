import {
  approveExcuse,
  countPendingExcuses,
  listExcuseQueue,
  recordPaperExcuse,
  rejectExcuse,
  revokeExcuseApproval,
} from '@sis/contract/excuses';
import { addDays } from '@sis/rules/dates';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { raceTransactions } from '../../../test/races.ts';
import { createLessonClient, createMark, getLessonKey } from '../../../test/test-class-book.ts';
import { buildExcuseInput, createExcuseClient } from '../../../test/test-excuses.ts';
import { insertAttendance } from '../../../test/test-records.ts';
import { createTestSchool } from '../../../test/test-school.ts';
import { createTestServer, TEST_NOW } from '../../../test/test-server.ts';
import { scopeDatabase } from '../../access/scoped-database.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { findUserActor } from '../../system/actors.ts';
import { saveClassBookLessonHandler } from '../class-book/save-lesson.ts';
import { approveExcuseHandler } from './decision-handlers.ts';

const server = await createTestServer();
afterAll(() => server.close());

let school;
let client;
beforeEach(async () => {
  school = await createTestSchool(server);
  client = createExcuseClient(server, school);
});

const REJECT_REASON = 'Chybí potvrzení';
const insertMark = (options = {}) => insertAttendance(server, school, options);
const sendRefusal = (route, excuseId, reason = REJECT_REASON) =>
  client.call(school.classTeacher, route, { excuseId, reason });
const closeFirstSemester = (db = server.db) =>
  db
    .updateTable('semester')
    .set({ state: 'closed' })
    .where('id', '=', school.firstSemester.id)
    .execute();

/** Runs `handler` as `user` inside `transaction`, which the caller commits. */
async function runHandler(transaction, user, handler, input) {
  const now = new Date(TEST_NOW);
  const actor = await findUserActor(server.db, user.id, now);
  const db = scopeDatabase(transaction, actor);
  await handler.handle(input, { ...server.services, db, actor, now, madeAt: now });
}

const approveInTransaction = (transaction, excuseId) =>
  runHandler(transaction, school.classTeacher, approveExcuseHandler, { excuseId });

describe('deciding', () => {
  test('an approval excuses the absences in its range and leaves a late arrival late', async () => {
    await insertMark({ date: '2027-01-08' });
    await insertMark({ date: '2027-01-11' });
    await insertMark({ course: 'czech', status: 'late' });
    await insertMark();
    await client.approve(await client.submit({ fromDate: '2027-01-11' }));
    expect(await client.getTotals()).toEqual({ excusedHours: 2, unexcusedHours: 1, lateCount: 1 });
  });

  test.each([
    ['approved', approveExcuse, null],
    ['rejected', rejectExcuse, REJECT_REASON],
  ])('the submitter is notified when an excuse is %s', async (decision, route, reason) => {
    const excuseId = await client.submit();
    await client.call(school.classTeacher, route, { excuseId, reason });
    expect(await client.listNotifications('excuseDecided')).toMatchObject([
      { userId: school.parent.id, content: { excuseId, decision, reason } },
    ]);
  });

  test('a rejection needs a reason', async () => {
    const excuseId = await client.submit();
    await expect(sendRefusal(rejectExcuse, excuseId, ' ')).rejects.toThrow('required');
    await expect(sendRefusal(rejectExcuse, excuseId)).resolves.toEqual({});
  });

  test('management can stand in for the class teacher, and no one else', async () => {
    const excuseId = await client.submit();
    await expect(client.approve(excuseId, school.mathTeacher)).rejects.toThrow('not_found');
    await expect(client.approve(excuseId, school.parent)).rejects.toThrow('forbidden');
    await client.approve(excuseId, school.admin);
    expect(await client.getExcuse(excuseId)).toMatchObject({
      state: 'approved',
      deciderName: 'Milan Veselý',
    });
  });

  test('a paper excuse takes effect at once', async () => {
    await insertMark();
    const input = buildExcuseInput(school, { hasDoctorNote: false });
    await expect(client.call(school.mathTeacher, recordPaperExcuse, input)).rejects.toThrow(
      'not_found',
    );
    await client.call(school.classTeacher, recordPaperExcuse, input);
    expect(await client.getTotals()).toMatchObject({ excusedHours: 1, unexcusedHours: 0 });
  });

  test('a revoked approval leaves excused only what another excuse covers', async () => {
    await insertMark({ date: '2027-01-11' });
    await insertMark();
    await client.approve(await client.submit());
    const excuseId = await client.submit({ fromDate: '2027-01-11' });
    await client.approve(excuseId);
    await sendRefusal(revokeExcuseApproval, excuseId);
    expect(await client.getTotals()).toMatchObject({ excusedHours: 1, unexcusedHours: 1 });
  });

  test('history records who approved, without the reason', async () => {
    await client.approve(await client.submit({ reason: 'Angína' }));
    const history = await server.db
      .selectFrom('history')
      .selectAll()
      .where('studentId', '=', school.eva.id)
      .execute();
    expect(history).toMatchObject([
      { tableName: 'excused_range', actorId: school.classTeacher.id },
    ]);
    expect(JSON.stringify(history)).not.toContain('Angína');
  });
});

describe('the queue', () => {
  const listQueue = (input = {}) =>
    client.call(school.admin, listExcuseQueue, { view: 'pending', pageIndex: 0, ...input });

  test('an excuse is listed with the lessons that it covers, recorded or not', async () => {
    await insertMark({ course: 'czech' });
    await insertMark();
    await client.submit({ fromPeriod: 2 });
    expect((await listQueue()).excuses).toMatchObject([
      {
        fromPeriodLabel: '2',
        lessons: [
          { subjectCode: 'M', status: 'absent' },
          { subjectCode: 'AJ', status: null },
        ],
      },
    ]);
  });

  test("a student is not listed with the lessons of a classmate's group", async () => {
    await client.submit();
    await client.submit({ studentIds: [school.jan.id] }, school.otherParent);
    const { lessons } = (await listQueue()).excuses.find(
      ({ studentId }) => studentId === school.jan.id,
    );
    expect(lessons.map(({ subjectCode }) => subjectCode)).toEqual(['ČJ', 'M']);
  });

  test('the class filter leaves out other classes', async () => {
    const id = await client.submit();
    await client.submit({ studentIds: [school.otherStudent.id] }, school.otherParent);
    expect((await listQueue({ classId: school.classA.id })).excuses).toMatchObject([{ id }]);
  });

  test('a page index past the end returns the last page', async () => {
    for (let dayIndex = 0; dayIndex < 21; dayIndex++) {
      const date = addDays('2026-10-01', dayIndex);
      await client.submit({ fromDate: date, toDate: date });
    }
    expect(await listQueue({ pageIndex: 5 })).toMatchObject({
      pageIndex: 1,
      pageCount: 2,
      excuses: [{}],
    });
  });

  test('an excuse is assigned to its class teacher and not to management', async () => {
    await client.submit();
    expect(await client.call(school.classTeacher, countPendingExcuses)).toEqual({
      pendingCount: 1,
      assignedCount: 1,
    });
    expect(await client.call(school.admin, countPendingExcuses)).toEqual({
      pendingCount: 1,
      assignedCount: 0,
    });
  });
});

describe('races', () => {
  test('an absence that commits during an approval is excused', async () => {
    const excuseId = await client.submit();
    await runInTransaction(server.db, async (transaction) => {
      await approveInTransaction(transaction, excuseId);
      await createLessonClient(server, school, school.mathTeacher).save({
        marks: [createMark(school.eva, 'absent')],
      });
    });
    expect(await client.getTotals()).toMatchObject({ excusedHours: 1, unexcusedHours: 0 });
  });

  test('an approval that commits during the save of an absence excuses it', async () => {
    const excuseId = await client.submit();
    await runInTransaction(server.db, async (transaction) => {
      await runHandler(transaction, school.mathTeacher, saveClassBookLessonHandler, {
        ...getLessonKey(school),
        marks: [createMark(school.eva, 'absent')],
        defaultPresentIds: [],
        defaultAbsentIds: [],
      });
      await client.approve(excuseId);
    });
    expect(await client.getTotals()).toMatchObject({ excusedHours: 1, unexcusedHours: 0 });
  });

  test.each([
    ['approval', approveExcuse],
    ['rejection', rejectExcuse],
  ])('a concurrent %s loses to the approval that came first', async (_name, route) => {
    const excuseId = await client.submit();
    const secondDecision = raceTransactions(
      server,
      (transaction) => approveInTransaction(transaction, excuseId),
      () => client.call(school.admin, route, { excuseId, reason: REJECT_REASON }),
    );
    await expect(secondDecision).rejects.toThrow('excuse_state_changed');
    expect(await client.listNotifications('excuseDecided')).toHaveLength(1);
  });
});

describe('an excuse across the semester boundary', () => {
  let excuseId;
  beforeEach(async () => {
    await insertMark({ date: '2027-01-29' });
    await insertMark({ date: '2027-02-01', course: 'czech' });
    excuseId = await client.submit({ fromDate: '2027-01-29', toDate: '2027-02-01', fromPeriod: 2 });
  });

  const getExcusedHours = async () => ({
    firstSemester: (await client.getTotals(school.firstSemester)).excusedHours,
    secondSemester: (await client.getTotals(school.secondSemester)).excusedHours,
  });

  test('excuses both sides while both are open', async () => {
    await client.approve(excuseId);
    expect(await getExcusedHours()).toEqual({ firstSemester: 1, secondSemester: 1 });
  });

  test('leaves the closed side untouched when it is approved', async () => {
    await closeFirstSemester();
    await client.approve(excuseId);
    expect(await getExcusedHours()).toEqual({ firstSemester: 0, secondSemester: 1 });
  });

  test('leaves the closed side untouched when its approval waited for the close', async () => {
    await raceTransactions(server, closeFirstSemester, () => client.approve(excuseId));
    expect(await getExcusedHours()).toEqual({ firstSemester: 0, secondSemester: 1 });
  });

  test('excuses both sides when the close waited for its approval', async () => {
    await raceTransactions(
      server,
      (transaction) => approveInTransaction(transaction, excuseId),
      closeFirstSemester,
    );
    expect(await getExcusedHours()).toEqual({ firstSemester: 1, secondSemester: 1 });
  });

  test('leaves the closed side untouched when its approval is revoked', async () => {
    await client.approve(excuseId);
    await closeFirstSemester();
    await sendRefusal(revokeExcuseApproval, excuseId);
    expect(await getExcusedHours()).toEqual({ firstSemester: 1, secondSemester: 0 });
  });
});

test('an excuse inside a closed semester can be rejected and not approved', async () => {
  const excuseId = await client.submit();
  await closeFirstSemester();
  await expect(client.approve(excuseId)).rejects.toThrow('semester_closed');
  await expect(sendRefusal(rejectExcuse, excuseId)).resolves.toEqual({});
});
