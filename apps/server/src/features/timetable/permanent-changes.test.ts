import { createEntry, endEntry, getTimetableWeek, replaceEntry } from '@sis/contract/timetable';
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

const NEXT_TUESDAY = '2027-01-19';

function describeMath(overrides) {
  return {
    ...todaysMath,
    courseId: school.courses.math.id,
    weekday: 2,
    weekPattern: 'every',
    cycleMask: null,
    cycleStartDate: null,
    periodId: school.periods[2].id,
    teacherIds: [school.otherTeacher.id],
    roomIds: [school.room.id],
    ...overrides,
  };
}

/** Gives Tuesday's mathematics to `otherTeacher` from today, unless `overrides` say otherwise. */
function replaceMath(overrides = {}) {
  return admin.call(replaceEntry, describeMath(overrides));
}

async function listEntryLessons({ entryId }, week) {
  const { lessons } = await admin.call(getTimetableWeek, {
    week,
    view: 'class',
    id: school.classA.id,
  });
  return lessons.filter((lesson) => lesson.entryId === entryId);
}

function insertSubstitute(date, teacher = school.englishTeacher) {
  return school.insertRow('timetableChange', {
    ...todaysMath,
    date,
    kind: 'substitute',
    substituteTeacherId: teacher.id,
  });
}

function listMathAssignments(teacher) {
  return server.db
    .selectFrom('courseTeacher')
    .select(['validFrom', 'validTo'])
    .where('courseId', '=', school.courses.math.id)
    .where('teacherId', '=', teacher.id)
    .execute();
}

test('a permanent change applies from its date and leaves earlier weeks alone', async () => {
  const successor = await replaceMath({ date: NEXT_TUESDAY });
  expect(await listEntryLessons(todaysMath, TEST_TODAY)).toMatchObject([
    { teachers: [{ shortName: 'Nov' }] },
  ]);
  expect(await listEntryLessons(todaysMath, NEXT_TUESDAY)).toEqual([]);
  expect(await listEntryLessons(successor, NEXT_TUESDAY)).toMatchObject([
    { teachers: [{ shortName: 'Dvo' }], hasSubstitute: false },
  ]);
});

test('a teacher cannot make a permanent change', async () => {
  await expect(
    server.actAs(school.mathTeacher).call(replaceEntry, describeMath({})),
  ).rejects.toThrow('forbidden');
  await expect(replaceMath()).resolves.toHaveProperty('entryId');
});

test('a later one-day change is carried along, and an earlier one stays', async () => {
  await insertSubstitute('2027-01-05');
  await insertSubstitute(NEXT_TUESDAY);
  const successor = await replaceMath();
  expect(await listEntryLessons(successor, NEXT_TUESDAY)).toMatchObject([
    { teachers: [{ shortName: 'Šim' }] },
  ]);
  expect(await listEntryLessons(todaysMath, '2027-01-05')).toMatchObject([{ hasSubstitute: true }]);
});

test('a one-day change follows the lesson to its new weekday', async () => {
  await insertSubstitute(NEXT_TUESDAY);
  const successor = await replaceMath({ weekday: 4 });
  expect(await listEntryLessons(successor, NEXT_TUESDAY)).toMatchObject([
    { date: '2027-01-21', hasSubstitute: true },
  ]);
});

test('a one-day change in a week that loses the lesson is reported as dropped', async () => {
  await insertSubstitute(NEXT_TUESDAY);
  expect((await replaceMath({ weekPattern: 'even' })).droppedChangeDates).toEqual([NEXT_TUESDAY]);
});

test('a substitute who becomes the regular teacher is no longer a substitute', async () => {
  await insertSubstitute(NEXT_TUESDAY, school.otherTeacher);
  expect(await listEntryLessons(await replaceMath(), NEXT_TUESDAY)).toMatchObject([
    { hasSubstitute: false },
  ]);
});

test('a change backdated over a recorded lesson is refused, and one after it is not', async () => {
  await insertAttendance(server, school);
  await expect(replaceMath()).rejects.toThrow('later_lessons_recorded');
  await expect(admin.call(endEntry, todaysMath)).rejects.toThrow('later_lessons_recorded');
  await expect(replaceMath({ date: '2027-01-13' })).resolves.toHaveProperty('entryId');
});

test('a change from a date in a closed semester is refused, and one after it is not', async () => {
  await server.db
    .updateTable('semester')
    .set({ state: 'closed' })
    .where('id', '=', school.firstSemester.id)
    .execute();
  await expect(replaceMath()).rejects.toThrow('semester_closed');
  await expect(admin.call(createEntry, describeMath({}))).rejects.toThrow('semester_closed');
  await expect(replaceMath({ date: '2027-02-01' })).resolves.toHaveProperty('entryId');
});

test('a new permanent teacher teaches the course from that date', async () => {
  await replaceMath({ date: NEXT_TUESDAY });
  expect(await listMathAssignments(school.otherTeacher)).toEqual([
    { validFrom: NEXT_TUESDAY, validTo: null },
  ]);
});

test('a teacher who stays keeps their original dates', async () => {
  await replaceMath({ teacherIds: [school.mathTeacher.id], roomIds: [school.otherRoom.id] });
  expect(await listMathAssignments(school.mathTeacher)).toEqual([
    { validFrom: '2026-09-01', validTo: null },
  ]);
});

test('a change before an already planned one ends where that one starts', async () => {
  await replaceMath({ date: NEXT_TUESDAY });
  const interim = await replaceMath({ teacherIds: [school.englishTeacher.id] });
  expect(await listEntryLessons(interim, TEST_TODAY)).toHaveLength(1);
  expect(await listEntryLessons(interim, NEXT_TUESDAY)).toEqual([]);
});

test('of two concurrent changes of one entry, one is refused', async () => {
  const results = await Promise.allSettled([replaceMath(), replaceMath()]);
  const errorCodes = results.flatMap((result) =>
    result.status === 'rejected' ? [result.reason.body.code] : [],
  );
  expect(errorCodes).toEqual(['entry_already_ended']);
});

test('an ended entry has no lesson from that date on', async () => {
  await admin.call(endEntry, { ...todaysMath, date: NEXT_TUESDAY });
  expect(await listEntryLessons(todaysMath, TEST_TODAY)).toHaveLength(1);
  expect(await listEntryLessons(todaysMath, NEXT_TUESDAY)).toEqual([]);
});

test('a new lesson in week A alternates across two odd ISO weeks', async () => {
  const entry = await admin.call(
    createEntry,
    describeMath({
      date: '2026-12-21',
      weekPattern: 'cycle',
      cycleMask: '10',
      cycleStartDate: '2026-12-21',
    }),
  );
  expect(await listEntryLessons(entry, '2026-12-28')).toEqual([]);
  expect(await listEntryLessons(entry, '2027-01-04')).toHaveLength(1);
});

test('a cycle without its weeks is refused', async () => {
  await expect(replaceMath({ weekPattern: 'cycle' })).rejects.toThrow('invalid_input');
});

test('a lesson cannot start outside the school year of its course', async () => {
  await expect(replaceMath({ date: '2027-09-07' })).rejects.toThrow('date_outside_semester');
});
