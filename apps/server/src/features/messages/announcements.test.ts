import {
  confirmAnnouncement,
  listAnnouncementRecipients,
} from '@sis/contract/messages-announcements';
import { getConversation, listMessages, markConversationRead } from '@sis/contract/messages';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createMessenger } from '../../../test/test-messages.ts';
import { createTestSchool } from '../../../test/test-school.ts';
import { createTestServer, TEST_NOW } from '../../../test/test-server.ts';

const server = await createTestServer();
afterAll(() => server.close());

let school, teacher, parent;
beforeEach(async () => {
  server.setTime(TEST_NOW);
  school = await createTestSchool(server);
  teacher = createMessenger(server, school.mathTeacher);
  parent = createMessenger(server, school.parent);
});

async function listRecipients(announcement) {
  return (await teacher.call(listAnnouncementRecipients, announcement)).recipients;
}

async function enrollNewStudent(validFrom) {
  const student = await school.createUser('student', 'Ota', 'Nový');
  await school.insertRow('enrollment', {
    studentId: student.id,
    classId: school.classA.id,
    validFrom,
  });
  server.setTime(`${validFrom}T10:00:00Z`);
  return createMessenger(server, student);
}

test.each([
  ['classA', ['students'], ['Petr', 'Eva', 'Jan']],
  ['classA', ['parents'], ['Lucie', 'Tomáš']],
  ['classB', ['students', 'parents', 'staff'], ['Jana', 'Tomáš', 'Sofie']],
  ['the school', ['parents'], ['Lucie', 'Tomáš']],
  ['the school', ['staff'], ['Jana', 'Petra', 'Marek', 'Milan']],
])('an announcement to %s %j reaches %j', async (classKey, groups, expectedNames) => {
  const classIds = school[classKey] ? [school[classKey].id] : null;
  const recipients = await listRecipients(await teacher.createAnnouncement({ classIds, groups }));
  expect(recipients.map(({ name }) => name.split(' ')[0])).toEqual(expectedNames);
});

test('families cannot announce', async () => {
  await expect(parent.createAnnouncement()).rejects.toThrow('forbidden');
});

test("another school's class is an empty audience", async () => {
  const { classA } = await createTestSchool(server);
  await expect(teacher.createAnnouncement({ classIds: [classA.id] })).rejects.toThrow(
    'audience_empty',
  );
  expect(await teacher.listConversations()).toEqual([]);
});

test('only the sender adds to an announcement', async () => {
  const announcement = await teacher.createAnnouncement();
  await expect(parent.sendMessage(announcement, 'Díky')).rejects.toThrow('conversation_read_only');
  await teacher.sendMessage(announcement, 'Oprava: v 18:00.');
  expect(await parent.listBodies(announcement)).toEqual([
    'Ve čtvrtek v 17:00.',
    'Oprava: v 18:00.',
  ]);
});

test('recipients, management included, do not see each other', async () => {
  const announcement = await teacher.createAnnouncement({ groups: ['parents', 'staff'] });
  const admin = createMessenger(server, school.admin);
  expect(await admin.call(getConversation, announcement)).toMatchObject({
    participants: [],
    announcement: { totals: null },
  });
  await expect(admin.call(listAnnouncementRecipients, announcement)).rejects.toThrow('not_found');
  const db = await server.getScopedDatabase(school.admin);
  expect(await db.selectFrom('participant').select('userId').execute()).toEqual([
    { userId: school.admin.id },
  ]);
});

test('the sender sees who has read and confirmed', async () => {
  const announcement = await teacher.createAnnouncement({
    groups: ['parents'],
    requiresConfirmation: true,
  });
  const { messages } = await parent.call(listMessages, announcement);
  await parent.call(markConversationRead, { ...announcement, lastReadAt: messages[0].createdAt });
  await parent.call(confirmAnnouncement, announcement);

  expect(await listRecipients(announcement)).toMatchObject([
    {
      name: 'Lucie Horáková',
      childNames: ['Eva Horáková'],
      hasRead: true,
      confirmedAt: new Date(TEST_NOW).toISOString(),
    },
    { name: 'Tomáš Chalupa', hasRead: false, confirmedAt: null, hasAccount: false },
  ]);
  expect((await teacher.call(getConversation, announcement)).announcement.totals).toEqual({
    recipientCount: 2,
    readCount: 1,
    confirmedCount: 1,
  });
});

test("a student enrolled later gets the school's and their class's announcements", async () => {
  await teacher.createAnnouncement({ title: 'Škola' });
  await teacher.createAnnouncement({ title: '7.A', classIds: [school.classA.id] });
  await teacher.createAnnouncement({ title: '7.B', classIds: [school.classB.id] });
  const conversations = await (await enrollNewStudent('2027-05-03')).listConversations();
  expect(new Set(conversations.map(({ title }) => title))).toEqual(new Set(['Škola', '7.A']));
});

test('a parent linked later gets them as unread', async () => {
  await teacher.createAnnouncement();
  const father = await school.createUser('parent', 'Karel', 'Čermák');
  await school.insertRow('parentLink', {
    parentId: father.id,
    studentId: school.petr.id,
    validFrom: '2027-01-12',
  });
  expect(await createMessenger(server, father).countUnread()).toBe(1);
});

test("last year's announcements stay with their recipients and reach nobody new", async () => {
  await teacher.createAnnouncement();
  expect(await (await enrollNewStudent('2027-09-01')).listConversations()).toEqual([]);
  expect(await parent.listConversations()).toHaveLength(1);
});

test('a follow-up does not reach someone who has left the audience', async () => {
  const announcement = await teacher.createAnnouncement();
  await server.db
    .updateTable('enrollment')
    .set({ validTo: '2027-01-11' })
    .where('studentId', '=', school.eva.id)
    .execute();
  await teacher.sendMessage(announcement, 'Oprava');
  await expect(parent.listBodies(announcement)).rejects.toThrow('not_found');
  expect(await createMessenger(server, school.otherParent).countUnread()).toBe(2);
});
