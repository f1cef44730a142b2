import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createTestSchool } from '../../../test/test-school.ts';
import { createTestServer, TEST_TODAY } from '../../../test/test-server.ts';
import { createNotifications, createNotificationsInBulk } from './create-notifications.ts';

const server = await createTestServer();
afterAll(() => server.close());

let school;
let context;
beforeEach(async () => {
  school = await createTestSchool(server);
  const actor = { schoolId: school.id, today: TEST_TODAY, userId: school.admin.id };
  context = { db: server.db, actor, now: server.services.clock() };
});

const CONTENT = { kind: 'timetableChange', change: 'cancelled', date: TEST_TODAY };

const listRows = () =>
  server.db.selectFrom('notification').selectAll().where('schoolId', '=', school.id).execute();
const listRecipientIds = async () => (await listRows()).map(({ userId }) => userId);

test.each([
  ['userIds', () => [school.petr.id], ['petr']],
  [
    'familiesOf',
    () => [school.jan.id, school.otherStudent.id],
    ['jan', 'otherStudent', 'otherParent'],
  ],
  ['parentsOf', () => [school.eva.id], ['parent']],
  ['classTeachersOf', () => [school.eva.id, school.jan.id], ['classTeacher']],
  ['teachersOf', () => [school.courses.math.id], ['mathTeacher']],
  ['roles', () => ['parent'], ['parent', 'otherParent']],
])(
  'the audience %s gets one notification for each of its users',
  async (field, getValues, expectedUsers) => {
    await createNotifications(context, { [field]: getValues() }, CONTENT);

    const recipientIds = await listRecipientIds();
    expect(recipientIds).toHaveLength(expectedUsers.length);
    expect(new Set(recipientIds)).toEqual(new Set(expectedUsers.map((name) => school[name].id)));
  },
);

test('the actor is never notified', async () => {
  await createNotifications(context, { userIds: [school.admin.id, school.eva.id] }, CONTENT);
  expect(await listRecipientIds()).toEqual([school.eva.id]);
});

test('a user of another school is never notified', async () => {
  const foreignSchool = await createTestSchool(server);
  await createNotifications(context, { userIds: [foreignSchool.eva.id, school.eva.id] }, CONTENT);
  expect(await listRecipientIds()).toEqual([school.eva.id]);
});

test('a dedupe key notifies each user once, within a call and across calls', async () => {
  const request = { audience: { userIds: [school.eva.id] }, content: CONTENT, dedupeKey: 'key' };
  await createNotificationsInBulk(context, [request, request]);
  await createNotifications(context, { familiesOf: [school.eva.id] }, CONTENT, request);

  const recipientIds = await listRecipientIds();
  expect(recipientIds).toHaveLength(2);
  expect(new Set(recipientIds)).toEqual(new Set([school.eva.id, school.parent.id]));
});

test('unread messages of one conversation collapse into one notification', async () => {
  const content = { kind: 'message', conversationId: randomUUID() };
  await createNotifications(context, { userIds: [school.eva.id] }, content);
  await createNotifications(context, { userIds: [school.eva.id] }, content);
  expect(await listRows()).toMatchObject([{ eventCount: 2, readAt: null }]);
});
