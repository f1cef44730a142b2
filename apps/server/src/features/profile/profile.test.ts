import { getProfile, setLanguage } from '@sis/contract/profile';
import { HEADERS } from '@sis/contract/route';
import { afterAll, expect, test } from 'vitest';
import { createTestSchool } from '../../../test/test-school.ts';
import { createTestServer } from '../../../test/test-server.ts';

const server = await createTestServer();
afterAll(() => server.close());

test('a parent gets their children with their classes', async () => {
  const school = await createTestSchool(server);
  const { students } = await server.actAs(school.otherParent).call(getProfile);
  expect(students).toMatchObject([
    { givenName: 'Jan', className: '7.A' },
    { givenName: 'Sofie', className: '7.B' },
  ]);
});

test('ending a parent link hides the child from a session that is already open', async () => {
  const school = await createTestSchool(server);
  const parent = server.actAs(school.parent);
  expect((await parent.call(getProfile)).students).toHaveLength(1);

  await server.db
    .updateTable('parentLink')
    .set({ validTo: '2027-01-11' })
    .where('parentId', '=', school.parent.id)
    .execute();

  expect((await parent.call(getProfile)).students).toEqual([]);
});

test('the chosen language is stored on the profile', async () => {
  const school = await createTestSchool(server);
  const student = server.actAs(school.eva);
  await student.call(setLanguage, { language: 'en' });
  expect((await student.call(getProfile)).user.language).toBe('en');
});

test('a request without a token is refused', async () => {
  await expect(server.anonymous.call(getProfile)).rejects.toThrow('unauthenticated');
});

test("a session cannot act as another account's profile", async () => {
  const school = await createTestSchool(server);
  const headers = { [HEADERS.profileId]: school.admin.id };
  await expect(server.actAs(school.admin).call(getProfile, {}, headers)).resolves.toBeDefined();
  await expect(server.actAs(school.eva).call(getProfile, {}, headers)).rejects.toThrow(
    'profile_unavailable',
  );
});
