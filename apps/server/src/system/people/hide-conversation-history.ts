import { getSystemDatabase } from '../../access/system-database.ts';
import type { Database } from '../../db/tables.ts';

/** Hides the existing messages of direct and group conversations from `userId`. Others keep them. */
export async function hideConversationHistory(
  db: Database,
  schoolId: string,
  userId: string,
): Promise<void> {
  await getSystemDatabase(db)
    .updateTable('participant')
    .from('conversation')
    .set((eb) => ({
      visibleAfter: eb.ref('conversation.activeAt'),
      lastReadAt: eb.ref('conversation.activeAt'),
    }))
    .whereRef('conversation.schoolId', '=', 'participant.schoolId')
    .whereRef('conversation.id', '=', 'participant.conversationId')
    .where('conversation.kind', '<>', 'announcement')
    .where('participant.schoolId', '=', schoolId)
    .where('participant.userId', '=', userId)
    .execute();
}
