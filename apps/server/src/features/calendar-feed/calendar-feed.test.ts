import { randomUUID } from 'node:crypto';
import { requestPasswordReset, resetPassword } from '@sis/contract/accounts';
import { changePassword, setSuspension } from '@sis/contract/accounts-safety';
import {
  createCalendarFeed,
  listCalendarFeeds,
  revokeCalendarFeed,
} from '@sis/contract/calendar-feed';
import { detachAccount } from '@sis/contract/people';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { parseCalendar } from '../../../test/parse-calendar.ts';
import { TEST_PASSWORD } from '../../../test/test-accounts.ts';
import { createTestAssignment } from '../../../test/test-assignments.ts';
import { extractCode, listMailsTo } from '../../../test/test-invitations.ts';
import {
  assignSubstitute,
  cancelLesson,
  createPlannedTest,
  TEST_TOMORROW,
} from '../../../test/test-planned-tests.ts';
import { insertGrade } from '../../../test/test-records.ts';
import { createTestSchool } from '../../../test/test-school.ts';
import { createTestServer } from '../../../test/test-server.ts';
import { PHONE } from '../../../test/test-sign-in.ts';

const server = await createTestServer();
afterAll(() => server.close());

let school;
let parentUrl;
beforeEach(async () => {
  school = await createTestSchool(server);
  parentUrl = await createFeed(school.parent, school.eva);
});

async function createFeed(user, person = user) {
  const { url } = await server.actAs(user).call(createCalendarFeed, { personId: person.id });
  return url;
}

const fetchFeed = (url = parentUrl) => server.fastify.inject({ url });
const getStatus = async (url?) => (await fetchFeed(url)).statusCode;
const readCalendar = async (url?) => parseCalendar((await fetchFeed(url)).body);

async function listEventsOn(date, url?) {
  return (await readCalendar(url)).events.filter(({ start }) => start.startsWith(date));
}

function updateUser({ id }, values) {
  return server.db.updateTable('user').set(values).where('id', '=', id).execute();
}

test('a user has no feed until they ask for one', async () => {
  expect(await server.actAs(school.eva).call(listCalendarFeeds)).toEqual({ feeds: [] });
  expect((await server.actAs(school.parent).call(listCalendarFeeds)).feeds).toHaveLength(1);
});

test('the first lesson is at 08:00 in Prague on both sides of the clock change', async () => {
  const [winterLesson] = await listEventsOn('2027-03-26');
  const [summerLesson] = await listEventsOn('2027-03-29');
  expect(winterLesson).toMatchObject({
    start: '2027-03-26T07:00:00Z',
    end: '2027-03-26T07:45:00Z',
  });
  expect(summerLesson).toMatchObject({
    start: '2027-03-29T06:00:00Z',
    end: '2027-03-29T06:45:00Z',
  });
});

test('changes and tests update the events of their lessons', async () => {
  const [czech, math, english] = await listEventsOn(TEST_TOMORROW);
  await cancelLesson(school, 'czech');
  await createPlannedTest(server, school);
  await assignSubstitute(school, 'english', school.otherTeacher);
  expect(await listEventsOn(TEST_TOMORROW)).toMatchObject([
    { uid: czech.uid, summary: 'Odpadá · Český jazyk' },
    { uid: math.uid, summary: 'Matematika · Písemná práce: Zlomky', location: '204' },
    { uid: english.uid, summary: 'Anglický jazyk · Suplování', description: 'Jana Dvořáková' },
  ]);
});

test('a test without a lesson is an all-day event', async () => {
  await createPlannedTest(server, school);
  await cancelLesson(school, 'math');
  expect((await listEventsOn(TEST_TOMORROW)).at(-1)).toMatchObject({
    start: TEST_TOMORROW,
    summary: 'Čeká na nový termín · Matematika · Písemná práce: Zlomky',
  });
});

test("a due date is in the family's and the teacher's feed", async () => {
  await createTestAssignment(server, school, {
    title: 'Úlohy',
    dueDate: '2027-01-16',
    dueTime: '18:00',
  });
  const start = '2027-01-16T17:00:00Z';
  expect(await listEventsOn('2027-01-16')).toMatchObject([
    { start, summary: 'Odevzdat: Úlohy · Matematika' },
  ]);
  expect(await listEventsOn('2027-01-16', await createFeed(school.mathTeacher))).toMatchObject([
    { start },
  ]);
});

test("a teacher's feed has the lessons that they cover", async () => {
  await assignSubstitute(school, 'english', school.mathTeacher);
  expect(await listEventsOn(TEST_TOMORROW, await createFeed(school.mathTeacher))).toMatchObject([
    { summary: 'Matematika · 7.A' },
    { summary: 'Anglický jazyk · 7.A AJ1 · Suplování' },
  ]);
});

test('a grade changes nothing in the feed', async () => {
  const { body } = await fetchFeed();
  await insertGrade(school);
  expect((await fetchFeed()).body).toBe(body);
});

test("users' text cannot add a property or an event", async () => {
  const eventCount = (await readCalendar()).events.length;
  await createPlannedTest(server, school, { title: 'a;b,c\\n\r\nEND:VEVENT\rBEGIN:VEVENT' });
  await updateUser(school.eva, { givenName: 'Eva\r\nBEGIN:VEVENT' });
  const { name, events } = await readCalendar();
  expect(name).toBe('Rozvrh · Eva BEGIN:VEVENT');
  expect(events).toHaveLength(eventCount);
  expect(events.map(({ summary }) => summary)).toContain(
    'Matematika · Písemná práce: a;b,c\\n END:VEVENT BEGIN:VEVENT',
  );
});

test('the token is not stored', async () => {
  const rows = await server.db.selectFrom('calendarFeed').selectAll().execute();
  const receipts = await server.db.selectFrom('commandReceipt').selectAll().execute();
  expect(JSON.stringify([rows, receipts])).not.toContain(parentUrl.split('/').at(-2));
});

test('a new address ends the old one', async () => {
  const newUrl = await createFeed(school.parent, school.eva);
  expect([await getStatus(parentUrl), await getStatus(newUrl)]).toEqual([404, 200]);
});

test("revoking ends the caller's address and nobody else's", async () => {
  const studentUrl = await createFeed(school.eva);
  await server.actAs(school.parent).call(revokeCalendarFeed, { personId: school.eva.id });
  expect([await getStatus(parentUrl), await getStatus(studentUrl)]).toEqual([404, 200]);
});

test("nobody subscribes to another family's child", async () => {
  await expect(createFeed(school.parent, school.jan)).rejects.toThrow('not_found');
  expect(await getStatus(await createFeed(school.otherParent, school.jan))).toBe(200);
});

test("the feed ends with the parent's link", async () => {
  await server.db
    .updateTable('parentLink')
    .set({ validTo: '2027-01-11' })
    .where('parentId', '=', school.parent.id)
    .execute();
  expect(await getStatus()).toBe(404);
});

test('the feed of a removed user stays revoked when they are restored', async () => {
  await updateUser(school.parent, { status: 'removed' });
  await updateUser(school.parent, { status: 'active' });
  expect(await getStatus()).toBe(404);
});

test('the feed of a suspended user stays revoked when they are reinstated', async () => {
  for (const isSuspended of [true, false]) {
    await server.actAs(school.admin).call(setSuspension, { userId: school.parent.id, isSuspended });
    expect(await getStatus()).toBe(404);
  }
  expect(await getStatus(await createFeed(school.parent, school.eva))).toBe(200);
});

test('the feed ends when its profile is detached from the account', async () => {
  expect(await getStatus()).toBe(200);
  await server.actAs(school.admin).call(detachAccount, { userId: school.parent.id });
  expect(await getStatus()).toBe(404);
});

test("a password reset ends the account's feeds and nobody else's", async () => {
  const { email } = school.parent;
  const studentUrl = await createFeed(school.eva);
  await server.anonymous.call(requestPasswordReset, { email, language: 'cs' });
  await server.runJobs();
  const code = extractCode(listMailsTo(server, email).at(-1));
  await server.anonymous.call(resetPassword, { ...PHONE, code, password: randomUUID() });
  expect([await getStatus(parentUrl), await getStatus(studentUrl)]).toEqual([404, 200]);
});

test("a password change ends the account's feeds and nobody else's", async () => {
  const studentUrl = await createFeed(school.eva);
  await server
    .actAs(school.parent)
    .call(changePassword, { currentPassword: TEST_PASSWORD, password: randomUUID() });
  expect([await getStatus(parentUrl), await getStatus(studentUrl)]).toEqual([404, 200]);
});
