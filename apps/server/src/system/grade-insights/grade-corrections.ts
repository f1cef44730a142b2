import type { GradeCorrection } from '@sis/contract/grade-insights';
import { type RawBuilder, sql } from 'kysely';
import { getSystemDatabase } from '../../access/system-database.ts';
import type { Database } from '../../db/tables.ts';

type CorrectionRow = Omit<GradeCorrection, 'changedAt'> & { changedAt: Date };

function selectVisibleFields(column: 'old_row' | 'new_row'): RawBuilder<unknown> {
  const row = sql.id('change', column);
  return sql`jsonb_build_object(
    'value', ${row} -> 'value', 'points', ${row} -> 'points',
    'weight', ${row} -> 'weight', 'maxPoints', ${row} -> 'max_points')`;
}

/**
 * Reads the part of the history that a family may see: applied changes to the figures of grades
 * that the student still has, made since each grade was given. Earlier notes, deleted grades and
 * superseded edits are left out. The caller checks access to `studentId`.
 */
export async function readGradeCorrections(
  db: Database,
  { schoolId, studentId, semesterId }: { schoolId: string; studentId: string; semesterId: string },
): Promise<GradeCorrection[]> {
  const { rows } = await sql<CorrectionRow>`
    select change.id::text, grade.id as grade_id, fields.before, fields.after,
      (change.new_row ->> 'updated_at')::timestamptz as changed_at, author.display_name as author_name
    from sis.grade
    join sis.history change on change.school_id = grade.school_id
      and change.record_id = any(array[grade.id, grade.assessment_id])
      and change.table_name in ('grade', 'assessment')
      and change.old_row is not null and change.new_row is not null
    join sis.user author on author.id = (change.new_row ->> 'updated_by')::uuid
    cross join lateral (
      select ${selectVisibleFields('old_row')} as before, ${selectVisibleFields('new_row')} as after
    ) fields
    where grade.school_id = ${schoolId} and grade.student_id = ${studentId}
      and grade.semester_id = ${semesterId} and fields.before <> fields.after
      and not exists (
        select from sis.history creation
        where creation.school_id = grade.school_id and creation.student_id = grade.student_id
          and creation.id > change.id and creation.record_id = grade.id
          and creation.old_row is null and not creation.is_superseded)
    order by change.id desc`.execute(getSystemDatabase(db));
  return rows.map((row) => ({ ...row, changedAt: row.changedAt.toISOString() }));
}
