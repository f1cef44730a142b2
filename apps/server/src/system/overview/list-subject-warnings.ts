import { EARLY_WARNING_LIMITS, type EarlyWarning } from '@sis/rules/early-warning';
import { sql } from 'kysely';
import { getSystemDatabase } from '../../access/system-database.ts';
import type { RecordContext, RecordFilter } from '../report-cards/semester-records.ts';
import { refreshCourseTotals } from './course-totals.ts';
import { selectGradedRecords } from './graded-records.ts';
import type { SubjectKey } from './total-keys.ts';

export type SubjectWarning = SubjectKey & EarlyWarning & { classId: string };

/**
 * Lists the stored warnings in the subjects that each student takes, and adds `fewGrades` if
 * `isGradeCountDue`. The caller must check that the actor may see each student's whole record.
 */
export async function listSubjectWarnings(
  context: RecordContext,
  filter: RecordFilter,
  isGradeCountDue: boolean,
): Promise<SubjectWarning[]> {
  const { schoolId } = context.actor;
  const { semesterId } = filter;
  const { minGradeCount } = EARLY_WARNING_LIMITS;
  await refreshCourseTotals(context.db, { schoolId, semesterId });
  const { rows } = await sql<SubjectWarning>`
    with record as materialized (
      select student_id, class_id, subject_id, final, counted_grade_count
      from (${selectGradedRecords(context, filter)}) graded
      where final is distinct from 'exempt'
    ),
    -- Unlike an inner join, a full join is never a nested loop.
    stored as materialized (
      select student_id, class_id, subject_id, kind, value, reference
      from record full join (
        select * from sis.early_warning where school_id = ${schoolId} and semester_id = ${semesterId}
      ) warning using (student_id, subject_id)
      where num_nulls(class_id, kind) = 0
    )
    select * from stored
    union all
    select student_id, class_id, subject_id, 'fewGrades', counted_grade_count, ${minGradeCount}
    from record
    where ${isGradeCountDue} and final is null and counted_grade_count < ${minGradeCount}
      -- A subject in which nobody in the class has a grade may be ungraded or assessed in words.
      and ((class_id, subject_id) in (
        select class_id, subject_id from record where counted_grade_count > 0)) is true
  `.execute(getSystemDatabase(context.db));
  return rows;
}
