import type { Country } from '@sis/rules/country';
import type { IsoDate } from '@sis/rules/dates';
import type { PlannedFreeDay } from '@sis/rules/school-calendar';
import { planSchoolYear } from '@sis/rules/school-year-plan';
import { insertRows, isAnyOf } from '../../db/expressions.ts';
import type { Database } from '../../db/tables.ts';
import type { ActorContext } from '../../http/handler.ts';
import { getStartYear, type SchoolYear } from './school-years.ts';
import { lockSemesters } from './semesters.ts';

interface SchoolLocation {
  country: Country;
  region: string | null;
}

function planFreeDays(year: SchoolYear, { country, region }: SchoolLocation): PlannedFreeDay[] {
  return planSchoolYear(country, getStartYear(year), region).freeDays;
}

function includesFreeDay(
  freeDays: PlannedFreeDay[],
  { name, fromDate, toDate }: PlannedFreeDay,
): boolean {
  return freeDays.some(
    (other) => other.name === name && other.fromDate === fromDate && other.toDate === toDate,
  );
}

/** Lists the country's free days that `freeDays` has neither under their name nor on their dates. */
export function listMissingFreeDays(
  year: SchoolYear,
  location: SchoolLocation,
  freeDays: PlannedFreeDay[],
): PlannedFreeDay[] {
  return planFreeDays(year, location).filter(
    ({ name, fromDate, toDate }) =>
      !freeDays.some(
        (other) => other.name === name || (other.fromDate <= fromDate && toDate <= other.toDate),
      ),
  );
}

/** Returns the last date that is recorded or closed, or an empty string, which precedes any date. */
async function getLastRecordedDate(db: Database, year: SchoolYear): Promise<IsoDate> {
  const semesters = await lockSemesters(db, year.id);
  const lesson = await db
    .selectFrom('lesson')
    .select('date')
    .orderBy('date', 'desc')
    .limit(1)
    .executeTakeFirst();
  const closedDates = semesters
    .filter(({ state }) => state === 'closed')
    .map(({ endDate }) => endDate);
  return closedDates.reduce((latest, date) => (date > latest ? date : latest), lesson?.date ?? '');
}

/**
 * Swaps the free days of the `previous` location for those of the `current` one, in school years
 * that have not ended. Days that the school edited or deleted, and recorded time, stay as they are.
 */
export async function replacePlannedFreeDays(
  { db, actor }: ActorContext,
  previous: SchoolLocation,
  current: SchoolLocation,
): Promise<void> {
  const years = await db
    .selectFrom('schoolYear')
    .selectAll()
    .where('endDate', '>=', actor.today)
    .orderBy('startDate')
    .execute();
  for (const year of years) {
    const lastRecordedDate = await getLastRecordedDate(db, year);
    const stored = await db
      .selectFrom('freeDay')
      .selectAll()
      .where('schoolYearId', '=', year.id)
      .execute();
    const previousPlan = planFreeDays(year, previous);
    const currentPlan = planFreeDays(year, current);
    const obsolete = stored.filter(
      (day) =>
        day.fromDate > lastRecordedDate &&
        includesFreeDay(previousPlan, day) &&
        !includesFreeDay(currentPlan, day),
    );
    const kept = stored.filter((day) => !obsolete.includes(day));
    const added = listMissingFreeDays(year, current, kept)
      .filter((day) => day.fromDate > lastRecordedDate && !includesFreeDay(previousPlan, day))
      .map((day) => ({ ...day, schoolId: actor.schoolId, schoolYearId: year.id }));

    const obsoleteIds = obsolete.map(({ id }) => id);
    await db.deleteFrom('freeDay').where(isAnyOf('id', obsoleteIds)).execute();
    await insertRows(db, 'freeDay', added).execute();
  }
}
