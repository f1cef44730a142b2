import type { AbsenceDay, AbsenceRecord } from '@sis/rules/absence';
import type { IsoDate } from '@sis/rules/dates';
import { sql } from 'kysely';
import { isOneOfIds } from '../../access/predicates.ts';
import { getSystemDatabase } from '../../access/system-database.ts';
import type { Database } from '../../db/tables.ts';
import { coversAttendance } from './covers-attendance.ts';

export interface StudentAbsenceRecord extends AbsenceRecord {
  id: string;
  givenName: string;
  familyName: string;
  birthDate: IsoDate | null;
  schoolYearId: string;
}

interface RecordRow extends Omit<StudentAbsenceRecord, 'semesterDays'> {
  schoolYearDays: (AbsenceDay & { semesterId: string })[];
}

// These fragments read the rows `student` and `semester` of the query in `loadAbsenceRecords`.

const HOURS_BY_DAY = sql`
  select
    attendance.date, attendance.semester_id,
    count(*) filter (where not attendance.is_excused) as unexcused_hours,
    count(*) filter (where not attendance.is_excused and covering.is_pending) as pending_hours,
    count(*) filter (where covering.has_doctor_note is not true) as undocumented_hours
  from sis.resolved_attendance attendance
  cross join lateral (
    select bool_or(state = 'pending') as is_pending, bool_or(has_doctor_note) as has_doctor_note
    from sis.excuse
    where excuse.school_id = attendance.school_id and excuse.state in ('pending', 'approved')
      and ${coversAttendance}
  ) covering
  where attendance.school_id = student.school_id and attendance.student_id = student.id
    and attendance.status = 'absent'
    and attendance.semester_id = any(array(
      select sibling.id from sis.semester sibling
      where sibling.school_id = semester.school_id
        and sibling.school_year_id = semester.school_year_id))
  group by attendance.date, attendance.semester_id`;

const STUDENT_LESSONS = sql`
  sis.resolved_attendance lesson
  where lesson.school_id = student.school_id and lesson.student_id = student.id`;

const ABSENCE_DAYS = sql`
  select
    hours.*,
    not exists (
      select from ${STUDENT_LESSONS} and lesson.date = hours.date and lesson.status <> 'absent'
    ) as is_whole_day,
    (
      select lesson.date from ${STUDENT_LESSONS} and lesson.date < hours.date
      order by lesson.date desc limit 1
    ) as previous_school_date
  from (${HOURS_BY_DAY}) hours`;

const WEEKLY_LESSON_COUNT = sql`
  select coalesce(sum(case entry.week_pattern
    when 'every' then 1
    when 'cycle' then length(replace(entry.cycle_mask, '0', ''))::float / length(entry.cycle_mask)
    else 0.5
  end), 0)
  from sis.timetable_entry entry
  where entry.school_id = student.school_id and not entry.is_added
    and timetable_date between entry.valid_from and coalesce(entry.valid_to, 'infinity')
    and entry.course_id = any(array(
      select course_id from sis.course_student roster
      where roster.school_id = student.school_id and roster.student_id = student.id
        and timetable_date between roster.valid_from and coalesce(roster.valid_to, 'infinity')))`;

/**
 * Loads what the absence rules need for each of `studentIds`; nothing if the school has no such
 * semester. A handler must first check that its actor sees each student's whole record.
 */
export async function loadAbsenceRecords(
  { db, actor }: { db: Database; actor: { schoolId: string; today: IsoDate } },
  semesterId: string,
  studentIds: string[],
): Promise<StudentAbsenceRecord[]> {
  const { rows } = await sql<RecordRow>`
    select
      student.id, student.given_name, student.family_name, student.birth_date,
      semester.school_year_id,
      school.unexcused_threshold_hours as threshold_hours,
      (${WEEKLY_LESSON_COUNT}) as weekly_lesson_count,
      (
        select coalesce(json_agg(absence_day order by absence_day.date), '[]')
        from (${ABSENCE_DAYS}) absence_day
      ) as school_year_days
    from sis.school
    join sis.semester on semester.school_id = school.id and semester.id = ${semesterId}
    join sis.user student on student.school_id = school.id and ${isOneOfIds(sql`student.id`, studentIds)}
    cross join least(greatest(${actor.today}::date, semester.start_date), semester.end_date) timetable_date
    where school.id = ${actor.schoolId}`.execute(getSystemDatabase(db));
  return rows.map((row) => ({
    ...row,
    semesterDays: row.schoolYearDays.filter((day) => day.semesterId === semesterId),
  }));
}
