import { basename } from 'node:path';
import { downloadClassBook, downloadList, downloadSchoolArchive } from '@sis/contract/exports';
import { unzipSync } from 'fflate';
import { sql } from 'kysely';
import Papa from 'papaparse';
import { readSheet } from 'read-excel-file/node';
import { afterAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { createTestAssignment } from '../../../test/test-assignments.ts';
import { insertExcusedRange } from '../../../test/test-class-book.ts';
import { createMessenger } from '../../../test/test-messages.ts';
import { createPlannedTest } from '../../../test/test-planned-tests.ts';
import { insertAttendance, insertGrade } from '../../../test/test-records.ts';
import { createTestSchool } from '../../../test/test-school.ts';
import { createTestServer, TEST_NOW } from '../../../test/test-server.ts';
import { renderPdf } from '../../pdf/render-pdf.ts';
import { ARCHIVE_PAGE_SIZE } from '../../system/exports/archive-tables.ts';

vi.mock('../../pdf/render-pdf.ts', { spy: true });

/** Tables that hold no school records. Any other table belongs in `ARCHIVE_TABLES`. */
const OMITTED_TABLES_BY_REASON = {
  credentials: [
    'account',
    'account_notice',
    'authenticator',
    'calendar_feed',
    'email_change',
    'invitation',
    'invitation_code',
    'password_reset',
    'push_token',
    'recovery_code',
    'session',
    'throttle',
  ],
  conversations: ['conversation', 'message', 'message_report', 'participant'],
  profileData: [
    'deletion_request',
    'notification',
    'notification_preference',
    'points_scale',
    'unread_mail',
  ],
  derivedData: [
    'absence_check',
    'course_total',
    'early_warning',
    'grade_value_total',
    'timetable_revision',
    'total_invalidation',
  ],
  serverData: ['app_update', 'command_receipt', 'deleted_file', 'grade_scale'],
};

const server = await createTestServer();
afterAll(() => server.close());

let school;
beforeEach(async () => {
  school = await createTestSchool(server);
});

function downloadFile(route, input = {}, user = school.admin) {
  return server.actAs(user).send(route, {
    semesterId: school.firstSemester.id,
    classId: school.classA.id,
    kind: 'students',
    ...input,
  });
}

test.each([downloadClassBook, downloadList, downloadSchoolArchive])(
  'only management downloads $path',
  async (route) => {
    expect((await downloadFile(route, {}, school.classTeacher)).statusCode).toBe(403);
    expect((await downloadFile(route)).statusCode).toBe(200);
  },
);

test.each([downloadClassBook, downloadList])(
  "another school's admin does not find $path",
  async (route) => {
    const { admin } = await createTestSchool(server);
    expect((await downloadFile(route, {}, admin)).statusCode).toBe(404);
  },
);

test("a lesson's row in the class book has its topic, teacher and absences", async () => {
  await insertAttendance(server, school);
  await insertAttendance(server, school, { student: school.jan });
  await insertExcusedRange(school);
  await server.db
    .updateTable('lesson')
    .set({ topic: 'Zlomky' })
    .where('schoolId', '=', school.id)
    .execute();
  const { body } = await downloadFile(downloadClassBook);
  expect(body).toMatch(/^%PDF/);
  expect(JSON.stringify(vi.mocked(renderPdf).mock.lastCall)).toMatch(
    /"Zlomky","Alena Nováková".*Neomluveno.*Chalupa Jan.*Omluveno.*Horáková Eva/,
  );
});

describe('lists', () => {
  async function readList(kind) {
    return readSheet((await downloadFile(downloadList, { kind })).rawPayload);
  }

  test("a student's row has typed cells", async () => {
    await insertGrade(school, { value: '2-' });
    await insertAttendance(server, school);
    expect(await readList('students')).toContainEqual([
      '7.A',
      'Horáková',
      'Eva',
      new Date('2014-03-09'),
      school.eva.email,
      2.5,
      1,
      0,
      1,
      null,
    ]);
  });

  test.each([
    ['parents', ['7.A', 'Horáková Eva', 'Horáková', 'Lucie']],
    ['teachers', ['Dvořáková', 'Jana']],
    ['classes', ['7.A', 'Petra Horká', 3]],
  ])('the list of %s starts with %j', async (kind, expected) => {
    const [, firstRow] = await readList(kind);
    expect(firstRow.slice(0, expected.length)).toEqual(expected);
  });

  test('final grades have a column for each subject', async () => {
    const { courseId, subjectId, semesterId, studentId, updatedBy } = await insertGrade(school);
    await school.insertRow('finalGrade', {
      courseId,
      subjectId,
      semesterId,
      studentId,
      updatedBy,
      updatedAt: TEST_NOW,
      final: '2',
    });
    const rows = await readList('finalGrades');
    expect(rows[0]).toEqual(['Třída', 'Příjmení', 'Jméno', 'Matematika']);
    expect(rows).toContainEqual(['7.A', 'Horáková', 'Eva', 2]);
  });
});

describe('archive', () => {
  async function readArchive() {
    const entries = unzipSync((await downloadFile(downloadSchoolArchive)).rawPayload);
    return Object.fromEntries(
      Object.entries(entries).map(([path, bytes]) => [path, Buffer.from(bytes).toString()]),
    );
  }

  function parseTable(text) {
    return Papa.parse(text, { header: true, delimiter: ';', skipEmptyLines: true }).data;
  }

  test('every table is either archived or deliberately omitted', async () => {
    const { rows } = await sql`select tablename from pg_tables where schemaname = 'sis'`.execute(
      server.db,
    );
    const archivedTables = Object.keys(await readArchive()).map((path) => basename(path, '.csv'));
    const omittedTables = Object.values(OMITTED_TABLES_BY_REASON).flat();
    expect(new Set([...archivedTables, ...omittedTables])).toEqual(
      new Set(rows.map(({ tablename }) => tablename)),
    );
  });

  test('an empty table has a byte order mark and its header', async () => {
    expect((await readArchive())['free_day.csv']).toMatch(/^\uFEFFid;.*from_date.*\r\n$/);
  });

  test.each(['=1+1', '@SUM(A1)', '-2+3', '+1;"2"\n3'])(
    'the text %j is not a formula',
    async (name) => {
      await school.insertRow('room', { name });
      expect(parseTable((await readArchive())['room.csv']).map((room) => room.name)).toContain(
        `'${name}`,
      );
    },
  );

  test('a table of several pages has every row once', async () => {
    const newRooms = Array.from({ length: 2 * ARCHIVE_PAGE_SIZE }, (_, index) => ({
      schoolId: school.id,
      name: `U${index}`,
    }));
    const rooms = await server.db.insertInto('room').values(newRooms).returning('id').execute();
    const entryId = school.entries.math[1].id;
    await server.db
      .insertInto('entryRoom')
      .values(rooms.map(({ id }) => ({ schoolId: school.id, entryId, roomId: id })))
      .execute();
    const rows = parseTable((await readArchive())['entry_room.csv']);
    const roomIds = rows.filter((row) => row.entry_id === entryId).map((row) => row.room_id);
    expect(roomIds).toEqual([school.room, ...rooms].map(({ id }) => String(id)).sort());
  });

  test('a submitted file is at the path that file.csv gives', async () => {
    const assignment = await createTestAssignment(server, school);
    await assignment.submitFile(school.eva, 'Řešení.txt', Buffer.from('x = 3'));
    const archive = await readArchive();
    const [{ file_id: fileId }] = parseTable(archive['submission.csv']);
    const { path } = parseTable(archive['file.csv']).find(({ id }) => id === fileId);
    expect(archive[path]).toBe('x = 3');
  });

  test('it holds the planned tests', async () => {
    await createPlannedTest(server, school);
    expect(parseTable((await readArchive())['planned_test.csv'])).toMatchObject([
      { title: 'Zlomky' },
    ]);
  });

  test('it holds no conversation, no credentials and no other school', async () => {
    const otherSchool = await createTestSchool(server);
    await createMessenger(server, school.admin).createGroup(
      [school.parent, school.mathTeacher],
      'Důvěrné',
    );
    const text = Object.values(await readArchive()).join();
    expect(text).toContain(school.eva.email);
    for (const privateText of [
      'Důvěrné',
      'argon2',
      'auth_id',
      otherSchool.id,
      otherSchool.eva.id,
    ]) {
      expect(text).not.toContain(privateText);
    }
  });
});
