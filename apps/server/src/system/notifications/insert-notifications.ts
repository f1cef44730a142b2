import type { NotificationContent } from '@sis/contract/notifications';
import type { IsoDate } from '@sis/rules/dates';
import { sql } from 'kysely';
import { getSystemDatabase } from '../../access/system-database.ts';
import type { Database } from '../../db/tables.ts';
import type { Audience } from '../live/audience.ts';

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
  const targets = requests.flatMap(({ audience }, index) =>
    Object.entries<readonly string[] | undefined>({ ...audience }).flatMap(([field, values = []]) =>
      values.map((value) => ({ index, field, [field === 'roles' ? 'role' : 'id']: value })),
    ),
  );
  if (targets.length === 0) {
    return [];
  }
  const isValid = sql`${today}::date between valid_from and coalesce(valid_to, 'infinity')`;
  const { rows } = await sql<InsertedNotification>`
    insert into sis.notification as existing
      (school_id, user_id, content, author_id, student_id, grade_id, dedupe_key, created_at)
    select distinct on (recipient.id, coalesce(item.dedupe_key, item.index::text))
      ${schoolId}::uuid, recipient.id, item.content, ${userId}::uuid,
      coalesce(
        (item.content ->> 'studentId')::uuid,
        case when target.field in ('familiesOf', 'parentsOf') and item.content ->> 'kind' <> 'message'
          then target.id end),
      (item.content ->> 'gradeId')::uuid, item.dedupe_key, ${now}::timestamptz
    from json_to_recordset(${JSON.stringify(items)}) item (index int, content jsonb, dedupe_key text)
    join json_to_recordset(${JSON.stringify(targets)})
      target (index int, field text, id uuid, role sis.role) using (index)
    cross join unnest(array(
      select target.id where target.field in ('userIds', 'familiesOf')
      union all
      select parent_id from sis.parent_link
      where target.field in ('familiesOf', 'parentsOf')
        and school_id = ${schoolId} and student_id = target.id and ${isValid}
        and not exists (
          select from sis.parent_view_withdrawal
          where school_id = ${schoolId} and student_id = target.id)
      union all
      select class_teacher_id from sis.enrollment
      join sis.class on class.school_id = enrollment.school_id and class.id = enrollment.class_id
      where target.field = 'classTeachersOf'
        and enrollment.school_id = ${schoolId} and student_id = target.id and ${isValid}
      union all
      select teacher_id from sis.course_teacher
      where target.field = 'teachersOf'
        and school_id = ${schoolId} and course_id = target.id and ${isValid}
      union all
      select id from sis.user
      where target.field = 'roles' and school_id = ${schoolId} and role = target.role
    )) recipient (id)
    where recipient.id is distinct from ${userId}::uuid
      and (select status <> 'removed' from sis.user
           where school_id = ${schoolId} and id = recipient.id)
    -- A fixed order keeps concurrent upserts from deadlocking.
    order by recipient.id, coalesce(item.dedupe_key, item.index::text), target.id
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
