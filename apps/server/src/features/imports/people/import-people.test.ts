import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { insertAttendance } from '../../../../test/test-records.ts';
import { createTestSchool } from '../../../../test/test-school.ts';
import { createTestServer, TEST_NOW, TEST_TODAY } from '../../../../test/test-server.ts';
import { findUserActor } from '../../../system/actors.ts';
import { importPeople } from './import-people.ts';
import { readPeople } from './read/read-people.ts';

const YEAR_START = '2026-09-01';
const YESTERDAY = '2027-01-11';
const STUDENT_HEADER =
  'Třída;Příjmení a jméno;Datum narození;Skupiny;E-mail;Příjmení a jméno zástupce;E-mail zástupce;Datum odchodu';
const TEACHER_HEADER = 'Příjmení a jméno;Zkratka;E-mail;Třídnictví';
const OTA = 'VII. A;Král Ota;1. 2. 2014;aj 1;ota@example.org;Králová Iva;iva@example.org';
const EVA = 'Horáková Eva;9. 3. 2014';

const server = await createTestServer();
let school;
beforeEach(async () => {
  server.setTime(TEST_NOW);
  school = await createTestSchool(server);
});
afterAll(() => server.close());

async function importLines(lines, { user = school.admin, ...options } = {}) {
  const db = await server.getScopedDatabase(user);
  const actor = await findUserActor(server.services.db, user.id, server.services.clock());
  return importPeople({ db, actor }, await readPeople(Buffer.from(lines.join('\n'))), options);
}
const importStudents = (...rows) => importLines([STUDENT_HEADER, ...rows]);
const importTeachers = (...rows) => importLines([TEACHER_HEADER, ...rows]);

function selectRows(table, filter = {}) {
  return server.db
    .selectFrom(table)
    .selectAll()
    .where((builder) => builder.and({ schoolId: school.id, ...filter }));
}
const listUsers = (filter) => selectRows('user', filter).orderBy('role').execute();
const listDatedRows = (table, student) =>
  selectRows(table, { studentId: student.id }).orderBy('validFrom').orderBy('validTo').execute();

function dumpSchool() {
  const tables = ['user', 'class', 'studentGroup', 'enrollment', 'groupMember', 'parentLink'];
  return Promise.all(tables.map((table) => selectRows(table).orderBy('id').execute()));
}

const updateUser = (user, values) =>
  server.db.updateTable('user').set(values).where('id', '=', user.id).execute();

async function activateUser(user) {
  const account = await server.db
    .insertInto('account')
    .values({ email: user.email, passwordHash: '' })
    .returning('id')
    .executeTakeFirstOrThrow();
  await updateUser(user, { authId: account.id, status: 'active' });
}

describe('an import', () => {
  test('changes nothing on a second run', async () => {
    const rows = [
      OTA,
      `7.B;${EVA};NJ`,
      '7.A;Čermák Petr;2. 6. 2014;;;Čermák Ivo',
      '1.C;Malý Vít;;;;;vit@example.org',
    ];
    await importStudents(...rows);
    const before = await dumpSchool();
    const summary = await importStudents(...rows);
    expect(await dumpSchool()).toEqual(before);
    expect([...summary.changed, ...Object.values(summary.added).flat()]).toEqual([]);
  });

  test('adds a student once when two runs overlap', async () => {
    await Promise.all([importStudents(OTA), importStudents(OTA)]);
    expect(await listUsers({ givenName: 'Ota' })).toHaveLength(1);
  });

  test('previews the summary of the real run without writing', async () => {
    const before = await dumpSchool();
    const preview = await importLines([STUDENT_HEADER, OTA], { isPreview: true });
    expect(await dumpSchool()).toEqual(before);
    expect(await importStudents(OTA)).toEqual(preview);
  });

  test('writes nothing when a later row is refused', async () => {
    const before = await dumpSchool();
    await expect(importStudents(OTA, '7.A;Malý Vít;1. 1. 2041')).rejects.toMatchObject({
      code: 'futureBirthDate',
      row: 3,
    });
    expect(await dumpSchool()).toEqual(before);
  });

  test('is for admins only', async () => {
    await expect(importLines([STUDENT_HEADER, OTA], { user: school.classTeacher })).rejects.toThrow(
      /scope|forbidden/,
    );
    expect((await importStudents(OTA)).added.students).toEqual(['Král Ota']);
  });

  test('does not match the people of another school', async () => {
    await importStudents(OTA);
    school = await createTestSchool(server);
    expect((await importStudents(OTA)).added).toMatchObject({
      students: ['Král Ota'],
      parents: ['Králová Iva'],
    });
  });
});

describe('a student', () => {
  test('joins the stored class and group from the start of the year, however they are spelled', async () => {
    await importStudents(OTA);
    const [ota] = await listUsers({ email: 'ota@example.org' });
    expect(await listDatedRows('enrollment', ota)).toMatchObject([
      { classId: school.classA.id, validFrom: YEAR_START },
    ]);
    expect(await listDatedRows('groupMember', ota)).toMatchObject([
      { groupId: school.group.id, validFrom: YEAR_START },
    ]);
  });

  test("in another class is transferred today and leaves the old class's groups", async () => {
    await importStudents(`7.B;${EVA}`);
    expect(await listDatedRows('enrollment', school.eva)).toMatchObject([
      { classId: school.classA.id, validTo: YESTERDAY },
      { classId: school.classB.id, validFrom: TEST_TODAY, validTo: null },
    ]);
    expect(await listDatedRows('groupMember', school.eva)).toMatchObject([{ validTo: YESTERDAY }]);
  });

  test('whose attendance is recorded today is transferred tomorrow', async () => {
    await insertAttendance(server, school);
    await importStudents(`7.B;${EVA}`);
    expect(await listDatedRows('enrollment', school.eva)).toMatchObject([
      { validTo: TEST_TODAY },
      { validFrom: '2027-01-13' },
    ]);
    expect(await listDatedRows('groupMember', school.eva)).toMatchObject([{ validTo: TEST_TODAY }]);
  });

  test('who is new to a class with recorded lessons starts today', async () => {
    await insertAttendance(server, school, { date: YESTERDAY });
    await importStudents(OTA);
    const [ota] = await listUsers({ givenName: 'Ota' });
    expect(await listDatedRows('enrollment', ota)).toMatchObject([{ validFrom: TEST_TODAY }]);
  });

  test.each([
    ['is new', OTA, 'Ota'],
    ['is transferred', `7.B;${EVA}`, 'Eva'],
  ])('who %s during a closed semester starts after it', async (_case, row, givenName) => {
    await server.db
      .updateTable('semester')
      .set({ state: 'closed' })
      .where('id', '=', school.firstSemester.id)
      .execute();
    await importStudents(row);
    const [student] = await listUsers({ givenName });
    expect((await listDatedRows('enrollment', student)).at(-1).validFrom).toBe('2027-02-01');
  });

  test('keeps a planned departure through a transfer', async () => {
    await server.db
      .updateTable('enrollment')
      .set({ validTo: '2027-03-31' })
      .where('studentId', '=', school.eva.id)
      .execute();
    await importStudents(`7.B;${EVA}`);
    expect((await listDatedRows('enrollment', school.eva)).at(-1)).toMatchObject({
      classId: school.classB.id,
      validTo: '2027-03-31',
    });
  });

  test('listed in the summer holidays joins the next school year', async () => {
    const dates = { startDate: '2027-09-01', endDate: '2028-01-31' };
    const nextYear = await school.insertRow('schoolYear', { name: '2027/28', ...dates });
    await school.insertRow('semester', {
      schoolYearId: nextYear.id,
      number: 1,
      name: '1',
      ...dates,
    });
    server.setTime('2027-08-25T08:00:00Z');
    await importStudents(`8.A;${EVA}`);
    expect(await listDatedRows('enrollment', school.eva)).toMatchObject([
      { validTo: '2027-08-31' },
      { validFrom: '2027-09-01' },
    ]);
  });

  test('can be transferred back on the same day', async () => {
    await importStudents(`7.B;${EVA}`);
    await importStudents(`7.A;${EVA};AJ1`);
    expect((await listDatedRows('enrollment', school.eva)).at(-1)).toMatchObject({
      classId: school.classA.id,
      validFrom: TEST_TODAY,
      validTo: null,
    });
  });

  test('changes groups today when the list covers both groups', async () => {
    await importStudents(OTA, `7.A;${EVA};AJ2`);
    expect(await listDatedRows('groupMember', school.eva)).toMatchObject([
      { groupId: school.group.id, validTo: YESTERDAY },
      { validFrom: TEST_TODAY },
    ]);
  });

  test('stays in a group that the list does not cover', async () => {
    await importStudents(`7.A;${EVA};Dívky`);
    expect(await listDatedRows('groupMember', school.eva)).toMatchObject([
      { validTo: null },
      { validTo: null },
    ]);
  });

  test('with another birth date is a namesake', async () => {
    await importStudents('7.A;Horáková Eva;10. 3. 2014');
    expect(await listUsers({ givenName: 'Eva' })).toHaveLength(2);
  });

  test('without a birth date is matched within the class', async () => {
    await importStudents('7.A;Horáková Eva');
    expect(await listUsers({ givenName: 'Eva' })).toEqual([school.eva]);
  });

  test.each(['7.B;Horáková Eva', `7.B;${EVA};;;Horák Ivo;ivo@example.org`])(
    'listed as "%s" may be a namesake and is refused',
    async (row) => {
      await expect(importStudents(row)).rejects.toMatchObject({ code: 'ambiguousStudent', row: 2 });
    },
  );

  test('who was removed is not restored', async () => {
    await updateUser(school.eva, { status: 'removed' });
    expect(await importStudents(`7.B;${EVA}`)).toMatchObject({
      added: { students: [] },
      changed: [],
      leftOut: [{ code: 'removedUser' }],
    });
  });

  test('with a past leaving date is left out', async () => {
    expect(await importStudents(`${OTA};30. 6. 2026`)).toMatchObject({
      added: { students: [] },
      leftOut: [{ code: 'studentLeft' }],
    });
  });

  test.each(['parent', 'mathTeacher', 'eva'])(
    'gets no e-mail when listed under the address of %s',
    async (owner) => {
      const summary = await importStudents(`7.A;Král Ota;;;${school[owner].email}`);
      expect(await listUsers({ givenName: 'Ota' })).toMatchObject([{ email: null }]);
      expect(summary.leftOut).toMatchObject([{ code: 'sharedStudentEmail', row: 2 }]);
    },
  );

  test('loses an address that a later list gives to a teacher', async () => {
    await importTeachers(`Horák Ivo;Hk;${school.eva.email}`);
    expect(await listUsers({ id: school.eva.id })).toMatchObject([{ email: null }]);
  });

  test('who signs in keeps the address from a teacher', async () => {
    await activateUser(school.eva);
    await expect(importTeachers(`Horák Ivo;Hk;${school.eva.email}`)).rejects.toMatchObject({
      code: 'emailOfStudentAccount',
    });
  });
});

describe('a parent', () => {
  test('of two students is one user', async () => {
    await importStudents(OTA, '1.A;Král Vít;;;;Králová Iva;IVA@example.org');
    const parents = await listUsers({ givenName: 'Iva' });
    expect(parents).toHaveLength(1);
    expect(await selectRows('parentLink', { parentId: parents[0].id }).execute()).toHaveLength(2);
  });

  test('is linked from today when the year has not started', async () => {
    server.setTime('2026-08-25T08:00:00Z');
    await importStudents(OTA);
    const [ota] = await listUsers({ givenName: 'Ota' });
    expect(await listDatedRows('parentLink', ota)).toMatchObject([{ validFrom: '2026-08-25' }]);
  });

  test('who is also a teacher gets a second user', async () => {
    const { email } = school.mathTeacher;
    await importStudents(`7.A;Novák Ota;;;;Nováková Alena;${email}`);
    expect(await listUsers({ email })).toMatchObject([{ role: 'teacher' }, { role: 'parent' }]);
  });

  test('without an account takes a corrected address', async () => {
    await importStudents(`7.A;${EVA};;;Horáková Lucie;lucie@example.org`);
    expect(await listUsers({ givenName: 'Lucie' })).toMatchObject([
      { id: school.parent.id, email: 'lucie@example.org' },
    ]);
  });

  test('with an account keeps the address', async () => {
    await activateUser(school.parent);
    const summary = await importStudents(`7.A;${EVA};;;Horáková Lucie;lucie@example.org`);
    expect(await listUsers({ givenName: 'Lucie' })).toMatchObject([{ email: school.parent.email }]);
    expect(summary.leftOut).toMatchObject([{ code: 'accountEmailKept' }]);
  });

  test('whose link was ended does not get it back', async () => {
    await server.db
      .updateTable('parentLink')
      .set({ validTo: YESTERDAY })
      .where('parentId', '=', school.parent.id)
      .execute();
    const summary = await importStudents(`7.A;${EVA};;;Horáková Lucie;${school.parent.email}`);
    expect(await listDatedRows('parentLink', school.eva)).toMatchObject([{ validTo: YESTERDAY }]);
    expect(summary.leftOut).toMatchObject([{ code: 'endedParentLink' }]);
  });

  test("is linked to a further child of the family, but not to a stranger's", async () => {
    const { email } = school.parent;
    await expect(importStudents(`7.A;Král Ota;;;;Králová Iva;${email}`)).rejects.toMatchObject({
      code: 'emailOfOtherPerson',
    });
    await importStudents(`7.A;Král Ota;;;;Horáková Lucie;${email}`);
    expect(await selectRows('parentLink', { parentId: school.parent.id }).execute()).toHaveLength(
      2,
    );
  });
});

describe('a teacher', () => {
  test.each([
    ['name', ['Iva', 'Králová', 'Kr'], 'Králová Iva;'],
    ['reversed name with a title', ['Mgr. Králová', 'Iva', null], 'Králová Iva;Kr'],
    ['code and surname', ['', 'Králová', 'KR'], 'Králová Iva;Kr'],
    ['code alone', ['', 'Kr', 'Kr'], 'Králová Iva;Kr'],
  ])('from a timetable is matched by %s', async (_, [givenName, familyName, shortCode], row) => {
    const { id } = await school.createUser('teacher', givenName, familyName, {
      shortCode,
      email: null,
    });
    await importTeachers(`${row};iva@example.org`);
    expect(await listUsers({ email: 'iva@example.org' })).toMatchObject([
      { id, givenName: 'Iva', familyName: 'Králová' },
    ]);
  });

  test('with a namesake is matched only by code', async () => {
    await school.createUser('teacher', 'Iva', 'Králová', { shortCode: 'K1', email: null });
    const { id } = await school.createUser('teacher', 'Iva', 'Králová', {
      shortCode: 'K2',
      email: null,
    });
    await expect(importTeachers('Králová Iva;;iva@example.org')).rejects.toMatchObject({
      code: 'ambiguousTeacher',
      row: 2,
    });
    await importTeachers('Králová Iva;K2;iva@example.org');
    expect(await listUsers({ email: 'iva@example.org' })).toMatchObject([{ id }]);
  });

  test('of a stored name with another address is a namesake', async () => {
    await importTeachers('Nováková Alena;;alena2@example.org');
    expect(await listUsers({ familyName: 'Nováková' })).toHaveLength(2);
  });

  test('becomes class teacher of the listed class', async () => {
    await importTeachers('Nováková Alena;Nov;;7B');
    expect(await selectRows('class', { id: school.classB.id }).execute()).toMatchObject([
      { classTeacherId: school.mathTeacher.id },
    ]);
  });
});
