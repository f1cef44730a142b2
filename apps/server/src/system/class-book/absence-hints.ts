import type { ClassBookStudent } from '@sis/contract/class-book';
import type { ResolvedLesson } from '@sis/contract/lessons';
import type { IsoDate } from '@sis/rules/dates';
import { sql } from 'kysely';
import { isOneOfIds } from '../../access/predicates.ts';
import { prepareQuery } from '../../access/prepare-query.ts';
import { getSystemDatabase } from '../../access/system-database.ts';
import { parseJsonRow } from '../../db/json-row.ts';
import type { ActorContext } from '../../http/handler.ts';

/** Both are keyed by student id, and have no key for a student with no value. */
interface AbsenceHints {
  excusedUntil: Record<string, IsoDate>;
  previousLessons: Record<string, ClassBookStudent['previousLesson']>;
}

interface AbsenceHintQuery {
  schoolId: string;
  semesterId: string;
  date: IsoDate;
  periodNumber: number;
  studentIds: string[];
  classIds: string[];
  unmarkedIds: string[];
}

const selectAbsenceHints = prepareQuery(
  (
    _db,
    {
      schoolId,
      semesterId,
      date,
      periodNumber,
      studentIds,
      classIds,
      unmarkedIds,
    }: AbsenceHintQuery,
  ) => sql<{
    json: string;
  }>`
    with excused as (
      select student_id, max(to_date) as to_date from sis.excused_range
      where school_id = ${schoolId} and ${isOneOfIds(sql`student_id`, studentIds)}
        and ${date}::date between from_date and to_date
        and (${date}::date > from_date or from_period is null or ${periodNumber} >= from_period)
        and (${date}::date < to_date or to_period is null or ${periodNumber} <= to_period)
      group by student_id
    ),
    previous as (
      select distinct on (student_id) student_id, period_number, period_label, status
      from sis.resolved_attendance
      where school_id = ${schoolId} and date = ${date} and period_number < ${periodNumber}
        and student_id = any(${unmarkedIds}::uuid[] || array(
          select student_id from sis.attendance
          where school_id = ${schoolId} and ${isOneOfIds(sql`class_id`, classIds)}
            and semester_id = ${semesterId} and date = ${date} and status = 'absent'))
      order by student_id, period_number desc
    )
    select json_build_object(
      'excusedUntil', (select coalesce(json_object_agg(student_id, to_date), '{}') from excused),
      'previousLessons', (
        select coalesce(json_object_agg(student_id, json_build_object(
          'periodNumber', period_number, 'periodLabel', period_label, 'isAbsent', status = 'absent'
        )), '{}')
        from previous)
    )::text as json`,
);

/**
 * Tells for each student of `roster` whether an excuse covers `lesson` and whether they missed their
 * previous lesson that day, which a colleague may have taught. The caller must have checked that
 * the actor may open `lesson`, and may use the values of its roster only.
 */
export async function getAbsenceHints(
  { db, actor }: Pick<ActorContext, 'db' | 'actor'>,
  { semesterId, date, period }: ResolvedLesson,
  roster: { id: string; classId: string }[],
  unmarkedIds: string[],
): Promise<AbsenceHints> {
  const rows = await selectAbsenceHints(getSystemDatabase(db), {
    schoolId: actor.schoolId,
    semesterId,
    date,
    periodNumber: period.number,
    studentIds: roster.map(({ id }) => id),
    classIds: [...new Set(roster.map(({ classId }) => classId))],
    unmarkedIds,
  });
  return parseJsonRow(rows);
}
