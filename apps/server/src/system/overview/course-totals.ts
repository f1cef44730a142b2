import { getGradeHundredths, GRADE_VALUES } from '@sis/rules/grades';
import { sql } from 'kysely';
import { getSystemDatabase } from '../../access/system-database.ts';
import { isAnyOf } from '../../db/expressions.ts';
import type { Database } from '../../db/tables.ts';
import { runInTransaction } from '../../db/transaction.ts';

interface SemesterKey {
  schoolId: string;
  semesterId: string;
}

const gradeHundredths = sql`case grade.value ${sql.join(
  GRADE_VALUES.map(
    (value) => sql`when ${sql.lit(value)} then ${sql.lit(getGradeHundredths(value))}`,
  ),
  sql` `,
)} end`;

/** Deletes the committed invalidations and returns the ids of the courses that they affect. */
async function consumeInvalidations(
  transaction: Database,
  { schoolId, semesterId }: SemesterKey,
): Promise<string[]> {
  const { rows } = await sql<{ courseId: string }>`
    with invalidation as (
      delete from sis.total_invalidation where school_id = ${schoolId} and semester_id = ${semesterId}
      returning course_id, student_id
    )
    select course_id from invalidation where course_id is not null
    union
    select course_id from sis.attendance
    where school_id = ${schoolId} and semester_id = ${semesterId} and status = 'absent'
      and student_id = any(array(select student_id from invalidation where student_id is not null))
  `.execute(transaction);
  return rows.map(({ courseId }) => courseId);
}

async function insertTotals(
  transaction: Database,
  { schoolId, semesterId }: SemesterKey,
  courseIds: string[],
): Promise<void> {
  await sql`
    insert into sis.course_total (
      school_id, semester_id, course_id, subject_id,
      student_id, recorded_hours, missed_hours, excused_hours, weighted_sum, total_weight
    )
    select course.school_id, ${semesterId}, course.id, course.subject_id, total.*
    from sis.course
    cross join lateral (
      select
        student_id, count(status), count(*) filter (where status = 'absent'),
        count(*) filter (where is_excused), sum(hundredths * weight), sum(weight)
      from (
        select student_id, status, is_excused, 0 as hundredths, 0 as weight
        from sis.resolved_attendance
        where school_id = ${schoolId} and semester_id = ${semesterId} and entry_id = any(array(
          select id from sis.timetable_entry where school_id = course.school_id and course_id = course.id))
        union all
        select student_id, null, null, ${gradeHundredths}, weight
        from sis.assessment
        join sis.grade on grade.school_id = assessment.school_id and grade.assessment_id = assessment.id
        where assessment.school_id = course.school_id and assessment.course_id = course.id
          and assessment.semester_id = ${semesterId} and grade.value <> 'missed'
      ) record
      group by student_id
    ) total
    where course.school_id = ${schoolId} and course.id = any(${courseIds})
  `.execute(transaction);
}

/**
 * Recomputes the `courseTotal` rows that are out of date. Afterwards they include every write that
 * committed before the call. A write that commits later keeps its invalidation for the next call.
 */
export async function refreshCourseTotals(db: Database, key: SemesterKey): Promise<void> {
  const systemDb = getSystemDatabase(db);
  const invalidation = await systemDb
    .selectFrom('totalInvalidation')
    .select('semesterId')
    .where((eb) => eb.and(key))
    .limit(1)
    .executeTakeFirst();
  if (!invalidation) {
    return;
  }
  await runInTransaction(systemDb, async (transaction) => {
    const lockName = `course_total:${invalidation.semesterId}`;
    await sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`.execute(transaction);
    const courseIds = await consumeInvalidations(transaction, key);
    await transaction
      .deleteFrom('courseTotal')
      .where((eb) => eb.and(key))
      .where(isAnyOf('courseId', courseIds))
      .execute();
    await insertTotals(transaction, key, courseIds);
  });
}

export async function refreshAllCourseTotals(db: Database): Promise<void> {
  const keys = await getSystemDatabase(db)
    .selectFrom('totalInvalidation')
    .select(['schoolId', 'semesterId'])
    .distinct()
    .execute();
  for (const key of keys) {
    await refreshCourseTotals(db, key);
  }
}
