import { type Conversation, getConversation } from '@sis/contract/messages';
import { sortByName, sortByText } from '@sis/rules/names';
import { isAnyOf } from '../../db/expressions.ts';
import { defineHandler } from '../../http/handler.ts';
import { addMissingRecipients } from '../../system/messages/announcement-recipients.ts';
import { addClassDetails, loadClassDirectory } from './class-details.ts';
import { canWriteTo, type ConversationRow, type MessagingContext } from './conversations.ts';

type Announcement = NonNullable<Conversation['announcement']>;

async function countRecipients(
  { db, actor }: MessagingContext,
  { id, activeAt }: ConversationRow,
): Promise<Announcement['totals']> {
  await addMissingRecipients(db, actor, 'conversationId', id);
  return db
    .selectFrom('participant')
    .select(({ fn }) => [
      fn.countAll<number>().as('recipientCount'),
      fn.countAll<number>().filterWhere('lastReadAt', '>=', activeAt).as('readCount'),
      fn.count<number>('confirmedAt').as('confirmedCount'),
    ])
    .where('conversationId', '=', id)
    .where('userId', '<>', actor.userId)
    .executeTakeFirstOrThrow();
}

async function describeAnnouncement(
  context: MessagingContext,
  conversation: ConversationRow & { confirmedAt: Date | null },
): Promise<Announcement> {
  const { db, actor } = context;
  const classes = await db
    .selectFrom('class')
    .select('name')
    .where(isAnyOf('id', conversation.audienceClassIds ?? []))
    .execute();
  const isSender = conversation.createdBy === actor.userId;
  return {
    classNames: sortByText(classes, ({ name }) => name, actor.country).map(({ name }) => name),
    requiresConfirmation: conversation.requiresConfirmation,
    confirmedAt: conversation.confirmedAt?.toISOString() ?? null,
    totals: isSender ? await countRecipients(context, conversation) : null,
  };
}

export const getConversationHandler = defineHandler(
  getConversation,
  async ({ conversationId }, context) => {
    const { db, actor } = context;
    const conversation = await db
      .selectFrom('conversation')
      .innerJoin('participant', 'participant.conversationId', 'conversation.id')
      .selectAll('conversation')
      .select(['isMuted', 'lastReadAt', 'confirmedAt'])
      .where('conversation.id', '=', conversationId)
      .where('userId', '=', actor.userId)
      .executeTakeFirstOrThrow();
    const isAnnouncement = conversation.kind === 'announcement';
    const participantsQuery = db
      .selectFrom('namedParticipant')
      .selectAll()
      .select('userId as id')
      .where('conversationId', '=', conversationId);

    const [canWrite, participants, announcement] = await Promise.all([
      canWriteTo(context, conversation),
      isAnnouncement ? [] : participantsQuery.execute(),
      isAnnouncement ? describeAnnouncement(context, conversation) : null,
    ]);
    const { classes, memberships } = await loadClassDirectory(
      context,
      participants.map(({ id }) => id),
    );
    return {
      ...conversation,
      title: conversation.title ?? participants.find(({ id }) => id !== actor.userId)?.name ?? '',
      lastReadAt: conversation.lastReadAt.toISOString(),
      canWrite,
      participants: addClassDetails(sortByName(participants, actor.country), memberships),
      classes,
      announcement,
    };
  },
);
