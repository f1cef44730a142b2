import { getGradeHundredths, GRADE_VALUES } from '@sis/rules/grades';
import { sql } from 'kysely';
import { getSystemDatabase } from '../../access/system-database.ts';
import { isAnyOf } from '../../db/expressions.ts';
import type { Database } from '../../db/tables.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { replaceEarlyWarnings } from './replace-early-warnings.ts';
import type { SemesterKey, SubjectKey } from './total-keys.ts';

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

/** Returns the keys of the deleted and of the inserted rows. */
async function replaceCourseTotals(
  transaction: Database,
  { schoolId, semesterId }: SemesterKey,
  courseIds: string[],
): Promise<SubjectKey[]> {
  const deletedKeys = await transaction
    .deleteFrom('courseTotal')
    .where((eb) => eb.and({ schoolId, semesterId }))
    .where(isAnyOf('courseId', courseIds))
    .returning(['studentId', 'subjectId'])
    .execute();
  const { rows: insertedKeys } = await sql<SubjectKey>`
    insert into sis.course_total (
      school_id, semester_id, course_id, subject_id,
      student_id, recorded_hours, missed_hours, excused_hours, weighted_sum, total_weight,
      grade_count, counted_grade_count
    )
    select course.school_id, ${semesterId}, course.id, course.subject_id, total.*
    from sis.course
    cross join lateral (
      select
        student_id, count(status), count(*) filter (where status = 'absent'),
        count(*) filter (where is_excused), coalesce(sum(hundredths * weight), 0),
        coalesce(sum(weight) filter (where hundredths is not null), 0),
        count(weight), count(hundredths)
      from (
        select student_id, status, is_excused, null as hundredths, null as weight
        from sis.resolved_attendance
        where school_id = ${schoolId} and semester_id = ${semesterId} and entry_id = any(array(
          select id from sis.timetable_entry where school_id = course.school_id and course_id = course.id))
        union all
        select student_id, null, null, ${gradeHundredths}, weight
        from sis.assessment
        join sis.grade on grade.school_id = assessment.school_id and grade.assessment_id = assessment.id
        where assessment.school_id = course.school_id and assessment.course_id = course.id
          and assessment.semester_id = ${semesterId}
      ) record
      group by student_id
    ) total
    where course.school_id = ${schoolId} and course.id = any(${courseIds})
    returning student_id, subject_id
  `.execute(transaction);
  return [...deletedKeys, ...insertedKeys];
}

async function replaceGradeValueTotals(
  transaction: Database,
  { schoolId, semesterId }: SemesterKey,
  courseIds: string[],
): Promise<void> {
  await transaction
    .deleteFrom('gradeValueTotal')
    .where((eb) => eb.and({ schoolId, semesterId }))
    .where(isAnyOf('courseId', courseIds))
    .execute();
  await sql`
    insert into sis.grade_value_total (school_id, semester_id, course_id, teacher_id, value, grade_count)
    select school_id, semester_id, course_id, teacher_id, value, sum(grade_count)
    from sis.assessment
    cross join lateral (
      select value, count(*) as grade_count from sis.grade
      where school_id = assessment.school_id and assessment_id = assessment.id
      group by value
    ) value_count
    where school_id = ${schoolId} and semester_id = ${semesterId} and course_id = any(${courseIds})
    group by school_id, semester_id, course_id, teacher_id, value
  `.execute(transaction);
}

/**
 * Recomputes the stored totals and warnings that are out of date. Afterwards they include every
 * write that committed before the call. A write that commits later keeps its invalidation for the
 * next call.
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
    const subjectKeys = await replaceCourseTotals(transaction, key, courseIds);
    await replaceGradeValueTotals(transaction, key, courseIds);
    await replaceEarlyWarnings(transaction, key, subjectKeys);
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
