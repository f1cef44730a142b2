import { afterAll, expect, test } from 'vitest';
import { createTestSchool } from '../../test/test-school.ts';
import { createTestServer } from '../../test/test-server.ts';
import { runAsAdmin } from './run-as-admin.ts';
import { selectInviteeIds } from './select-invitees.ts';

const server = await createTestServer();
const school = await createTestSchool(server);
const otherSchool = await createTestSchool(server, { name: 'ZŠ Dubová' });
afterAll(() => server.close());

const getIds = (...users) => new Set(users.map(({ id }) => id));

async function selectIds(filters, adminOptions = { as: school.admin.email }) {
  return new Set(
    await runAsAdmin(server.services, adminOptions, (context) =>
      selectInviteeIds(context, filters),
    ),
  );
}

test('a class is its students, their parents and its class teacher', async () => {
  const { eva, jan, petr, parent, otherParent, classTeacher } = school;
  expect(await selectIds({ class: '7a' })).toEqual(
    getIds(eva, jan, petr, parent, otherParent, classTeacher),
  );
});

test('a role narrows a class', async () => {
  expect(await selectIds({ class: '7.B', role: 'parent' })).toEqual(getIds(school.otherParent));
});

test("a role covers the admin's school only", async () => {
  expect(await selectIds({ role: 'parent' })).toEqual(getIds(school.parent, school.otherParent));
});

test("a person is found only by their own school's admin", async () => {
  const filters = { person: otherSchool.parent.email };
  await expect(selectIds(filters)).rejects.toThrow('Nobody');
  expect(await selectIds(filters, { as: otherSchool.admin.email })).toEqual(
    getIds(otherSchool.parent),
  );
});

test('a name selects a person only if nobody shares it', async () => {
  expect(await selectIds({ person: 'horka petra' })).toEqual(getIds(school.classTeacher));
  await school.createUser('teacher', 'Petra', 'Horká');
  await expect(selectIds({ person: 'horka petra' })).rejects.toThrow('several people');
});

test('--as refuses a teacher', async () => {
  await expect(selectIds({ role: 'parent' }, { as: school.mathTeacher.email })).rejects.toThrow(
    'is not an admin',
  );
});

test('an admin of two schools needs --school', async () => {
  const email = 'both@example.org';
  await school.createUser('admin', 'Iva', 'Malá', { email });
  const otherProfile = await otherSchool.createUser('admin', 'Iva', 'Malá', { email });
  await expect(selectIds({ person: email }, { as: email })).rejects.toThrow('Pass --school');
  expect(await selectIds({ person: email }, { as: email, school: 'zs dubova' })).toEqual(
    getIds(otherProfile),
  );
});
