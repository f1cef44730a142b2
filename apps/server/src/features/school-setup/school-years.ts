import { createSetupError } from '@sis/contract/school-setup';
import { clampDate, type IsoDate } from '@sis/rules/dates';
import type { Selectable } from 'kysely';
import type { Database, Tables } from '../../db/tables.ts';

export type SchoolYear = Selectable<Tables['schoolYear']>;

export function getSchoolYear(db: Database, schoolYearId: string): Promise<SchoolYear> {
  return db
    .selectFrom('schoolYear')
    .selectAll()
    .where('id', '=', schoolYearId)
    .executeTakeFirstOrThrow();
}

/** Returns the calendar year in which the school year starts. */
export function getStartYear({ startDate }: SchoolYear): number {
  return Number(startDate.slice(0, 4));
}

/** Refuses a date outside `year`, as an error of the input field that is its key in `datesByField`. */
export function assertWithinYear(year: SchoolYear, datesByField: Record<string, IsoDate>): void {
  for (const [field, date] of Object.entries(datesByField)) {
    if (clampDate(date, year) !== date) {
      throw createSetupError('date_outside_school_year', { field, params: { name: year.name } });
    }
  }
}
