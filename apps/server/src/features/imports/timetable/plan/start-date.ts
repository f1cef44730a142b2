import { addDays, getWeekStart, type IsoDate, isWeekend } from '@sis/rules/dates';
import type { Validity } from '@sis/rules/occurrence';
import { createError } from '../notices.ts';
import type { SchoolState, StoredEntry } from '../school-state.ts';

export function getLatestDate(first: IsoDate, ...others: IsoDate[]): IsoDate {
  return others.reduce((latest, date) => (date > latest ? date : latest), first);
}

/** Returns the `validTo` that ends `row` before `startDate`, also if it has not taken effect yet. */
export function getEndDateBefore(startDate: IsoDate, row: Validity): IsoDate {
  return addDays(getLatestDate(row.validFrom, startDate), -1);
}

/** Returns the Monday of the school week of `date`; on a weekend, that of the coming week. */
export function getSchoolWeekStart(date: IsoDate): IsoDate {
  return getWeekStart(isWeekend(date) ? addDays(date, 2) : date);
}

function findLastRecordedDate(entries: StoredEntry[]): IsoDate | undefined {
  return entries
    .flatMap(({ lastRecordedDate }) => lastRecordedDate ?? [])
    .sort()
    .at(-1);
}

/**
 * Resolves the first day of the new timetable. Until a lesson of `replaceableEntries` is recorded,
 * the default fills the current week and puts no earlier week on the lists of unrecorded lessons.
 * After that it is tomorrow, because today's lessons may be waiting in a phone's queue.
 */
export function resolveStartDate(
  { schoolYear, semesters, today }: SchoolState,
  replaceableEntries: StoredEntry[],
  requestedDate: IsoDate | undefined,
): IsoDate {
  const closedSemesters = semesters.filter(({ state }) => state === 'closed');
  const earliestDate = getLatestDate(
    schoolYear.startDate,
    ...closedSemesters.map(({ endDate }) => addDays(endDate, 1)),
  );
  if (requestedDate !== undefined) {
    if (requestedDate < earliestDate) {
      throw createError('startInClosedSemester', { startDate: requestedDate, earliestDate });
    }
    return requestedDate;
  }
  const lastRecordedDate = findLastRecordedDate(replaceableEntries);
  const defaultDate = lastRecordedDate
    ? addDays(getLatestDate(today, lastRecordedDate), 1)
    : getSchoolWeekStart(today);
  return getLatestDate(defaultDate, earliestDate);
}

export function assertNoRecordsFrom(startDate: IsoDate, endedEntries: StoredEntry[]): void {
  const lastRecordedDate = findLastRecordedDate(endedEntries);
  if (lastRecordedDate !== undefined && lastRecordedDate >= startDate) {
    throw createError('startBeforeRecordedLessons', {
      startDate,
      earliestDate: addDays(lastRecordedDate, 1),
    });
  }
}
