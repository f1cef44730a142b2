/** Identifies this run of the app, within which `performance.now()` values are comparable. */
const RUN_ID = Math.random();

export interface Timestamp {
  wallClockMs: number;
  monotonicMs: number;
  runId: number;
}

export function createTimestamp(): Timestamp {
  return { wallClockMs: Date.now(), monotonicMs: performance.now(), runId: RUN_ID };
}

/**
 * Returns the milliseconds from `start` to `end`, in which a constant clock offset cancels out.
 * The wall clock can be set back and the monotonic clock stops while a device sleeps, so the larger
 * difference is used.
 */
export function computeAgeMs(start: Timestamp, end: Timestamp): number {
  const wallClockAgeMs = end.wallClockMs - start.wallClockMs;
  const monotonicAgeMs = start.runId === end.runId ? end.monotonicMs - start.monotonicMs : 0;
  return Math.round(Math.max(wallClockAgeMs, monotonicAgeMs));
}
