import type { Country } from '@sis/rules/country';
import { getCountryRules } from '@sis/rules/country-rules';
import type { IsoDate } from '@sis/rules/dates';
import type { SchoolType } from '@sis/rules/school-calendar';
import { getInitialStartYear, planSchoolYear } from '@sis/rules/school-year-plan';
import { getSystemDatabase } from '../../access/system-database.ts';
import type { Database } from '../../db/tables.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { insertSchoolYear } from './insert-school-year.ts';

export interface NewSchool {
  name: string;
  country: Country;
  type: SchoolType;
  /** One of the country's `SchoolCalendar.regions`. With null the year has no spring break. */
  region: string | null;
  admin: { givenName: string; familyName: string; email: string };
}

export interface CreatedSchool {
  schoolId: string;
  schoolYearId: string;
  adminId: string;
}

/** Creates a school with its first school year and its first admin. It sends no invitation. */
export function createSchool(
  db: Database,
  { name, country, type, region, admin }: NewSchool,
  today: IsoDate,
): Promise<CreatedSchool> {
  const rules = getCountryRules(country);
  return runInTransaction(getSystemDatabase(db), async (transaction) => {
    const { id: schoolId } = await transaction
      .insertInto('school')
      .values({
        name,
        country,
        type,
        region,
        defaultLanguage: rules.language,
        unexcusedThresholdHours: rules.defaultUnexcusedThresholdHours,
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    const plan = planSchoolYear(country, getInitialStartYear(today), region);
    const schoolYearId = await insertSchoolYear(transaction, schoolId, plan);
    const { id: adminId } = await transaction
      .insertInto('user')
      .values({
        schoolId,
        role: 'admin',
        givenName: admin.givenName,
        familyName: admin.familyName,
        email: admin.email.toLowerCase(),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    return { schoolId, schoolYearId, adminId };
  });
}
