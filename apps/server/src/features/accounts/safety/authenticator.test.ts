import { randomUUID } from 'node:crypto';
import { acceptInvitation, requestPasswordReset, resetPassword } from '@sis/contract/accounts';
import {
  disableAuthenticator,
  getAccount,
  renewRecoveryCodes,
  startAuthenticatorSetup,
} from '@sis/contract/accounts-safety';
import { afterAll, expect, test } from 'vitest';
import { ensureTestAccount, TEST_PASSWORD } from '../../../../test/test-accounts.ts';
import { enrollAuthenticator, TOTP_PERIOD_MS } from '../../../../test/test-authenticator.ts';
import { deliverInvitation, extractCode, listMailsTo } from '../../../../test/test-invitations.ts';
import { createTestSchool } from '../../../../test/test-school.ts';
import { createTestServer } from '../../../../test/test-server.ts';
import {
  advanceClock,
  countOutcomes,
  PHONE,
  signInOnPhone,
  updateUser,
} from '../../../../test/test-sign-in.ts';
import { resetAuthenticator } from '../../../cli/reset-authenticator-command.ts';
import { findAuthenticator } from '../../../system/accounts/authenticators.ts';
import { createSession } from '../../../system/accounts/sessions.ts';
import { findTimeStep, generateTotp } from './totp.ts';

const server = await createTestServer();
afterAll(() => server.close());

const PASSWORD_PROOF = { currentPassword: TEST_PASSWORD };
const WRONG_CODE = '12345';

async function createEnrolledTeacher() {
  const { mathTeacher: user } = await createTestSchool(server);
  const enrollment = await enrollAuthenticator(server, user);
  await server.runJobs();
  const signInWith = (secondFactorCode?) => signInOnPhone(server, user.email, { secondFactorCode });
  return { ...enrollment, user, signInWith };
}

test('sign-in needs the code once an authenticator is enabled', async () => {
  const { signInWith, getNextCode } = await createEnrolledTeacher();
  await expect(signInWith()).rejects.toThrow('second_factor_required');
  await expect(signInWith('ěščřžý')).rejects.toThrow('second_factor_invalid');
  await expect(signInWith(getNextCode().replace(/^.../, '$& '))).resolves.toHaveProperty(
    'accessToken',
  );
});

test('a wrong password does not reveal that the account has an authenticator', async () => {
  const { user } = await createEnrolledTeacher();
  await expect(signInOnPhone(server, user.email, { password: randomUUID() })).rejects.toThrow(
    'invalid_credentials',
  );
});

test('an unconfirmed secret does not affect sign-in', async () => {
  const { parent } = await createTestSchool(server);
  await server.actAs(parent).call(startAuthenticatorSetup, PASSWORD_PROOF);
  await expect(signInOnPhone(server, parent.email)).resolves.toHaveProperty('accessToken');
});

test('the password alone cannot replace a confirmed secret', async () => {
  const { client } = await createEnrolledTeacher();
  await expect(client.call(startAuthenticatorSetup, PASSWORD_PROOF)).rejects.toThrow(
    'authenticator_already_enabled',
  );
});

test('enabling the authenticator ends the other sessions', async () => {
  const { parent } = await createTestSchool(server);
  const otherDevice = server.actAs(parent);
  await otherDevice.call(getAccount);
  const { client } = await enrollAuthenticator(server, parent);
  await expect(otherDevice.call(getAccount)).rejects.toThrow('unauthenticated');
  expect(await client.call(getAccount)).toMatchObject({
    hasAuthenticator: true,
    recoveryCodeCount: 10,
  });
});

test('a password verified just before the authenticator was enabled starts no session', async () => {
  const { user } = await createEnrolledTeacher();
  const account = await ensureTestAccount(server.services, user);
  const options = { isOwnDevice: true, deviceName: '', hasPassedSecondFactor: false };
  await expect(createSession(server.db, account, options, server.services.clock())).rejects.toThrow(
    'second_factor_required',
  );
});

test('a code works once, also in parallel', async () => {
  const { signInWith, getNextCode } = await createEnrolledTeacher();
  const code = getNextCode();
  expect(await countOutcomes([signInWith(code), signInWith(code), signInWith(code)])).toEqual({
    ok: 1,
    second_factor_invalid: 2,
  });
});

test.each([
  [1, 'ok'],
  [2, 'second_factor_invalid'],
])('a code that is %i time steps old gives %s', async (stepCount, expected) => {
  const { signInWith, getNextCode } = await createEnrolledTeacher();
  const code = getNextCode();
  advanceClock(server, stepCount * TOTP_PERIOD_MS);
  expect(await countOutcomes([signInWith(code)])).toEqual({ [expected]: 1 });
});

test('parallel guesses of the code stop after five', async () => {
  const { signInWith } = await createEnrolledTeacher();
  const guesses = Array.from({ length: 8 }, () => signInWith(WRONG_CODE));
  expect(await countOutcomes(guesses)).toEqual({ second_factor_invalid: 5, too_many_attempts: 3 });
});

test('a recovery code signs in while authenticator codes are throttled', async () => {
  const { signInWith, recoveryCodes } = await createEnrolledTeacher();
  await countOutcomes(Array.from({ length: 6 }, () => signInWith(WRONG_CODE)));
  await expect(signInWith(recoveryCodes[0].toLowerCase())).resolves.toHaveProperty('accessToken');
});

test('a recovery code works once, also in parallel', async () => {
  const {
    signInWith,
    recoveryCodes: [code],
  } = await createEnrolledTeacher();
  expect(await countOutcomes([signInWith(code), signInWith(code)])).toEqual({
    ok: 1,
    second_factor_invalid: 1,
  });
});

test('new recovery codes replace the old ones', async () => {
  const { client, signInWith, getNextCode, recoveryCodes } = await createEnrolledTeacher();
  const renewed = await client.call(renewRecoveryCodes, {
    ...PASSWORD_PROOF,
    secondFactorCode: getNextCode(),
  });
  await expect(signInWith(recoveryCodes[0])).rejects.toThrow('second_factor_invalid');
  await expect(signInWith(renewed.recoveryCodes[0])).resolves.toHaveProperty('accessToken');
});

test('a password reset changes nothing without the code', async () => {
  const { user, client, getNextCode } = await createEnrolledTeacher();
  await server.anonymous.call(requestPasswordReset, { email: user.email, language: 'cs' });
  await server.runJobs();
  const input = {
    ...PHONE,
    code: extractCode(listMailsTo(server, user.email).at(-1)),
    password: randomUUID(),
  };

  await expect(server.anonymous.call(resetPassword, input)).rejects.toThrow(
    'second_factor_required',
  );
  await expect(client.call(getAccount)).resolves.toHaveProperty('email');
  const { grant } = await server.anonymous.call(resetPassword, {
    ...input,
    secondFactorCode: getNextCode(),
  });
  expect(grant.profiles).toHaveLength(1);
});

test('an invitation joins an account only with its code', async () => {
  const { user, getNextCode } = await createEnrolledTeacher();
  const otherSchool = await createTestSchool(server);
  await updateUser(server, otherSchool.parent, { email: user.email });
  const code = await deliverInvitation(server, otherSchool.admin, {
    ...otherSchool.parent,
    email: user.email,
  });
  const input = { ...PHONE, code, password: TEST_PASSWORD };

  await expect(server.anonymous.call(acceptInvitation, input)).rejects.toThrow(
    'second_factor_required',
  );
  const { grant } = await server.anonymous.call(acceptInvitation, {
    ...input,
    secondFactorCode: getNextCode(),
  });
  expect(grant.profiles).toHaveLength(2);
});

test('disabling the authenticator needs its code', async () => {
  const { client, signInWith, getNextCode } = await createEnrolledTeacher();
  const disableWith = (secondFactorCode) =>
    client.call(disableAuthenticator, { ...PASSWORD_PROOF, secondFactorCode });
  await expect(disableWith(WRONG_CODE)).rejects.toThrow('second_factor_invalid');
  await disableWith(getNextCode());
  await expect(signInWith()).resolves.toHaveProperty('accessToken');
});

test("the stored secret is unreadable without the server's key", async () => {
  const { user, secret, getNextCode } = await createEnrolledTeacher();
  const account = await ensureTestAccount(server.services, user);
  const row = (await findAuthenticator(server.db, account.id))!;
  expect(row.encryptedSecret).not.toContain(secret);
  await expect(
    findTimeStep(row, getNextCode(), randomUUID(), server.services.clock()),
  ).rejects.toThrow('authenticator_unreadable');
});

test('a secret from before a change of SECRET_KEY leaves only the recovery codes', async () => {
  const { user, signInWith, getNextCode, recoveryCodes } = await createEnrolledTeacher();
  const { id: accountId } = await ensureTestAccount(server.services, user);
  const formerKey = randomUUID();
  const { encryptedSecret } = await generateTotp({ accountId, label: '', issuer: '' }, formerKey);
  await server.db
    .updateTable('authenticator')
    .set({ encryptedSecret })
    .where('accountId', '=', accountId)
    .execute();

  await expect(signInWith()).rejects.toThrow('second_factor_required');
  await expect(signInWith(getNextCode())).rejects.toThrow('authenticator_unreadable');
  await expect(signInWith(recoveryCodes[0])).resolves.toHaveProperty('accessToken');
});

test("the operator's reset ends the sessions and lets the password sign in", async () => {
  const { user, client, signInWith } = await createEnrolledTeacher();
  await resetAuthenticator(server.services, user.email);
  await expect(client.call(getAccount)).rejects.toThrow('unauthenticated');
  await expect(signInWith()).resolves.toHaveProperty('accessToken');
});

test("the operator's reset is mailed to the owner", async () => {
  const { user } = await createEnrolledTeacher();
  await resetAuthenticator(server.services, user.email);
  await server.runJobs();
  expect(listMailsTo(server, user.email).at(-1).subject).toBe('Dvoufázové ověření bylo vypnuto');
});
