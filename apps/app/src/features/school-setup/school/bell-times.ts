import type { YearCalendar } from '@sis/contract/school-setup';
import type { ClockTime } from '@sis/rules/dates';

const BREAK_MINUTES = 10;
const LAST_MINUTE_OF_DAY = 24 * 60 - 1;

export type BellPeriod = YearCalendar['periods'][number];

function toMinutes(time: ClockTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

function toClockTime(minutes: number): ClockTime {
  const clampedMinutes = Math.min(Math.max(minutes, 0), LAST_MINUTE_OF_DAY);
  return new Date(clampedMinutes * 60_000).toISOString().slice(11, 16);
}

function shiftPeriod(period: BellPeriod, minutes: number): BellPeriod {
  return {
    ...period,
    startTime: toClockTime(toMinutes(period.startTime) + minutes),
    endTime: toClockTime(toMinutes(period.endTime) + minutes),
  };
}

/** Moves the end with the start. A time that is being typed is empty, and moves nothing. */
export function movePeriodStart(period: BellPeriod, startTime: ClockTime): BellPeriod {
  if (!startTime || !period.startTime || !period.endTime) {
    return { ...period, startTime };
  }
  return shiftPeriod(period, toMinutes(startTime) - toMinutes(period.startTime));
}

/** Proposes the period one break after (`direction` 1) or before (-1) `period`, equally long. */
export function proposeAdjacentPeriod(period: BellPeriod, direction: 1 | -1): BellPeriod {
  const length = toMinutes(period.endTime) - toMinutes(period.startTime);
  const number = period.number + direction;
  const label = String(
    /^[1-9]\d*$|^0$/.test(period.label) ? Number(period.label) + direction : number,
  );
  return shiftPeriod({ ...period, number, label }, direction * (length + BREAK_MINUTES));
}
