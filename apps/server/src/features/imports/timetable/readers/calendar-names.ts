import { normalizeSearchText } from '@sis/rules/names';
import type { WeekParity } from '../source-timetable.ts';
import { DAYS_PER_WEEK } from './fields.ts';

/** The languages of instruction of Czech and Slovak schools. */
const LOCALES = ['cs', 'sk', 'en', 'de', 'pl', 'hu', 'uk', 'fr', 'es'];
const YEAR_STARTING_ON_MONDAY = 2024;

const weekdaysByName = new Map<string, number>();
for (const locale of LOCALES) {
  const format = new Intl.DateTimeFormat(locale, { weekday: 'long', timeZone: 'UTC' });
  for (let weekday = 1; weekday <= DAYS_PER_WEEK; weekday++) {
    const name = format.format(Date.UTC(YEAR_STARTING_ON_MONDAY, 0, weekday));
    weekdaysByName.set(normalizeSearchText(name), weekday);
  }
}

/** Returns 1 for Monday to 7 for Sunday, or undefined if `name` is not the name of a weekday. */
export function parseWeekday(name: string): number | undefined {
  return weekdaysByName.get(normalizeSearchText(name));
}

/** Reads the name of a week, such as "lichý týden" or "Párny týždeň". */
export function parseWeekParity(name: string): WeekParity | undefined {
  const normalizedName = normalizeSearchText(name);
  if (/\b(lich[ye]|neparn[ye]|odd)\b/.test(normalizedName)) {
    return 'odd';
  }
  return /\b(sud[ye]|parn[ye]|even)\b/.test(normalizedName) ? 'even' : undefined;
}
