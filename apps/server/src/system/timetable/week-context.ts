import type { TimetableWeek } from '@sis/contract/timetable';
import type { IsoDate } from '@sis/rules/dates';
import { sql } from 'kysely';
import { prepareQuery } from '../../access/prepare-query.ts';
import { getSystemDatabase } from '../../access/system-database.ts';
import { parseJsonRow } from '../../db/json-row.ts';
import type { Database } from '../../db/tables.ts';

export type WeekContext = Pick<TimetableWeek, 'periods' | 'freeDays' | 'cycle'>;

interface WeekContextQuery {
  schoolId: string;
  fromDate: IsoDate;
  toDate: IsoDate;
}

const selectWeekContext = prepareQuery(
  (_db, { schoolId, fromDate, toDate }: WeekContextQuery) => sql<{ json: string }>`
    select json_build_object(
      'periods', array(
        select json_build_object(
          'id', id, 'number', number, 'label', label,
          'startTime', left(start_time::text, 5), 'endTime', left(end_time::text, 5))
        from sis.period
        where school_id = week.school_id and school_year_id = semester.school_year_id
        order by number),
      'freeDays', array(
        select json_build_object('name', name, 'fromDate', from_date, 'toDate', to_date)
        from sis.free_day
        where school_id = week.school_id and to_date >= first_date and from_date <= last_date + 92
        order by from_date),
      'cycle', (
        select json_build_object('startDate', cycle_start_date, 'weekCount', length(cycle_mask))
        from sis.timetable_entry entry
        join sis.period on period.school_id = entry.school_id and period.id = entry.period_id
        where entry.school_id = week.school_id and period.school_year_id = semester.school_year_id
          and week_pattern = 'cycle' and coalesce(valid_to, 'infinity') >= first_date
        order by valid_from limit 1)
    )::text as json
    from (values (${schoolId}::uuid, ${fromDate}::date, ${toDate}::date))
      week (school_id, first_date, last_date)
    left join sis.semester on semester.school_id = week.school_id
      and semester.start_date <= last_date and semester.end_date >= first_date
    limit 1`,
);

/** Loads what a week's grid needs besides its lessons. Everyone in the school may read it. */
export async function loadWeekContext(db: Database, query: WeekContextQuery): Promise<WeekContext> {
  return parseJsonRow(await selectWeekContext(getSystemDatabase(db), query));
}
