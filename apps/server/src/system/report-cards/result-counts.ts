import { getGradeHundredths, GRADE_VALUES } from '@sis/rules/grades';
import { sql } from 'kysely';
import { getSystemDatabase } from '../../access/system-database.ts';
import { type RecordContext, type RecordFilter, selectSubjectRecords } from './semester-records.ts';

const AVERAGED_VALUES = GRADE_VALUES.filter((value) => getGradeHundredths(value) !== null);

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
  const { rows } = await sql<UnconfirmedResultCounts>`
    select course_id,
      count(*) filter (where has_average) as proposed_count,
      count(*) filter (where not has_average and is_assessed) as not_assessed_count,
      count(*) filter (where not is_assessed) as omitted_count
    from (
      select course_ids[1] as course_id, final, coalesce(graded.has_average, false) as has_average,
        bool_or(final is not null or graded.has_average is not null)
          over (partition by class_id, subject_id) as is_assessed
      from (${selectSubjectRecords(context, { semesterId })}) record
      left join (
        select student_id, subject_id,
          bool_or((value = any(${AVERAGED_VALUES}::sis.grade_value[])) is true) as has_average
        from sis.grade
        where school_id = ${context.actor.schoolId} and semester_id = ${semesterId}
        group by student_id, subject_id
      ) graded using (student_id, subject_id)
    ) result
    where final is null
    group by course_id`.execute(getSystemDatabase(context.db));
  return rows;
}
