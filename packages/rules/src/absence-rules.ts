import {
  type AbsenceDay,
  type AbsenceRecord,
  type AbsenceRules,
  type AbsenceSpan,
  type AbsenceWarning,
  listAbsenceSpans,
  sumHours,
} from './absence.ts';
import type { Country } from './country.ts';
import { czechAbsenceRules } from './cz/absence-rules.ts';
import { addDays, type IsoDate } from './dates.ts';
import { slovakAbsenceRules } from './sk/absence-rules.ts';

const RULES_BY_COUNTRY: Record<Country, AbsenceRules> = {
  CZ: czechAbsenceRules,
  SK: slovakAbsenceRules,
};

/** A family is reminded of an absence for this many days after its end. */
const REMINDER_DAYS = 14;

export function getAbsenceRules(country: Country): AbsenceRules {
  return RULES_BY_COUNTRY[country];
}

/** Lists the school's threshold, if it is reached, and the country's limits that are exceeded. */
export function listAbsenceWarnings(country: Country, record: AbsenceRecord): AbsenceWarning[] {
  const statutoryWarnings = getAbsenceRules(country).listStatutoryWarnings(record);
  const count = sumHours(record.semesterDays, 'unexcusedHours');
  if (count < record.thresholdHours) {
    return statutoryWarnings;
  }
  return [
    { kind: 'threshold', count, limit: record.thresholdHours, fromDate: null },
    ...statutoryWarnings,
  ];
}

/**
 * Finds the recent absence that no pending or approved excuse covers: the first whose `dueDate`
 * has not passed, else the latest.
 */
export function findAbsenceToExcuse(
  country: Country,
  days: readonly AbsenceDay[],
  today: IsoDate,
): (AbsenceSpan & { dueDate: IsoDate | null }) | undefined {
  const { excuseDeadlineDays } = getAbsenceRules(country);
  const spans = listAbsenceSpans(days.filter((day) => day.unexcusedHours > day.pendingHours))
    .filter(({ toDate }) => addDays(toDate, REMINDER_DAYS) >= today)
    .map((span) => ({
      ...span,
      dueDate: excuseDeadlineDays === null ? null : addDays(span.fromDate, excuseDeadlineDays),
    }));
  return spans.find(({ dueDate }) => dueDate !== null && dueDate >= today) ?? spans.at(-1);
}
