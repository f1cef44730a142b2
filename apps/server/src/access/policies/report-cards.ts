import { type RawBuilder, sql } from 'kysely';
import type { Actor } from '../actor.ts';
import type { Grants, Policies, Predicate } from '../policy.ts';
import {
  allOf,
  anyOf,
  isActor,
  isOwnStudent,
  leadsClass,
  NO_WRITES,
  teachesCourse,
  wholeSchool,
} from '../predicates.ts';

/** The day of the semester that is nearest to today. It decides who assesses a student. */
function selectRosterDate(semesterId: RawBuilder<unknown>, actor: Actor): RawBuilder<unknown> {
  return sql`(
    select greatest(term.start_date, least(term.end_date, ${actor.today}::date))
    from sis.semester term where term.school_id = ${actor.schoolId} and term.id = ${semesterId})`;
}

const teachesSubjectToStudent: Predicate<'studentId' | 'subjectId' | 'semesterId'> = (
  row,
  actor,
) => sql`
  exists (
    select from sis.course_student roster
    join sis.course taught on taught.school_id = roster.school_id and taught.id = roster.course_id
    where roster.school_id = ${actor.schoolId} and roster.course_id = any(${actor.courseIds})
      and roster.student_id = ${row('studentId')} and taught.subject_id = ${row('subjectId')}
      and ${selectRosterDate(row('semesterId'), actor)}
        between roster.valid_from and coalesce(roster.valid_to, 'infinity'))`;

const leadsStudentInSemester: Predicate<'studentId' | 'semesterId'> = (row, actor) => sql`
  (select latest.class_id from sis.enrollment latest
    where latest.school_id = ${actor.schoolId} and latest.student_id = ${row('studentId')}
      and latest.valid_from <= least(latest.valid_to, ${selectRosterDate(row('semesterId'), actor)})
    order by latest.valid_from desc limit 1) = any(${actor.homeroomClassIds})`;

/** OFFSET keeps the subquery correlated. Without it the planner hashes every roster of the school. */
const isCourseMember: Predicate<'courseId' | 'studentId'> = (row, actor) => sql`
  exists (
    select from sis.course_student roster
    where roster.school_id = ${actor.schoolId} and roster.course_id = ${row('courseId')}
      and roster.student_id = ${row('studentId')}
    offset 0)`;

const isInClosedSemester: Predicate<'semesterId'> = (row, actor) => sql`
  ${row('semesterId')} in (
    select id from sis.semester where school_id = ${actor.schoolId} and state = 'closed')`;

type FinalGradeColumn = 'courseId' | 'studentId' | 'subjectId' | 'semesterId';

const assessesStudent = anyOf<FinalGradeColumn>(teachesCourse, teachesSubjectToStudent);
const assessors: Grants<FinalGradeColumn> = { admin: wholeSchool, teacher: assessesStudent };
const conductAssessors = { admin: wholeSchool, teacher: leadsStudentInSemester };
const isIssuedToFamily = allOf<'studentId' | 'semesterId'>(
  isOwnStudent('studentId'),
  isInClosedSemester,
);

// Families never read finalGrade or conductRecord. They see the issued report card only.
export const reportCardPolicies = {
  finalGrade: {
    select: { admin: wholeSchool, teacher: anyOf(assessesStudent, leadsStudentInSemester) },
    insert: {
      admin: allOf(isActor('updatedBy'), isCourseMember),
      teacher: allOf(isActor('updatedBy'), teachesCourse, isCourseMember),
    },
    update: assessors,
    delete: assessors,
    updatableColumns: {
      teacher: ['courseId', 'proposed', 'final', 'verbalText', 'updatedBy', 'updatedAt'],
    },
  },
  conductRecord: {
    select: conductAssessors,
    insert: conductAssessors,
    update: conductAssessors,
    delete: {},
  },
  reportCard: {
    ...NO_WRITES,
    select: {
      admin: wholeSchool,
      teacher: anyOf(leadsClass, isOwnStudent('studentId')),
      student: isIssuedToFamily,
      parent: isIssuedToFamily,
    },
    insert: { admin: isActor('issuedBy') },
  },
} satisfies Partial<Policies>;
