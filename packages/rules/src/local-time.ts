import { getCountryRules } from './country-rules.ts';
import type { Country } from './country.ts';
import type { ClockTime, IsoDate } from './dates.ts';

export interface LocalTime {
  date: IsoDate;
  time: ClockTime;
}

const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormat(timeZone: string): Intl.DateTimeFormat {
  let format = formatsByTimeZone.get(timeZone);
  if (!format) {
    format = new Intl.DateTimeFormat('en-GB', {
      timeZone,
      day: '2-digit',
      month: '2-digit',
      year: 'numeric',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
    formatsByTimeZone.set(timeZone, format);
  }
  return format;
}

/**
 * Returns the wall-clock date and time of `instant` in `timeZone`. It reads `format` because
 * `formatToParts`, which time zone libraries rely on, is unreliable in Hermes on iOS.
 */
export function getLocalTime(instant: Date, timeZone: string): LocalTime {
  const [day, month, year, hour, minute] = getFormat(timeZone).format(instant).split(/\D+/);
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

/** Returns the wall-clock date and time of `instant` at a school in `country`. */
export function getSchoolTime(instant: Date, country: Country): LocalTime {
  return getLocalTime(instant, getCountryRules(country).timeZone);
}
