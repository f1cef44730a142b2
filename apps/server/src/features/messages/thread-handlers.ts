import {
  createMessageError,
  listMessages,
  markConversationRead,
  sendMessage,
} from '@sis/contract/messages';
import { defineHandler } from '../../http/handler.ts';
import { publishRefetchHint } from '../../live/refetch-hints.ts';
import {
  addMissingRecipients,
  removeFormerRecipients,
} from '../../system/messages/announcement-recipients.ts';
import { markNotificationsRead } from '../notifications/create-notifications.ts';
import { canWriteTo, lockConversation } from './conversations.ts';
import { postMessage } from './post-message.ts';

const PAGE_SIZE = 50;

const listMessagesHandler = defineHandler(
  listMessages,
  async ({ conversationId, before, after }, { db }) => {
    let query = db
      .selectFrom('namedMessage')
      .select(['id', 'senderId', 'senderName', 'body', 'createdAt'])
      .where('conversationId', '=', conversationId)
      .orderBy('createdAt', after ? 'asc' : 'desc')
      .limit(PAGE_SIZE + 1);
    if (before) {
      query = query.where('createdAt', '<', new Date(before));
    }
    if (after) {
      query = query.where('createdAt', '>', new Date(after));
    }
    const rows = await query.execute();
    if (rows.length === 0) {
      await db
        .selectFrom('conversation')
        .select('id')
        .where('id', '=', conversationId)
        .executeTakeFirstOrThrow();
    }
    const messages = rows
      .slice(0, PAGE_SIZE)
      .map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
    return { messages: after ? messages : messages.reverse(), hasMore: rows.length > PAGE_SIZE };
  },
);

const sendMessageHandler = defineHandler(
  sendMessage,
  async ({ conversationId, messageId: id, body }, context) => {
    const { db, actor } = context;
    const conversation = await lockConversation(db, conversationId);
    const storedMessage = await db
      .selectFrom('message')
      .selectAll()
      .where((eb) => eb.and({ id, conversationId, senderId: actor.userId }))
      .executeTakeFirst();
    if (storedMessage) {
      return { ...storedMessage, createdAt: storedMessage.createdAt.toISOString() };
    }

    if (!(await canWriteTo(context, conversation))) {
      throw createMessageError('conversation_read_only');
    }
    if (conversation.kind === 'announcement') {
      await removeFormerRecipients(db, actor, conversationId);
      await addMissingRecipients(db, actor, 'conversationId', conversationId);
    }
    const createdAt = await postMessage(context, conversation, { id, body });
    return { id, senderId: actor.userId, body, createdAt: createdAt.toISOString() };
  },
);

const markReadHandler = defineHandler(markConversationRead, async (input, context) => {
  const { db, actor } = context;
  const { conversationId } = input;
  const { kind, createdBy, activeAt } = await db
    .selectFrom('conversation')
    .select(['kind', 'createdBy', 'activeAt'])
    .where('id', '=', conversationId)
    // Waits for a message in flight, whose notification must stay unread.
    .forShare()
    .executeTakeFirstOrThrow();
  const lastReadAt = new Date(Math.min(Date.parse(input.lastReadAt), activeAt.getTime()));

  const advancedRow = await db
    .updateTable('participant')
    .set({ lastReadAt })
    .where('conversationId', '=', conversationId)
    .where('lastReadAt', '<', lastReadAt)
    .returning('userId')
    .executeTakeFirst();
  if (lastReadAt >= activeAt) {
    await markNotificationsRead(context, { conversationId });
  }
  if (advancedRow) {
    const userIds = kind === 'announcement' ? [actor.userId, createdBy] : [actor.userId];
    await publishRefetchHint(context, ['messages'], { userIds });
  }
  return {};
});

export const threadHandlers = [listMessagesHandler, sendMessageHandler, markReadHandler];
