import type { AttendanceStatus } from '@sis/contract/attendance';
import { sql } from 'kysely';

// These expressions read `resolvedAttendance` under the alias `attendance`.

export const attendanceStatus = sql<AttendanceStatus>`
  case when attendance.is_excused then 'excused' else attendance.status::text end`.as('status');

/** A literal, because a prepared statement's parameter would not match the partial indexes. */
export const isNotPresent = sql<boolean>`attendance.status <> 'present'`;

export const missedShareColumns = [
  sql<number>`count(*)`.as('recordedHours'),
  sql<number>`count(*) filter (where attendance.status = 'absent')`.as('missedHours'),
] as const;
