import { createError } from '@sis/contract/errors';
import {
  addParticipants,
  createGroup,
  createMessageError,
  MAX_GROUP_SIZE,
  openDirectConversation,
  removeParticipant,
  renameGroup,
  setConversationMuted,
} from '@sis/contract/messages';
import type { Database } from '../../db/tables.ts';
import { defineHandler } from '../../http/handler.ts';
import { publishRefetchHint } from '../../live/refetch-hints.ts';
import { markNotificationsRead } from '../notifications/create-notifications.ts';
import { assertContacts } from './contacts.ts';
import {
  type ConversationRow,
  getCreationFields,
  insertParticipants,
  listParticipants,
  lockConversation,
  type MessagingContext,
} from './conversations.ts';

interface Group {
  conversation: ConversationRow;
  memberIds: string[];
}

async function lockGroup(db: Database, conversationId: string): Promise<Group> {
  const conversation = await lockConversation(db, conversationId);
  if (conversation.kind !== 'group') {
    throw createError('forbidden');
  }
  const participants = await listParticipants(db, conversationId);
  return { conversation, memberIds: participants.map(({ userId }) => userId) };
}

async function addGroupMembers(
  context: MessagingContext,
  { conversation, memberIds }: Group,
  userIds: string[],
): Promise<void> {
  const newIds = [...new Set(userIds)].filter((userId) => !memberIds.includes(userId));
  if (memberIds.length + newIds.length > MAX_GROUP_SIZE) {
    throw createMessageError('group_too_large', {
      field: 'userIds',
      params: { limit: MAX_GROUP_SIZE },
    });
  }
  await assertContacts(
    context.db,
    newIds.filter((userId) => userId !== context.actor.userId),
  );
  await insertParticipants(context.db, conversation, newIds);
  await publishRefetchHint(context, ['messages'], { userIds: [...memberIds, ...newIds] });
}

const openDirectHandler = defineHandler(openDirectConversation, async ({ userId }, context) => {
  const { db, actor } = context;
  if (userId === actor.userId) {
    throw createMessageError('recipient_not_allowed');
  }
  await assertContacts(db, [userId]);
  const userIds = [actor.userId, userId].sort();
  const directKey = userIds.join(':');

  const created = await db
    .insertInto('conversation')
    .values({ ...getCreationFields(context), kind: 'direct', directKey })
    .onConflict((conflict) => conflict.columns(['schoolId', 'directKey']).doNothing())
    .returningAll()
    .executeTakeFirst();
  if (created) {
    await insertParticipants(db, created, userIds);
  }
  const { conversationId } = await db
    .selectFrom('conversation')
    .select('id as conversationId')
    .where('directKey', '=', directKey)
    .executeTakeFirstOrThrow();
  await db
    .updateTable('participant')
    .set({ hasOpened: true })
    .where('conversationId', '=', conversationId)
    .execute();
  return { conversationId };
});

const createGroupHandler = defineHandler(createGroup, async ({ title, userIds }, context) => {
  const conversation = await context.db
    .insertInto('conversation')
    .values({ ...getCreationFields(context), kind: 'group', title })
    .returningAll()
    .executeTakeFirstOrThrow();
  await addGroupMembers(context, { conversation, memberIds: [] }, [
    context.actor.userId,
    ...userIds,
  ]);
  return { conversationId: conversation.id };
});

const renameGroupHandler = defineHandler(
  renameGroup,
  async ({ conversationId, title }, context) => {
    const { memberIds } = await lockGroup(context.db, conversationId);
    await context.db
      .updateTable('conversation')
      .set({ title })
      .where('id', '=', conversationId)
      .execute();
    await publishRefetchHint(context, ['messages'], { userIds: memberIds });
    return {};
  },
);

const addParticipantsHandler = defineHandler(
  addParticipants,
  async ({ conversationId, userIds }, context) => {
    await addGroupMembers(context, await lockGroup(context.db, conversationId), userIds);
    return {};
  },
);

const removeParticipantHandler = defineHandler(
  removeParticipant,
  async ({ conversationId, userId }, context) => {
    const { memberIds } = await lockGroup(context.db, conversationId);
    await context.db
      .deleteFrom('participant')
      .where((eb) => eb.and({ conversationId, userId }))
      .returning('userId')
      .executeTakeFirstOrThrow();
    if (userId === context.actor.userId) {
      await markNotificationsRead(context, { conversationId });
    }
    await publishRefetchHint(context, ['messages'], { userIds: memberIds });
    return {};
  },
);

const setMutedHandler = defineHandler(
  setConversationMuted,
  async ({ conversationId, isMuted }, context) => {
    await context.db
      .updateTable('participant')
      .set({ isMuted })
      .where('conversationId', '=', conversationId)
      .returning('userId')
      .executeTakeFirstOrThrow();
    await publishRefetchHint(context, ['messages'], { userIds: [context.actor.userId] });
    return {};
  },
);

export const membershipHandlers = [
  openDirectHandler,
  createGroupHandler,
  renameGroupHandler,
  addParticipantsHandler,
  removeParticipantHandler,
  setMutedHandler,
];
