import { getProfile } from '@sis/contract/profile';
import {
  createFreeDay,
  deleteFreeDay,
  getSchool,
  getSetupProgress,
  getYearCalendar,
  setBellSchedule,
  updateFreeDay,
  updateSchool,
  updateSchoolYear,
} from '@sis/contract/school-setup';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { raceTransactions } from '../../../test/races.ts';
import { inviteAs } from '../../../test/test-invitations.ts';
import { insertAttendance, insertGrade } from '../../../test/test-records.ts';
import { createTestSchool } from '../../../test/test-school.ts';
import { createTestServer, TEST_TODAY } from '../../../test/test-server.ts';
import { rolloverFeature } from '../rollover/feature.ts';
import { schoolSetupFeature } from './feature.ts';
import { lockSemesters } from './semesters.ts';

const server = await createTestServer();
afterAll(() => server.close());

let school;
let admin;
let schoolYearId;
beforeEach(async () => {
  school = await createTestSchool(server);
  admin = server.actAs(school.admin);
  schoolYearId = school.schoolYear.id;
});

const getCalendar = () => admin.call(getYearCalendar, { schoolYearId });
const addFreeDay = (fromDate, toDate = fromDate) =>
  admin.call(createFreeDay, { schoolYearId, name: 'Ředitelské volno', fromDate, toDate });
const setSemesters = (dates) =>
  admin.call(updateSchoolYear, {
    schoolYearId,
    name: '2026/27',
    startDate: '2026-09-01',
    secondStartDate: '2027-02-01',
    endDate: '2027-06-30',
    ...dates,
  });

async function changeProfile(changes) {
  const { school: profile } = await admin.call(getSchool);
  return admin.call(updateSchool, { ...profile, ...changes });
}

async function listSpringBreaks() {
  const { freeDays } = await getCalendar();
  return freeDays.filter(({ name }) => name === 'Jarní prázdniny');
}

function closeFirstSemester() {
  return server.db
    .updateTable('semester')
    .set({ state: 'closed' })
    .where('id', '=', school.firstSemester.id)
    .execute();
}

test('every set-up and rollover route is for admins only', () => {
  const accessLists = [...schoolSetupFeature.handlers, ...rolloverFeature.handlers].map(
    ({ route }) => route.access,
  );
  expect(new Set(accessLists.flat())).toEqual(new Set(['admin']));
});

test('a profile change reaches its own school only', async () => {
  const otherSchool = await createTestSchool(server);
  await changeProfile({ name: 'ZŠ Nová', unexcusedThresholdHours: 3 });
  const own = await server.actAs(school.parent).call(getProfile);
  const other = await server.actAs(otherSchool.parent).call(getProfile);
  expect(own.school).toMatchObject({ name: 'ZŠ Nová', unexcusedThresholdHours: 3 });
  expect(other.school.name).toBe('ZŠ Lipová');
});

test('the country can change until the first grade', async () => {
  await changeProfile({ country: 'SK' });
  await insertGrade(school);
  await expect(changeProfile({ country: 'CZ' })).rejects.toThrow('country_locked');
  expect(await admin.call(getSchool)).toMatchObject({
    isCountryLocked: true,
    school: { country: 'SK' },
  });
});

test('a region must belong to the country', async () => {
  await expect(changeProfile({ region: 'Košický kraj' })).rejects.toThrow('"field":"region"');
  await changeProfile({ country: 'SK', region: 'Košický kraj' });
});

test('a new district moves the spring break', async () => {
  await changeProfile({ region: 'Liberec' });
  await changeProfile({ region: 'Tábor' });
  expect(await listSpringBreaks()).toMatchObject([{ fromDate: '2027-02-08' }]);
});

test('a new district keeps a spring break that the school has edited', async () => {
  await changeProfile({ region: 'Liberec' });
  const [springBreak] = await listSpringBreaks();
  await admin.call(updateFreeDay, { ...springBreak, fromDate: '2027-02-02' });
  await changeProfile({ region: 'Tábor' });
  expect(await listSpringBreaks()).toMatchObject([{ fromDate: '2027-02-02' }]);
});

test('a new district puts no spring break over recorded lessons', async () => {
  await insertAttendance(server, school, { date: '2027-02-09' });
  await changeProfile({ region: 'Tábor' });
  expect(await listSpringBreaks()).toEqual([]);
});

test('a holiday is suggested until the school has it', async () => {
  const [holiday] = (await getCalendar()).suggestedFreeDays;
  expect(holiday.fromDate).toBe('2026-09-28');
  await admin.call(createFreeDay, { schoolYearId, ...holiday });
  expect((await getCalendar()).suggestedFreeDays).not.toContainEqual(holiday);
});

test('a free day can be neither added nor moved over recorded lessons', async () => {
  await insertAttendance(server, school);
  await expect(addFreeDay('2027-01-11', '2027-01-13')).rejects.toThrow('free_day_has_lessons');
  const { id } = await addFreeDay('2027-01-13');
  await expect(
    admin.call(updateFreeDay, { id, name: 'Volno', fromDate: TEST_TODAY, toDate: TEST_TODAY }),
  ).rejects.toThrow('free_day_has_lessons');
});

test('a lesson that races a new free day is refused instead of hidden', async () => {
  const race = raceTransactions(
    server,
    async (transaction) => {
      await lockSemesters(transaction, schoolYearId);
      await transaction
        .insertInto('freeDay')
        .values({
          schoolId: school.id,
          schoolYearId,
          name: 'Volno',
          fromDate: TEST_TODAY,
          toDate: TEST_TODAY,
        })
        .execute();
    },
    () => insertAttendance(server, school),
  );
  await expect(race).rejects.toThrow('is a free day');
});

test('a free day lies within its school year and does not end before it starts', async () => {
  await expect(addFreeDay('2027-09-01')).rejects.toThrow('date_outside_school_year');
  await expect(addFreeDay('2027-03-02', '2027-03-01')).rejects.toThrow('end_before_start');
});

test('the free days of a closed semester are fixed', async () => {
  const closedDay = await addFreeDay('2027-01-13');
  const openDay = await addFreeDay('2027-03-01');
  await closeFirstSemester();
  await expect(admin.call(deleteFreeDay, closedDay)).rejects.toThrow('semester_closed');
  await admin.call(deleteFreeDay, openDay);
  expect((await getCalendar()).freeDays).toMatchObject([closedDay]);
});

test('moving the start of the second semester moves the end of the first', async () => {
  await setSemesters({ secondStartDate: '2027-01-29' });
  const { semesters } = await admin.call(getProfile);
  expect(semesters).toMatchObject([{ endDate: '2027-01-28' }, { startDate: '2027-01-29' }]);
});

test.each([
  ['lesson', () => insertAttendance(server, school)],
  ['grade', () => insertGrade(school)],
  [
    'excuse',
    () =>
      school.insertRow('excusedRange', {
        studentId: school.eva.id,
        semesterId: school.firstSemester.id,
        fromDate: '2027-01-11',
        toDate: TEST_TODAY,
      }),
  ],
])('a semester cannot end before its last %s', async (kind, insertRecord) => {
  await insertRecord();
  await expect(setSemesters({ secondStartDate: TEST_TODAY })).rejects.toThrow(
    `semester_excludes_${kind}`,
  );
  await setSemesters({ secondStartDate: '2027-01-13' });
});

test('after the first close only the end of the year can move', async () => {
  await closeFirstSemester();
  await expect(setSemesters({ secondStartDate: '2027-02-03' })).rejects.toThrow('semester_closed');
  await setSemesters({ endDate: '2027-06-25' });
});

test('a bell schedule can gain, retime and lose periods at once', async () => {
  const [first, ...later] = (await getCalendar()).periods;
  const periods = [
    { number: 0, label: '0', startTime: '07:00', endTime: '07:45' },
    { ...first, startTime: '07:55', endTime: '08:40' },
    ...later.slice(0, 2),
  ];
  await admin.call(setBellSchedule, { schoolYearId, periods });
  expect((await getCalendar()).periods).toEqual(periods);
});

test('a period with timetabled lessons cannot be removed', async () => {
  const periods = (await getCalendar()).periods.slice(0, 2);
  await expect(admin.call(setBellSchedule, { schoolYearId, periods })).rejects.toThrow(
    'period_in_use',
  );
});

test('periods cannot be made to overlap', async () => {
  const { periods } = await getCalendar();
  periods[1].startTime = '08:30';
  await expect(admin.call(setBellSchedule, { schoolYearId, periods })).rejects.toThrow(
    'periods_overlap',
  );
});

test('a school with students and a timetable runs once it has invited someone', async () => {
  expect(await admin.call(getSetupProgress, { schoolYearId })).toMatchObject({
    teacherCount: 4,
    classCount: 2,
    studentCount: 4,
    emptyGroupCount: 0,
    hasTimetable: true,
    isRunning: false,
  });
  await inviteAs(server, school.admin, [school.mathTeacher]);
  expect(await admin.call(getSetupProgress, { schoolYearId })).toMatchObject({ isRunning: true });
});
