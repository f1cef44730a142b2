import { getSystemDatabase } from '../../access/system-database.ts';
import { selectArray } from '../../db/expressions.ts';
import type { EventSource } from '../../live/event-source.ts';

/** Sends a message to those who may read it at the moment of delivery. */
export const newMessageSource: EventSource<{ messageId: string }> = {
  name: 'message',
  listTopics: () => ['messages'],
  async resolveDelivery({ messageId }, { db, schoolId }) {
    const row = await getSystemDatabase(db)
      .selectFrom('message')
      .select(['id', 'senderId', 'body', 'createdAt', 'conversationId'])
      .select((eb) =>
        selectArray(
          eb
            .selectFrom('participant')
            .select('userId')
            .whereRef('participant.schoolId', '=', 'message.schoolId')
            .whereRef('participant.conversationId', '=', 'message.conversationId')
            .whereRef('visibleAfter', '<', 'message.createdAt'),
        ).as('userIds'),
      )
      .where('schoolId', '=', schoolId)
      .where('id', '=', messageId)
      .executeTakeFirst();
    if (!row) {
      return null;
    }
    const { userIds, conversationId, createdAt, ...fields } = row;
    const message = { ...fields, createdAt: createdAt.toISOString() };
    return { userIds, event: { type: 'message.new', conversationId, message } };
  },
};
