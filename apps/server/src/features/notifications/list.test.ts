import { randomUUID } from 'node:crypto';
import {
  getNotification,
  getNotificationSummary,
  listNotifications,
  NOTIFICATION_PAGE_SIZE,
  readNotifications,
} from '@sis/contract/notifications';
import { afterAll, beforeEach, expect, test } from 'vitest';
import {
  endParentLinks,
  listUserNotifications,
  notifyUser,
} from '../../../test/test-notifications.ts';
import { createTestSchool } from '../../../test/test-school.ts';
import { createTestServer, TEST_TODAY } from '../../../test/test-server.ts';
import { findReaderContext } from '../../system/notifications/reader-context.ts';
import { markNotificationsRead } from './create-notifications.ts';

const server = await createTestServer();
afterAll(() => server.close());

let school;
let parent;
beforeEach(async () => {
  school = await createTestSchool(server);
  parent = server.actAs(school.parent);
});

const getUnreadCount = async (client) => (await client.call(getNotificationSummary)).unreadCount;
const notifyAbsence = () =>
  notifyUser(server, school.parent, {
    content: { kind: 'absence', studentId: school.eva.id, date: TEST_TODAY },
  });

test('a rejected excuse is listed with its reason, its student and who rejected it', async () => {
  const content = {
    kind: 'excuseDecided',
    excuseId: randomUUID(),
    studentId: school.eva.id,
    decision: 'rejected',
    reason: 'Chybí potvrzení',
  };
  await notifyUser(server, school.parent, { content, author: school.classTeacher });

  expect(await listUserNotifications(server, school.parent)).toMatchObject([
    {
      content,
      isRead: false,
      authorName: 'Petra Horká',
      student: { givenName: 'Eva' },
    },
  ]);
});

test('pages hold every notification once, newest first', async () => {
  const reasons = Array.from({ length: NOTIFICATION_PAGE_SIZE + 2 }, (_, index) => `${index}`);
  for (const reason of reasons) {
    await notifyUser(server, school.parent, { content: { kind: 'deletionRejected', reason } });
  }

  const firstPage = await parent.call(listNotifications);
  const lastPage = await parent.call(listNotifications, { cursor: firstPage.nextCursor });

  const notifications = [...firstPage.notifications, ...lastPage.notifications];
  expect(notifications.map(({ content }) => content.reason)).toEqual(reasons.reverse());
  expect(lastPage.nextCursor).toBeNull();
});

test('only its recipient can read a notification', async () => {
  await notifyAbsence();
  const [{ id: notificationId }] = await listUserNotifications(server, school.parent);

  await expect(
    server.actAs(school.admin).call(getNotification, { notificationId }),
  ).rejects.toThrow('not_found');
  expect(await parent.call(getNotification, { notificationId })).toMatchObject({
    id: notificationId,
  });
});

test("marking all as read leaves other users' notifications unread", async () => {
  await notifyUser(server, school.parent);
  await notifyUser(server, school.eva);

  await parent.call(readNotifications);

  expect(await getUnreadCount(parent)).toBe(0);
  expect(await getUnreadCount(server.actAs(school.eva))).toBe(1);
});

test('opening a subject marks only its own notifications as read', async () => {
  const conversationId = randomUUID();
  await notifyUser(server, school.parent, { content: { kind: 'message', conversationId } });
  await notifyUser(server, school.parent);

  const reader = await findReaderContext(server.services, school.parent.id);
  await markNotificationsRead(reader, { conversationId });

  expect(await listUserNotifications(server, school.parent)).toMatchObject([
    { isRead: false },
    { isRead: true },
  ]);
});

test('a message after a read one is counted from one again', async () => {
  const content = { kind: 'message', conversationId: randomUUID() };
  await notifyUser(server, school.parent, { content });
  await parent.call(readNotifications);

  await notifyUser(server, school.parent, { content });

  expect(await listUserNotifications(server, school.parent)).toMatchObject([
    { isRead: false, eventCount: 1 },
  ]);
});

test.each([
  ['the parent link ends', () => endParentLinks(server, school.parent)],
  [
    'the student withdraws the view',
    () =>
      school.insertRow('parentViewWithdrawal', {
        studentId: school.eva.id,
        withdrawnAt: server.services.clock(),
      }),
  ],
])('a notification about a student is hidden once %s', async (_title, endAccess) => {
  await notifyAbsence();
  expect(await getUnreadCount(parent)).toBe(1);

  await endAccess();

  expect(await getUnreadCount(parent)).toBe(0);
  expect(await listUserNotifications(server, school.parent)).toEqual([]);
});

test('removing a user deletes their notifications and those of their messages', async () => {
  await notifyAbsence();
  await notifyUser(server, school.classTeacher, { author: school.parent });

  await server.db
    .updateTable('user')
    .set({ status: 'removed' })
    .where('id', '=', school.parent.id)
    .execute();

  const rows = await server.db
    .selectFrom('notification')
    .select('id')
    .where('schoolId', '=', school.id)
    .execute();
  expect(rows).toEqual([]);
});
