import { listBookings } from '@sis/contract/timetable';
import { afterAll, beforeEach, expect, test } from 'vitest';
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

/** Lists what 7.B's mathematics would meet in the second period of every Tuesday from today. */
async function listTuesdayBookings(overrides = {}) {
  const { bookings } = await admin.call(listBookings, {
    courseId: school.courses.otherMath.id,
    periodId: school.periods[2].id,
    weekday: 2,
    weekPattern: 'every',
    validFrom: TEST_TODAY,
    ...overrides,
  });
  return bookings;
}

test('a repeating lesson is one booking', async () => {
  expect(await listTuesdayBookings()).toMatchObject([
    { date: TEST_TODAY, audienceName: '7.A', hasSharedStudents: false },
  ]);
});

test('a lesson of the whole class shares students with its group', async () => {
  expect(await listTuesdayBookings({ courseId: school.courses.english.id })).toMatchObject([
    { hasSharedStudents: true },
  ]);
});

test('the entry that is being changed is not a booking', async () => {
  expect(await listTuesdayBookings({ ignoredEntryId: todaysMath.entryId })).toEqual([]);
});

test('a cancelled lesson is not a booking', async () => {
  await school.insertRow('timetableChange', { ...todaysMath, kind: 'cancelled' });
  expect(await listTuesdayBookings({ validTo: TEST_TODAY })).toEqual([]);
});

test('a substitute in a later week is a booking of its own', async () => {
  await school.insertRow('timetableChange', {
    ...todaysMath,
    date: '2027-03-02',
    kind: 'substitute',
    substituteTeacherId: school.otherTeacher.id,
  });
  expect((await listTuesdayBookings())[1]).toMatchObject({
    date: '2027-03-02',
    teachers: [{ shortName: 'Dvo' }],
  });
});

test('lessons in odd and even weeks do not meet', async () => {
  await server.db
    .updateTable('timetableEntry')
    .set({ weekPattern: 'odd' })
    .where('id', '=', todaysMath.entryId)
    .execute();
  expect(await listTuesdayBookings({ weekPattern: 'even' })).toEqual([]);
  expect(await listTuesdayBookings({ weekPattern: 'odd' })).toHaveLength(1);
});
