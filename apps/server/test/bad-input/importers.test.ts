import { uploadFile } from '@sis/contract/files';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { parsePeopleFile } from '../../src/features/imports/parse-people-file.ts';
import { parseTimetableFiles } from '../../src/features/imports/parse-timetable-files.ts';
import { createTestSchool } from '../test-school.ts';
import { createTestServer } from '../test-server.ts';
import { createAscXml, createBakalariXml } from '../timetable-files.ts';
import {
  createWorkbook,
  PEOPLE_CSV,
  peopleImporter,
  timetableImporter,
  UNTIS_TEXT,
} from './import-files.ts';
import { oversizedFiles } from './oversized-files.ts';
import { runAndRollBack } from './roll-back.ts';
import { sampleValues, SCALE } from './sampling.ts';

const MUTATION_COUNT = 40 * SCALE;
/** Matches the text of an XML attribute or element. */
const XML_VALUE_PATTERN = /(?<==")[^"]*(?=")|(?<=>)[^<>\n]+(?=<\/)/g;
const CELL_PATTERN = /[^;"\n]+/g;
const REPLACEMENTS = [
  '',
  '0',
  '1',
  '-1',
  '7',
  '31',
  '0.5',
  '99999',
  '9'.repeat(30),
  '1'.repeat(60),
  '\0',
  '&#0;',
  '&#xD800;',
  '\u200b',
  '"',
  '<',
  ';',
  ',',
  '\n',
  '__proto__',
  'constructor',
  '31.2.2014',
  '1.1.0000',
  '31.12.9999',
  '24:60',
  '99.A',
  'a@',
  `${'a'.repeat(300)}@b.cz`,
  // PostgreSQL cannot compress this text to the maximum size of an index entry.
  Array.from({ length: 3000 }, (_, index) => String.fromCodePoint(0x4e00 + index)).join(''),
];

const server = await createTestServer();
afterAll(() => server.close());
const admin = server.actAs((await createTestSchool(server)).admin);
await admin.getAuthHeaders();

/** Generates functions that replace one match of `pattern`, or seldom cut the text off there. */
function createTextMutation(pattern) {
  return fc
    .tuple(fc.nat(), fc.constantFrom(...REPLACEMENTS, null, null))
    .map(([matchNumber, replacement]) => (text) => {
      const matches = [...text.matchAll(pattern)];
      const { index, 0: value } = matches[matchNumber % matches.length];
      const suffix = replacement === null ? value : replacement + text.slice(index + value.length);
      return text.slice(0, index) + suffix;
    });
}

const mutateText = (text, pattern) => createTextMutation(pattern).map((mutate) => mutate(text));

const mutateWorkbookPart = (path) =>
  createTextMutation(XML_VALUE_PATTERN).map((mutate) => createWorkbook(mutate, path));

const mutateBytes = (bytes) =>
  fc.tuple(fc.nat(bytes.length - 1), fc.nat(255)).map(([index, byte]) => bytes.with(index, byte));

test.each([
  ['CSV', peopleImporter, mutateText(PEOPLE_CSV, CELL_PATTERN)],
  ['XLSX worksheet', peopleImporter, mutateWorkbookPart('xl/worksheets/sheet1.xml')],
  ['XLSX string table', peopleImporter, mutateWorkbookPart('xl/sharedStrings.xml')],
  ['XLSX archive', peopleImporter, mutateBytes(await createWorkbook((xml) => xml))],
  ['aSc file', timetableImporter, mutateText(createAscXml(), XML_VALUE_PATTERN)],
  ['Bakaláři file', timetableImporter, mutateText(createBakalariXml([{}]), XML_VALUE_PATTERN)],
  ['Untis file', timetableImporter, mutateText(UNTIS_TEXT, CELL_PATTERN)],
])('a mutated %s is imported, or refused with a reason', async (name, importer, arbitrary) => {
  const failures = [];
  const outcomes = new Set();
  for (const content of await Promise.all(sampleValues(arbitrary, MUTATION_COUNT, name))) {
    const response = await runAndRollBack(server, async () => {
      const file = await admin.upload(uploadFile, { name }, Buffer.from(content));
      return admin.send(importer.confirmRoute, importer.createInput(file.id));
    });
    if (response.statusCode === 200) {
      outcomes.add(response.json().refusal ? 'refused' : 'imported');
    } else {
      failures.push([response.body, String(content).replace(/\p{Script=Han}+/u, '<long text>')]);
    }
  }

  expect(failures).toEqual([]);
  expect(outcomes).toEqual(new Set(['imported', 'refused']));
});

test.each(oversizedFiles)(
  '$name is refused as $code',
  async ({ importer, code, createContent }) => {
    const bytes = Buffer.from(await createContent());

    const { refusal } = await (importer === peopleImporter
      ? parsePeopleFile({ bytes, corrections: [] })
      : parseTimetableFiles([bytes]));

    expect(refusal).toMatchObject({ code });
  },
);
