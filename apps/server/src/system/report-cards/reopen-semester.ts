import { sql } from 'kysely';
import { getSystemDatabase } from '../../access/system-database.ts';
import type { Database } from '../../db/tables.ts';
import { runInTransaction } from '../../db/transaction.ts';

/** A reissue cannot write to the locked register. Without this copy, the next close would undo it. */
async function copyReissuedResults(
  db: Database,
  schoolId: string,
  semesterId: string,
): Promise<void> {
  await sql`
    with reissued as (
      select * from (
        select distinct on (student_id) * from sis.report_card
        where school_id = ${schoolId} and semester_id = ${semesterId}
        order by student_id, version desc
      ) latest
      where reason is not null
    ), copied_conduct as (
      insert into sis.conduct_record
        (school_id, semester_id, student_id, conduct, measures, updated_by, updated_at)
      select school_id, semester_id, student_id, (content ->> 'conduct')::smallint,
        content -> 'measures', issued_by, now()
      from reissued
      on conflict (school_id, semester_id, student_id) do update set
        (conduct, measures, updated_by, updated_at) =
        (excluded.conduct, excluded.measures, excluded.updated_by, excluded.updated_at)
    )
    insert into sis.final_grade as stored (
      school_id, semester_id, student_id, subject_id, course_id, final, verbal_text,
      updated_by, updated_at)
    select school_id, semester_id, student_id, "subjectId", "courseIds"[1], result, "verbalText",
      issued_by, now()
    from reissued, jsonb_to_recordset(content -> 'subjects') subject (
      "subjectId" uuid, "courseIds" uuid[], result sis.subject_result, "verbalText" text,
      "isConfirmed" boolean)
    where "isConfirmed"
    on conflict (school_id, semester_id, student_id, subject_id) do update set
      (final, verbal_text, updated_by, updated_at) =
      (excluded.final, excluded.verbal_text, excluded.updated_by, excluded.updated_at)
    where (stored.final, stored.verbal_text) <> (excluded.final, excluded.verbal_text)`.execute(db);
}

/**
 * Reopens a semester for the operator, whom history records as a null actor. Returns false if the
 * semester is not closed. No route may call this.
 */
export function reopenSemester(
  db: Database,
  schoolId: string,
  semesterId: string,
): Promise<boolean> {
  return runInTransaction(getSystemDatabase(db), async (transaction) => {
    await sql`
      select set_config('app.is_reopening', 'on', true), set_config('app.actor_id', '', true)
    `.execute(transaction);
    const semester = await transaction
      .updateTable('semester')
      .set({ state: 'open' })
      .where('schoolId', '=', schoolId)
      .where('id', '=', semesterId)
      .where('state', '=', 'closed')
      .returning('id')
      .executeTakeFirst();
    if (!semester) {
      return false;
    }
    await copyReissuedResults(transaction, schoolId, semesterId);
    return true;
  });
}
