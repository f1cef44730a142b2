import { describe, expect, test } from 'vitest';
import { readPeople } from './read-people.ts';

const HEADER = 'Třída;Příjmení;Jméno;Datum narození';
const FAMILY_HEADER = `${HEADER};E-mail;Příjmení a jméno zástupce;E-mail zástupce`;
const JAN = {
  role: 'student',
  class: '6.A',
  familyName: 'Dvořák',
  givenName: 'Jan',
  birthDate: '2014-03-09',
};

const readLines = (...lines) => readPeople(Buffer.from(lines.join('\n')));
const readFirstPerson = async (...lines) => (await readLines(...lines)).people[0];

describe('headings', () => {
  test.each([
    HEADER,
    'TRIDA;PRIJMENI;JMENO;DATUM_NAR',
    'Třída arabsky;Příjmení žáka;Jméno žáka;Narozen(a)',
    'Trieda;Priezvisko;Meno;Dátum narodenia',
    'Class;Last name;First name;Date of birth',
    'class;familyName;givenName;birthDate',
  ])('"%s" is understood', async (header) => {
    expect(await readFirstPerson(header, '6.A;Dvořák;Jan;9. 3. 2014')).toMatchObject(JAN);
  });

  test.each([
    'Matka;E-mail matky;Otec;E-mail otce',
    'Matka;E-mail;Otec;E-mail',
    'Meno matky;E-mailová adresa matky;Meno otca;E-mailová adresa otca',
    'Guardian 1 name;Guardian 1 email;Guardian 2 name;Guardian 2 email',
    'Zákonný zástupce;E-mail zástupce;Zákonný zástupce;E-mail zástupce',
  ])('"%s" describes two parents', async (header) => {
    const row = '6.A;Dvořák;Jan;;Iva Dvořáková;iva@example.org;Petr Dvořák;petr@example.org';
    expect(await readFirstPerson(`${HEADER};${header}`, row)).toMatchObject({
      email: null,
      parents: [
        { givenName: 'Iva', familyName: 'Dvořáková', email: 'iva@example.org' },
        { givenName: 'Petr', familyName: 'Dvořák', email: 'petr@example.org' },
      ],
    });
  });

  test.each([
    ['Matka;Poznámka;E-mail žáka', 'jan@example.org'],
    ['Matka;Otec;E-mail', null],
  ])('under "%s" no parent gets the address', async (header, email) => {
    const student = await readFirstPerson(
      `${HEADER};${header}`,
      '6.A;Dvořák;Jan;;Iva Dvořáková;Petr Dvořák;jan@example.org',
    );
    expect(student.email).toBe(email);
    expect(student.parents.filter((parent) => parent.email)).toEqual([]);
  });

  test('titles, empty rows, repeated headers and footers are not people', async () => {
    const { people } = await readLines(
      'Seznam žáků, 2026/27',
      '',
      HEADER,
      ';;;',
      '6.A;Dvořák;Jan;9. 3. 2014',
      HEADER,
      'Celkem;1',
    );
    expect(people).toMatchObject([{ ...JAN, row: 5 }]);
  });

  test('an unknown column is listed as left out', async () => {
    const { leftOut } = await readLines(`${HEADER};Kontakt`, '6.A;Dvořák;Jan;;iva@example.org');
    expect(leftOut).toMatchObject([{ code: 'unusedColumn', params: { column: 5 } }]);
  });

  test('a corrected column replaces the guess', async () => {
    const bytes = Buffer.from(`${HEADER};E-mail\n6.A;Dvořák;Jan;;iva@example.org`);
    const target = { field: 'email', parent: 'mother' };
    const { people, layouts } = await readPeople(bytes, [{ columns: { 5: target } }]);
    expect(people).toMatchObject([{ email: null, parents: [{ email: 'iva@example.org' }] }]);
    expect(layouts[0].columns[4]).toEqual({ heading: 'E-mail', target });
  });

  test('bare names and addresses are teachers only when the user says so', async () => {
    const bytes = Buffer.from('Meno;Priezvisko;E-mailová adresa\nJán;Kováč;jan@example.org');
    await expect(readPeople(bytes)).rejects.toMatchObject({ code: 'unknownRole' });
    expect((await readPeople(bytes, [{ role: 'teacher' }])).people[0].role).toBe('teacher');
  });

  test('a row with another role is left out', async () => {
    const { people, leftOut } = await readLines(
      'Příjmení;Jméno;Role',
      'Malá;Iva;učitelka',
      'Král;Jan;školník',
    );
    expect(people).toMatchObject([{ role: 'teacher', familyName: 'Malá' }]);
    expect(leftOut).toMatchObject([{ code: 'unsupportedRole', row: 3 }]);
  });
});

describe('values', () => {
  test('commas and line breaks separate groups', async () => {
    const { groups } = await readFirstPerson(`${HEADER};Skupiny`, '6.A;Dvořák;Jan;;"AJ 1, NJ\nTV"');
    expect(groups).toEqual(['AJ 1', 'NJ', 'TV']);
  });

  test('a contact who is not a legal guardian is left out', async () => {
    const { people, leftOut } = await readLines(
      `${FAMILY_HEADER};JE_ZZ`,
      '6.A;Dvořák;Jan;;;Malá Iva;iva@example.org;ne',
    );
    expect(people[0].parents).toEqual([]);
    expect(leftOut).toMatchObject([{ code: 'notLegalGuardian', row: 2 }]);
  });

  test.each([
    '9.3.2014',
    '09.03.14',
    '2014-03-09',
    '2014/03/09 00:00:00',
    '20140309',
    '41707',
    '9. března 2014',
    '9. marca 2014',
    'March 9, 2014',
    '9-Mar-14',
  ])('"%s" is 9 March 2014', async (value) => {
    expect(await readFirstPerson(HEADER, `6.A;Dvořák;Jan;${value}`)).toMatchObject(JAN);
  });

  test.each([
    ['9/3/2014', '25/3/2014'],
    ['3/9/2014', '3/25/2014'],
  ])('"%s" is read in the order that "%s" proves', async (value, otherValue) => {
    expect(
      await readFirstPerson(HEADER, `6.A;Dvořák;Jan;${value}`, `6.A;Malá;Eva;${otherValue}`),
    ).toMatchObject(JAN);
  });

  test.each([
    ['Příjmení a jméno', 'Mgr. Nováková Jana, Ph.D.', 'Nováková', 'Jana'],
    ['Příjmení a jméno', 'Nováková Malá Jana', 'Nováková Malá', 'Jana'],
    ['Příjmení a jméno', 'NOVÁKOVÁ Anna Marie', 'Nováková', 'Anna Marie'],
    ['Příjmení a jméno', 'van der Berg Ingrid', 'van der Berg', 'Ingrid'],
    ['Meno a priezvisko', 'doc. PaedDr. Ján Kováč, PhD.', 'Kováč', 'Ján'],
    ['Name', 'Smith, John', 'Smith', 'John'],
    ['Učitel', 'Ing. Květa Malá', 'Malá', 'Květa'],
  ])('under "%s", "%s" has the surname %s', async (heading, value, familyName, givenName) => {
    expect(await readFirstPerson(`${heading};Zkratka`, `${value};X`)).toMatchObject({
      role: 'teacher',
      familyName,
      givenName,
    });
  });

  test.each([
    ['invalidDate', '6.A;Dvořák;Jan;31. 2. 2014'],
    ['ambiguousDate', '6.A;Dvořák;Jan;3/9/2014'],
    ['invalidName', '6.A;Dvořák;;'],
    ['missingName', '6.A;;;9. 3. 2014'],
    ['severalNames', '6.A;Dvořák;Jan;;;Dvořáková Iva, Dvořák Petr'],
    ['severalNames', '6.A;Dvořák;Jan;;;"Dvořáková Iva\nDvořák Petr"'],
    ['missingClass', ';Dvořák;Jan;'],
    ['invalidEmail', '6.A;Dvořák;Jan;;jan(at)example.org'],
    ['extraCells', '6.A;Dvořák;Jan;;;;;x'],
    ['unbalancedQuotes', '6.A;"Dvořák;Jan;'],
  ])('%s refuses "%s" with its row', async (code, row) => {
    await expect(readLines(FAMILY_HEADER, '', row)).rejects.toMatchObject({ code, row: 3 });
  });
});

describe('repeated names and addresses', () => {
  const janWithMother = '6.A;Dvořák;Jan;9. 3. 2014;;Dvořáková Iva;iva@example.org';

  test.each(['6. A;Dvořák;Jan;2014-03-09', ';;;'])(
    'a next row that starts "%s" adds a parent',
    async (start) => {
      const { people } = await readLines(
        FAMILY_HEADER,
        janWithMother,
        `${start};;Dvořák Petr;petr@example.org`,
      );
      expect(people).toMatchObject([{ parents: [{ givenName: 'Iva' }, { givenName: 'Petr' }] }]);
    },
  );

  test('namesakes with different birth dates are two students', async () => {
    expect(
      (await readLines(FAMILY_HEADER, janWithMother, '6.A;Dvořák;Jan;1. 1. 2014')).people,
    ).toHaveLength(2);
  });

  test.each(['6.A;Dvořák;Jan;', '6.B;Dvořák;Jan;9. 3. 2014'])(
    '"%s" may be a namesake, so both rows are named',
    async (row) => {
      await expect(readLines(FAMILY_HEADER, janWithMother, row)).rejects.toMatchObject({
        code: 'ambiguousRows',
        row: 3,
        params: { otherRow: 2 },
      });
    },
  );

  test('siblings under one address both get no e-mail', async () => {
    const { people, leftOut } = await readLines(
      FAMILY_HEADER,
      '6.A;Dvořák;Jan;;d@example.org',
      '3.A;Dvořák;Ota;;D@example.org',
    );
    expect(people.map(({ email }) => email)).toEqual([null, null]);
    expect(leftOut).toMatchObject([
      { code: 'sharedStudentEmail', row: 2 },
      { code: 'sharedStudentEmail', row: 3 },
    ]);
  });

  test("one parent's address in an unrelated family is refused", async () => {
    await expect(
      readLines(FAMILY_HEADER, janWithMother, '6.A;Malá;Eva;;;Malý Ota;iva@example.org'),
    ).rejects.toMatchObject({ code: 'conflictingEmail', row: 3 });
  });
});
