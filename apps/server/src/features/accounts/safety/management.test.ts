import {
  getAccount,
  getAuthenticatorPolicy,
  getPersonAccess,
  setAuthenticatorPolicy,
  setSuspension,
  signOutPerson,
} from '@sis/contract/accounts-safety';
import { getGradeScale } from '@sis/contract/grades';
import { UNAUTHENTICATED_CLOSE_CODE } from '@sis/contract/live';
import { removePerson } from '@sis/contract/people';
import { getProfile } from '@sis/contract/profile';
import { afterAll, expect, test } from 'vitest';
import { connectLiveClient } from '../../../../test/live-client.ts';
import { createTestSession, ensureTestAccount } from '../../../../test/test-accounts.ts';
import { enrollAuthenticator } from '../../../../test/test-authenticator.ts';
import { createTestSchool } from '../../../../test/test-school.ts';
import { createTestServer } from '../../../../test/test-server.ts';
import { countOutcomes, signInOnPhone, updateUser } from '../../../../test/test-sign-in.ts';
import { findSessionActor } from '../../../system/actors.ts';
import { findReaderContext } from '../../../system/notifications/reader-context.ts';

const server = await createTestServer();
afterAll(() => server.close());

function suspendAs(admin, user, isSuspended = true) {
  return server.actAs(admin).call(setSuspension, { userId: user.id, isSuspended });
}

async function createSchoolWithDeputy() {
  const school = await createTestSchool(server);
  const deputy = await school.createUser('admin', 'Ivo', 'Blažek');
  await ensureTestAccount(server.services, school.admin);
  await ensureTestAccount(server.services, deputy);
  return { admin: school.admin, deputy };
}

async function requireAuthenticator(school) {
  const { client } = await enrollAuthenticator(server, school.admin);
  await client.call(setAuthenticatorPolicy, { isRequired: true });
  return client;
}

test('a person whom an admin signed out can sign in again', async () => {
  const { admin, parent } = await createTestSchool(server);
  const device = server.actAs(parent);
  await device.call(getProfile);
  await server.actAs(admin).call(signOutPerson, { userId: parent.id });
  await expect(device.call(getProfile)).rejects.toThrow('unauthenticated');
  await expect(signInOnPhone(server, parent.email)).resolves.toHaveProperty('accessToken');
});

test.each([getPersonAccess, signOutPerson, setSuspension])(
  "$method $path is for the person's own management only",
  async (route) => {
    const school = await createTestSchool(server);
    const otherSchool = await createTestSchool(server);
    const input = { userId: school.eva.id, isSuspended: true };
    await expect(server.actAs(school.classTeacher).call(route, input)).rejects.toThrow('forbidden');
    await expect(server.actAs(otherSchool.admin).call(route, input)).rejects.toThrow('not_found');
    expect((await server.actAs(school.admin).send(route, input)).statusCode).toBe(200);
  },
);

test('a suspended person signs in only after reinstatement', async () => {
  const { admin, parent } = await createTestSchool(server);
  await ensureTestAccount(server.services, parent);
  await suspendAs(admin, parent);
  await expect(signInOnPhone(server, parent.email)).rejects.toThrow('no_active_profile');
  await suspendAs(admin, parent, false);
  await expect(signInOnPhone(server, parent.email)).resolves.toHaveProperty('accessToken');
});

test('suspension closes an open socket', async () => {
  const { admin, parent } = await createTestSchool(server);
  const { closeCode } = await connectLiveClient(server, parent);
  await suspendAs(admin, parent);
  expect(await closeCode).toBe(UNAUTHENTICATED_CLOSE_CODE);
});

test('the push and mail jobs cannot read the notifications of a suspended person', async () => {
  const { admin, parent } = await createTestSchool(server);
  expect(await findReaderContext(server.services, parent.id)).toBeDefined();
  await suspendAs(admin, parent);
  expect(await findReaderContext(server.services, parent.id)).toBeUndefined();
});

test("suspension leaves the account's profile at another school usable", async () => {
  const { admin, parent } = await createTestSchool(server);
  const { mathTeacher } = await createTestSchool(server);
  await updateUser(server, mathTeacher, { email: parent.email });
  await ensureTestAccount(server.services, parent);
  await ensureTestAccount(server.services, mathTeacher);

  await suspendAs(admin, parent);

  expect((await signInOnPhone(server, parent.email)).profiles).toMatchObject([
    { id: mathTeacher.id },
  ]);
  await expect(server.actAs(parent).call(getProfile)).rejects.toThrow('profile_unavailable');
  await expect(server.actAs(mathTeacher).call(getProfile)).resolves.toHaveProperty('user');
});

test('the last admin cannot be suspended', async () => {
  const { admin, deputy } = await createSchoolWithDeputy();
  await suspendAs(admin, deputy);
  await expect(suspendAs(admin, admin)).rejects.toThrow('last_admin_required');
});

test('a suspended admin does not count as the one who remains', async () => {
  const { admin, deputy } = await createSchoolWithDeputy();
  await suspendAs(admin, deputy);
  await expect(server.actAs(admin).call(removePerson, { userId: admin.id })).rejects.toThrow(
    'last_admin_required',
  );
});

test('of two admins who suspend each other at once, one remains', async () => {
  const { admin, deputy } = await createSchoolWithDeputy();
  expect(await countOutcomes([suspendAs(admin, deputy), suspendAs(deputy, admin)])).toMatchObject({
    ok: 1,
  });
});

test('an admin needs an authenticator before requiring it of staff', async () => {
  const school = await createTestSchool(server);
  await expect(
    server.actAs(school.admin).call(setAuthenticatorPolicy, { isRequired: true }),
  ).rejects.toThrow('own_authenticator_missing');
  const client = await requireAuthenticator(school);
  expect(await client.call(getAuthenticatorPolicy)).toEqual({
    isRequired: true,
    staffCount: 1,
    enrolledCount: 1,
  });
});

test('the requirement signs out staff without an authenticator and no family', async () => {
  const school = await createTestSchool(server);
  const teacher = server.actAs(school.mathTeacher);
  const parent = server.actAs(school.parent);
  await Promise.all([teacher.call(getAccount), parent.call(getAccount)]);
  await requireAuthenticator(school);
  await expect(teacher.call(getGradeScale)).rejects.toThrow('unauthenticated');
  await expect(parent.call(getGradeScale)).resolves.toHaveProperty('steps');
});

test("staff reach the school's data only after they enroll", async () => {
  const school = await createTestSchool(server);
  await requireAuthenticator(school);
  await expect(server.actAs(school.mathTeacher).call(getGradeScale)).rejects.toThrow(
    'profile_unavailable',
  );
  const { client } = await enrollAuthenticator(server, school.mathTeacher);
  await expect(client.call(getGradeScale)).resolves.toHaveProperty('steps');
});

test('staff who must enroll have no actor for a socket', async () => {
  const school = await createTestSchool(server);
  await requireAuthenticator(school);
  const { sessionId } = await createTestSession(server.services, school.mathTeacher);
  expect(
    await findSessionActor(server.db, sessionId, school.mathTeacher.id, server.services.clock()),
  ).toBeUndefined();
});
