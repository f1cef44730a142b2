import { sql } from 'kysely';

/** The SQL form of `coversLesson`, for `excuse` and `resolvedAttendance as attendance`. */
export const coversAttendance = sql<boolean>`
  attendance.student_id = excuse.student_id
  and attendance.date between excuse.from_date and excuse.to_date
  and (attendance.date, attendance.period_number)
    between (excuse.from_date, coalesce(excuse.from_period, 0))
    and (excuse.to_date, coalesce(excuse.to_period, attendance.period_number))`;
