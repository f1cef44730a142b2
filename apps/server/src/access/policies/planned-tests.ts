import { sql } from 'kysely';
import type { Grants, Policies, Predicate } from '../policy.ts';
import { NO_WRITES, teachesCourse, wholeSchool } from '../predicates.ts';

const isPlannedForOwnStudent: Predicate<'courseId' | 'plannedDate'> = (row, actor) => sql`
  exists (
    select from sis.course_student membership
    where membership.school_id = ${actor.schoolId}
      and membership.student_id = any(${actor.studentIds})
      and membership.course_id = ${row('courseId')}
      and ${row('plannedDate')} between membership.valid_from
        and coalesce(membership.valid_to, 'infinity'))`;

/** A test holds no student's data, and every teacher plans around those of their colleagues. */
const readers: Grants<'courseId' | 'plannedDate'> = {
  admin: wholeSchool,
  teacher: wholeSchool,
  student: isPlannedForOwnStudent,
  parent: isPlannedForOwnStudent,
};
const writers: Grants<'courseId'> = { admin: wholeSchool, teacher: teachesCourse };

export const plannedTestPolicies = {
  plannedTest: { select: readers, insert: writers, update: writers, delete: writers },
  resolvedPlannedTest: { ...NO_WRITES, select: readers },
} satisfies Partial<Policies>;
