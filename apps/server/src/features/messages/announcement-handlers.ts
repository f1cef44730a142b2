import { randomUUID } from 'node:crypto';
import {
  confirmAnnouncement,
  createAnnouncement,
  listAnnouncementRecipients,
} from '@sis/contract/messages-announcements';
import { createMessageError } from '@sis/contract/messages';
import { addDays, type IsoDate } from '@sis/rules/dates';
import { sortByName } from '@sis/rules/names';
import { type RawBuilder, sql } from 'kysely';
import { defineHandler } from '../../http/handler.ts';
import { publishRefetchHint } from '../../live/refetch-hints.ts';
import { addMissingRecipients } from '../../system/messages/announcement-recipients.ts';
import { addClassDetails, listFamilyMemberships } from './class-details.ts';
import { getCreationFields, insertParticipants, type MessagingContext } from './conversations.ts';
import { postMessage } from './post-message.ts';

/** Lets an announcement from late August reach those who start in September. */
const MIN_AUDIENCE_DAY_COUNT = 30;

function selectAudienceEndDate({ db, actor }: MessagingContext): RawBuilder<IsoDate> {
  const yearEndDate = db
    .selectFrom('schoolYear')
    .select(({ fn }) => fn.min('endDate').as('endDate'))
    .where('endDate', '>=', actor.today);
  return sql`greatest(${yearEndDate}, ${addDays(actor.today, MIN_AUDIENCE_DAY_COUNT)}::date)`;
}

const createAnnouncementHandler = defineHandler(
  createAnnouncement,
  async ({ title, body, classIds, groups, requiresConfirmation }, context) => {
    const { db, actor } = context;
    const conversation = await db
      .insertInto('conversation')
      .values({
        ...getCreationFields(context),
        kind: 'announcement',
        title,
        requiresConfirmation,
        audienceGroups: groups,
        audienceClassIds: classIds,
        audienceUntil: selectAudienceEndDate(context),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    await insertParticipants(db, conversation, [actor.userId]);
    await addMissingRecipients(db, actor, 'conversationId', conversation.id);
    await db
      .selectFrom('participant')
      .select('userId')
      .where('conversationId', '=', conversation.id)
      .where('userId', '<>', actor.userId)
      .limit(1)
      .executeTakeFirstOrThrow(() => createMessageError('audience_empty', { field: 'groups' }));
    await postMessage(context, conversation, { id: randomUUID(), body });
    return { conversationId: conversation.id };
  },
);

const confirmHandler = defineHandler(confirmAnnouncement, async ({ conversationId }, context) => {
  const { db, actor, now } = context;
  const { createdBy } = await db
    .selectFrom('conversation')
    .select('createdBy')
    .where('id', '=', conversationId)
    .where('requiresConfirmation', '=', true)
    .executeTakeFirstOrThrow();
  await db
    .updateTable('participant')
    .set({ confirmedAt: now })
    .where('conversationId', '=', conversationId)
    .where('confirmedAt', 'is', null)
    .execute();
  await publishRefetchHint(context, ['messages'], { userIds: [actor.userId, createdBy] });
  return {};
});

const listRecipientsHandler = defineHandler(
  listAnnouncementRecipients,
  async ({ conversationId }, context) => {
    const { db, actor } = context;
    const { activeAt } = await db
      .selectFrom('conversation')
      .select('activeAt')
      .where((eb) => eb.and({ id: conversationId, kind: 'announcement', createdBy: actor.userId }))
      .executeTakeFirstOrThrow();
    await addMissingRecipients(db, actor, 'conversationId', conversationId);

    const [rows, memberships] = await Promise.all([
      db
        .selectFrom('namedParticipant')
        .select([
          'userId as id',
          'role',
          'name',
          'givenName',
          'familyName',
          'hasAccount',
          'lastReadAt',
          'confirmedAt',
        ])
        .where('conversationId', '=', conversationId)
        .where('userId', '<>', actor.userId)
        .execute(),
      listFamilyMemberships(context),
    ]);
    const recipients = sortByName(rows, actor.country).map((row) => ({
      ...row,
      hasRead: row.lastReadAt >= activeAt,
      confirmedAt: row.confirmedAt?.toISOString() ?? null,
    }));
    return { recipients: addClassDetails(recipients, memberships) };
  },
);

export const announcementHandlers = [
  createAnnouncementHandler,
  confirmHandler,
  listRecipientsHandler,
];
