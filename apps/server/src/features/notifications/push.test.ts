import { randomUUID } from 'node:crypto';
import {
  getNotificationSummary,
  listAlerts,
  readNotifications,
  registerPushToken,
} from '@sis/contract/notifications';
import { setLanguage } from '@sis/contract/profile';
import { sql } from 'kysely';
import { afterAll, afterEach, beforeEach, expect, test, vi } from 'vitest';
import { connectLiveClient } from '../../../test/live-client.ts';
import { changePreferences, notifyUser } from '../../../test/test-notifications.ts';
import { createTestSchool } from '../../../test/test-school.ts';
import { createTestServer, TEST_NOW } from '../../../test/test-server.ts';
import { openServices } from '../../production-services.ts';

const server = await createTestServer();
afterAll(() => server.close());
afterEach(() => vi.restoreAllMocks());

let school;
let device;
let token;
beforeEach(async () => {
  server.setTime(TEST_NOW);
  school = await createTestSchool(server);
  device = server.actAs(school.parent);
  token = `ios:${randomUUID()}`;
  await device.call(registerPushToken, { token });
});

async function listPushJobs() {
  // The worker releases a finished job shortly after `runJobs` returns.
  const lockedJobs = sql`select id from graphile_worker.jobs where locked_at is not null`;
  await expect.poll(() => lockedJobs.execute(server.db)).toMatchObject({ rows: [] });
  const { rows } = await sql`
    select id, run_at from graphile_worker.jobs where task_identifier = 'send_push'`.execute(
    server.db,
  );
  return rows;
}

/** Runs the waiting push jobs without waiting for their back-off or their quiet hours. */
async function runPushJobsNow() {
  const jobIds = (await listPushJobs()).map(({ id }) => id);
  await sql`select from graphile_worker.reschedule_jobs(${jobIds}, run_at => now())`.execute(
    server.db,
  );
  await server.runJobs();
}

async function notifyParent(options = {}) {
  await notifyUser(server, school.parent, options);
  await server.runJobs();
}

test("a push holds a generic title in the user's language and ids only", async () => {
  await device.call(setLanguage, { language: 'en' });
  const conversationId = randomUUID();

  await notifyParent({
    content: { kind: 'message', conversationId, title: 'Výlet' },
    author: school.classTeacher,
  });

  const ids = {
    conversationId,
    profileId: school.parent.id,
    notificationId: expect.any(String),
    alertId: expect.any(String),
  };
  expect(server.listPushes(school.parent)).toEqual([{ token, title: 'New message', data: ids }]);
});

test('the stand-in delivers a push over the open socket', async () => {
  const { events, socket } = await connectLiveClient(server, school.parent);
  await notifyParent();
  await expect
    .poll(() => events)
    .toContainEqual(expect.objectContaining({ type: 'push', title: 'Nová zpráva' }));
  socket.terminate();
});

test('a new token of a device replaces its old one', async () => {
  await device.call(registerPushToken, { token: `${token}-new` });
  await notifyParent();
  expect(server.listPushes(school.parent)).toMatchObject([{ token: `${token}-new` }]);
});

test('each device of a user gets the push', async () => {
  await server.actAs(school.parent).call(registerPushToken, { token: `${token}-tablet` });
  await notifyParent();
  expect(server.listPushes(school.parent)).toHaveLength(2);
});

test('a token follows whoever signs in on the device next', async () => {
  await server.actAs(school.eva).call(registerPushToken, { token });
  await notifyUser(server, school.eva);
  await notifyParent();
  expect(server.listPushes(school.parent)).toEqual([]);
  expect(server.listPushes(school.eva)).toMatchObject([{ token }]);
});

test('a push that is queued when its session ends is not sent', async () => {
  const send = vi.spyOn(server.services.pushSender, 'send');
  await notifyUser(server, school.parent);
  await server.db.deleteFrom('session').execute();
  await server.runJobs();
  expect(send).not.toHaveBeenCalled();
});

test('an invalid token is removed', async () => {
  const send = vi.spyOn(server.services.pushSender, 'send').mockResolvedValue('invalidToken');
  await notifyParent();
  await notifyParent();
  expect(send).toHaveBeenCalledTimes(1);
});

test('a failed push is retried once and its notification stays unread', async () => {
  vi.spyOn(console, 'error').mockImplementation(() => {});
  const send = vi.spyOn(server.services.pushSender, 'send').mockRejectedValue(new Error('503'));

  await notifyParent();
  await runPushJobsNow();

  expect(send).toHaveBeenCalledTimes(2);
  expect(await listPushJobs()).toEqual([]);
  expect(await device.call(getNotificationSummary)).toMatchObject({ unreadCount: 1 });
});

test('a notification that is already read is not pushed', async () => {
  await notifyUser(server, school.parent);
  await device.call(readNotifications);
  await server.runJobs();
  expect(server.listPushes(school.parent)).toEqual([]);
});

test.each([
  [{ isEnabled: false }, 0],
  [{ mutedCategories: ['messages'] }, 0],
  [{ mutedCategories: ['grades'] }, 1],
])('with %j a message causes %i pushes and is still counted', async (changes, pushCount) => {
  await changePreferences(device, changes);
  await notifyParent();
  expect(server.listPushes(school.parent)).toHaveLength(pushCount);
  expect(await device.call(getNotificationSummary)).toMatchObject({ unreadCount: 1 });
});

// The job queue runs on the database's clock, so these dates must lie in its future.
test.each([
  ['2097-01-12T21:30:00Z', '2097-01-13T05:30:00Z'],
  ['2097-01-13T02:00:00Z', '2097-01-13T05:30:00Z'],
])('quiet hours from 21:00 to 6:30 defer a push of %s until %s', async (now, expectedAt) => {
  await changePreferences(device, { hasQuietHours: true });
  server.setTime(now);
  await notifyParent();
  expect(server.listPushes(school.parent)).toEqual([]);
  expect(await listPushJobs()).toMatchObject([{ runAt: new Date(expectedAt) }]);

  server.setTime(expectedAt);
  await runPushJobsNow();

  expect(server.listPushes(school.parent)).toHaveLength(1);
});

test('only a device that no push service reaches is told to raise alerts itself', async () => {
  await notifyParent();
  expect(await device.call(listAlerts)).toEqual({ alerts: [] });
  expect(await server.actAs(school.parent).call(listAlerts)).toMatchObject({
    alerts: [{ title: 'Nová zpráva' }],
  });
});

test('a device gets no alerts until the quiet hours end', async () => {
  const browser = server.actAs(school.eva);
  await changePreferences(browser, { hasQuietHours: true, quietFrom: '08:00', quietTo: '14:00' });
  await notifyUser(server, school.eva);
  expect((await browser.call(listAlerts)).alerts).toHaveLength(0);

  server.setTime('2027-01-12T13:00:00Z');

  expect((await browser.call(listAlerts)).alerts).toHaveLength(1);
});

test.each([
  ['missing-sender.js', 'cannot be loaded'],
  ['apps/server/src/operator-error.ts', 'does not export the function createPushSender'],
])('the server refuses to start with PUSH_SENDER_MODULE %s', async (path, expectedMessage) => {
  await expect(openServices({ PUSH_SENDER_MODULE: path })).rejects.toThrow(expectedMessage);
});
