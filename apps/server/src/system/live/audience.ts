import type { Role } from '@sis/contract/route';
import type { IsoDate } from '@sis/rules/dates';
import { type RawBuilder, sql } from 'kysely';
import { prepareQuery } from '../../access/prepare-query.ts';
import { getSystemDatabase } from '../../access/system-database.ts';
import type { Database } from '../../db/tables.ts';

/** The union of the users that its fields name. */
export interface Audience {
  userIds?: readonly string[];
  /** These students, and the parents who may see them. */
  familiesOf?: readonly string[];
  /** The parents who may see these students. */
  parentsOf?: readonly string[];
  /** The class teachers of these students. */
  classTeachersOf?: readonly string[];
  /** The teachers of these courses. */
  teachersOf?: readonly string[];
  roles?: readonly Role[];
}

export interface AudienceQuery {
  schoolId: string;
  /** The relationships that hold on this date count. */
  date: IsoDate;
  /** The result of `serializeAudiences`. */
  targets: string;
}

export function countTargets(audience: Audience): number {
  return Object.values(audience).flat().length;
}

export function serializeAudiences(audiences: readonly Audience[]): string {
  const targets = audiences.flatMap((audience, index) =>
    Object.entries<readonly string[] | undefined>({ ...audience }).flatMap(([field, values = []]) =>
      values.map((value) =>
        field === 'roles' ? { index, field, role: value } : { index, field, id: value },
      ),
    ),
  );
  return JSON.stringify(targets);
}

/**
 * Selects the users of each audience in `targets`. Its columns are `index` (of the audience),
 * `user_id` and `family_student_id`, the student whose family the user was named as. A user has one
 * row for each way in which the audience names them.
 */
export function selectAudienceMembers({
  schoolId,
  date,
  targets,
}: AudienceQuery): RawBuilder<unknown> {
  const isValid = sql`${date}::date between valid_from and coalesce(valid_to, 'infinity')`;
  return sql`
    select target.index, member.id as user_id,
      case when target.field in ('familiesOf', 'parentsOf') then target.id end as family_student_id
    from json_to_recordset(${targets})
      target (index int, field text, id uuid, role sis.role)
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
    )) member (id)
    where (select status <> 'removed' from sis.user where school_id = ${schoolId} and id = member.id)`;
}

const selectUserIds = prepareQuery(
  (_db, query: AudienceQuery) => sql<{ userId: string }>`
    select distinct user_id from (${selectAudienceMembers(query)}) member`,
);

/** Lists the ids of the users in `audience`, by the relationships that hold on `date`. */
export async function resolveAudience(
  db: Database,
  schoolId: string,
  date: IsoDate,
  audience: Audience,
): Promise<string[]> {
  if (countTargets(audience) === 0) {
    return [];
  }
  const targets = serializeAudiences([audience]);
  const rows = await selectUserIds(getSystemDatabase(db), { schoolId, date, targets });
  return rows.map(({ userId }) => userId);
}
