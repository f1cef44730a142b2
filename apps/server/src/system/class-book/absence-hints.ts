import type { ClassBookStudent } from '@sis/contract/class-book';
import type { ResolvedLesson } from '@sis/contract/lessons';
import type { IsoDate } from '@sis/rules/dates';
import { sql } from 'kysely';
import { prepareQuery } from '../../access/prepare-query.ts';
import { getSystemDatabase } from '../../access/system-database.ts';
import type { ActorContext } from '../../http/handler.ts';

type AbsenceHint = Pick<ClassBookStudent, 'id' | 'excusedUntil' | 'previousLesson'>;

interface AbsenceHintQuery {
  schoolId: string;
  date: IsoDate;
  periodNumber: number;
  studentIds: string[];
}

const selectAbsenceHints = prepareQuery(
  (_db, { schoolId, date, periodNumber, studentIds }: AbsenceHintQuery) => sql<AbsenceHint>`
    select
      student.id,
      (
        select max(to_date) from sis.excused_range
        where school_id = ${schoolId} and student_id = student.id
          and ${date}::date between from_date and to_date
          and (${date}::date > from_date or from_period is null or ${periodNumber} >= from_period)
          and (${date}::date < to_date or to_period is null or ${periodNumber} <= to_period)
      ) as excused_until,
      (
        select json_build_object(
          'period_number', period_number,
          'period_label', period_label,
          'is_absent', status = 'absent')
        from sis.resolved_attendance
        where school_id = ${schoolId} and student_id = student.id
          and date = ${date} and period_number < ${periodNumber}
        order by period_number desc
        limit 1
      ) as previous_lesson
    from unnest(${studentIds}::uuid[]) student (id)`,
);

/**
 * Tells for each of `studentIds` whether an excuse covers `lesson` and whether they missed their
 * previous lesson that day, which a colleague may have taught. The caller must have checked that
 * the actor may open `lesson` and that `studentIds` are on its roster.
 */
export async function getAbsenceHints(
  { db, actor }: Pick<ActorContext, 'db' | 'actor'>,
  { date, period }: ResolvedLesson,
  studentIds: string[],
): Promise<Map<string, AbsenceHint>> {
  const rows = await selectAbsenceHints(getSystemDatabase(db), {
    schoolId: actor.schoolId,
    date,
    periodNumber: period.number,
    studentIds,
  });
  return new Map(rows.map((hint) => [hint.id, hint]));
}
