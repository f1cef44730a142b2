import { afterAll, beforeEach, expect, test } from 'vitest';
import { raceTransactions } from '../../test/races.ts';
import { insertAttendance, insertGrade } from '../../test/test-records.ts';
import { createTestSchool } from '../../test/test-school.ts';
import { createTestServer } from '../../test/test-server.ts';

const server = await createTestServer();
const { db } = server;
afterAll(() => server.close());

let school;
let grade;
beforeEach(async () => {
  school = await createTestSchool(server);
  grade = await insertGrade(school);
  await insertAttendance(server, school);
});

const closeSemester = (handle = db) =>
  handle
    .updateTable('semester')
    .set({ state: 'closed' })
    .where('id', '=', school.firstSemester.id)
    .execute();
const editGrade = (handle = db) =>
  handle.updateTable('grade').set({ value: '3' }).where('id', '=', grade.id).execute();

test.each([
  ['a new grade', () => insertGrade(school)],
  ['an edited grade', () => editGrade()],
  ['a deleted grade', () => db.deleteFrom('grade').where('id', '=', grade.id).execute()],
  [
    'a grade moved to the open semester',
    () =>
      db
        .updateTable('assessment')
        .set({ date: '2027-02-10', semesterId: school.secondSemester.id })
        .where('id', '=', grade.assessmentId)
        .execute(),
  ],
  ['new attendance', () => insertAttendance(server, school, { student: school.jan })],
  [
    'edited attendance',
    () =>
      db
        .updateTable('attendance')
        .set({ status: 'present' })
        .where('schoolId', '=', school.id)
        .execute(),
  ],
  [
    'deleted attendance',
    () => db.deleteFrom('attendance').where('schoolId', '=', school.id).execute(),
  ],
  [
    'new dates',
    () =>
      db
        .updateTable('semester')
        .set({ endDate: '2027-01-20' })
        .where('id', '=', school.firstSemester.id)
        .execute(),
  ],
])('a closed semester refuses %s', async (_name, write) => {
  await closeSemester();
  await expect(write()).rejects.toThrow('closed');
});

test('the other semester stays writable', async () => {
  await closeSemester();
  await expect(insertGrade(school, { date: '2027-02-10' })).resolves.toMatchObject({ value: '1' });
});

test('semesters can adjoin but cannot overlap', async () => {
  const setSecondStart = (startDate) =>
    db
      .updateTable('semester')
      .set({ startDate })
      .where('id', '=', school.secondSemester.id)
      .execute();
  await expect(setSecondStart('2027-01-31')).rejects.toThrow('exclusion constraint');
  await expect(setSecondStart('2027-02-01')).resolves.toMatchObject([{ numUpdatedRows: 1n }]);
});

test('an edit that arrives during the close waits and is refused', async () => {
  await expect(raceTransactions(server, closeSemester, editGrade)).rejects.toThrow('closed');
});

test('a close that arrives during an edit waits for it', async () => {
  await expect(raceTransactions(server, editGrade, closeSemester)).resolves.toMatchObject([
    { numUpdatedRows: 1n },
  ]);
});

test("a school's country is fixed once it has grades", async () => {
  const changeCountry = () =>
    db.updateTable('school').set({ country: 'SK' }).where('id', '=', school.id).execute();
  await expect(changeCountry()).rejects.toThrow('fixed');
  await db.deleteFrom('grade').where('id', '=', grade.id).execute();
  await expect(changeCountry()).resolves.toMatchObject([{ numUpdatedRows: 1n }]);
});
