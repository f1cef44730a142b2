import { afterAll, beforeEach, expect, test } from 'vitest';
import { createTestServer, TEST_TODAY } from '../../../../test/test-server.ts';
import { createAscXml } from '../../../../test/timetable-files.ts';
import { createImportSchool } from '../../../../test/timetable-import.ts';

const server = await createTestServer();
let school;
beforeEach(async () => {
  school = await createImportSchool(server);
});
afterAll(() => server.close());

function createXmlTaughtBy(...teachers) {
  const rows = teachers.map((teacher, id) => ({ id, ...teacher }));
  return createAscXml({
    teachers: rows,
    lessons: [{ teacherids: rows.map(({ id }) => id).join() }],
  });
}

async function importTeacherIds(content, ...teacherMatches) {
  await school.importFile(content, { teacherMatches });
  const [entry] = await school.listEntriesOn(TEST_TODAY);
  const rows = await school.listRows('entryTeacher', { entryId: entry.id });
  return rows.map(({ teacherId }) => teacherId).sort();
}

test.each([
  ['name in another order, with a title', { name: 'Mgr. Dvořáková Jana' }],
  ['code and abbreviated name', { name: 'Dvořáková J.', short: 'DVO' }],
])('a teacher is matched by %s', async (_, teacher) => {
  expect(await importTeacherIds(createXmlTaughtBy(teacher))).toEqual([school.otherTeacher.id]);
});

test('a teacher is matched by code alone in a format without names', async () => {
  expect(await importTeacherIds('1;7.A;Dvo;M;204;2;2')).toEqual([school.otherTeacher.id]);
});

test('an unknown teacher is added with given name and surname apart', async () => {
  const [id] = await importTeacherIds(createXmlTaughtBy({ name: 'Ing. Malý Karel', short: 'Mal' }));
  expect(await school.listRows('user', { id })).toMatchObject([
    { role: 'teacher', givenName: 'Karel', familyName: 'Malý', shortCode: 'Mal' },
  ]);
});

test.each([
  ['different codes', 'Mal', 'Mly'],
  ['one code', 'Mal', 'Mal'],
  ['no code', '', ''],
])('namesakes with %s are the same two people in every run', async (_, ...codes) => {
  const xml = createXmlTaughtBy(...codes.map((short) => ({ name: 'Karel Malý', short })));
  const teacherIds = await importTeacherIds(xml);
  expect(teacherIds).toHaveLength(2);
  expect(await importTeacherIds(xml)).toEqual(teacherIds);
});

test('a name that two stored teachers share needs an explicit match', async () => {
  const namesake = await school.createUser('teacher', 'Jana', 'Dvořáková');
  const xml = createXmlTaughtBy({ name: 'Jana Dvořáková', short: 'JD' });
  await expect(importTeacherIds(xml)).rejects.toMatchObject({ code: 'ambiguousTeachers' });
  expect(await importTeacherIds(xml, { reference: 'JD', userId: namesake.id })).toEqual([
    namesake.id,
  ]);
});

test("a stored teacher's code under another name needs an explicit match", async () => {
  const xml = createXmlTaughtBy({ name: 'Petr Novák', short: 'Nov' });
  await expect(importTeacherIds(xml)).rejects.toThrow('Petr Novák (Nov): Alena Nováková (Nov)');
  const [id] = await importTeacherIds(xml, { reference: 'Nov', userId: null });
  expect(await school.listRows('user', { id })).toMatchObject([{ displayName: 'Petr Novák' }]);
});

test('a teacher who is declared new is added once', async () => {
  const xml = createXmlTaughtBy({ name: 'Jana Dvořáková', short: 'Dv2' });
  const match = { reference: 'Dv2', userId: null };
  expect(await importTeacherIds(xml, match)).toEqual(await importTeacherIds(xml, match));
});

test("an explicit match must name this school's staff", async () => {
  const otherSchool = await createImportSchool(server);
  const importAs = ({ id }) => importTeacherIds(createAscXml(), { reference: 'Nov', userId: id });
  await expect(importAs(otherSchool.otherTeacher)).rejects.toMatchObject({
    code: 'unknownTeacherMatch',
  });
  expect(await importAs(school.otherTeacher)).toEqual([school.otherTeacher.id]);
});
