import { inflateSync } from 'node:zlib';
import { downloadSubmissions } from '@sis/contract/assignments';
import { downloadList, downloadSchoolArchive } from '@sis/contract/exports';
import { invitePerson } from '@sis/contract/people-invitations';
import { printReportCards } from '@sis/contract/report-cards';
import { strFromU8, unzipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { afterAll, expect, test } from 'vitest';
import { createTestAssignment } from '../test-assignments.ts';
import { createReportCardActions } from '../test-report-cards.ts';
import { createTestSchool } from '../test-school.ts';
import { createTestServer } from '../test-server.ts';

const SCHOOL_NAME = 'ZŠ\r\nBcc: cizi@example.org';
const FAMILY_NAME = '=1+1';
const GIVEN_NAME = '<script>)\n/../x';

const server = await createTestServer();
afterAll(() => server.close());

const school = await createTestSchool(server, { name: SCHOOL_NAME });
const admin = server.actAs(school.admin);
const semesterId = school.firstSemester.id;
await server.db
  .updateTable('user')
  .set({ familyName: FAMILY_NAME, givenName: GIVEN_NAME })
  .where('id', '=', school.eva.id)
  .execute();

/** Decodes all glyphs that `pdf` draws, once with each font's ToUnicode map. */
function readPdfText(pdf) {
  const streams = [...pdf.toString('latin1').matchAll(/\nstream\n(.*?)\nendstream/gs)].map(
    ([, data]) => inflateSync(Buffer.from(data, 'latin1')).toString('latin1'),
  );
  const listCodes = (text) =>
    [...text.matchAll(/<([\da-f]+)[\da-f ]*>/g)]
      .flatMap(([, hex]) => hex.match(/.{4}/g))
      .map((hex) => parseInt(hex, 16));
  const glyphs = listCodes(
    streams
      .join('\n')
      .match(/\[.*\] TJ/g)
      .join(''),
  );
  return streams
    .filter((stream) => stream.includes('beginbfrange'))
    .map((map) => listCodes(map.match(/\[.*\]/g).join('')))
    .map((codes) => String.fromCharCode(...glyphs.map((glyph) => codes[glyph])))
    .join('\n');
}

test("a line break in the school's name adds no mail header", async () => {
  await admin.call(invitePerson, { userId: school.otherTeacher.id });
  await server.runJobs();

  const mail = server.mails.find(({ to }) => to === school.otherTeacher.email);
  expect(mail.subject).toMatch(/ZŠ +Bcc: cizi@example.org$/);
  expect(mail.headers.has('bcc')).toBe(false);
});

test('names are text cells in a workbook', async () => {
  const { rawPayload } = await admin.send(downloadList, { semesterId, kind: 'students' });

  const [{ data }] = await readXlsxFile(rawPayload);
  expect(data.flat()).toEqual(expect.arrayContaining([FAMILY_NAME, GIVEN_NAME]));
  expect(strFromU8(unzipSync(rawPayload)['xl/worksheets/sheet1.xml'])).not.toMatch(/<f[ >]/);
});

test.each([
  ['submissions', downloadSubmissions],
  ["the school's records", downloadSchoolArchive],
])('a name cannot lead a path out of the archive of %s', async (_, route) => {
  const assignment = await createTestAssignment(server, school);
  await assignment.submitFile(school.eva, '/../..\\a\nb.txt');

  const paths = Object.keys(unzipSync((await admin.send(route, assignment.key)).rawPayload));

  expect(paths).toContainEqual(expect.stringMatching(/a_b\.txt$/));
  expect(paths.filter((path) => /^\/|\.\.\/|[\\\n]/.test(path))).toEqual([]);
});

test('names are printed literally in a PDF', async () => {
  await createReportCardActions(server, school).closeSemester({ isEarlyCloseConfirmed: true });

  const response = await admin.send(printReportCards, { semesterId, studentId: school.eva.id });

  expect(readPdfText(response.rawPayload)).toMatch(/<script>\)\s*\/\.\.\/x\s*=1\+1/);
});
