import { sql } from 'kysely';
import { getSystemDatabase } from '../../access/system-database.ts';
import { refreshCourseTotals } from '../overview/course-totals.ts';
import { selectGradedRecords } from '../overview/graded-records.ts';
import { type RecordContext, type RecordFilter, selectSubjectRecords } from './semester-records.ts';

interface ClassResultCounts {
  classId: string;
  confirmedCount: number;
  totalCount: number;
}

interface UnconfirmedResultCounts {
  courseId: string;
  proposedCount: number;
  notAssessedCount: number;
  omittedCount: number;
}

/** The caller checks that the actor may see the classes of `filter`. */
export async function countClassResults(
  context: RecordContext,
  filter: Omit<RecordFilter, 'courseIds'>,
): Promise<ClassResultCounts[]> {
  const { rows } = await sql<ClassResultCounts>`
    select class_id, count(final) as confirmed_count, count(*) as total_count
    from (${selectSubjectRecords(context, filter)}) record
    group by class_id`.execute(getSystemDatabase(context.db));
  return rows;
}

/**
 * Counts the whole school's unconfirmed results by the default that `listResolvedRecords` gives
 * them; a test keeps the two in agreement. The caller checks that the actor is an admin.
 */
export async function countUnconfirmedResults(
  context: RecordContext,
  semesterId: string,
): Promise<UnconfirmedResultCounts[]> {
  await refreshCourseTotals(context.db, { schoolId: context.actor.schoolId, semesterId });
  const { rows } = await sql<UnconfirmedResultCounts>`
    select course_id,
      sum(proposed_count) as proposed_count,
      sum(case when is_assessed then ungraded_count else 0 end) as not_assessed_count,
      sum(case when is_assessed then 0 else ungraded_count end) as omitted_count
    from (
      select course_ids[1] as course_id,
        count(*) filter (where final is null and counted_grade_count > 0) as proposed_count,
        count(*) filter (where final is null and counted_grade_count = 0) as ungraded_count,
        bool_or(bool_or(final is not null or grade_count > 0))
          over (partition by class_id, subject_id) as is_assessed
      from (${selectGradedRecords(context, { semesterId })}) record
      group by class_id, subject_id, course_id
    ) class_course
    where proposed_count + ungraded_count > 0
    group by course_id`.execute(getSystemDatabase(context.db));
  return rows;
}
