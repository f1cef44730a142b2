import { countUnreadMessages, listConversations } from '@sis/contract/messages';
import { normalizeSearchText } from '@sis/rules/names';
import {
  type Expression,
  type ExpressionBuilder,
  type RawBuilder,
  type SelectQueryBuilder,
  sql,
} from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Tables } from '../../db/tables.ts';
import { defineHandler } from '../../http/handler.ts';
import { addMissingRecipients } from '../../system/messages/announcement-recipients.ts';
import type { MessagingContext } from './conversations.ts';

const PAGE_SIZE = 30;
const PREVIEW_LENGTH = 140;
const COMBINING_MARKS_PATTERN = '[\u0300-\u036f]';

type ListTables = 'participant' | 'conversation';
type ListExpressionBuilder = ExpressionBuilder<Tables, ListTables>;

function selectOwnConversations({
  db,
  actor,
}: MessagingContext): SelectQueryBuilder<Tables, ListTables, object> {
  return db
    .selectFrom('participant')
    .innerJoin('conversation', 'conversation.id', 'participant.conversationId')
    .where('participant.userId', '=', actor.userId);
}

function selectUnreadCount(eb: ListExpressionBuilder): RawBuilder<number> {
  const unreadCount = eb
    .selectFrom('message')
    .select(({ fn }) => fn.countAll().as('count'))
    .whereRef('message.conversationId', '=', 'participant.conversationId')
    .whereRef('message.createdAt', '>', 'participant.lastReadAt')
    .whereRef('message.senderId', '<>', 'participant.userId');
  return sql`case when participant.last_read_at < conversation.active_at then ${unreadCount} else 0 end`;
}

function selectTitle(eb: ListExpressionBuilder): RawBuilder<string> {
  const otherName = eb
    .selectFrom('namedParticipant as other')
    .select('other.name')
    .whereRef('other.conversationId', '=', 'participant.conversationId')
    .whereRef('other.userId', '<>', 'participant.userId');
  return sql`coalesce(conversation.title, ${otherName})`;
}

/** The SQL equivalent of `matchesSearch`. */
function containsEveryWord(text: Expression<string>, search: string): RawBuilder<boolean> {
  const patterns = normalizeSearchText(search)
    .split(' ')
    .map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  return sql`regexp_replace(normalize(${text}, NFD), ${COMBINING_MARKS_PATTERN}, '', 'g')
    collate "und-x-icu" ilike all(${patterns})`;
}

const listConversationsHandler = defineHandler(
  listConversations,
  async ({ filter, search, beforeAt, beforeId }, context) => {
    const { db, actor } = context;
    await addMissingRecipients(db, actor, 'userId', actor.userId);

    let query = selectOwnConversations(context)
      .select((eb) => [
        'conversation.id',
        'kind',
        'activeAt',
        'isMuted',
        selectTitle(eb).as('title'),
        selectUnreadCount(eb).as('unreadCount'),
        sql<boolean>`requires_confirmation and confirmed_at is null and created_by <> user_id`.as(
          'needsConfirmation',
        ),
        jsonObjectFrom(
          eb
            .selectFrom('namedMessage as latest')
            .select([
              'senderId',
              'senderName',
              sql<string>`left(body, ${PREVIEW_LENGTH})`.as('preview'),
            ])
            .whereRef('latest.conversationId', '=', 'conversation.id')
            .orderBy('latest.createdAt', 'desc')
            .limit(1),
        ).as('lastMessage'),
      ])
      // Opening a direct conversation is invisible to the other person until the first message.
      .where(sql<boolean>`(kind <> 'direct' or has_opened or active_at > created_at)`)
      .orderBy('activeAt', 'desc')
      .orderBy('conversation.id', 'desc')
      .limit(PAGE_SIZE + 1);
    if (filter === 'announcements') {
      query = query.where('kind', '=', 'announcement');
    }
    if (filter === 'unread') {
      query = query.where(selectUnreadCount, '>', 0);
    }
    if (search) {
      query = query.where((eb) => containsEveryWord(selectTitle(eb), search));
    }
    if (beforeAt && beforeId) {
      query = query.where(sql<boolean>`(active_at, conversation.id) < (${beforeAt}, ${beforeId})`);
    }

    const rows = await query.execute();
    return {
      conversations: rows
        .slice(0, PAGE_SIZE)
        .map((row) => ({ ...row, activeAt: row.activeAt.toISOString() })),
      hasMore: rows.length > PAGE_SIZE,
    };
  },
);

const countUnreadHandler = defineHandler(countUnreadMessages, async (_input, context) => {
  await addMissingRecipients(context.db, context.actor, 'userId', context.actor.userId);
  return selectOwnConversations(context)
    .select((eb) => sql<number>`coalesce(sum(${selectUnreadCount(eb)}), 0)`.as('unreadCount'))
    .where('isMuted', '=', false)
    .executeTakeFirstOrThrow();
});

export const conversationListHandlers = [listConversationsHandler, countUnreadHandler];
