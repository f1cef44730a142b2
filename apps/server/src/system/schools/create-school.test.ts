import { afterAll, expect, test } from 'vitest';
import { createTestServer, TEST_TODAY } from '../../../test/test-server.ts';
import { createSchool } from './create-school.ts';

const server = await createTestServer();
afterAll(() => server.close());

test.each([
  ['CZ', { defaultLanguage: 'cs', unexcusedThresholdHours: 10 }],
  ['SK', { defaultLanguage: 'sk', unexcusedThresholdHours: 15 }],
])('a new school in %s starts with %j', async (country, expected) => {
  const admin = { givenName: 'Milan', familyName: 'Veselý', email: 'vesely@example.org' };
  const newSchool = { name: 'ZŠ Nová', country, type: 'primary', region: null, admin };

  const { schoolId } = await createSchool(server.db, newSchool, TEST_TODAY);

  const school = await server.db
    .selectFrom('school')
    .selectAll()
    .where('id', '=', schoolId)
    .executeTakeFirstOrThrow();
  expect(school).toMatchObject(expected);
});
