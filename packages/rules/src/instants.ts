import { Temporal } from 'temporal-polyfill';
import type { LocalTime } from './local-time.ts';

/** Returns the instant at which the clocks in `timeZone` show `localTime`. For server code only. */
export function getInstant({ date, time }: LocalTime, timeZone: string): Date {
  const zoned = Temporal.PlainDateTime.from(`${date}T${time}`).toZonedDateTime(timeZone);
  return new Date(zoned.epochMilliseconds);
}
