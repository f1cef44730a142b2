import { getSystemDatabase } from '../../access/system-database.ts';
import type { Database } from '../../db/tables.ts';

/**
 * Deletes the messages, announcements and reports that a removed user wrote, and the conversations
 * that nobody else can read. Other people's messages stay, and so does the user's row in a direct
 * conversation, which gives that conversation its title.
 */
export async function deleteUserMessages(
  db: Database,
  schoolId: string,
  userId: string,
): Promise<void> {
  const systemDb = getSystemDatabase(db);
  const ownConversationIds = systemDb
    .selectFrom('participant')
    .select('conversationId')
    .where('schoolId', '=', schoolId)
    .where('userId', '=', userId);

  await systemDb
    .deleteFrom('conversation')
    .where('schoolId', '=', schoolId)
    .where('id', 'in', ownConversationIds)
    .where((eb) =>
      eb.or([
        eb.and({ kind: 'announcement', createdBy: userId }),
        eb.not(
          eb.exists(
            eb
              .selectFrom('namedParticipant as other')
              .where('other.schoolId', '=', schoolId)
              .whereRef('other.conversationId', '=', 'conversation.id')
              .where('other.userId', '<>', userId)
              .where('other.isRemoved', '=', false),
          ),
        ),
      ]),
    )
    .execute();
  await systemDb
    .deleteFrom('message')
    .where('schoolId', '=', schoolId)
    .where('senderId', '=', userId)
    .execute();
  await systemDb
    .deleteFrom('notification')
    .where((eb) => eb.and({ schoolId, authorId: userId, kind: 'message' }))
    .execute();
  await systemDb
    .deleteFrom('messageReport')
    .where('schoolId', '=', schoolId)
    .where('reportedBy', '=', userId)
    .execute();
  await systemDb
    .deleteFrom('participant')
    .using('conversation')
    .whereRef('conversation.schoolId', '=', 'participant.schoolId')
    .whereRef('conversation.id', '=', 'participant.conversationId')
    .where('conversation.kind', '<>', 'direct')
    .where('participant.schoolId', '=', schoolId)
    .where('participant.userId', '=', userId)
    .execute();
}
