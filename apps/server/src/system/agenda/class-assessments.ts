import type { DateRange, MissedCourse } from '@sis/contract/agenda';
import { sql } from 'kysely';
import { getSystemDatabase } from '../../access/system-database.ts';
import type { Database } from '../../db/tables.ts';

interface AssessmentQuery extends DateRange {
  schoolId: string;
  /** The caller must have checked that the actor sees this student's whole record. */
  studentId: string;
  courseIds: string[];
}

type ClassAssessment = MissedCourse['tests'][number] & {
  courseId: string;
  plannedTestId: string | null;
};

/**
 * Lists the assessments that were meant for a student: planned ones, those marked as missed, and
 * written tests that several classmates took. It is unscoped because a family reads only the
 * assessments in which their student has a grade. A classmate's own assessment is never returned.
 */
export async function listClassAssessments(
  db: Database,
  { schoolId, studentId, courseIds, fromDate, toDate }: AssessmentQuery,
): Promise<ClassAssessment[]> {
  const { rows } = await sql<ClassAssessment>`
    select
      assessment.id, assessment.course_id, assessment.title, assessment.type, assessment.date,
      planned_test.id as planned_test_id, grades.is_graded is true as is_graded
    from sis.assessment
    left join sis.planned_test
      on planned_test.school_id = assessment.school_id and planned_test.assessment_id = assessment.id
    cross join lateral (
      select
        count(*) filter (where student_id <> ${studentId}) as classmate_count,
        bool_or(student_id = ${studentId} and value = 'missed') as is_marked_missed,
        bool_or(student_id = ${studentId} and value is distinct from 'missed') as is_graded
      from sis.grade
      where grade.school_id = assessment.school_id and grade.assessment_id = assessment.id
    ) grades
    where assessment.school_id = ${schoolId} and assessment.course_id = any(${courseIds})
      and assessment.date between ${fromDate} and ${toDate}
      and (planned_test.id is not null or grades.is_marked_missed
        or (assessment.type = 'test' and grades.classmate_count > 1))`.execute(
    getSystemDatabase(db),
  );
  return rows;
}
