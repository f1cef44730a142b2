import type { AttendanceStatus, AttendanceTotals } from '@sis/contract/attendance';
import type { Database } from '../../db/tables.ts';

export function countTotals(lessons: readonly { status: AttendanceStatus }[]): AttendanceTotals {
  const counts = { present: 0, late: 0, absent: 0, excused: 0 };
  for (const { status } of lessons) {
    counts[status] += 1;
  }
  return { excusedHours: counts.excused, unexcusedHours: counts.absent, lateCount: counts.late };
}

export async function getThresholdHours(db: Database): Promise<number> {
  const school = await db
    .selectFrom('school')
    .select('unexcusedThresholdHours')
    .executeTakeFirstOrThrow();
  return school.unexcusedThresholdHours;
}
