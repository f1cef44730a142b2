import type { Figures } from '@sis/contract/overview';
import type { GradingProgress } from '@sis/contract/report-cards';

/** Returns null if `total` is zero. */
export function getShare(count: number, total: number): number | null {
  return total === 0 ? null : count / total;
}

/** A late arrival counts as attended. */
export function getAttendanceShare({
  recordedHours,
  excusedHours,
  unexcusedHours,
}: Figures): number | null {
  return getShare(recordedHours - excusedHours - unexcusedHours, recordedHours);
}

export function getConfirmedShare(classes: GradingProgress[] = []): number | null {
  return getShare(
    classes.reduce((sum, { confirmedCount }) => sum + confirmedCount, 0),
    classes.reduce((sum, { totalCount }) => sum + totalCount, 0),
  );
}
