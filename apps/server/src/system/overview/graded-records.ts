import { type RawBuilder, sql } from 'kysely';
import {
  type RecordContext,
  type RecordFilter,
  selectSubjectRecords,
} from '../report-cards/semester-records.ts';

/**
 * Selects each `SubjectRecord` of `filter` with its `grade_count` and `counted_grade_count`. Call
 * `refreshCourseTotals` first.
 */
export function selectGradedRecords(
  context: RecordContext,
  filter: RecordFilter,
): RawBuilder<unknown> {
  return sql`
    select * from (
      select record.*, coalesce(grade_count, 0) as grade_count,
        coalesce(counted_grade_count, 0) as counted_grade_count
      from (${selectSubjectRecords(context, filter)}) record
      -- The planner underestimates both sides. A full join is never a nested loop, and the offset
      -- keeps the outer condition from reducing it to a left join.
      full join (
        select student_id, subject_id, sum(grade_count) as grade_count,
          sum(counted_grade_count) as counted_grade_count
        from sis.course_total
        where school_id = ${context.actor.schoolId} and semester_id = ${filter.semesterId}
        group by student_id, subject_id
      ) total using (student_id, subject_id)
      offset 0
    ) graded
    where class_id is not null`;
}
