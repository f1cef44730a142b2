import { readNotifications } from '@sis/contract/notifications';
import { afterAll, afterEach, beforeEach, expect, test, vi } from 'vitest';
import { ensureTestAccount } from '../../../test/test-accounts.ts';
import { changePreferences, endParentLinks, notifyUser } from '../../../test/test-notifications.ts';
import { createTestSchool } from '../../../test/test-school.ts';
import { createTestServer, TEST_NOW, TEST_TODAY } from '../../../test/test-server.ts';
import { enqueueJob } from '../../jobs/job.ts';
import { queueUnreadMailsJob } from './unread-mail.ts';

const THIS_EVENING = '2027-01-12T16:00:00Z';
const NEXT_EVENING = '2027-01-13T16:00:00Z';

const server = await createTestServer();
afterAll(() => server.close());
afterEach(() => vi.restoreAllMocks());

let school;
beforeEach(async () => {
  server.setTime(TEST_NOW);
  server.mails.length = 0;
  await server.db.deleteFrom('notification').execute();
  school = await createTestSchool(server);
  await ensureTestAccount(server.services, school.parent);
  const content = { kind: 'absence', studentId: school.eva.id, date: TEST_TODAY };
  await notifyUser(server, school.parent, { content });
});

async function runMailJob(instant) {
  server.setTime(instant);
  await enqueueJob(server.db, queueUnreadMailsJob, {});
  await server.runJobs();
}

test('an unread notification gets a mail that names nobody', async () => {
  await runMailJob(THIS_EVENING);
  expect(server.mails).toHaveLength(1);
  expect(server.mails[0].text).toContain('Nový záznam v docházce');
  expect(server.mails[0].text).not.toMatch(/Eva|Horákov/);
});

test('an account gets one mail a day, also for two profiles', async () => {
  const teacher = await school.createUser('teacher', 'Lucie', 'Horáková', {
    email: school.parent.email,
  });
  await ensureTestAccount(server.services, teacher);
  await notifyUser(server, teacher);
  await runMailJob(THIS_EVENING);
  await notifyUser(server, school.parent);

  await runMailJob('2027-01-12T20:00:00Z');
  expect(server.mails).toHaveLength(1);

  await runMailJob(NEXT_EVENING);
  expect(server.mails).toHaveLength(2);
});

test('a notification is reported in one mail only', async () => {
  await runMailJob(THIS_EVENING);
  await runMailJob(NEXT_EVENING);
  expect(server.mails).toHaveLength(1);
});

test('a notification younger than an hour gets no mail yet', async () => {
  await runMailJob('2027-01-12T09:00:00Z');
  expect(server.mails).toEqual([]);
});

test.each([
  ['it has been read', () => server.actAs(school.parent).call(readNotifications)],
  [
    'e-mail is off',
    () => changePreferences(server.actAs(school.parent), { isEmailEnabled: false }),
  ],
  [
    'notifications are off',
    () => changePreferences(server.actAs(school.parent), { isEnabled: false }),
  ],
  ['the parent link has ended', () => endParentLinks(server, school.parent)],
])('a notification gets no mail if %s', async (_title, arrange) => {
  await arrange();
  await runMailJob(THIS_EVENING);
  expect(server.mails).toEqual([]);
});

test('a mail that failed is sent the next day', async () => {
  vi.spyOn(console, 'error').mockImplementation(() => {});
  vi.spyOn(server.services.mailer, 'sendMail').mockRejectedValueOnce(new Error('451'));
  await runMailJob(THIS_EVENING);
  expect(server.mails).toEqual([]);

  await runMailJob(NEXT_EVENING);

  expect(server.mails).toHaveLength(1);
});
