import { sql } from 'kysely';
import type { Grants, Policies, Predicate } from '../policy.ts';
import {
  allOf,
  anyOf,
  isActor,
  isOwnStudent,
  isTaughtToOwnClass,
  leadsClass,
  teachesCourse,
  wholeSchool,
} from '../predicates.ts';

/** OFFSET keeps the subquery correlated. Without it the planner hashes every roster of the school. */
const isCourseStudent: Predicate<'courseId' | 'studentId' | 'classId'> = (row, actor) => sql`
  exists (
    select from sis.course_student roster
    where roster.school_id = ${actor.schoolId} and roster.course_id = ${row('courseId')}
      and roster.student_id = ${row('studentId')} and roster.class_id = ${row('classId')}
    offset 0)`;

/**
 * Keeps a grade readable even if the student's membership of its course is later withdrawn. OFFSET
 * makes it one index lookup for each student, where the planner would read the whole column.
 */
const hasGradeOfOwnStudent: Predicate<'id'> = (row, actor) => sql`
  exists (
    select from unnest((select ${actor.studentIds}::uuid[])) own_student (id)
    where exists (
      select from sis.grade own_grade
      where own_grade.school_id = ${actor.schoolId} and own_grade.assessment_id = ${row('id')}
        and own_grade.student_id = own_student.id
      offset 0))`;

const graders: Grants<'courseId'> = { admin: wholeSchool, teacher: teachesCourse };

export const gradePolicies = {
  assessment: {
    select: {
      admin: wholeSchool,
      teacher: anyOf(teachesCourse, isTaughtToOwnClass, hasGradeOfOwnStudent),
      student: hasGradeOfOwnStudent,
      parent: hasGradeOfOwnStudent,
    },
    insert: { admin: isActor('teacherId'), teacher: allOf(isActor('teacherId'), teachesCourse) },
    update: graders,
    delete: graders,
  },
  grade: {
    select: {
      admin: wholeSchool,
      teacher: anyOf(teachesCourse, isOwnStudent('studentId'), leadsClass),
      student: isOwnStudent('studentId'),
      parent: isOwnStudent('studentId'),
    },
    insert: {
      admin: allOf(isActor('updatedBy'), isCourseStudent),
      teacher: allOf(isActor('updatedBy'), teachesCourse, isCourseStudent),
    },
    update: graders,
    delete: graders,
    updatableColumns: {
      admin: ['value', 'points', 'note', 'updatedBy', 'updatedAt'],
      teacher: ['value', 'points', 'note', 'updatedBy', 'updatedAt'],
    },
  },
} satisfies Partial<Policies>;
