import { getGradeHundredths, GRADE_VALUES } from '@sis/rules/grades';
import type { PersonName } from '@sis/rules/names';
import { sql } from 'kysely';
import { getSystemDatabase } from '../../access/system-database.ts';
import type { RecordContext } from '../report-cards/semester-records.ts';

/** A student's whole semester, under the class that they were in last. */
export interface StudentFigures extends PersonName {
  id: string;
  classId: string;
  hasLeft: boolean;
  /** The sum of the student's subject averages, in hundredths. */
  averageSum: number;
  averageCount: number;
  recordedHours: number;
  excusedHours: number;
  unexcusedHours: number;
}

interface FiguresFilter {
  semesterId: string;
  classId?: string;
}

const gradeHundredths = sql`case grade.value ${sql.join(
  GRADE_VALUES.map(
    (value) => sql`when ${sql.lit(value)} then ${sql.lit(getGradeHundredths(value))}`,
  ),
  sql` `,
)} end`;

/**
 * Sums the records of the school or of `classId`; the caller must be management. The subject
 * average is the SQL form of `computeAverage`, and a test keeps the two in agreement. Recorded
 * hours are counted from an index alone, and those of cancelled lessons are then subtracted.
 */
export async function listStudentFigures(
  { db, actor: { schoolId, today } }: RecordContext,
  { semesterId, classId }: FiguresFilter,
): Promise<StudentFigures[]> {
  const isSelected = classId
    ? sql`student_id = any(array(select student_id from roster))`
    : sql`true`;
  const { rows } = await sql<StudentFigures>`
    with roster as materialized (
      select * from (
        select distinct on (student_id) student_id, class_id, start_date, end_date,
          coalesce(valid_to < roster_date, false) as has_left
        from sis.semester
        cross join greatest(start_date, least(end_date, ${today}::date)) roster_date
        join sis.class using (school_id, school_year_id)
        join sis.enrollment on enrollment.school_id = ${schoolId} and class_id = class.id
          and greatest(valid_from, start_date) <= least(valid_to, roster_date)
        where semester.school_id = ${schoolId} and semester.id = ${semesterId}
        order by student_id, valid_from desc
      ) latest
      where ${classId ? sql`class_id = ${classId}` : sql`true`}
    ),
    subject_totals as (
      select student_id, sum(${gradeHundredths} * weight) as weighted_sum, sum(weight) as total_weight
      from sis.assessment
      join sis.grade on grade.school_id = ${schoolId} and grade.assessment_id = assessment.id
      where assessment.school_id = ${schoolId} and grade.semester_id = ${semesterId}
        and grade.value <> 'missed' and ${isSelected}
      group by student_id, grade.subject_id
    ),
    student_totals as (
      select student_id, sum(average) as average_sum, count(average) as average_count,
        sum(cancelled_hours) as cancelled_hours
      from (
        select student_id, 0 as cancelled_hours,
          ((2 * weighted_sum + total_weight) / (2 * total_weight))::integer as average
        from subject_totals
        union all
        select student_id, 1, null
        from sis.timetable_change
        join sis.attendance using (school_id, entry_id, date)
        where school_id = ${schoolId} and kind = 'cancelled' and semester_id = ${semesterId}
      ) item
      group by student_id
    ),
    -- The planner underestimates roster. Unlike a left join, a full join is never a nested loop.
    figures as materialized (select * from roster full join student_totals using (student_id))
    select
      student.id, student.given_name, student.family_name, class_id, has_left,
      coalesce(average_sum, 0) as average_sum, coalesce(average_count, 0) as average_count,
      excused_hours, missed_hours - excused_hours as unexcused_hours,
      (
        select count(*) from sis.attendance
        where school_id = ${schoolId} and student_id = figures.student_id
          and date between figures.start_date and figures.end_date
      ) - coalesce(cancelled_hours, 0) as recorded_hours
    from figures
    join sis.user student on student.id = figures.student_id
    cross join lateral (
      select count(*) as missed_hours, count(*) filter (where is_excused) as excused_hours
      from sis.resolved_attendance
      where school_id = ${schoolId} and student_id = figures.student_id
        and semester_id = ${semesterId} and status = 'absent'
    ) absences
    where class_id is not null`.execute(getSystemDatabase(db));
  return rows;
}
