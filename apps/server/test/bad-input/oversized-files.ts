import type { ImportNoticeCode } from '@sis/contract/import-notices';
import {
  createWorkbook,
  type Importer,
  PEOPLE_CSV,
  peopleImporter,
  setDeclaredSize,
  timetableImporter,
  UNTIS_TEXT,
} from './import-files.ts';

type CreateContent = () => string | Promise<Buffer>;

interface OversizedFile {
  importer: Importer;
  name: string;
  code: ImportNoticeCode;
  createContent: CreateContent;
}

const ENTITY_DEFINITIONS = `<!DOCTYPE a [<!ENTITY e0 "text">${Array.from(
  { length: 9 },
  (_, index) => `<!ENTITY e${index + 1} "${`&e${index};`.repeat(10)}">`,
).join('')}]>`;

/** Repeats `text` up to `megabytes`, by default just under the limit for files. */
function fillWith(text: string, megabytes = 19): string {
  return text.repeat((megabytes * 2 ** 20) / text.length);
}

function appendToWorksheet(content: string): Promise<Buffer> {
  return createWorkbook((xml) => xml.replace('</sheetData>', (endTag) => content + endTag));
}

let hugeWorkbook: Buffer | undefined;

/** Compresses the content only once, because that takes seconds. */
async function createHugeWorkbook(): Promise<Buffer> {
  hugeWorkbook ??= await appendToWorksheet(fillWith(' ', 201));
  return Buffer.from(hugeWorkbook);
}

function createWorksheetRows(rowCount: number): string {
  const rowNumbers = Array.from({ length: rowCount }, (_, index) => index + 4);
  return rowNumbers.map((row) => `<row r="${row}"><c r="A${row}"><v>1</v></c></row>`).join('');
}

function defineFiles(
  importer: Importer,
  files: [string, ImportNoticeCode, CreateContent][],
): OversizedFile[] {
  return files.map(([name, code, createContent]) => ({ importer, name, code, createContent }));
}

/** Files that the upload accepts and the importer must refuse with `code`. */
export const oversizedFiles = [
  ...defineFiles(peopleImporter, [
    ['CsvRows', 'tooManyRows', () => PEOPLE_CSV + fillWith('\nMala;Iva;7.A;9.3.2014')],
    ['CsvBlankLines', 'rowOutOfRange', () => `${PEOPLE_CSV}${fillWith('\n')}x`],
    ['CsvBlankCrlfLines', 'rowOutOfRange', () => `${PEOPLE_CSV}${fillWith('\r\n')}x`],
    ['CsvEmptyCells', 'rowOutOfRange', () => `${PEOPLE_CSV}${fillWith('\n;;;;;;;')}x`],
    ['CsvColumns', 'rowTooLong', () => `${PEOPLE_CSV}${fillWith(';')}x`],
    ['CsvCell', 'rowTooLong', () => `${PEOPLE_CSV}\n"${fillWith(`${'a '.repeat(100)}\n`)}"`],
    ['XlsxUnpackedSize', 'unpackedTooLarge', createHugeWorkbook],
    [
      'XlsxUnderstatedSize',
      'damagedWorkbook',
      async () => setDeclaredSize(await createHugeWorkbook(), 1000),
    ],
    ['XlsxRows', 'tooManyRows', () => appendToWorksheet(createWorksheetRows(200_000))],
    ['XlsxDepth', 'xmlTooDeep', () => appendToWorksheet(fillWith('<a>'))],
    [
      'XlsxEntities',
      'xmlEntityDefinitions',
      () => createWorkbook((xml) => xml.replace('<worksheet', `${ENTITY_DEFINITIONS}$&`)),
    ],
  ]),
  ...defineFiles(timetableImporter, [
    ['XmlCards', 'tooManyRows', () => `<timetable>${fillWith('<card/>')}</timetable>`],
    ['XmlElements', 'xmlTooManyElements', () => `<timetable>${fillWith('<a/>')}</timetable>`],
    ['XmlDepth', 'xmlTooDeep', () => fillWith('<a>', 6) + fillWith('</a>', 8)],
    ['XmlEntities', 'xmlEntityDefinitions', () => `${ENTITY_DEFINITIONS}<a>&e9;</a>`],
    ['UntisRows', 'tooManyRows', () => fillWith(`${UNTIS_TEXT}\n`)],
    ['UntisColumns', 'rowTooLong', () => UNTIS_TEXT + fillWith(';')],
    ['UntisName', 'nameTooLong', () => UNTIS_TEXT.replace('204', 'x'.repeat(255))],
    ['UntisBlankLines', 'tooManyRows', () => UNTIS_TEXT + fillWith('\n') + UNTIS_TEXT],
  ]),
];
