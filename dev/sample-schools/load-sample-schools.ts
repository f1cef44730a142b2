import { getSystemDatabase } from '@sis/server/access/system-database';
import type { IsoDate } from '@sis/rules/dates';
import { getSchoolTime } from '@sis/rules/local-time';
import type { Database } from '@sis/server/db/tables';
import { runInTransaction } from '@sis/server/db/transaction';
import type { Services } from '@sis/server/services';
import { createSchool } from '@sis/server/system/schools/create-school';
import { featureSamples } from './feature-samples.ts';
import { generateSchool } from './generator/generate-school.ts';
import type { SampleSchool } from './model.ts';
import { czechPrimary } from './profiles/czech-primary.ts';
import type { SchoolProfile } from './profiles/profile.ts';
import { slovakSecondary } from './profiles/slovak-secondary.ts';
import { runBulkLoad } from './storage/bulk-load.ts';
import { loadCalendar } from './storage/calendars.ts';
import { insertSchool } from './storage/insert-school.ts';

export type SampleSchools = Record<'czech' | 'slovak', SampleSchool>;

/** In July and August this is the year that has just been taught, since the coming one is empty. */
function getSchoolYearStart(today: IsoDate): IsoDate {
  const year = Number(today.slice(0, 'YYYY'.length));
  return today >= `${year}-09-01` ? `${year}-09-01` : `${year - 1}-09-01`;
}

async function loadSchool(db: Database, profile: SchoolProfile, now: Date): Promise<SampleSchool> {
  const today = getSchoolTime(now, profile.country).date;
  const { schoolId, adminId, schoolYearId } = await createSchool(
    db,
    profile,
    getSchoolYearStart(today),
  );
  const calendars = [await loadCalendar(db, schoolYearId)];
  const school = generateSchool({ schoolId, adminId, profile, calendars, seed: profile.name, now });
  await insertSchool(db, school);
  return school;
}

/** Stores both sample schools in one transaction, with records up to `services.clock()`. */
export function loadSampleSchools(services: Services): Promise<SampleSchools> {
  const now = services.clock();
  return runInTransaction(getSystemDatabase(services.db), async (db) => {
    const schools = await runBulkLoad(db, async () => ({
      czech: await loadSchool(db, czechPrimary, now),
      slovak: await loadSchool(db, slovakSecondary, now),
    }));
    for (const school of Object.values(schools)) {
      for (const loadFeatureSample of featureSamples) {
        await loadFeatureSample(school, { ...services, db });
      }
    }
    return schools;
  });
}
