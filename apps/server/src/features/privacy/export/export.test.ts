import { uploadFile } from '@sis/contract/files';
import { downloadPersonalData } from '@sis/contract/privacy';
import { strFromU8, unzipSync } from 'fflate';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createMessenger } from '../../../../test/test-messages.ts';
import { endParentLinks } from '../../../../test/test-notifications.ts';
import { insertAttendance, insertGrade } from '../../../../test/test-records.ts';
import { createReportCardActions } from '../../../../test/test-report-cards.ts';
import { createTestSchool } from '../../../../test/test-school.ts';
import { createTestServer } from '../../../../test/test-server.ts';

const server = await createTestServer();
afterAll(() => server.close());

let school;
beforeEach(async () => {
  school = await createTestSchool(server);
  await insertGrade(school, { value: '2' });
  await insertGrade(school, { student: school.jan, value: '4' });
  await insertAttendance(server, school);
});

async function downloadArchive(user) {
  const files = unzipSync((await server.actAs(user).send(downloadPersonalData)).rawPayload);
  return {
    files,
    html: strFromU8(files['index.html']),
    data: JSON.parse(strFromU8(files['data.json'])),
  };
}

async function sendParentMessage(body) {
  const parent = createMessenger(server, school.parent);
  await parent.sendMessage(await parent.openDirect(school.classTeacher), body);
}

test.each(['eva', 'parent'])("%s gets Eva's records and no classmate's", async (name) => {
  expect((await downloadArchive(school[name])).data).toMatchObject({
    grades: [{ name: 'Eva Horáková', subjectName: 'Matematika', grade: '2' }],
    attendance: [{ name: 'Eva Horáková', state: 'absent' }],
  });
});

test("a parent gets their own e-mail address and not the child's", async () => {
  const text = JSON.stringify((await downloadArchive(school.parent)).data);
  expect(text).toContain(school.parent.email);
  expect(text).not.toContain(school.eva.email);
});

test('a parent whose link has ended gets nothing about the child', async () => {
  await endParentLinks(server, school.parent);
  expect((await downloadArchive(school.parent)).html).not.toContain('Eva');
});

test.each(['classTeacher', 'admin'])("%s gets their own details and no student's", async (name) => {
  const { html } = await downloadArchive(school[name]);
  expect(html).toContain(school[name].email);
  expect(html).not.toContain('Eva');
});

test('a message is exported only for its participants', async () => {
  await sendParentMessage('Soukromý dotaz');
  expect((await downloadArchive(school.classTeacher)).data.messages).toMatchObject([
    { conversation: 'Lucie Horáková', body: 'Soukromý dotaz' },
  ]);
  expect((await downloadArchive(school.admin)).data.messages).toEqual([]);
});

test('markup in a message stays text', async () => {
  await sendParentMessage('<b>Dotaz</b>');
  expect((await downloadArchive(school.parent)).html).toContain('&lt;b&gt;Dotaz&lt;/b&gt;');
});

test('an uploaded file is included with its content', async () => {
  await server.actAs(school.eva).upload(uploadFile, { name: 'úkol.txt' }, Buffer.from('Řešení'));
  expect(strFromU8((await downloadArchive(school.eva)).files['2027-01-12 - úkol.txt'])).toBe(
    'Řešení',
  );
});

test('issued report cards are included as a PDF', async () => {
  await createReportCardActions(server, school).closeSemester();
  expect(Object.keys((await downloadArchive(school.eva)).files)).toContainEqual(
    expect.stringMatching(/\.pdf$/),
  );
});
