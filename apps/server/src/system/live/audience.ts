import type { Role } from '@sis/contract/route';
import type { IsoDate } from '@sis/rules/dates';
import { sql } from 'kysely';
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

/** Lists the ids of the users in `audience`, by the relationships that hold on `date`. */
export async function resolveAudience(
  db: Database,
  schoolId: string,
  date: IsoDate,
  audience: Audience,
): Promise<string[]> {
  const {
    userIds = [],
    familiesOf = [],
    parentsOf = [],
    classTeachersOf = [],
    teachersOf = [],
    roles = [],
  } = audience;
  const isValid = sql`${date}::date between valid_from and coalesce(valid_to, 'infinity')`;
  const { rows } = await sql<{ id: string }>`
    select id from sis.user
    where school_id = ${schoolId} and status <> 'removed' and id = any(array(
      select unnest(${[...userIds, ...familiesOf]}::uuid[])
      union all
      select parent_id from sis.parent_link link
      where school_id = ${schoolId} and student_id = any(${[...familiesOf, ...parentsOf]}) and ${isValid}
        and not exists (
          select from sis.parent_view_withdrawal withdrawal
          where withdrawal.school_id = link.school_id and withdrawal.student_id = link.student_id)
      union all
      select class_teacher_id from sis.enrollment
      join sis.class on class.school_id = enrollment.school_id and class.id = enrollment.class_id
      where enrollment.school_id = ${schoolId} and student_id = any(${classTeachersOf}) and ${isValid}
      union all
      select teacher_id from sis.course_teacher
      where school_id = ${schoolId} and course_id = any(${teachersOf}) and ${isValid}
      union all
      select id from sis.user
      where ${roles.length > 0} and school_id = ${schoolId} and role = any(${roles})
    ))`.execute(getSystemDatabase(db));
  return rows.map(({ id }) => id);
}
