import { randomUUID } from 'node:crypto';
import { previewPasswordReset, requestPasswordReset, resetPassword } from '@sis/contract/accounts';
import { HOUR_MS } from '@sis/rules/durations';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { ensureTestAccount } from '../../../test/test-accounts.ts';
import { extractCode, listMailsTo } from '../../../test/test-invitations.ts';
import { createTestSchool } from '../../../test/test-school.ts';
import { createTestServer } from '../../../test/test-server.ts';
import {
  advanceClock,
  countOutcomes,
  PHONE,
  readProfile,
  signInOnPhone,
  updateUser,
} from '../../../test/test-sign-in.ts';
import { createSession } from '../../system/accounts/sessions.ts';

const NEW_PASSWORD = randomUUID();
const server = await createTestServer();
const school = await createTestSchool(server);
afterAll(() => server.close());

let parent, account, code;
beforeEach(async () => {
  parent = await school.createUser('parent', 'Iva', 'Malá');
  account = await ensureTestAccount(server.services, parent);
  code = await deliverResetCode();
});

const requestReset = (email) =>
  server.anonymous.call(requestPasswordReset, { email, language: 'cs' });
const redeemCode = (text, password: string = NEW_PASSWORD) =>
  server.anonymous.call(resetPassword, { ...PHONE, code: text, password });
const signInWithNewPassword = () => signInOnPhone(server, parent.email, { password: NEW_PASSWORD });

async function deliverResetCode() {
  await requestReset(parent.email);
  await server.runJobs();
  return extractCode(listMailsTo(server, parent.email).at(-1));
}

test('a reset replaces the password', async () => {
  await redeemCode(code);

  await expect(signInOnPhone(server, parent.email)).rejects.toThrow('invalid_credentials');
  expect((await signInWithNewPassword()).profiles).toMatchObject([{ id: parent.id }]);
});

test('a reset ends every earlier session and starts a new one', async () => {
  const earlierGrant = await signInOnPhone(server, parent.email);

  const { grant } = await redeemCode(code);

  await expect(readProfile(server, earlierGrant)).rejects.toThrow('unauthenticated');
  expect((await readProfile(server, grant)).user.id).toBe(parent.id);
});

test('a password verified before a reset starts no session after it', async () => {
  await redeemCode(code);

  const session = createSession(server.services.db, account, true, server.services.clock());

  await expect(session).rejects.toThrow('invalid_credentials');
});

test('a reset lifts the delay of wrong guesses', async () => {
  await countOutcomes(Array.from({ length: 5 }, signInWithNewPassword));

  await redeemCode(code);

  expect((await signInWithNewPassword()).profiles).toHaveLength(1);
});

test('an unknown address gets the same answer and no mail', async () => {
  expect(await requestReset('nobody@example.org')).toEqual(await requestReset(parent.email));

  await server.runJobs();
  expect(listMailsTo(server, 'nobody@example.org')).toEqual([]);
});

test('known and unknown addresses have the same limit of three requests', async () => {
  advanceClock(server, HOUR_MS);

  for (const email of [parent.email, 'nobody@example.org']) {
    const requests = Array.from({ length: 5 }, () => requestReset(email));
    expect(await countOutcomes(requests)).toEqual({ ok: 3, too_many_attempts: 2 });
  }
});

test('of concurrent uses of a code one succeeds', async () => {
  const resets = Array.from({ length: 3 }, () => redeemCode(code));

  expect(await countOutcomes(resets)).toEqual({ ok: 1, reset_code_invalid: 2 });
});

test("using one code invalidates the account's other codes", async () => {
  const laterCode = await deliverResetCode();

  await redeemCode(code);

  await expect(redeemCode(laterCode)).rejects.toThrow('reset_code_invalid');
});

test('a code expires after an hour', async () => {
  advanceClock(server, HOUR_MS - 1);
  expect(await server.anonymous.call(previewPasswordReset, { code })).toEqual({
    email: parent.email,
  });

  advanceClock(server, 1);
  await expect(redeemCode(code)).rejects.toThrow('reset_code_invalid');
});

test('a refused password leaves the code usable', async () => {
  await expect(redeemCode(code, '12345678')).rejects.toThrow('password_too_common');
  expect((await redeemCode(code)).grant.profiles).toHaveLength(1);
});

test('an account without an active profile gets its new password but no session', async () => {
  await updateUser(server, parent, { status: 'removed' });

  expect(await redeemCode(code)).toEqual({ grant: null });
  await expect(signInWithNewPassword()).rejects.toThrow('no_active_profile');
});
