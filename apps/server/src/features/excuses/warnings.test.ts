import { recordPaperExcuse, revokeExcuseApproval } from '@sis/contract/excuses';
import {
  downloadMonthlyAbsence,
  getAbsenceNotices,
  listClassAbsenceWarnings,
} from '@sis/contract/excuses-absence';
import { getSchool, updateSchool } from '@sis/contract/school-setup';
import { getWeekday, listDates } from '@sis/rules/dates';
import { readSheet } from 'read-excel-file/node';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import {
  createLessonClient,
  createMark,
  getLessonKey,
  transferEva,
} from '../../../test/test-class-book.ts';
import { buildExcuseInput, createExcuseClient } from '../../../test/test-excuses.ts';
import { insertAttendance } from '../../../test/test-records.ts';
import { createTestSchool } from '../../../test/test-school.ts';
import { createTestServer } from '../../../test/test-server.ts';
import { checkAbsencesJob } from './check-absences-job.ts';

const server = await createTestServer();
afterAll(() => server.close());

let school;
let client;
async function setUpSchool(options) {
  school = await createTestSchool(server, options);
  client = createExcuseClient(server, school);
}

/** Marks Eva absent in all three lessons of each weekday. */
async function insertAbsentDays(fromDate, toDate) {
  for (const date of listDates(fromDate, toDate).filter((day) => getWeekday(day) <= 5)) {
    for (const course of ['czech', 'math', 'english']) {
      await insertAttendance(server, school, { date, course });
    }
  }
}

const checkAbsences = () => checkAbsencesJob.run(null, server.services);

async function saveAbsence(date) {
  const lesson = createLessonClient(
    server,
    school,
    school.classTeacher,
    getLessonKey(school, 'czech', date),
  );
  await lesson.save({ marks: [createMark(school.eva, 'absent')] });
  await checkAbsences();
}

const listWarnedUserIds = async () =>
  (await client.listNotifications('absenceWarning')).map(({ userId }) => userId);
const findWarning = async (kind, semester?) =>
  (await client.getNotices(semester)).warnings.find((warning) => warning.kind === kind);

describe('a Czech school in the Slovak interface', () => {
  beforeEach(() =>
    setUpSchool({ country: 'CZ', defaultLanguage: 'sk', unexcusedThresholdHours: 2 }),
  );

  test('nobody is notified below the threshold', async () => {
    await saveAbsence('2027-01-08');
    expect(await listWarnedUserIds()).toEqual([]);
  });

  test('the parent, the class teacher and the admin are notified of the threshold once', async () => {
    for (const date of ['2027-01-08', '2027-01-11', '2027-01-12']) {
      await saveAbsence(date);
    }
    const userIds = await listWarnedUserIds();
    expect(userIds).toHaveLength(3);
    expect(new Set(userIds)).toEqual(
      new Set([school.parent.id, school.classTeacher.id, school.admin.id]),
    );
  });

  test('lowering the threshold notifies about the students who now reach it', async () => {
    await saveAbsence('2027-01-08');
    const { school: profile } = await client.call(school.admin, getSchool);
    await client.call(school.admin, updateSchool, { ...profile, unexcusedThresholdHours: 1 });
    await checkAbsences();
    expect(new Set(await listWarnedUserIds())).toEqual(
      new Set([school.parent.id, school.classTeacher.id, school.admin.id]),
    );
  });

  test('a revoked approval that reaches the threshold notifies too', async () => {
    const excuseId = await client.submit();
    await client.approve(excuseId);
    await insertAbsentDays('2027-01-12', '2027-01-12');
    await client.call(school.classTeacher, revokeExcuseApproval, { excuseId, reason: 'Omyl' });
    await checkAbsences();
    expect(await listWarnedUserIds()).toContain(school.parent.id);
  });

  test('the deadline is three calendar days from the start of an absence over a weekend', async () => {
    await insertAbsentDays('2027-01-08', '2027-01-11');
    expect((await client.getNotices()).absenceToExcuse).toEqual({
      fromDate: '2027-01-08',
      toDate: '2027-01-11',
      dueDate: '2027-01-11',
    });
  });

  test('no Slovak warning applies', async () => {
    await insertAbsentDays('2026-10-05', '2026-10-12');
    expect((await client.getNotices()).warnings).toMatchObject([{ kind: 'threshold', count: 18 }]);
  });

  test("a subject teacher cannot read a student's notices", async () => {
    const input = { studentId: school.eva.id, semesterId: school.firstSemester.id };
    await expect(client.call(school.mathTeacher, getAbsenceNotices, input)).rejects.toThrow(
      'not_found',
    );
    await expect(client.call(school.classTeacher, getAbsenceNotices, input)).resolves.toMatchObject(
      { warnings: [] },
    );
  });

  test("another school's admin cannot read a student's notices", async () => {
    const input = { studentId: school.eva.id, semesterId: school.firstSemester.id };
    const { admin: foreignAdmin } = await createTestSchool(server);
    await expect(client.call(foreignAdmin, getAbsenceNotices, input)).rejects.toThrow('not_found');
    await expect(client.call(school.admin, getAbsenceNotices, input)).resolves.toMatchObject({
      warnings: [],
    });
  });
});

describe('a Slovak school in the Czech interface', () => {
  beforeEach(() => setUpSchool({ country: 'SK', defaultLanguage: 'cs' }));

  test('six missed days notify the parent of each warning once', async () => {
    await insertAbsentDays('2026-10-05', '2026-10-12');
    await saveAbsence('2026-10-13');
    await saveAbsence('2026-10-14');
    const warnings = (await client.listNotifications('absenceWarning'))
      .filter(({ userId }) => userId === school.parent.id)
      .map(({ content }) => content.warning);
    expect(warnings).toEqual(['doctorNote', 'monthly', 'threshold']);
  });

  test("a doctor's note ends the notice, and an excuse without one does not", async () => {
    const range = { fromDate: '2026-10-05', toDate: '2026-10-12' };
    await insertAbsentDays(range.fromDate, range.toDate);
    await client.approve(await client.submit(range));
    expect(await findWarning('doctorNoteDays')).toMatchObject({ count: 6, fromDate: '2026-10-05' });
    await client.call(
      school.classTeacher,
      recordPaperExcuse,
      buildExcuseInput(school, { ...range, hasDoctorNote: true }),
    );
    expect(await findWarning('doctorNoteDays')).toBeUndefined();
  });

  test('an attended lesson interrupts consecutive days', async () => {
    await insertAbsentDays('2026-10-05', '2026-10-07');
    await insertAttendance(server, school, { date: '2026-10-08', status: 'present' });
    await insertAbsentDays('2026-10-09', '2026-10-13');
    expect(await findWarning('doctorNoteDays')).toBeUndefined();
  });

  test("the semester's limit without a note is three times the student's weekly lessons", async () => {
    await insertAbsentDays('2026-10-05', '2026-10-26');
    expect(await findWarning('doctorNoteHours')).toMatchObject({ count: 48, limit: 45 });
  });

  test('the yearly count includes both semesters', async () => {
    await insertAbsentDays('2027-01-18', '2027-02-15');
    expect(await findWarning('yearly', school.secondSemester)).toMatchObject({ count: 63 });
  });

  test("only the class teacher lists a class's warnings", async () => {
    await insertAbsentDays('2026-10-05', '2026-10-12');
    const input = { classId: school.classA.id, semesterId: school.firstSemester.id };
    await expect(client.call(school.mathTeacher, listClassAbsenceWarnings, input)).rejects.toThrow(
      'not_found',
    );
    expect(await client.call(school.classTeacher, listClassAbsenceWarnings, input)).toMatchObject({
      students: [
        { id: school.eva.id, warnings: [{ kind: 'monthly' }, { kind: 'doctorNoteDays' }] },
      ],
    });
  });

  describe('the monthly report', () => {
    const downloadReport = (user, input = {}) =>
      server.actAs(user).send(downloadMonthlyAbsence, { date: '2026-11-01', ...input });
    const listEvaRows = async () =>
      (await readSheet((await downloadReport(school.admin)).rawPayload)).filter(
        (row) => row[2] === 'Eva',
      );

    test('a transferred student has one row with the hours of the whole month', async () => {
      await insertAbsentDays('2026-10-30', '2026-11-03');
      await client.approve(
        await client.submit({ fromDate: '2026-11-02', toDate: '2026-11-02', toPeriod: 2 }),
      );
      await transferEva(server, school);
      expect(await listEvaRows()).toEqual([
        ['7.B', 'Horáková', 'Eva', new Date('2014-03-09'), 2, 4, 6],
      ]);
    });

    test('a name that looks like a formula stays text', async () => {
      const familyName = '=SUM(1,2)&"<b>"';
      await server.db
        .updateTable('user')
        .set({ familyName })
        .where('id', '=', school.eva.id)
        .execute();
      expect((await listEvaRows())[0][1]).toBe(familyName);
    });

    test('a class teacher gets their own class only', async () => {
      const getStatus = async (input) =>
        (await downloadReport(school.classTeacher, input)).statusCode;
      expect(await getStatus({ classId: school.classA.id })).toBe(200);
      expect(await getStatus({ classId: school.classB.id })).toBe(404);
      expect(await getStatus({})).toBe(404);
    });
  });
});
