import { randomBytes } from 'node:crypto';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { readPeople } from './read-people.ts';

const TEXT = 'Class;Surname;First name\r\n6.A;Dvořák;Jan\r\n';
const ROWS = [
  ['Class', 'Surname', 'First name'],
  ['6.A', 'Dvořák', 'Jan'],
];

function createWorkbook(rowsBySheet) {
  const sheets = Object.entries(rowsBySheet).map(([sheet, data]) => ({
    sheet,
    data,
    dateFormat: 'd.m.yyyy',
  }));
  return writeXlsxFile(sheets).toBuffer();
}

async function editWorksheet(editXml) {
  const parts = unzipSync(await createWorkbook({ List1: ROWS }));
  const path = 'xl/worksheets/sheet1.xml';
  return zipSync({ ...parts, [path]: strToU8(editXml(strFromU8(parts[path]))) });
}

test.each([
  ['windows-1250', Buffer.from(TEXT.replace('ř', '\xf8'), 'latin1')],
  ['UTF-8 with a BOM and commas', Buffer.from(`\ufeff${TEXT.replaceAll(';', ',')}`)],
  ['UTF-16 with tabs', Buffer.from(`\ufeff${TEXT.replaceAll(';', '\t')}`, 'utf16le')],
])('text in %s keeps its diacritics', async (_, bytes) => {
  expect((await readPeople(bytes)).people).toMatchObject([{ familyName: 'Dvořák', class: '6.A' }]);
});

test('every sheet of a workbook is read, and its name can give the class or role', async () => {
  const bytes = await createWorkbook({
    '6.A': [
      ['Příjmení', 'Jméno', 'Datum narození'],
      ['Dvořák', 'Jan', new Date('2014-03-09')],
    ],
    Učitelé: [
      ['Příjmení', 'Jméno'],
      ['Malá', 'Iva'],
    ],
  });
  expect((await readPeople(bytes)).people).toMatchObject([
    { role: 'student', class: '6.A', birthDate: '2014-03-09' },
    { role: 'teacher', familyName: 'Malá' },
  ]);
});

test('a refusal in a workbook names the sheet and the row', async () => {
  const bytes = await createWorkbook({ First: ROWS, Second: [ROWS[0], [], ['6.B', 'Malá']] });
  await expect(readPeople(bytes)).rejects.toThrow('Sheet "Second", row 3:');
});

test.each([
  ['noPeople', Buffer.alloc(0)],
  ['headerNotFound', Buffer.from('6.A;Dvořák;Jan')],
  ['missingNameColumn', Buffer.from('Role;E-mail\nučitel;iva@example.org')],
  ['duplicateColumn', Buffer.from(`Třída;${TEXT}`)],
  ['legacyWorkbook', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['damagedWorkbook', zipSync({ 'content.xml': strToU8('<a/>') })],
  ['unsupportedFormat', Buffer.from('<html></html>')],
  ['fileTooLarge', Buffer.alloc(20 * 1024 * 1024 + 1)],
  ['tooManyRows', Buffer.from(TEXT + '6.A;Malá;Eva\n'.repeat(50_000))],
])('a file is refused as %s', async (code, bytes) => {
  await expect(readPeople(bytes)).rejects.toMatchObject({ code });
});

test('a workbook that declares over 200 MB is refused before it is unpacked', async () => {
  const bytes = Buffer.from(zipSync({ 'sheet.xml': randomBytes(1024 * 1024) }));
  const uncompressedSizeOffset = bytes.indexOf('PK\x01\x02') + 24;
  bytes.writeUInt32LE(201 * 1024 * 1024, uncompressedSizeOffset);
  await expect(readPeople(bytes)).rejects.toMatchObject({ code: 'unpackedTooLarge' });
});

test.each([
  ['tooManyColumns', (xml) => xml.replace('r="C2"', 'r="XFD2"')],
  ['tooManyRows', (xml) => xml.replaceAll(/(?<= r="[A-C]?)2"/g, '1000000"')],
])('one distant cell is refused as %s', async (code, editXml) => {
  await expect(readPeople(await editWorksheet(editXml))).rejects.toMatchObject({ code });
});
