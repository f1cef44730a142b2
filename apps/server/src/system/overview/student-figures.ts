import type { PersonName } from '@sis/rules/names';
import { sql } from 'kysely';
import { getSystemDatabase } from '../../access/system-database.ts';
import type { RecordContext } from '../report-cards/semester-records.ts';
import { refreshCourseTotals } from './course-totals.ts';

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

/**
 * Sums the records of the school or of `classId`; the caller must be management. The subject
 * average is the SQL form of `computeAverage`, and a test keeps the two in agreement.
 */
export async function listStudentFigures(
  { db, actor: { schoolId, today } }: RecordContext,
  { semesterId, classId }: FiguresFilter,
): Promise<StudentFigures[]> {
  await refreshCourseTotals(db, { schoolId, semesterId });
  const isSelected = classId
    ? sql`student_id = any(array(select student_id from roster))`
    : sql`true`;
  const { rows } = await sql<StudentFigures>`
    with roster as materialized (
      select * from (
        select distinct on (student_id) student_id, class_id,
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
      select student_id, sum(recorded_hours)::integer as recorded_hours,
        sum(missed_hours)::integer as missed_hours, sum(excused_hours)::integer as excused_hours,
        ((2 * sum(weighted_sum) + sum(total_weight)) / nullif(2 * sum(total_weight), 0))::integer
          as average
      from sis.course_total
      where school_id = ${schoolId} and semester_id = ${semesterId} and ${isSelected}
      group by student_id, subject_id
    ),
    student_totals as (
      select student_id, sum(average) as average_sum, count(average) as average_count,
        sum(recorded_hours) as recorded_hours, sum(missed_hours) as missed_hours,
        sum(excused_hours) as excused_hours
      from subject_totals
      group by student_id
    ),
    -- The planner underestimates roster. Unlike a left join, a full join is never a nested loop.
    figures as materialized (select * from roster full join student_totals using (student_id))
    select
      student.id, student.given_name, student.family_name, class_id, has_left,
      coalesce(average_sum, 0) as average_sum, coalesce(average_count, 0) as average_count,
      coalesce(recorded_hours, 0) as recorded_hours, coalesce(excused_hours, 0) as excused_hours,
      coalesce(missed_hours - excused_hours, 0) as unexcused_hours
    from figures
    join sis.user student on student.id = figures.student_id
    where class_id is not null`.execute(getSystemDatabase(db));
  return rows;
}
