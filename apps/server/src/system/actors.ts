import { COUNTRIES } from '@sis/rules/country';
import { getSchoolTime } from '@sis/rules/local-time';
import { type RawBuilder, sql } from 'kysely';
import { prepareQuery } from '../access/prepare-query.ts';
import type { Actor } from '../access/actor.ts';
import { getSystemDatabase } from '../access/system-database.ts';
import type { Database } from '../db/tables.ts';
import { needsAuthenticator } from './accounts/authenticators.ts';

const CHILD_IDS = sql`
  select link.student_id from sis.parent_link link
  where link.school_id = actor.school_id and link.parent_id = actor.id
    and today between link.valid_from and coalesce(link.valid_to, 'infinity')
    and not exists (
      select from sis.parent_view_withdrawal withdrawal
      where withdrawal.school_id = link.school_id and withdrawal.student_id = link.student_id)`;

const HOMEROOM_CLASS_IDS = sql`
  select class.id from sis.class
  where class.school_id = actor.school_id and class.class_teacher_id = actor.id`;

const HOMEROOM_STUDENT_IDS = sql`
  select enrollment.student_id from sis.enrollment
  where enrollment.school_id = actor.school_id and enrollment.class_id in (${HOMEROOM_CLASS_IDS})
    and today between enrollment.valid_from and coalesce(enrollment.valid_to, 'infinity')`;

const COURSE_IDS = sql`
  select teaching.course_id from sis.course_teacher teaching
  where teaching.school_id = actor.school_id and teaching.teacher_id = actor.id
    and today between teaching.valid_from and coalesce(teaching.valid_to, 'infinity')`;

interface ActorLookup {
  userId: string;
  /** Null for an actor that needs no session. */
  sessionId: string | null;
  /** Admits staff who lack an authenticator that their school requires. */
  allowsUnenrolled?: boolean;
  now: Date;
}

function buildSessionCondition({
  sessionId,
  allowsUnenrolled,
  now,
}: ActorLookup): RawBuilder<unknown> {
  if (sessionId === null) {
    return sql`true`;
  }
  const isAdmitted = allowsUnenrolled ? sql`true` : sql`not ${needsAuthenticator('actor')}`;
  return sql`${isAdmitted} and (
    select account_id = actor.auth_id from sis.session
    where id = ${sessionId} and expires_at > ${now})`;
}

const selectActor = prepareQuery(
  (_db, { todayByCountry, ...lookup }: ActorLookup & { todayByCountry: object }) => sql<Actor>`
    select
      actor.id as user_id, actor.school_id, actor.role, school.country, today,
      case actor.role
        when 'student' then array[actor.id]
        when 'parent' then array(${CHILD_IDS})
        when 'teacher' then array(${HOMEROOM_STUDENT_IDS})
        else '{}'
      end as student_ids,
      case when is_staff then array(${COURSE_IDS}) else '{}' end as course_ids,
      case when is_staff then array(${HOMEROOM_CLASS_IDS}) else '{}' end as homeroom_class_ids
    from sis.user actor
    join sis.school on school.id = actor.school_id
    cross join lateral (
      select
        (${todayByCountry}::json ->> school.country::text)::date as today,
        actor.role in ('admin', 'teacher') as is_staff
    ) derived
    where actor.status <> 'removed' and actor.suspended_at is null and actor.id = ${lookup.userId}
      and ${buildSessionCondition(lookup)}`,
);

async function findActor(db: Database, lookup: ActorLookup): Promise<Actor | undefined> {
  const todayByCountry = Object.fromEntries(
    COUNTRIES.map((country) => [country, getSchoolTime(lookup.now, country).date]),
  );
  const [actor] = await selectActor(getSystemDatabase(db), { ...lookup, todayByCountry });
  return actor;
}

/** Loads the actor `userId` if it is a profile of the account whose session `sessionId` is live. */
export function findSessionActor(
  db: Database,
  sessionId: string,
  userId: string,
  now: Date,
  { allowsUnenrolled = false } = {},
): Promise<Actor | undefined> {
  return findActor(db, { userId, sessionId, allowsUnenrolled, now });
}

/** Loads the actor `userId` without a session, for jobs and operator commands that act for them. */
export function findUserActor(db: Database, userId: string, now: Date): Promise<Actor | undefined> {
  return findActor(db, { userId, sessionId: null, now });
}

export async function isSessionLive(db: Database, sessionId: string, now: Date): Promise<boolean> {
  const session = await getSystemDatabase(db)
    .selectFrom('session')
    .select('id')
    .where('id', '=', sessionId)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  return session !== undefined;
}
