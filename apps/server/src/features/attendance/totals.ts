import type { AttendanceStatus, AttendanceTotals } from '@sis/contract/attendance';
import { prepareQuery, takeFirstOrThrow } from '../../access/prepare-query.ts';
import type { Database } from '../../db/tables.ts';

export function countTotals(lessons: readonly { status: AttendanceStatus }[]): AttendanceTotals {
  const counts = { present: 0, late: 0, absent: 0, excused: 0 };
  for (const { status } of lessons) {
    counts[status] += 1;
  }
  return { excusedHours: counts.excused, unexcusedHours: counts.absent, lateCount: counts.late };
}

const selectThreshold = prepareQuery((db) =>
  db.selectFrom('school').select('unexcusedThresholdHours'),
);

export async function getThresholdHours(db: Database): Promise<number> {
  return takeFirstOrThrow(await selectThreshold(db, {})).unexcusedThresholdHours;
}
