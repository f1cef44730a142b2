import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { downloadSubmissions, getAssignment, submitWork } from '@sis/contract/assignments';
import { downloadFile, uploadFile } from '@sis/contract/files';
import { unzipSync } from 'fflate';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { createRelationships } from '../../../test/access-matrix/relationships.ts';
import { createTestAssignment } from '../../../test/test-assignments.ts';
import { createTestSchool } from '../../../test/test-school.ts';
import { createTestServer, TEST_NOW } from '../../../test/test-server.ts';
import { cleanUpFilesJob } from '../files/clean-up-files-job.ts';
import { getStoredPath } from '../files/file-store.ts';
import { createPathAllocator } from './archive-paths.ts';

const server = await createTestServer();
afterAll(() => server.close());

let school;
beforeEach(async () => {
  server.setTime(TEST_NOW);
  school = await createTestSchool(server);
});

const uploadWorksheet = (user) =>
  server.actAs(user).upload(uploadFile, { name: 'list.txt' }, Buffer.from('1/2 + 1/3'));

async function findStoredPath(file) {
  const { storageKey } = await server.db
    .selectFrom('file')
    .select('storageKey')
    .where('id', '=', file.id)
    .executeTakeFirstOrThrow();
  return getStoredPath(server.services.config, storageKey);
}

describe('who downloads a file', async () => {
  const { school: relatedSchool, usersByRelationship } = await createRelationships(server);
  const WORK_READERS = ['admin', 'classTeacher', 'courseTeacher', 'student', 'parent'];

  async function listDownloaders(route, input) {
    const downloaders = [];
    for (const [relationship, user] of Object.entries(usersByRelationship)) {
      const { statusCode } = await server.actAs(user).send(route, input);
      expect([200, 403, 404]).toContain(statusCode);
      if (statusCode === 200) {
        downloaders.push(relationship);
      }
    }
    return downloaders;
  }

  test("a submitted file is kept from classmates and another school's admin", async () => {
    const assignment = await createTestAssignment(server, relatedSchool);
    const file = await assignment.submitFile(relatedSchool.eva);
    expect(await listDownloaders(downloadFile, { fileId: file.id })).toEqual(WORK_READERS);
  });

  test('an attachment is for everyone who sees its assignment', async () => {
    const file = await uploadWorksheet(relatedSchool.mathTeacher);
    await createTestAssignment(server, relatedSchool, { attachmentFileId: file.id });
    expect(await listDownloaders(downloadFile, { fileId: file.id })).toEqual([
      ...WORK_READERS,
      'classmate',
      'classmateParent',
    ]);
  });

  test("the archive is for the students' own staff", async () => {
    const assignment = await createTestAssignment(server, relatedSchool);
    await assignment.submitFile(relatedSchool.eva);
    expect(await listDownloaders(downloadSubmissions, assignment.key)).toEqual([
      'admin',
      'classTeacher',
      'courseTeacher',
    ]);
  });
});

describe('attaching a file', () => {
  test("a student cannot hand in a classmate's file", async () => {
    const assignment = await createTestAssignment(server, school);
    const file = await assignment.submitFile(school.eva);
    await expect(assignment.callRoute(submitWork, school.jan, { fileId: file.id })).rejects.toThrow(
      'upload_unavailable',
    );
  });

  test("the policy lets a teacher attach their own file and not a student's", async () => {
    const assignment = await createTestAssignment(server, school);
    const db = await server.getScopedDatabase(school.mathTeacher);
    const attachFile = ({ id }) =>
      db.updateTable('assignment').set({ attachmentFileId: id }).returning('id').execute();
    await expect(attachFile(await assignment.submitFile(school.eva))).rejects.toMatchObject({
      code: 'SI403',
    });
    expect(await attachFile(await uploadWorksheet(school.mathTeacher))).toHaveLength(1);
  });

  test("an edit by a colleague keeps the author's attachment", async () => {
    const attachment = await uploadWorksheet(school.admin);
    const assignment = await createTestAssignment(server, school, {
      teacher: school.admin,
      attachmentFileId: attachment.id,
    });
    await assignment.editDetails({ title: 'Krácení' }, school.mathTeacher);
    expect(await assignment.callRoute(getAssignment)).toMatchObject({
      title: 'Krácení',
      attachment,
    });
  });
});

describe('the archive', () => {
  async function readArchive(assignment) {
    const response = await server
      .actAs(school.mathTeacher)
      .send(downloadSubmissions, assignment.key);
    return unzipSync(response.rawPayload);
  }

  test("it holds each student's latest bytes under their name", async () => {
    const content = randomBytes(300_000);
    const assignment = await createTestAssignment(server, school);
    await assignment.submitFile(school.petr, 'koncept.txt');
    await assignment.submitFile(school.petr, 'Řešení.pdf', content);
    await assignment.submitFile(school.eva);
    const entries = await readArchive(assignment);
    expect(Object.keys(entries)).toEqual(['Čermák Petr - Řešení.pdf', 'Horáková Eva - úkol.txt']);
    expect(content.equals(entries['Čermák Petr - Řešení.pdf'])).toBe(true);
  });

  test('namesakes have the same numbers as on the roster', async () => {
    await server.db
      .updateTable('user')
      .set({ givenName: 'Jan', familyName: 'Chalupa' })
      .where('id', '=', school.petr.id)
      .execute();
    const assignment = await createTestAssignment(server, school);
    for (const student of [school.jan, school.petr]) {
      await assignment.submitFile(student, 'foto.jpg', Buffer.from(student.id));
    }
    const entries = await readArchive(assignment);
    const { students } = await assignment.callRoute(getAssignment);
    expect(students.slice(1)).toMatchObject(
      ['Chalupa Jan (1)', 'Chalupa Jan (2)'].map((name) => ({
        name,
        id: Buffer.from(entries[`${name} - foto.jpg`]).toString(),
      })),
    );
  });

  test('it is refused while nobody has submitted a file', async () => {
    const assignment = await createTestAssignment(server, school);
    await expect(assignment.callRoute(downloadSubmissions)).rejects.toThrow('no_submitted_files');
  });

  test('the download fails if a file is missing on disk', async () => {
    const assignment = await createTestAssignment(server, school);
    await assignment.submitFile(school.petr);
    await rm(await findStoredPath(await assignment.submitFile(school.eva)));
    await expect(
      server.actAs(school.mathTeacher).send(downloadSubmissions, assignment.key),
    ).rejects.toThrow('destroyed');
  });

  test('a path has no directory separators', () => {
    expect(createPathAllocator()('../Novák', '..\\a/b.txt')).toBe('.._Novák - .._a_b.txt');
  });

  test('paths that differ only in letter case are numbered', () => {
    const allocatePath = createPathAllocator();
    allocatePath('NOVÁK Jan', 'a.txt');
    expect(allocatePath('Novák Jan', 'A.txt')).toBe('Novák Jan - A (2).txt');
  });

  test('a long path is shortened to fit a file system and keeps its extension', () => {
    const path = createPathAllocator()('Novák Jan', `${'ř'.repeat(250)}.docx`);
    expect(path).toMatch(/^Novák Jan - ř+\.docx$/);
    expect(Buffer.byteLength(path)).toBeLessThanOrEqual(255);
  });
});

test('the cleanup job keeps attached files and removes replaced ones', async () => {
  const attachment = await uploadWorksheet(school.mathTeacher);
  const assignment = await createTestAssignment(server, school, {
    attachmentFileId: attachment.id,
  });
  const replacedFile = await assignment.submitFile(school.eva);
  const currentFile = await assignment.submitFile(school.eva);
  const paths = await Promise.all([attachment, replacedFile, currentFile].map(findStoredPath));

  for (const now of ['2027-01-20T00:00:00Z', '2027-01-28T00:00:00Z']) {
    server.setTime(now);
    await cleanUpFilesJob.run({}, server.services);
  }
  expect(paths.map((path) => existsSync(path))).toEqual([true, false, true]);
});
