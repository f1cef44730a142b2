import { listDates } from '@sis/rules/dates';
import { occursOn } from '@sis/rules/occurrence';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createTestSchool } from '../../../test/test-school.ts';
import { createTestServer, TEST_TODAY } from '../../../test/test-server.ts';
import { resolveLessons } from './resolve-lessons.ts';

const WEEK = { fromDate: '2027-01-11', toDate: '2027-01-17' };
const TODAY = { fromDate: TEST_TODAY, toDate: TEST_TODAY };

const server = await createTestServer();
afterAll(() => server.close());

let school;
beforeEach(async () => {
  school = await createTestSchool(server);
});

async function resolveAs(user, filter) {
  return resolveLessons(await server.getScopedDatabase(user), filter);
}

async function listValues(field, filter) {
  return (await resolveAs(school.admin, filter)).map((lesson) => lesson[field]);
}

function changeTodaysMath(change) {
  return school.insertRow('timetableChange', {
    entryId: school.entries.math[2].id,
    date: TEST_TODAY,
    ...change,
  });
}

test('a class has the lessons of all its groups, in period order', async () => {
  expect(await listValues('subjectCode', { ...TODAY, classId: school.classA.id })).toEqual([
    'ČJ',
    'M',
    'AJ',
  ]);
});

test('the lessons of another school are not resolved', async () => {
  await createTestSchool(server);
  expect(await resolveAs(school.admin, TODAY)).toHaveLength(4);
});

test('a free day has no lessons', async () => {
  await school.insertRow('freeDay', {
    schoolYearId: school.schoolYear.id,
    name: 'Ředitelské volno',
    fromDate: TEST_TODAY,
    toDate: '2027-01-14',
  });
  expect(await listValues('date', { ...WEEK, courseId: school.courses.math.id })).toEqual([
    '2027-01-11',
    '2027-01-15',
  ]);
});

test('lessons end with the last semester', async () => {
  const filter = { fromDate: '2027-06-30', toDate: '2027-07-09', courseId: school.courses.math.id };
  expect(await listValues('date', filter)).toEqual(['2027-06-30']);
});

test.each([
  { weekPattern: 'odd' },
  { weekPattern: 'even' },
  { weekPattern: 'cycle', cycleMask: '10', cycleStartDate: '2026-12-21' },
  { weekPattern: 'cycle', cycleMask: '011', cycleStartDate: '2027-01-07' },
  { validFrom: '2026-11-04', validTo: '2027-02-09' },
])('an entry with %j falls on the dates that occursOn accepts', async (recurrence) => {
  const entry = await school.insertRow('timetableEntry', {
    courseId: school.courses.math.id,
    weekday: 2,
    periodId: school.periods[5].id,
    validFrom: '2026-09-01',
    ...recurrence,
  });
  const expectedDates = listDates('2026-09-01', '2027-06-30').filter((date) =>
    occursOn(entry, date),
  );
  expect(
    await listValues('date', { fromDate: '2026-09-01', toDate: '2027-06-30', entryId: entry.id }),
  ).toEqual(expectedDates);
});

test('a substitute and a room change apply to one lesson together', async () => {
  await changeTodaysMath({
    kind: 'substitute',
    substituteTeacherId: school.otherTeacher.id,
    note: 'Školení',
  });
  await changeTodaysMath({ kind: 'room', roomId: school.otherRoom.id, note: 'Školení' });
  expect(await resolveAs(school.eva, { ...TODAY, courseId: school.courses.math.id })).toMatchObject(
    [
      {
        period: { label: '2', startTime: '08:55' },
        teachers: [{ name: 'Jana Dvořáková', shortName: 'Dvo' }],
        regularTeachers: [{ shortName: 'Nov' }],
        rooms: [{ name: '305' }],
        regularRooms: [{ name: '204' }],
        hasSubstitute: true,
        hasRoomChange: true,
        isCancelled: false,
        changeNote: 'Školení',
      },
    ],
  );
});

test('a cancelled lesson is included and flagged', async () => {
  await changeTodaysMath({ kind: 'cancelled' });
  expect(await listValues('isCancelled', { ...TODAY, classId: school.classA.id })).toEqual([
    false,
    true,
    false,
  ]);
});

test('the teacher filter matches the regular teacher, and the substitute on that date only', async () => {
  await changeTodaysMath({ kind: 'substitute', substituteTeacherId: school.admin.id });
  const fortnight = { ...WEEK, toDate: '2027-01-24' };
  expect(await listValues('date', { ...fortnight, teacherId: school.admin.id })).toEqual([
    TEST_TODAY,
  ]);
  expect(await listValues('date', { ...fortnight, teacherId: school.mathTeacher.id })).toHaveLength(
    10,
  );
});

test('the room filter matches the regular and the changed room', async () => {
  await changeTodaysMath({ kind: 'room', roomId: school.otherRoom.id });
  expect(await listValues('audienceName', { ...TODAY, roomId: school.otherRoom.id })).toEqual([
    '7.B',
    '7.A',
  ]);
  expect(await listValues('subjectCode', { ...TODAY, roomId: school.room.id })).toContain('M');
});
