import { createError } from '@sis/contract/errors';
import { getSchool, updateSchool } from '@sis/contract/school-setup';
import { COUNTRIES, type Country } from '@sis/rules/country';
import { getCountryRules } from '@sis/rules/country-rules';
import { sortByText } from '@sis/rules/names';
import { getSchoolCalendar } from '@sis/rules/school-year-plan';
import type { Database } from '../../db/tables.ts';
import { defineHandler } from '../../http/handler.ts';
import { enqueueSchoolAbsenceCheck } from '../excuses/check-absences-job.ts';
import { replacePlannedFreeDays } from './planned-free-days.ts';
import { defineSetupHandler } from './setup-handler.ts';

const getSchoolHandler = defineHandler(getSchool, async (_input, { db }) => {
  const [school, grade] = await Promise.all([
    db.selectFrom('school').selectAll().executeTakeFirstOrThrow(),
    // Without an order PostgreSQL scans the table, through the rows of other schools.
    db.selectFrom('grade').select('id').orderBy('id').limit(1).executeTakeFirst(),
  ]);
  const regions = COUNTRIES.flatMap((country) =>
    getSchoolCalendar(country).regions.map((name) => ({ country, name })),
  );
  return {
    school,
    isCountryLocked: grade !== undefined,
    regions: sortByText(regions, ({ name }) => name, school.country),
  };
});

async function renameOpenSemesters(db: Database, country: Country): Promise<void> {
  const [firstName, secondName] = getCountryRules(country).semesterNames;
  await db
    .updateTable('semester')
    .set('name', (eb) => eb.case().when('number', '=', 1).then(firstName).else(secondName).end())
    .where('state', '=', 'open')
    .execute();
}

const updateSchoolHandler = defineSetupHandler(updateSchool, async (profile, context) => {
  const { db } = context;
  const { country, region } = profile;
  if (region !== null && !getSchoolCalendar(country).regions.includes(region)) {
    throw createError('invalid_input', { field: 'region' });
  }
  const previous = await db.selectFrom('school').selectAll().executeTakeFirstOrThrow();
  await db.updateTable('school').set(profile).execute();
  if (country !== previous.country) {
    await renameOpenSemesters(db, country);
  }
  if (country !== previous.country || region !== previous.region) {
    await replacePlannedFreeDays(context, previous, profile);
  }
  if (profile.unexcusedThresholdHours < previous.unexcusedThresholdHours) {
    await enqueueSchoolAbsenceCheck(context);
  }
  return {};
});

export const profileHandlers = [getSchoolHandler, updateSchoolHandler];
