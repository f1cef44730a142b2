import {
  addParticipants,
  getConversation,
  listContacts,
  listConversations,
  removeParticipant,
  renameGroup,
} from '@sis/contract/messages';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { createMessenger } from '../../../test/test-messages.ts';
import { createTestSchool } from '../../../test/test-school.ts';
import { createTestServer, TEST_NOW } from '../../../test/test-server.ts';

const server = await createTestServer();
afterAll(() => server.close());

const actAs = (user) => createMessenger(server, user);
let school;
beforeEach(async () => {
  server.setTime(TEST_NOW);
  school = await createTestSchool(server);
});

describe('contacts', () => {
  async function listFamilyContacts(user) {
    const { contacts } = await actAs(user).call(listContacts);
    return contacts.filter(({ role }) => role === 'student' || role === 'parent');
  }

  test('a student may write to classmates and their own parents, in Czech order', async () => {
    const contacts = await listFamilyContacts(school.eva);
    expect(contacts.map(({ name }) => name)).toEqual([
      'Petr Čermák',
      'Lucie Horáková',
      'Jan Chalupa',
    ]);
  });

  test('a parent sees other parents of the class, but not their children or other classes', async () => {
    expect(await listFamilyContacts(school.parent)).toMatchObject([
      { name: 'Eva Horáková' },
      { name: 'Tomáš Chalupa', classIds: [school.classA.id], childNames: [] },
    ]);
  });

  test("staff see everyone, with each parent's children", async () => {
    const contacts = await listFamilyContacts(school.otherTeacher);
    expect(contacts).toHaveLength(6);
    expect(contacts.find(({ id }) => id === school.parent.id).childNames).toEqual(['Eva Horáková']);
  });

  test("a parent sees the subjects that a teacher teaches in their child's class only", async () => {
    const { contacts } = await actAs(school.parent).call(listContacts);
    expect(contacts.find(({ id }) => id === school.mathTeacher.id).subjectNames).toEqual([
      'Matematika',
    ]);
    expect(contacts.find(({ id }) => id === school.otherTeacher.id).subjectNames).toEqual([]);
  });

  test.each([
    ['mathTeacher', ['Eva Horáková']],
    ['otherParent', []],
  ])("in a group, %s sees a parent's children as %j", async (viewer, childNames) => {
    const group = await actAs(school.mathTeacher).createGroup([school.parent, school.otherParent]);
    const { participants } = await actAs(school[viewer]).call(getConversation, group);
    expect(participants.find(({ id }) => id === school.parent.id).childNames).toEqual(childNames);
  });

  test.each([
    ['eva', 'otherStudent', 'jan'],
    ['eva', 'otherParent', 'parent'],
    ['parent', 'jan', 'otherParent'],
  ])('%s cannot write to %s but can to %s', async (sender, refused, allowed) => {
    const messenger = actAs(school[sender]);
    await expect(messenger.openDirect(school[refused])).rejects.toThrow('recipient_not_allowed');
    await expect(messenger.createGroup([school[refused]])).rejects.toThrow('recipient_not_allowed');
    await expect(messenger.openDirect(school[allowed])).resolves.toBeDefined();
  });

  test('nobody can write into another school', async () => {
    const { eva } = await createTestSchool(server);
    await expect(actAs(school.admin).openDirect(eva)).rejects.toThrow('recipient_not_allowed');
  });
});

describe('direct conversations', () => {
  test('a pair has one conversation even when both open it at once', async () => {
    const [first, second] = await Promise.all([
      actAs(school.eva).openDirect(school.jan),
      actAs(school.jan).openDirect(school.eva),
    ]);
    expect(first).toEqual(second);
  });

  test('the other person sees it from the first message on', async () => {
    const direct = await actAs(school.eva).openDirect(school.jan);
    expect(await actAs(school.jan).listConversations()).toEqual([]);
    await actAs(school.eva).sendMessage(direct, 'Ahoj');
    expect(await actAs(school.jan).listConversations()).toMatchObject([
      {
        title: 'Eva Horáková',
        unreadCount: 1,
        lastMessage: { senderId: school.eva.id, preview: 'Ahoj' },
      },
    ]);
  });

  test('an empty conversation is listed for each person who has opened it', async () => {
    await actAs(school.eva).openDirect(school.jan);
    await actAs(school.jan).openDirect(school.eva);
    expect(await actAs(school.jan).listConversations()).toHaveLength(1);
  });

  test('a parent whose link has ended can no longer write to the child', async () => {
    const parent = actAs(school.parent);
    const direct = await parent.openDirect(school.eva);
    await parent.sendMessage(direct, 'Ahoj');
    await server.db
      .updateTable('parentLink')
      .set({ validTo: '2027-01-11' })
      .where('parentId', '=', school.parent.id)
      .execute();
    await expect(parent.sendMessage(direct, 'Haló')).rejects.toThrow('conversation_read_only');
  });

  test('a third person cannot be added', async () => {
    const direct = await actAs(school.eva).openDirect(school.jan);
    await expect(
      actAs(school.eva).call(addParticipants, { ...direct, userIds: [school.petr.id] }),
    ).rejects.toThrow('forbidden');
  });
});

describe('groups', () => {
  let group;
  beforeEach(async () => {
    group = await actAs(school.classTeacher).createGroup([school.eva, school.otherStudent]);
  });

  test("participants see each other's names even if they are not contacts", async () => {
    const { participants } = await actAs(school.eva).call(getConversation, group);
    expect(participants.map(({ name }) => name)).toContain('Sofie Chalupová');
  });

  test('a new name shows for everyone', async () => {
    await actAs(school.eva).call(renameGroup, { ...group, title: 'Lyžák' });
    expect(await actAs(school.otherStudent).listConversations()).toMatchObject([
      { title: 'Lyžák' },
    ]);
  });

  test('someone added later reads only later messages', async () => {
    await actAs(school.eva).sendMessage(group, 'before');
    await actAs(school.eva).call(addParticipants, { ...group, userIds: [school.jan.id] });
    expect(await actAs(school.jan).listConversations()).toMatchObject([{ lastMessage: null }]);
    await actAs(school.eva).sendMessage(group, 'after');
    expect(await actAs(school.jan).listBodies(group)).toEqual(['after']);
  });

  test('adding a current participant again changes nothing', async () => {
    await actAs(school.eva).sendMessage(group, 'Ahoj');
    await actAs(school.classTeacher).call(addParticipants, { ...group, userIds: [school.eva.id] });
    expect(await actAs(school.eva).listBodies(group)).toEqual(['Ahoj']);
  });

  test('someone who leaves loses access, and their messages stay', async () => {
    await actAs(school.eva).sendMessage(group, 'Ahoj');
    await actAs(school.eva).call(removeParticipant, { ...group, userId: school.eva.id });
    await expect(actAs(school.eva).listBodies(group)).rejects.toThrow('not_found');
    expect(await actAs(school.otherStudent).listBodies(group)).toEqual(['Ahoj']);
  });

  test('only the creator removes other participants', async () => {
    const input = { ...group, userId: school.otherStudent.id };
    await expect(actAs(school.eva).call(removeParticipant, input)).rejects.toThrow('not_found');
    await expect(actAs(school.classTeacher).call(removeParticipant, input)).resolves.toEqual({});
  });
});

describe('the list', () => {
  test('pages return every conversation once, also with equal times', async () => {
    const eva = actAs(school.eva);
    for (let index = 0; index < 33; index++) {
      await eva.createGroup([school.jan]);
    }
    const firstPage = await eva.call(listConversations);
    const { activeAt, id } = firstPage.conversations.at(-1);
    const secondPage = await eva.call(listConversations, { beforeAt: activeAt, beforeId: id });
    const ids = [...firstPage.conversations, ...secondPage.conversations].map((row) => row.id);
    expect([firstPage.hasMore, secondPage.hasMore, ids.length, new Set(ids).size]).toEqual([
      true,
      false,
      33,
      33,
    ]);
  });

  test.each([
    ['CERMAK petr', ['Petr Čermák']],
    ['vylet', ['Výlet']],
    ['Друзі', ['Друзі']],
    ['%', []],
  ])('a search for "%s" finds %j', async (search, expectedTitles) => {
    const eva = actAs(school.eva);
    await eva.openDirect(school.petr);
    await eva.createGroup([school.jan], 'Друзі');
    await eva.createGroup([school.jan]);
    expect((await eva.listConversations({ search })).map(({ title }) => title)).toEqual(
      expectedTitles,
    );
  });

  test('the unread filter leaves out conversations with only own messages', async () => {
    const eva = actAs(school.eva);
    await eva.sendMessage(await eva.openDirect(school.petr), 'Ahoj');
    expect(await eva.listConversations({ filter: 'unread' })).toEqual([]);
    expect(await actAs(school.petr).listConversations({ filter: 'unread' })).toHaveLength(1);
  });
});
