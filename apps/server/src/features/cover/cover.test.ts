import {
  createAbsence,
  downloadCoverMonth,
  endAbsence,
  getCoverDay,
  getCoverMonth,
  listUncoveredDays,
  printCoverSheet,
  publishCover,
} from '@sis/contract/cover';
import { getTeachingOverview } from '@sis/contract/overview';
import { changeLesson } from '@sis/contract/timetable';
import { getWeekday } from '@sis/rules/dates';
import { readSheet } from 'read-excel-file/node';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { listUserNotifications } from '../../../test/test-notifications.ts';
import { insertAttendance } from '../../../test/test-records.ts';
import { createTestSchool } from '../../../test/test-school.ts';
import { createTestServer, TEST_TODAY } from '../../../test/test-server.ts';

const TOMORROW = '2027-01-13';

const server = await createTestServer();
afterAll(() => server.close());

let school;
let admin;
beforeEach(async () => {
  school = await createTestSchool(server);
  admin = server.actAs(school.admin);
});

function addAbsence(overrides = {}, client = admin) {
  return client.call(createAbsence, {
    teacherId: school.mathTeacher.id,
    classId: null,
    fromDate: TEST_TODAY,
    toDate: TOMORROW,
    fromPeriod: null,
    toPeriod: null,
    note: '',
    ...overrides,
  });
}

function getKey(course, date = TEST_TODAY) {
  return { entryId: school.entries[course][getWeekday(date)].id, date };
}

function buildSubstitution(teacher, key = getKey('math')) {
  return { ...key, action: 'substitute', teacherId: teacher.id };
}

function buildMove(periodNumber) {
  const target = { date: TEST_TODAY, periodId: school.periods[periodNumber].id, roomId: null };
  return { ...getKey('math'), action: 'move', teacherId: school.otherTeacher.id, target };
}

function publishDecisions(...decisions) {
  return admin.call(publishCover, { decisions });
}

async function getLesson({ entryId, date } = getKey('math')) {
  return (await admin.call(getCoverDay, { date })).lessons.find(
    (lesson) => lesson.entryId === entryId,
  );
}

async function listMonthlyCounts(date = TEST_TODAY) {
  return (await admin.call(getCoverMonth, { date })).teachers.map(({ name, covers }) => [
    name,
    covers.length,
  ]);
}

describe('an absence', () => {
  test('is entered only by an admin of the school', async () => {
    const otherSchool = await createTestSchool(server);
    await expect(addAbsence({}, server.actAs(school.mathTeacher))).rejects.toThrow('forbidden');
    await expect(addAbsence({}, server.actAs(otherSchool.admin))).rejects.toThrow('invalid_input');
    await expect(addAbsence()).resolves.toHaveProperty('absenceId');
  });

  test('cannot end before it starts', async () => {
    await expect(addAbsence({ toDate: TEST_TODAY, fromPeriod: 3, toPeriod: 2 })).rejects.toThrow(
      'absence_range_reversed',
    );
  });

  test('cannot overlap another of the same teacher, but can follow it on the same day', async () => {
    await addAbsence({ toDate: TEST_TODAY, toPeriod: 2 });
    await expect(addAbsence({ fromPeriod: 2 })).rejects.toThrow('absence_overlap');
    await expect(addAbsence({ fromPeriod: 3 })).resolves.toHaveProperty('absenceId');
  });

  test('leaves uncovered only the lessons within its periods', async () => {
    await addAbsence({ fromPeriod: 3 });
    expect((await admin.call(listUncoveredDays)).days).toEqual([
      { date: TOMORROW, lessonCount: 1 },
    ]);
  });
});

describe('the outlook', () => {
  test('counts the lessons of an absent class', async () => {
    await addAbsence({ teacherId: null, classId: school.classA.id, toDate: TEST_TODAY });
    expect((await admin.call(listUncoveredDays)).days).toEqual([
      { date: TEST_TODAY, lessonCount: 3 },
    ]);
  });

  test('counts a lesson whose substitute has a regular lesson in that period', async () => {
    await school.insertRow('timetableChange', {
      ...getKey('czech', TOMORROW),
      kind: 'substitute',
      substituteTeacherId: school.otherTeacher.id,
    });
    expect((await admin.call(listUncoveredDays)).days).toEqual([
      { date: TOMORROW, lessonCount: 1 },
    ]);
  });
});

describe('publishing', () => {
  test('applies nothing if one substitute is absent', async () => {
    await addAbsence({ teacherId: school.otherTeacher.id, fromDate: TOMORROW });
    await expect(
      publishDecisions(
        buildSubstitution(school.otherTeacher),
        buildSubstitution(school.otherTeacher, getKey('math', TOMORROW)),
      ),
    ).rejects.toThrow('substitute_unavailable');
    expect((await getLesson()).hasSubstitute).toBe(false);
    expect(await listUserNotifications(server, school.eva)).toEqual([]);
  });

  test('accepts a busy teacher only together with the cancellation that frees them', async () => {
    const substitution = buildSubstitution(school.otherTeacher, getKey('czech'));
    await expect(publishDecisions(substitution)).rejects.toThrow('substitute_unavailable');
    await expect(
      publishDecisions(substitution, { ...getKey('otherMath'), action: 'cancel' }),
    ).resolves.toEqual({});
  });

  test('refuses one of two concurrent bookings of a teacher for the same period', async () => {
    const results = await Promise.allSettled(
      ['czech', 'otherMath'].map((course) =>
        publishDecisions(buildSubstitution(school.englishTeacher, getKey(course))),
      ),
    );
    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { body: { code: 'substitute_unavailable' } } },
    ]);
  });

  test('notifies each affected person once, also a parent of two', async () => {
    await publishDecisions(
      buildSubstitution(school.englishTeacher),
      buildSubstitution(school.englishTeacher, getKey('math', TOMORROW)),
      { ...getKey('otherMath'), action: 'cancel' },
    );
    const expectedCounts = {
      eva: 1,
      otherParent: 1,
      mathTeacher: 1,
      englishTeacher: 1,
      classTeacher: 0,
    };
    for (const [name, count] of Object.entries(expectedCounts)) {
      expect(await listUserNotifications(server, school[name])).toHaveLength(count);
    }
  });

  test("tells a parent of two about both children's subjects", async () => {
    await publishDecisions(
      { ...getKey('czech'), action: 'cancel' },
      { ...getKey('otherMath'), action: 'cancel' },
    );
    expect(await listUserNotifications(server, school.otherParent)).toMatchObject([
      { content: { change: 'cancelled', subjectName: 'Český jazyk, Matematika' } },
    ]);
  });

  test('announces a cancellation together with a substitution as mixed changes', async () => {
    await publishDecisions(buildSubstitution(school.otherTeacher), {
      ...getKey('czech'),
      action: 'cancel',
    });
    expect(await listUserNotifications(server, school.eva)).toMatchObject([
      { content: { change: 'mixed' } },
    ]);
  });

  test('the same decision again notifies nobody', async () => {
    await publishDecisions(buildSubstitution(school.otherTeacher));
    await publishDecisions(buildSubstitution(school.otherTeacher));
    expect(await listUserNotifications(server, school.eva)).toHaveLength(1);
  });

  test('moves a lesson only to a period in which its students are free', async () => {
    await expect(publishDecisions(buildMove(3))).rejects.toThrow('move_target_occupied');
    await publishDecisions(buildMove(4));
    expect((await getLesson()).movedTo).toEqual({ date: TEST_TODAY, periodLabel: '4' });
  });

  test("puts a class's note on its cancelled lesson", async () => {
    await addAbsence({ teacherId: null, classId: school.classA.id, note: 'Exkurze' });
    await publishDecisions({ ...getKey('math'), action: 'cancel' });
    expect((await getLesson()).changeNote).toBe('Exkurze');
  });

  test('keeps a changed room through a substitution and its restoration', async () => {
    await school.insertRow('timetableChange', {
      ...getKey('math'),
      kind: 'room',
      roomId: school.otherRoom.id,
    });
    await publishDecisions(buildSubstitution(school.otherTeacher));
    await publishDecisions({ ...getKey('math'), action: 'restore' });
    expect(await getLesson()).toMatchObject({ hasSubstitute: false, hasRoomChange: true });
  });
});

describe('ending an absence', () => {
  let absenceId;
  beforeEach(async () => {
    ({ absenceId } = await addAbsence());
  });

  function endAbsenceFrom(returnDate) {
    return admin.call(endAbsence, { absenceId, returnDate });
  }

  test('takes back the cover from the return date and keeps the earlier one', async () => {
    await publishDecisions(
      buildSubstitution(school.otherTeacher),
      buildSubstitution(school.otherTeacher, getKey('math', TOMORROW)),
    );
    await endAbsenceFrom(TOMORROW);
    expect((await getLesson()).hasSubstitute).toBe(true);
    expect((await getLesson(getKey('math', TOMORROW))).hasSubstitute).toBe(false);
  });

  test('undoes both ends of a move', async () => {
    const { lessons } = await admin.call(getCoverDay, { date: TEST_TODAY });
    await publishDecisions(buildMove(4));
    await endAbsenceFrom(TEST_TODAY);
    expect((await admin.call(getCoverDay, { date: TEST_TODAY })).lessons).toEqual(lessons);
  });

  test('keeps the substitute of a recorded lesson', async () => {
    await publishDecisions(buildSubstitution(school.otherTeacher));
    await insertAttendance(server, school);
    expect(await endAbsenceFrom(TEST_TODAY)).toEqual({ restoredCount: 0 });
  });

  test('keeps a cancellation that another absence needs', async () => {
    await addAbsence({ teacherId: null, classId: school.classA.id });
    await publishDecisions({ ...getKey('math'), action: 'cancel' });
    expect(await endAbsenceFrom(TEST_TODAY)).toEqual({ restoredCount: 0 });
  });

  test('keeps a change from the timetable editor', async () => {
    await admin.call(changeLesson, {
      ...getKey('math'),
      isCancelled: true,
      substituteTeacherId: null,
      roomId: null,
      note: '',
    });
    expect(await endAbsenceFrom(TEST_TODAY)).toEqual({ restoredCount: 0 });
  });
});

describe('payroll', () => {
  test('counts a cover in its own month only', async () => {
    await publishDecisions(
      ...['2027-01-29', '2027-02-01', '2027-02-02'].map((date) =>
        buildSubstitution(school.otherTeacher, getKey('math', date)),
      ),
    );
    expect(await listMonthlyCounts()).toEqual([['Dvořáková Jana', 1]]);
    expect(await listMonthlyCounts('2027-02-28')).toEqual([['Dvořáková Jana', 2]]);
  });

  test('counts a moved lesson that another teacher takes', async () => {
    await publishDecisions(buildMove(4));
    expect(await listMonthlyCounts()).toEqual([['Dvořáková Jana', 1]]);
  });

  test('has planned and recorded totals in its workbook', async () => {
    await publishDecisions(
      buildSubstitution(school.otherTeacher),
      buildSubstitution(school.otherTeacher, getKey('math', TOMORROW)),
    );
    await insertAttendance(server, school);
    const { rawPayload } = await admin.send(downloadCoverMonth, { date: TEST_TODAY });
    expect((await readSheet(rawPayload)).slice(1)).toEqual([['Dvořáková Jana', 2, 1]]);
  });
});

describe('payroll and the overview', () => {
  beforeEach(async () => {
    await publishDecisions(buildSubstitution(school.otherTeacher));
  });

  async function getCoverCounts() {
    const isSubstitute = ({ id }) => id === school.otherTeacher.id;
    const month = await admin.call(getCoverMonth, { date: TEST_TODAY });
    const teaching = await admin.call(getTeachingOverview, { semesterId: school.firstSemester.id });
    return {
      payroll: month.teachers.find(isSubstitute)?.covers.length ?? 0,
      overview: teaching.teachers.find(isSubstitute).coverCount,
    };
  }

  test('count a published cover', async () => {
    expect(await getCoverCounts()).toEqual({ payroll: 1, overview: 1 });
  });

  test('leave out a cover on a day that became free', async () => {
    await school.insertRow('freeDay', {
      schoolYearId: school.schoolYear.id,
      name: 'Ředitelské volno',
      fromDate: TEST_TODAY,
      toDate: TEST_TODAY,
    });
    expect(await getCoverCounts()).toEqual({ payroll: 0, overview: 0 });
  });

  test('leave out a cover after the end of its timetable entry', async () => {
    await server.db
      .updateTable('timetableEntry')
      .set({ validTo: '2027-01-11' })
      .where('id', '=', getKey('math').entryId)
      .execute();
    expect(await getCoverCounts()).toEqual({ payroll: 0, overview: 0 });
  });

  test('leave out a cover of a cancelled lesson', async () => {
    await school.insertRow('timetableChange', { ...getKey('math'), kind: 'cancelled' });
    expect(await getCoverCounts()).toEqual({ payroll: 0, overview: 0 });
  });
});

test("only an admin prints the day's sheet", async () => {
  await addAbsence({ fromPeriod: 2 });
  await publishDecisions(buildMove(4));
  const input = { date: TEST_TODAY };
  expect((await server.actAs(school.eva).send(printCoverSheet, input)).statusCode).toBe(403);
  expect((await admin.send(printCoverSheet, input)).body).toMatch(/^%PDF/);
});
