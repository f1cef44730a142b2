import type { Selectable } from 'kysely';
import { insertRows } from '../../db/expressions.ts';
import type { Database, Tables } from '../../db/tables.ts';
import type { ActorContext } from '../../http/handler.ts';

export type ConversationRow = Selectable<Tables['conversation']>;
export type MessagingContext = Pick<ActorContext, 'db' | 'actor' | 'now'>;

/** Every change to a conversation's messages or participants takes this lock first. */
export function lockConversation(db: Database, conversationId: string): Promise<ConversationRow> {
  return db
    .selectFrom('conversation')
    .selectAll()
    .where('id', '=', conversationId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

export function listParticipants(
  db: Database,
  conversationId: string,
): Promise<{ userId: string; isMuted: boolean }[]> {
  return db
    .selectFrom('participant')
    .select(['userId', 'isMuted'])
    .where('conversationId', '=', conversationId)
    .execute();
}

/** A direct conversation turns read-only when the relationship that allowed it ends. */
export async function canWriteTo(
  { db, actor }: MessagingContext,
  conversation: ConversationRow,
): Promise<boolean> {
  if (conversation.kind === 'group') {
    return true;
  }
  if (conversation.audienceUntil !== null) {
    return conversation.createdBy === actor.userId && actor.today <= conversation.audienceUntil;
  }
  const contact = await db
    .selectFrom('participant')
    .innerJoin('contact', 'contact.id', 'participant.userId')
    .select('contact.id')
    .where('conversationId', '=', conversation.id)
    .where('userId', '<>', actor.userId)
    .executeTakeFirst();
  return contact !== undefined;
}

export function getCreationFields({
  actor,
  now,
}: MessagingContext): Pick<ConversationRow, 'schoolId' | 'createdBy' | 'createdAt' | 'activeAt'> {
  return { schoolId: actor.schoolId, createdBy: actor.userId, createdAt: now, activeAt: now };
}

/** The new participants read only what is sent from now on. */
export async function insertParticipants(
  db: Database,
  { schoolId, id, activeAt }: ConversationRow,
  userIds: string[],
): Promise<void> {
  const rows = userIds.map((userId) => ({
    schoolId,
    conversationId: id,
    userId,
    visibleAfter: activeAt,
    lastReadAt: activeAt,
  }));
  await insertRows(db, 'participant', rows).execute();
}
