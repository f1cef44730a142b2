import { randomUUID } from 'node:crypto';
import {
  getNotificationPreferences,
  listNotifications,
  setNotificationPreferences,
} from '@sis/contract/notifications';
import { createNotifications } from '../src/features/notifications/create-notifications.ts';
import { TEST_TODAY } from './test-server.ts';

/** Notifies `user` on behalf of `author`. The default content is a message of a new conversation. */
export function notifyUser(
  server,
  user,
  { content = { kind: 'message', conversationId: randomUUID() }, author } = {},
) {
  const actor = { schoolId: user.schoolId, today: TEST_TODAY, userId: author?.id ?? null };
  const context = { db: server.db, actor, now: server.services.clock() };
  return createNotifications(context, { userIds: [user.id] }, content);
}

export async function listUserNotifications(server, user) {
  return (await server.actAs(user).call(listNotifications)).notifications;
}

export async function changePreferences(client, changes) {
  const preferences = await client.call(getNotificationPreferences);
  await client.call(setNotificationPreferences, { ...preferences, ...changes });
}

export function endParentLinks({ db }, parent) {
  return db
    .updateTable('parentLink')
    .set({ validTo: '2027-01-11' })
    .where('parentId', '=', parent.id)
    .execute();
}
