import { getSchoolOverview } from '@sis/contract/overview';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { cancelLesson, insertExcusedRange } from '../../../test/test-class-book.ts';
import { insertAttendance, insertGrade } from '../../../test/test-records.ts';
import { createTestSchool } from '../../../test/test-school.ts';
import { createTestServer } from '../../../test/test-server.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { refreshAllCourseTotals } from '../../system/overview/course-totals.ts';

const server = await createTestServer();
afterAll(() => server.close());

let school;
let lessonKey;
let worseGrade;
beforeEach(async () => {
  school = await createTestSchool(server);
  const { entryId, date } = await insertAttendance(server, school);
  lessonKey = { entryId, date };
  await insertGrade(school, { value: '1' });
  worseGrade = await insertGrade(school, { value: '3' });
  await refreshAllCourseTotals(server.db);
});

async function readClassFigures() {
  const input = { semesterId: school.firstSemester.id };
  return (await server.actAs(school.admin).call(getSchoolOverview, input)).classes[0];
}

function updateRow(table, id, values) {
  return server.db.updateTable(table).set(values).where('id', '=', id).execute();
}

function deleteSchoolRows(table) {
  return server.db.deleteFrom(table).where('schoolId', '=', school.id).execute();
}

function markPresent(db) {
  return db
    .updateTable('attendance')
    .set({ status: 'present' })
    .where('schoolId', '=', school.id)
    .execute();
}

test.each([
  [
    'a new mark',
    () => insertAttendance(server, school, { student: school.jan }),
    { recordedHours: 2 },
  ],
  ['a changed mark', () => markPresent(server.db), { unexcusedHours: 0 }],
  ['a deleted mark', () => deleteSchoolRows('attendance'), { recordedHours: 0 }],
  ['an approved excuse', () => insertExcusedRange(school), { excusedHours: 1 }],
  ['a cancelled lesson', () => cancelLesson(school, lessonKey), { recordedHours: 0 }],
  ['a new grade', () => insertGrade(school, { value: '5' }), { averageHundredths: 300 }],
  [
    'a changed grade',
    () => updateRow('grade', worseGrade.id, { value: '2' }),
    { averageHundredths: 150 },
  ],
  [
    'a changed weight',
    () => updateRow('assessment', worseGrade.assessmentId, { weight: 3 }),
    { averageHundredths: 250 },
  ],
  ['a deleted assessment', () => deleteSchoolRows('assessment'), { averageHundredths: null }],
  [
    'an assessment moved to another semester',
    () =>
      updateRow('assessment', worseGrade.assessmentId, {
        semesterId: school.secondSemester.id,
        date: '2027-02-02',
      }),
    { averageHundredths: 100 },
  ],
])('%s changes the next read of stored totals', async (_title, applyChange, expected) => {
  await applyChange();
  expect(await readClassFigures()).toMatchObject(expected);
});

test('a revoked excuse makes the hour unexcused again', async () => {
  await insertExcusedRange(school);
  await readClassFigures();
  await deleteSchoolRows('excusedRange');
  expect(await readClassFigures()).toMatchObject({ excusedHours: 0, unexcusedHours: 1 });
});

test('a restored lesson counts again', async () => {
  await cancelLesson(school, lessonKey);
  await readClassFigures();
  await deleteSchoolRows('timetableChange');
  expect(await readClassFigures()).toMatchObject({ recordedHours: 1 });
});

test('a write that is uncommitted during a refresh counts after its commit', async () => {
  await runInTransaction(server.db, async (transaction) => {
    await markPresent(transaction);
    await insertGrade(school);
    expect(await readClassFigures()).toMatchObject({ unexcusedHours: 1 });
  });
  expect(await readClassFigures()).toMatchObject({ unexcusedHours: 0 });
});

test('a write does not wait for an uncommitted refresh', async () => {
  await insertGrade(school);
  await runInTransaction(server.db, async (transaction) => {
    await refreshAllCourseTotals(transaction);
    await markPresent(server.db);
  });
  expect(await readClassFigures()).toMatchObject({ unexcusedHours: 0 });
});

test('concurrent reads after a write all include it', async () => {
  await markPresent(server.db);
  const figures = await Promise.all(Array.from({ length: 4 }, readClassFigures));
  expect(figures.map(({ unexcusedHours }) => unexcusedHours)).toEqual([0, 0, 0, 0]);
});
