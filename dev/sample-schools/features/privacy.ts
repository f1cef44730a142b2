import type { Services } from '@sis/server/services';
import type { SampleSchool } from '../model.ts';
import { Random } from '../random.ts';

/** Adds one pending deletion request, from a parent who is not a persona. */
export async function loadPrivacySample(school: SampleSchool, { db }: Services): Promise<void> {
  const personaEmails = Object.values(school.personas).map(({ email }) => email);
  const parent = new Random(`${school.seed}:privacy`).pickItem(
    school.parents.filter(({ email }) => email !== null && !personaEmails.includes(email)),
  );
  await db
    .insertInto('deletionRequest')
    .values({ schoolId: school.id, requestedBy: parent.id, requestedAt: school.now })
    .execute();
}
