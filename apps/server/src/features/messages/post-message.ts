import { publishEvent } from '../../live/event-source.ts';
import { newMessageSource } from '../../system/messages/message-delivery.ts';
import { createNotifications } from '../notifications/create-notifications.ts';
import { type ConversationRow, listParticipants, type MessagingContext } from './conversations.ts';

/**
 * Stores and announces a message, and returns its stamp. The caller holds the lock of
 * `conversation` until commit, so stamps increase in commit order even if server clocks disagree,
 * and a reader that asks for everything after a stamp misses nothing.
 */
export async function postMessage(
  context: MessagingContext,
  conversation: ConversationRow,
  { id, body }: { id: string; body: string },
): Promise<Date> {
  const { db, actor, now } = context;
  const { schoolId, id: conversationId, title } = conversation;
  const createdAt = new Date(Math.max(now.getTime(), conversation.activeAt.getTime() + 1));

  await db
    .insertInto('message')
    .values({ schoolId, id, conversationId, senderId: actor.userId, body, createdAt })
    .execute();
  await db
    .updateTable('conversation')
    .set({ activeAt: createdAt })
    .where('id', '=', conversationId)
    .execute();
  await publishEvent(db, newMessageSource, schoolId, { messageId: id });

  const participants = await listParticipants(db, conversationId);
  const userIds = participants.filter(({ isMuted }) => !isMuted).map(({ userId }) => userId);
  await createNotifications(context, { userIds }, { kind: 'message', conversationId, title });
  return createdAt;
}
