import { randomUUID } from 'node:crypto';
import {
  previewPasswordReset,
  refreshSession,
  requestPasswordReset,
  signIn,
} from '@sis/contract/accounts';
import {
  changePassword,
  confirmEmailChange,
  getAccount,
  requestEmailChange,
  signOutDevices,
} from '@sis/contract/accounts-safety';
import { getProfile } from '@sis/contract/profile';
import { HOUR_MS } from '@sis/rules/durations';
import { afterAll, expect, test } from 'vitest';
import { ensureTestAccount, TEST_PASSWORD } from '../../../../test/test-accounts.ts';
import { extractCode, listMailsTo } from '../../../../test/test-invitations.ts';
import { createTestSchool } from '../../../../test/test-school.ts';
import { createTestServer } from '../../../../test/test-server.ts';
import {
  advanceClock,
  countOutcomes,
  PHONE,
  readProfile,
  signInOnPhone,
} from '../../../../test/test-sign-in.ts';

const server = await createTestServer();
afterAll(() => server.close());

const NEW_PASSWORD = randomUUID();
const PASSWORD_CHANGE = { currentPassword: TEST_PASSWORD, password: NEW_PASSWORD };

async function createSignedInParent() {
  const school = await createTestSchool(server);
  await ensureTestAccount(server.services, school.parent);
  return { school, email: school.parent.email, client: server.actAs(school.parent) };
}

async function requestCode(client, email = `${randomUUID()}@example.org`) {
  await client.call(requestEmailChange, { currentPassword: TEST_PASSWORD, email });
  await server.runJobs();
  return extractCode(listMailsTo(server, email).at(-1));
}

function confirmCode(code, currentPassword: string = TEST_PASSWORD) {
  return server.anonymous.call(confirmEmailChange, { code, currentPassword });
}

test('only the new password signs in after a change', async () => {
  const { client, email } = await createSignedInParent();
  await client.call(changePassword, PASSWORD_CHANGE);
  await expect(signInOnPhone(server, email)).rejects.toThrow('invalid_credentials');
  await expect(signInOnPhone(server, email, { password: NEW_PASSWORD })).resolves.toHaveProperty(
    'accessToken',
  );
});

test('a password change ends every session but the current one', async () => {
  const { client, email } = await createSignedInParent();
  const otherGrant = await signInOnPhone(server, email);
  await client.call(changePassword, PASSWORD_CHANGE);
  await expect(readProfile(server, otherGrant)).rejects.toThrow('unauthenticated');
  expect((await client.call(getAccount)).devices).toMatchObject([{ isCurrent: true }]);
});

test('a common new password is refused', async () => {
  const { client } = await createSignedInParent();
  await expect(
    client.call(changePassword, { ...PASSWORD_CHANGE, password: 'password1' }),
  ).rejects.toThrow('password_too_common');
});

test('guesses of the current password stop after five', async () => {
  const { client } = await createSignedInParent();
  const guesses = Array.from({ length: 7 }, () =>
    client.call(changePassword, { ...PASSWORD_CHANGE, currentPassword: randomUUID() }),
  );
  expect(await countOutcomes(guesses)).toEqual({ wrong_account_password: 5, too_many_attempts: 2 });
});

test('the address changes only when the new one confirms it', async () => {
  const { client, email } = await createSignedInParent();
  const newEmail = `new-${email}`;
  const code = await requestCode(client, newEmail);
  expect(await client.call(getAccount)).toMatchObject({ email, pendingEmail: newEmail });

  await confirmCode(code);

  expect(await client.call(getAccount)).toMatchObject({ email: newEmail, pendingEmail: null });
  expect((await client.call(getProfile)).user.email).toBe(newEmail);
});

test('the old address is told of the change', async () => {
  const { client, email } = await createSignedInParent();
  await confirmCode(await requestCode(client));
  await server.runJobs();
  expect(listMailsTo(server, email)).toMatchObject([
    { subject: 'Váš školní účet má nový přihlašovací e-mail' },
  ]);
});

test('both steps of an address change need the password', async () => {
  const { client } = await createSignedInParent();
  await expect(
    client.call(requestEmailChange, { currentPassword: NEW_PASSWORD, email: 'a@example.org' }),
  ).rejects.toThrow('wrong_account_password');
  const code = await requestCode(client);
  await expect(confirmCode(code, NEW_PASSWORD)).rejects.toThrow('wrong_account_password');
  expect(await confirmCode(code)).toEqual({});
});

test('a confirmation code works once, also in parallel', async () => {
  const code = await requestCode((await createSignedInParent()).client);
  expect(await countOutcomes([confirmCode(code), confirmCode(code)])).toEqual({
    ok: 1,
    email_code_invalid: 1,
  });
});

test.each([
  ['an hour', () => advanceClock(server, HOUR_MS)],
  ['a newer request', (client) => requestCode(client)],
  ['a password change', (client) => client.call(changePassword, PASSWORD_CHANGE)],
])('a confirmation code is void after %s', async (_name, invalidateCode) => {
  const { client } = await createSignedInParent();
  const code = await requestCode(client);
  await invalidateCode(client);
  await expect(confirmCode(code)).rejects.toThrow('email_code_invalid');
});

test('a reset code mailed to the old address is void after the change', async () => {
  const { client, email } = await createSignedInParent();
  await server.anonymous.call(requestPasswordReset, { email, language: 'cs' });
  await server.runJobs();
  const code = extractCode(listMailsTo(server, email).at(-1));
  await confirmCode(await requestCode(client));
  await expect(server.anonymous.call(previewPasswordReset, { code })).rejects.toThrow(
    'reset_code_invalid',
  );
});

test('the address of another account is refused', async () => {
  const { client, school } = await createSignedInParent();
  await ensureTestAccount(server.services, school.mathTeacher);
  await expect(confirmCode(await requestCode(client, school.mathTeacher.email))).rejects.toThrow(
    'email_unavailable',
  );
});

test.each([
  ['eva', 'parent', 'email_unavailable'],
  ['parent', 'eva', 'email_unavailable'],
  ['parent', 'otherParent', 'email_unavailable'],
  ['parent', 'mathTeacher', 'ok'],
])('%s taking the address on record of %s gives %s', async (requester, holder, expected) => {
  const school = await createTestSchool(server);
  const code = await requestCode(server.actAs(school[requester]), school[holder].email);
  expect(await countOutcomes([confirmCode(code)])).toEqual({ [expected]: 1 });
});

test('a device is named by the app, or else by its browser and system', async () => {
  const { client, email } = await createSignedInParent();
  const userAgent =
    'Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:140.0) Gecko/20100101 Firefox/140.0';
  await signInOnPhone(server, email, { deviceName: 'Pixel 9' });
  await server.anonymous.call(
    signIn,
    { ...PHONE, email, password: TEST_PASSWORD },
    { 'user-agent': userAgent },
  );
  const { devices } = await client.call(getAccount);
  expect(devices.map(({ name }) => name)).toEqual(
    expect.arrayContaining(['Pixel 9', 'Firefox, Windows']),
  );
});

test("a refresh updates a device's last use", async () => {
  const { client, email } = await createSignedInParent();
  const { refreshToken } = await signInOnPhone(server, email);
  advanceClock(server, HOUR_MS);
  await server.anonymous.call(refreshSession, { refreshToken });
  expect((await client.call(getAccount)).devices[1].lastUsedAt).toBe(
    server.services.clock().toISOString(),
  );
});

test('only its own account can sign a device out', async () => {
  const { client, email, school } = await createSignedInParent();
  const grant = await signInOnPhone(server, email);
  const deviceId = (await client.call(getAccount)).devices[1].id;

  await server.actAs(school.admin).call(signOutDevices, { deviceId });
  await expect(readProfile(server, grant)).resolves.toHaveProperty('user');
  await client.call(signOutDevices, { deviceId });
  await expect(readProfile(server, grant)).rejects.toThrow('unauthenticated');
});
