import type { NotificationContent } from '@sis/contract/notifications';
import type { IsoDate } from '@sis/rules/dates';
import { sql } from 'kysely';
import { getSystemDatabase } from '../../access/system-database.ts';
import type { Database } from '../../db/tables.ts';
import { type Audience, selectAudienceMembers } from '../live/audience.ts';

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

interface InsertedNotification {
  id: string;
  userId: string;
  /** The user's sessions that have a push token. */
  pushSessionIds: string[];
}

/** A user has one row for each conversation and each grade, which later events renew. */
function getCollapseKey(content: NotificationContent): string | undefined {
  if (content.kind === 'message') {
    return `message:${content.conversationId}`;
  }
  return content.kind === 'grade' ? `grade:${content.gradeId}` : undefined;
}

/** Resolves the audience of every request and inserts its rows, all in one statement. */
export async function insertNotifications(
  { db, actor, now }: NotificationContext,
  requests: readonly NotificationRequest[],
): Promise<InsertedNotification[]> {
  const { schoolId, today, userId } = actor;
  const items = requests.map(({ content, dedupeKey }, index) => ({
    index,
    content,
    dedupe_key: getCollapseKey(content) ?? dedupeKey,
  }));
  const audiences = requests.map(({ audience }) => audience);
  if (audiences.every((audience) => Object.values(audience).flat().length === 0)) {
    return [];
  }
  const { rows } = await sql<InsertedNotification>`
    insert into sis.notification as existing
      (school_id, user_id, content, author_id, student_id, grade_id, dedupe_key, created_at)
    select distinct on (recipient.user_id, coalesce(item.dedupe_key, item.index::text))
      ${schoolId}::uuid, recipient.user_id, item.content, ${userId}::uuid,
      coalesce(
        (item.content ->> 'studentId')::uuid,
        case when item.content ->> 'kind' <> 'message' then recipient.family_student_id end),
      (item.content ->> 'gradeId')::uuid, item.dedupe_key, ${now}::timestamptz
    from json_to_recordset(${JSON.stringify(items)}) item (index int, content jsonb, dedupe_key text)
    join (${selectAudienceMembers(schoolId, today, audiences)}) recipient using (index)
    where recipient.user_id is distinct from ${userId}::uuid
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
    returning id, user_id, array(
      select session_id from sis.user
      join sis.session on session.account_id = auth_id
      join sis.push_token on session_id = session.id
      where "user".id = existing.user_id
    ) as push_session_ids`.execute(getSystemDatabase(db));
  return rows;
}
