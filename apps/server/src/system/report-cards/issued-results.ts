import { sql } from 'kysely';
import { getSystemDatabase } from '../../access/system-database.ts';
import type { RecordContext, SubjectRecord } from './semester-records.ts';

type IssuedResult = Pick<SubjectRecord, 'studentId' | 'final' | 'verbalText'>;

/** Reads one subject from the latest report cards, for its teacher, who cannot read whole cards. */
export async function listIssuedResults(
  { db, actor }: RecordContext,
  semesterId: string,
  subjectId: string,
  studentIds: readonly string[],
): Promise<IssuedResult[]> {
  const { rows } = await sql<IssuedResult>`
    select distinct on (student_id)
      student_id, subject ->> 'result' as final, subject ->> 'verbalText' as verbal_text
    from sis.report_card, jsonb_array_elements(content -> 'subjects') subject
    where school_id = ${actor.schoolId} and semester_id = ${semesterId}
      and student_id = any(${studentIds}) and subject ->> 'subjectId' = ${subjectId}
    order by student_id, version desc`.execute(getSystemDatabase(db));
  return rows;
}
