import { TEST_NOW } from '../../test-server.ts';
import { FAMILY, STAFF } from '../relationships.ts';

const JOINED_AT = '2027-01-11T08:00:00Z';

// Rows belong to a group that the course teacher created with Eva.
const MEMBERS = ['courseTeacher', 'student'];

function buildParticipant(conversationId, user) {
  return { conversationId, userId: user.id, visibleAfter: JOINED_AT, lastReadAt: JOINED_AT };
}

async function insertGroup({ school, insertRow }, members = [school.mathTeacher, school.eva]) {
  const { id } = await insertRow('conversation', buildConversation({ school }));
  for (const member of members) {
    await insertRow('participant', buildParticipant(id, member));
  }
  return id;
}

function buildConversation({ school }) {
  return {
    title: 'Olympiáda',
    kind: 'group',
    createdBy: school.mathTeacher.id,
    createdAt: JOINED_AT,
    activeAt: TEST_NOW,
  };
}

async function buildMessage(context) {
  return {
    conversationId: await insertGroup(context),
    senderId: context.school.mathTeacher.id,
    body: 'Dobrý den',
    createdAt: TEST_NOW,
  };
}

async function buildReport(context) {
  const message = await context.insertRow('message', await buildMessage(context));
  return {
    messageId: message.id,
    reportedBy: context.school.eva.id,
    reason: '',
    reportedAt: TEST_NOW,
  };
}

async function insertAndIdentify(context, table, buildRow) {
  const { id } = await context.insertRow(table, await buildRow(context));
  return { id };
}

export const cases = {
  // It has no participants, so not even its creator reads it.
  conversation: { buildRow: buildConversation, insert: ['courseTeacher'] },
  participant: {
    buildRow: async (context) =>
      buildParticipant(
        await insertGroup(context, [context.school.mathTeacher]),
        context.school.eva,
      ),
    updateColumn: 'lastReadAt',
    select: MEMBERS,
    insert: ['courseTeacher'],
    update: ['student'],
    delete: MEMBERS,
  },
  message: { buildRow: buildMessage, select: MEMBERS, insert: ['courseTeacher'] },
  messageReport: {
    buildRow: buildReport,
    updateColumn: 'resolvedAt',
    select: ['admin', 'student'],
    insert: ['student'],
    update: ['admin'],
  },
  namedParticipant: {
    isExistingRow: true,
    buildRow: async (context) => ({ conversationId: await insertGroup(context) }),
    select: MEMBERS,
  },
  namedMessage: {
    isExistingRow: true,
    buildRow: (context) => insertAndIdentify(context, 'message', buildMessage),
    select: MEMBERS,
  },
  reportedMessage: {
    isExistingRow: true,
    buildRow: (context) => insertAndIdentify(context, 'messageReport', buildReport),
    select: ['admin'],
  },
  contact: {
    isExistingRow: true,
    buildRow: ({ school }) => ({ id: school.eva.id }),
    select: [...STAFF, ...FAMILY, 'classmate'],
  },
  classMember: {
    isExistingRow: true,
    buildRow: ({ school }) => ({ userId: school.parent.id }),
    select: [...STAFF, ...FAMILY, 'classmateParent'],
  },
};
