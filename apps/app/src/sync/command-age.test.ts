import { computeAgeMs } from './command-age.ts';

const START = { wallClockMs: 100_000, monotonicMs: 1000, runId: 1 };

test.each([
  ['both clocks advance', { wallClockMs: 105_000, monotonicMs: 6000, runId: 1 }, 5000],
  ['the wall clock is set back', { wallClockMs: 0, monotonicMs: 6000, runId: 1 }, 5000],
  ['the device sleeps', { wallClockMs: 160_000, monotonicMs: 2000, runId: 1 }, 60_000],
  ['the app restarts', { wallClockMs: 105_000, monotonicMs: 90_000, runId: 2 }, 5000],
  ['the clock is set back between runs', { wallClockMs: 0, monotonicMs: 0, runId: 2 }, 0],
])('the age of a command when %s', (_situation, end, expectedAgeMs) => {
  expect(computeAgeMs(START, end)).toBe(expectedAgeMs);
});
