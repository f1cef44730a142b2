import { findEarlyWarnings, type SubjectProgress } from '@sis/rules/early-warning';
import { type RawBuilder, sql } from 'kysely';
import { insertRows } from '../../db/expressions.ts';
import type { Database } from '../../db/tables.ts';
import type { SemesterKey, SubjectKey } from './total-keys.ts';

/** `is true` keeps this a hash lookup while the statistics know no row of a new semester. */
function isOfSubjects(keys: SubjectKey[]): RawBuilder<boolean> {
  const studentIds = keys.map(({ studentId }) => studentId);
  const subjectIds = keys.map(({ subjectId }) => subjectId);
  return sql`((student_id, subject_id) in (
    select * from unnest(${studentIds}::uuid[], ${subjectIds}::uuid[]))) is true`;
}

async function listSubjectProgress(
  transaction: Database,
  { schoolId, semesterId }: SemesterKey,
  subjectKeys: SubjectKey[],
): Promise<(SubjectKey & SubjectProgress)[]> {
  const { rows } = await sql<SubjectKey & SubjectProgress>`
    select student_id, subject_id, recorded_hours, missed_hours,
      to_json(array(
        select json_build_object('value', value, 'weight', weight)
        from sis.assessment
        cross join lateral (
          select value from sis.grade
          where school_id = ${schoolId} and assessment_id = assessment.id and student_id = total.student_id
          limit 1
        ) grade
        where school_id = ${schoolId} and semester_id = ${semesterId} and course_id = any(course_ids)
        order by date, sequence_number
      )) as grades
    from (
      select student_id, subject_id, array_agg(course_id) as course_ids,
        sum(recorded_hours) as recorded_hours, sum(missed_hours) as missed_hours
      from sis.course_total
      where school_id = ${schoolId} and semester_id = ${semesterId} and ${isOfSubjects(subjectKeys)}
      group by student_id, subject_id
    ) total`.execute(transaction);
  return rows;
}

/** Recomputes the stored warnings of `subjectKeys`, whose `courseTotal` rows must be up to date. */
export async function replaceEarlyWarnings(
  transaction: Database,
  semesterKey: SemesterKey,
  subjectKeys: SubjectKey[],
): Promise<void> {
  const subjects = await listSubjectProgress(transaction, semesterKey, subjectKeys);
  const rows = subjects.flatMap(({ studentId, subjectId, ...progress }) =>
    findEarlyWarnings(progress).map((warning) => ({
      ...semesterKey,
      studentId,
      subjectId,
      ...warning,
    })),
  );
  await transaction
    .deleteFrom('earlyWarning')
    .where((eb) => eb.and(semesterKey))
    .where(isOfSubjects(subjectKeys))
    .execute();
  await insertRows(transaction, 'earlyWarning', rows).execute();
}
