import type { LessonKey } from '@sis/contract/lessons';
import type { IsoDate } from '@sis/rules/dates';
import { sql } from 'kysely';
import { prepareQuery, takeFirstOrThrow } from '../../access/prepare-query.ts';
import { getSystemDatabase } from '../../access/system-database.ts';
import type { ActorContext } from '../../http/handler.ts';

/** The first lesson of `courseId` that is held at or after `date` and `periodNumber` has `number`. */
interface NumberingStart {
  courseId: string;
  date: IsoDate;
  periodNumber: number;
  number: number;
}

interface NumberingStartQuery extends LessonKey {
  schoolId: string;
}

const selectNumberingStart = prepareQuery(
  (_db, { schoolId, entryId, date }: NumberingStartQuery) => sql<NumberingStart>`
    select
      entry.course_id,
      coalesce(numbered.date, school_year.start_date) as date,
      coalesce(numbered.period_number, 0) as period_number,
      coalesce(numbered.number, 1) as number
    from sis.timetable_entry entry
    join sis.period entry_period
      on entry_period.school_id = entry.school_id and entry_period.id = entry.period_id
    join sis.school_year
      on school_year.school_id = entry.school_id and school_year.id = entry_period.school_year_id
    left join lateral (
      select lesson.date, lesson.number, period.number as period_number
      from sis.lesson
      join sis.period on period.school_id = lesson.school_id and period.id = lesson.period_id
      where lesson.school_id = entry.school_id and lesson.course_id = entry.course_id
        and lesson.number is not null and lesson.date <= ${date}
        and (lesson.date < ${date} or period.number <= entry_period.number)
      order by lesson.date desc, period.number desc
      limit 1
    ) numbered on true
    where entry.school_id = ${schoolId} and entry.id = ${entryId}
  `,
);

/**
 * Finds the course's latest numbered lesson up to and including the given one, or else the start of
 * the school year. It is unscoped because a substitute cannot read the course's other lessons.
 */
export async function findNumberingStart(
  { db, actor }: Pick<ActorContext, 'db' | 'actor'>,
  { entryId, date }: LessonKey,
): Promise<NumberingStart> {
  const rows = await selectNumberingStart(getSystemDatabase(db), {
    schoolId: actor.schoolId,
    entryId,
    date,
  });
  return takeFirstOrThrow(rows);
}
