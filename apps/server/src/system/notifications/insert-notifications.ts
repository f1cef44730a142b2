import type { NotificationContent } from '@sis/contract/notifications';
import type { IsoDate } from '@sis/rules/dates';
import { sql } from 'kysely';
import { prepareQuery } from '../../access/prepare-query.ts';
import { getSystemDatabase } from '../../access/system-database.ts';
import { parseJsonRow } from '../../db/json-row.ts';
import type { Database } from '../../db/tables.ts';
import {
  type Audience,
  type AudienceQuery,
  countTargets,
  selectAudienceMembers,
  serializeAudiences,
} from '../live/audience.ts';

export interface NotificationContext {
  db: Database;
  /** A job has no `userId`. */
  actor: { schoolId: string; today: IsoDate; userId: string | null };
  now: Date;
}

export interface NotificationRequest {
  audience: Audience;
  content: NotificationContent;
  /** A user gets at most one notification with this key, whatever its kind. */
  dedupeKey?: string;
}

interface InsertedNotifications {
  userIds: string[];
  /** One for each notification and each session of its user that has a push token. */
  pushes: { notificationId: string; userId: string; sessionId: string }[];
}

interface NotificationInsert extends AudienceQuery {
  /** JSON with one item for each audience of `targets`. */
  items: string;
  authorId: string | null;
  now: Date;
}

/** A user has one row for each conversation and each grade, which later events renew. */
function getCollapseKey(content: NotificationContent): string | undefined {
  if (content.kind === 'message') {
    return `message:${content.conversationId}`;
  }
  return content.kind === 'grade' ? `grade:${content.gradeId}` : undefined;
}

const upsertNotifications = prepareQuery(
  (_db, { items, authorId, now, ...audienceQuery }: NotificationInsert) => sql<{ json: string }>`
    with inserted as (
      insert into sis.notification as existing
        (school_id, user_id, content, author_id, student_id, grade_id, dedupe_key, created_at)
      select distinct on (recipient.user_id, coalesce(item.dedupe_key, item.index::text))
        ${audienceQuery.schoolId}::uuid, recipient.user_id, item.content, ${authorId}::uuid,
        coalesce(
          (item.content ->> 'studentId')::uuid,
          case when item.content ->> 'kind' <> 'message' then recipient.family_student_id end),
        (item.content ->> 'gradeId')::uuid, item.dedupe_key, ${now}::timestamptz
      from json_to_recordset(${items}) item (index int, content jsonb, dedupe_key text)
      join (${selectAudienceMembers(audienceQuery)}) recipient using (index)
      where recipient.user_id is distinct from ${authorId}::uuid
      -- A fixed order keeps concurrent upserts from deadlocking.
      order by recipient.user_id, coalesce(item.dedupe_key, item.index::text),
        recipient.family_student_id
      on conflict (school_id, dedupe_key, user_id) where dedupe_key is not null do update set
        sequence_number = excluded.sequence_number,
        content = excluded.content,
        author_id = excluded.author_id,
        event_count = case when existing.read_at is null then existing.event_count + 1 else 1 end,
        created_at = excluded.created_at,
        read_at = null
      where existing.kind = 'message' or (existing.kind = 'grade' and existing.read_at is not null)
      returning id, user_id
    )
    select json_build_object(
      'userIds', array(select distinct user_id from inserted),
      'pushes', array(
        select json_build_object(
          'notificationId', inserted.id, 'userId', user_id, 'sessionId', session_id)
        from inserted
        join sis.user recipient on recipient.id = user_id
        join sis.session on session.account_id = recipient.auth_id
        join sis.push_token on session_id = session.id)
    )::text as json`,
);

/** Resolves the audience of every request and inserts its rows, all in one statement. */
export async function insertNotifications(
  { db, actor, now }: NotificationContext,
  requests: readonly NotificationRequest[],
): Promise<InsertedNotifications> {
  const audiences = requests.map(({ audience }) => audience);
  if (audiences.every((audience) => countTargets(audience) === 0)) {
    return { userIds: [], pushes: [] };
  }
  const items = requests.map(({ content, dedupeKey }, index) => ({
    index,
    content,
    dedupe_key: getCollapseKey(content) ?? dedupeKey,
  }));
  const rows = await upsertNotifications(getSystemDatabase(db), {
    schoolId: actor.schoolId,
    date: actor.today,
    targets: serializeAudiences(audiences),
    items: JSON.stringify(items),
    authorId: actor.userId,
    now,
  });
  return parseJsonRow(rows);
}
