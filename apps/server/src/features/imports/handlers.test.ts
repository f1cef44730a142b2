import { uploadFile } from '@sis/contract/files';
import {
  confirmPeopleImport,
  confirmTimetableImport,
  previewPeopleFile,
  previewTimetableFiles,
} from '@sis/contract/imports';
import { listPeople, setStaffRole } from '@sis/contract/people';
import { afterAll, beforeEach, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { listUserNotifications } from '../../../test/test-notifications.ts';
import { createTestSchool } from '../../../test/test-school.ts';
import { createTestServer } from '../../../test/test-server.ts';
import { createAscXml, createBakalariXml } from '../../../test/timetable-files.ts';

const server = await createTestServer();
afterAll(() => server.close());

let school;
let admin;
beforeEach(async () => {
  school = await createTestSchool(server);
  admin = server.actAs(school.admin);
});

const STUDENT_CSV = 'Příjmení;Jméno;Třída\nŘíha;Ota;7.A';

async function uploadContent(content) {
  return (await admin.upload(uploadFile, { name: 'import' }, Buffer.from(content))).id;
}

async function createPeopleInput(content) {
  return { fileId: await uploadContent(content), corrections: [] };
}

async function createTimetableInput(...contents) {
  return {
    fileIds: await Promise.all(contents.map(uploadContent)),
    excludedClasses: [],
    teacherMatches: [],
  };
}

async function countPeople(query) {
  return (await admin.call(listPeople, { query })).totalCount;
}

test('a preview of people writes nothing and agrees with the import', async () => {
  const input = await createPeopleInput(STUDENT_CSV);
  const preview = await admin.call(previewPeopleFile, input);
  expect(await countPeople('riha')).toBe(0);
  expect((await admin.call(confirmPeopleImport, input)).summary).toEqual(preview.summary);
  expect(await countPeople('riha')).toBe(1);
});

test('a workbook is parsed on the worker thread like a CSV file', async () => {
  const workbook = await writeExcelFile(
    STUDENT_CSV.split('\n').map((line) => line.split(';')),
  ).toBuffer();
  const { summary } = await admin.call(previewPeopleFile, await createPeopleInput(workbook));
  expect(summary.added.students).toEqual(['Říha Ota']);
});

test('a refused list names the row and still describes its columns', async () => {
  const input = await createPeopleInput('Příjmení;Jméno;Třída;E-mail\nŘíha;Ota;7.A;602 123 456');
  const { refusal, sheets } = await admin.call(previewPeopleFile, input);
  expect(refusal).toMatchObject({ code: 'invalidEmail', row: 2 });
  expect(sheets[0].columns[3]).toMatchObject({ field: 'email', samples: ['602 123 456'] });
});

test('a list with unknown headings is imported once its header and columns are chosen', async () => {
  const input = await createPeopleInput('Kdo;Kam\nŘíha Ota;7.A');
  expect((await admin.call(previewPeopleFile, input)).refusal.code).toBe('headerNotFound');
  const columns = [
    { number: 1, field: 'familyNameFirst', parent: null },
    { number: 2, field: 'class', parent: null },
  ];
  const { summary } = await admin.call(confirmPeopleImport, {
    ...input,
    corrections: [{ sheet: '', headerRow: 1, columns }],
  });
  expect(summary.added.students).toEqual(['Říha Ota']);
});

test.each([['Nov'], [null]])(
  'a teacher with the code %s who was given management is not imported a second time',
  async (shortCode) => {
    await server.db
      .updateTable('user')
      .set({ shortCode })
      .where('id', '=', school.mathTeacher.id)
      .execute();
    await admin.call(setStaffRole, { userId: school.mathTeacher.id, role: 'admin' });
    const input = await createPeopleInput(
      `Příjmení;Jméno;Zkratka;E-mail\nNováková;Alena;Nov;${school.mathTeacher.email}`,
    );
    expect((await admin.call(confirmPeopleImport, input)).summary.added.teachers).toEqual([]);
  },
);

test('only the admin who uploaded a file imports it', async () => {
  const input = await createPeopleInput(STUDENT_CSV);
  const otherAdmin = server.actAs((await createTestSchool(server)).admin);
  await expect(otherAdmin.call(previewPeopleFile, input)).rejects.toThrow('not_found');
  await expect(server.actAs(school.classTeacher).call(confirmPeopleImport, input)).rejects.toThrow(
    'forbidden',
  );
  expect((await admin.call(confirmPeopleImport, input)).refusal).toBeNull();
});

test('a file that is no timetable is refused', async () => {
  expect(
    await admin.call(previewTimetableFiles, await createTimetableInput(STUDENT_CSV)),
  ).toMatchObject({ source: null, refusal: { code: 'unknownTimetableFormat' } });
});

test('an ambiguous teacher is listed with candidates, and a match settles it', async () => {
  const input = await createTimetableInput(
    createAscXml({ teachers: [{ id: 'nov', name: 'Alena Malá', short: 'Nov' }] }),
  );
  const preview = await admin.call(previewTimetableFiles, input);
  expect(preview.refusal.code).toBe('ambiguousTeachers');
  expect(preview.source.teachers).toEqual([
    { label: 'Alena Malá (Nov)', userId: null, candidateIds: [school.mathTeacher.id] },
  ]);

  const teacherMatches = [{ reference: 'Alena Malá (Nov)', userId: school.mathTeacher.id }];
  const { summary } = await admin.call(confirmTimetableImport, { ...input, teacherMatches });
  expect(summary.teachers.added).toEqual([]);
});

test('a match with someone who is not staff refuses the import', async () => {
  const input = await createTimetableInput(createAscXml());
  const teacherMatches = [{ reference: 'Alena Nováková (Nov)', userId: school.parent.id }];
  expect(
    (await admin.call(confirmTimetableImport, { ...input, teacherMatches })).refusal.code,
  ).toBe('unknownTeacherMatch');
});

test('classes stay listed after all of them are left out', async () => {
  const input = await createTimetableInput(createAscXml());
  expect(
    await admin.call(previewTimetableFiles, { ...input, excludedClasses: ['7.A'] }),
  ).toMatchObject({
    refusal: { code: 'noImportableLessons' },
    source: { classes: [{ name: '7.A', lessonCount: 1 }] },
  });
});

test('a Bakaláři odd and even week are imported as one timetable', async () => {
  const input = await createTimetableInput(
    createBakalariXml([{ className: '9.C', cycles: ['S'] }]),
    createBakalariXml([
      { className: '9.C', cycles: ['L'] },
      { className: '9.C', cycles: ['L'], dayIndex: 2 },
    ]),
  );
  const { summary } = await admin.call(confirmTimetableImport, input);
  expect(summary.lessons.added).toHaveLength(2);
});

test("a timetable's group matches a stored group in another spelling", async () => {
  const input = await createTimetableInput(createBakalariXml([{ group: 'Aj-1' }]));
  expect((await admin.call(previewTimetableFiles, input)).summary.groups.added).toEqual([]);
});

test('a changed timetable notifies the families and teachers of its lessons once', async () => {
  const input = await createTimetableInput(createAscXml());
  await admin.call(confirmTimetableImport, input);
  await admin.call(confirmTimetableImport, input);
  for (const user of [school.parent, school.eva, school.englishTeacher]) {
    expect(await listUserNotifications(server, user)).toMatchObject([
      { content: { kind: 'timetableChange', change: 'permanent' } },
    ]);
  }
});

test('a timetable import notifies nobody of a class that it leaves alone', async () => {
  await admin.call(confirmTimetableImport, await createTimetableInput(createAscXml()));
  expect(await listUserNotifications(server, school.otherStudent)).toEqual([]);
});

const UNTIS_ELECTIVES = [
  '1;"9.C";"Aa";"NJ";"1";1;1',
  '1;"9.D";"Aa";"NJ";"1";1;1',
  '2;"9.C";"Bb";"FJ";"2";1;1',
  '3;"9.D";"Cc";"RJ";"3";1;1',
].join('\n');

test('an Untis elective of several classes gets one group', async () => {
  const { summary } = await admin.call(
    confirmTimetableImport,
    await createTimetableInput(UNTIS_ELECTIVES),
  );
  expect(summary.groups.added).toEqual(['9.C FJ', '9.D RJ', 'NJ']);
});

test('a second Untis import finds its shared groups again', async () => {
  const input = await createTimetableInput(UNTIS_ELECTIVES);
  await admin.call(confirmTimetableImport, input);
  expect((await admin.call(previewTimetableFiles, input)).summary).toMatchObject({
    groups: { added: [] },
    lessons: { added: [] },
  });
});
