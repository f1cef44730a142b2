import type { TimetableWeek } from '@sis/contract/timetable';
import type { IsoDate } from '@sis/rules/dates';
import type { Validity } from '@sis/rules/occurrence';
import { sql } from 'kysely';
import { prepareQuery } from '../../access/prepare-query.ts';
import { getSystemDatabase } from '../../access/system-database.ts';
import { parseJsonRow } from '../../db/json-row.ts';
import type { Database } from '../../db/tables.ts';

/** A course taught to a group with no members. The validity is that of the student's enrolment. */
export interface EmptyGroupCourse extends Validity {
  courseId: string;
  classId: string;
}

interface WeekContext extends Pick<TimetableWeek, 'periods' | 'freeDays' | 'cycle'> {
  emptyGroupCourses: EmptyGroupCourse[];
}

interface WeekContextQuery {
  schoolId: string;
  fromDate: IsoDate;
  toDate: IsoDate;
  /** The caller must have checked that the actor may see this student's class. */
  studentId: string | null;
}

const selectWeekContext = prepareQuery(
  (_db, { schoolId, fromDate, toDate, studentId }: WeekContextQuery) => sql<{ json: string }>`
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
        order by valid_from limit 1),
      'emptyGroupCourses', array(
        select json_build_object(
          'courseId', audience.course_id, 'classId', audience.class_id,
          'validFrom', enrollment.valid_from, 'validTo', enrollment.valid_to)
        from sis.enrollment
        join sis.course_audience audience using (school_id, class_id)
        where school_id = week.school_id and enrollment.student_id = ${studentId}
          and enrollment.valid_from <= last_date
          and coalesce(enrollment.valid_to, 'infinity') >= first_date
          and audience.group_id is not null
          and not exists (
            select from sis.group_member member
            where member.school_id = audience.school_id and member.group_id = audience.group_id))
    )::text as json
    from (values (${schoolId}::uuid, ${fromDate}::date, ${toDate}::date))
      week (school_id, first_date, last_date)
    left join sis.semester on semester.school_id = week.school_id
      and semester.start_date <= last_date and semester.end_date >= first_date
    limit 1`,
);

/**
 * Loads what a week's grid needs besides its lessons, in one round trip. It is unscoped because a
 * family cannot read other students' group memberships, and so cannot tell that a group is empty.
 */
export async function loadWeekContext(db: Database, query: WeekContextQuery): Promise<WeekContext> {
  return parseJsonRow(await selectWeekContext(getSystemDatabase(db), query));
}
