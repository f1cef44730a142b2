import { randomUUID } from 'node:crypto';
import { listMessageReports, reportMessage, setReportState } from '@sis/contract/messages-reports';
import {
  addParticipants,
  getConversation,
  listMessages,
  markConversationRead,
  removeParticipant,
  renameGroup,
  sendMessage,
  setConversationMuted,
} from '@sis/contract/messages';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { createMessenger } from '../../../test/test-messages.ts';
import { createTestSchool } from '../../../test/test-school.ts';
import { createTestServer, TEST_NOW } from '../../../test/test-server.ts';
import { connectLiveClient } from '../../../test/live-client.ts';
import { deleteUserMessages } from '../../system/messages/delete-user-messages.ts';

const server = await createTestServer();
afterAll(() => server.close());

const actAs = (user) => createMessenger(server, user);
let school, eva, jan, group;
beforeEach(async () => {
  server.setTime(TEST_NOW);
  school = await createTestSchool(server);
  eva = actAs(school.eva);
  jan = actAs(school.jan);
  group = await eva.createGroup([school.jan]);
});

function listUnreadNotifications(user) {
  return server.db
    .selectFrom('notification')
    .select('content')
    .where('userId', '=', user.id)
    .where('readAt', 'is', null)
    .execute();
}

const listMessageEvents = ({ events }) => events.filter(({ type }) => type === 'message.new');

describe('sending', () => {
  test("the longest message reaches a participant's socket in the specified form", async () => {
    const client = await connectLiveClient(server, school.jan);
    const body = 'ř'.repeat(10_000);
    const { id, createdAt } = await eva.sendMessage(group, body);
    await expect
      .poll(() => listMessageEvents(client))
      .toEqual([
        {
          type: 'message.new',
          ...group,
          message: { id, senderId: school.eva.id, body, createdAt },
        },
      ]);
  });

  test.each([' \n', 'a'.repeat(10_001)])(
    'an empty or too long message is refused (%#)',
    async (body) => {
      await expect(eva.sendMessage(group, body)).rejects.toThrow('invalid_input');
    },
  );

  test('concurrent retries store one message', async () => {
    const messageId = randomUUID();
    const results = await Promise.all(
      [1, 2, 3].map(() => eva.sendMessage(group, 'Ahoj', messageId)),
    );
    expect(new Set(results.map(({ createdAt }) => createdAt)).size).toBe(1);
    expect(await jan.listBodies(group)).toEqual(['Ahoj']);
  });

  test("the id of someone else's message cannot be reused", async () => {
    const { id } = await eva.sendMessage(group, 'Ahoj');
    await expect(jan.sendMessage(group, 'Jinak', id)).rejects.toThrow('already_exists');
  });

  test('a catch-up finds a message from a server whose clock is behind', async () => {
    const { createdAt } = await eva.sendMessage(group, 'first');
    server.setTime('2027-01-12T08:09:00Z');
    await jan.sendMessage(group, 'second');
    expect(await eva.listBodies({ ...group, after: createdAt })).toEqual(['second']);
  });

  test('pages go back to the first message', async () => {
    const bodies = Array.from({ length: 53 }, (_, index) => String(index));
    for (const body of bodies) {
      await eva.sendMessage(group, body);
    }
    const latest = await jan.call(listMessages, group);
    const older = await jan.call(listMessages, { ...group, before: latest.messages[0].createdAt });
    expect([...older.messages, ...latest.messages].map(({ body }) => body)).toEqual(bodies);
    expect([latest.hasMore, older.hasMore]).toEqual([true, false]);
  });
});

describe('unread state', () => {
  const markRead = (lastReadAt) => jan.call(markConversationRead, { ...group, lastReadAt });

  test('a message that was not displayed stays unread, with its notification', async () => {
    const { createdAt } = await eva.sendMessage(group, 'first');
    await eva.sendMessage(group, 'second');
    await markRead(createdAt);
    expect(await jan.countUnread()).toBe(1);
    expect(await listUnreadNotifications(school.jan)).toEqual([
      { content: { kind: 'message', ...group, title: 'Výlet' } },
    ]);
  });

  test('reading the last message clears the notification', async () => {
    await markRead((await eva.sendMessage(group, 'Ahoj')).createdAt);
    expect(await listUnreadNotifications(school.jan)).toEqual([]);
  });

  test('a read mark in the future does not cover later messages', async () => {
    await markRead('2030-01-01T00:00:00.000Z');
    await eva.sendMessage(group, 'Ahoj');
    expect(await jan.countUnread()).toBe(1);
  });

  test('a read mark never moves back', async () => {
    await markRead((await eva.sendMessage(group, 'Ahoj')).createdAt);
    await markRead('2020-01-01T00:00:00.000Z');
    expect(await jan.countUnread()).toBe(0);
  });

  test('a muted conversation keeps its own count but raises no badge or notification', async () => {
    await jan.call(setConversationMuted, { ...group, isMuted: true });
    await eva.sendMessage(group, 'Ahoj');
    expect(await jan.listConversations()).toMatchObject([{ isMuted: true, unreadCount: 1 }]);
    expect(await jan.countUnread()).toBe(0);
    expect(await listUnreadNotifications(school.jan)).toEqual([]);
  });
});

describe.each(['classTeacher', 'parent', 'petr', 'admin', 'foreignAdmin'])(
  'the non-participant %s',
  (name) => {
    let outsider, outsiderSchool;
    beforeEach(async () => {
      outsiderSchool = name === 'foreignAdmin' ? await createTestSchool(server) : school;
      outsider = outsiderSchool[name] ?? outsiderSchool.admin;
    });

    test('gets nothing from any route', async () => {
      const { id, createdAt } = await eva.sendMessage(group, 'Tajné');
      const input = {
        ...group,
        messageId: id,
        body: 'x',
        title: 'x',
        reason: '',
        isMuted: true,
        lastReadAt: createdAt,
        userId: school.jan.id,
        userIds: [school.mathTeacher.id],
      };
      const routes = [
        getConversation,
        listMessages,
        sendMessage,
        markConversationRead,
        setConversationMuted,
        renameGroup,
        addParticipants,
        reportMessage,
        removeParticipant,
      ];
      const client = actAs(outsider);
      for (const route of routes) {
        const routeInput = route === sendMessage ? { ...input, messageId: randomUUID() } : input;
        await expect(client.call(route, routeInput)).rejects.toThrow('not_found');
        await expect(jan.call(route, routeInput)).resolves.toBeDefined();
      }
      expect([await client.listConversations(), await client.countUnread()]).toEqual([[], 0]);
    });

    test('gets no event', async () => {
      const client = await connectLiveClient(server, outsider);
      await eva.sendMessage(group, 'Tajné');
      // Events keep commit order, so this one proves that the first was not merely late.
      const teacher = actAs(outsiderSchool.mathTeacher);
      await teacher.sendMessage(await teacher.openDirect(outsider), 'Pro vás');
      await expect
        .poll(() => listMessageEvents(client).map(({ message }) => message.body))
        .toEqual(['Pro vás']);
      expect(JSON.stringify(client.events)).not.toContain(group.conversationId);
    });
  },
);

describe('reports', () => {
  const listReports = async (user, state = 'open') =>
    (await actAs(user).call(listMessageReports, { state })).reports;
  let report;
  beforeEach(async () => {
    await eva.sendMessage(group, 'Soukromé');
    report = { messageId: (await eva.sendMessage(group, 'Urážka')).id, reason: 'Nadává mi' };
    await jan.call(reportMessage, report);
  });

  test('management gets the reported message and no other', async () => {
    expect(await listReports(school.admin)).toMatchObject([
      {
        body: 'Urážka',
        senderName: 'Eva Horáková',
        reporterName: 'Jan Chalupa',
        reason: 'Nadává mi',
      },
    ]);
    await expect(actAs(school.admin).listBodies(group)).rejects.toThrow('not_found');
  });

  test('a repeated report notifies management once', async () => {
    await jan.call(reportMessage, report);
    expect(await listUnreadNotifications(school.admin)).toEqual([
      { content: { kind: 'messageReported' } },
    ]);
  });

  test("teachers and another school's management get no reports", async () => {
    await expect(listReports(school.classTeacher)).rejects.toThrow('forbidden');
    expect(await listReports((await createTestSchool(server)).admin)).toEqual([]);
  });

  test('a resolved report moves to the resolved list', async () => {
    const [{ id }] = await listReports(school.admin);
    await actAs(school.admin).call(setReportState, { reportId: id, state: 'resolved' });
    expect(await listReports(school.admin)).toEqual([]);
    expect(await listReports(school.admin, 'resolved')).toMatchObject([{ id }]);
  });
});

describe("a report about an admin's message", () => {
  const listReports = async (user) =>
    (await actAs(user).call(listMessageReports, { state: 'open' })).reports;

  async function reportMessageFrom(sender) {
    const messenger = actAs(sender);
    const { id } = await messenger.sendMessage(await messenger.openDirect(school.jan), 'Urážka');
    await jan.call(reportMessage, { messageId: id, reason: '' });
  }

  test('is listed only for the other admins', async () => {
    const deputy = await school.createUser('admin', 'Iva', 'Malá');
    await reportMessageFrom(school.admin);
    expect(await listReports(school.admin)).toEqual([]);
    expect(await listReports(deputy)).toMatchObject([{ reporterName: 'Jan Chalupa' }]);
  });

  test('notifies only the other admins', async () => {
    const deputy = await school.createUser('admin', 'Iva', 'Malá');
    await reportMessageFrom(school.admin);
    expect(await listUnreadNotifications(school.admin)).toEqual([]);
    expect(await listUnreadNotifications(deputy)).toHaveLength(1);
  });

  test('is resolved only by another admin', async () => {
    const deputy = await school.createUser('admin', 'Iva', 'Malá');
    await reportMessageFrom(school.admin);
    const input = { reportId: (await listReports(deputy))[0].id, state: 'resolved' };
    await expect(actAs(school.admin).call(setReportState, input)).rejects.toThrow('not_found');
    await expect(actAs(deputy).call(setReportState, input)).resolves.toEqual({});
  });

  test('is hidden from an admin who sent the message as a teacher', async () => {
    const { email } = school.mathTeacher;
    const deputy = await school.createUser('admin', 'Iva', 'Malá', { email });
    await reportMessageFrom(school.mathTeacher);
    expect(await listReports(deputy)).toEqual([]);
    expect(await listReports(school.admin)).toHaveLength(1);
  });

  test('is refused in a school with no other admin', async () => {
    await expect(reportMessageFrom(school.admin)).rejects.toThrow('no_report_reviewer');
  });
});

describe("deleting a removed user's messages", () => {
  test("keeps other people's messages", async () => {
    const { id } = await eva.sendMessage(group, 'Od Evy');
    await jan.call(reportMessage, { messageId: id, reason: '' });
    await jan.sendMessage(group, 'Od Jana');
    await deleteUserMessages(server.db, school.id, school.eva.id);
    expect(await jan.listBodies(group)).toEqual(['Od Jana']);
  });

  test('deletes their announcements and the notifications of them', async () => {
    await actAs(school.classTeacher).createAnnouncement();
    await deleteUserMessages(server.db, school.id, school.classTeacher.id);
    expect(await jan.listConversations()).toMatchObject([{ kind: 'group' }]);
    expect(await listUnreadNotifications(school.jan)).toEqual([]);
  });
});
