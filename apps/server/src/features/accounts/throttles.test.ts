import { verify } from '@node-rs/argon2';
import { signIn } from '@sis/contract/accounts';
import { HOUR_MS, MINUTE_MS } from '@sis/rules/durations';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { ensureTestAccount, TEST_PASSWORD } from '../../../test/test-accounts.ts';
import { createTestSchool } from '../../../test/test-school.ts';
import { createTestServer } from '../../../test/test-server.ts';
import { advanceClock, countOutcomes, signInOnPhone } from '../../../test/test-sign-in.ts';
import { getIpThrottle } from './throttles.ts';

vi.mock('@node-rs/argon2', { spy: true });

const server = await createTestServer();
const school = await createTestSchool(server);
const { email } = await ensureTestAccount(server.services, school.mathTeacher);
const studentAccount = await ensureTestAccount(server.services, school.eva);
afterAll(() => server.close());
beforeEach(async () => {
  await server.db.deleteFrom('throttle').execute();
});

const SIGNED_IN = { profiles: [{ id: school.mathTeacher.id }] };

function guessInParallel(guessCount, overrides = {}) {
  const sendGuess = () => signInOnPhone(server, email, { password: 'wrong', ...overrides });
  return countOutcomes(Array.from({ length: guessCount }, sendGuess));
}

async function setIpFailureCount(attemptCount) {
  const context = { ...server.services, request: { ip: '127.0.0.1' } };
  const { key, windowMs } = getIpThrottle(context as never, 'passwordGuessesPerIp');
  const expiresAt = new Date(server.services.clock().getTime() + windowMs);
  await server.db.insertInto('throttle').values({ key, attemptCount, expiresAt }).execute();
}

test.each([
  ['a known', email],
  ['an unknown', 'nobody@example.org'],
])('of 20 parallel guesses at %s address, five are evaluated', async (_label, address) => {
  expect(await guessInParallel(20, { email: address })).toEqual({
    invalid_credentials: 5,
    too_many_attempts: 15,
  });
});

test('an unknown address costs a password verification with the same parameters', async () => {
  vi.mocked(verify).mockClear();

  await guessInParallel(1);
  await guessInParallel(1, { email: 'nobody@example.org' });

  const parameters = vi.mocked(verify).mock.calls.map(([hash]) => String(hash).split('$', 4));
  expect(parameters).toEqual([expect.arrayContaining(['argon2id']), parameters[0]]);
});

test('the right password waits for the delay too', async () => {
  await guessInParallel(5);

  await expect(signInOnPhone(server, email)).rejects.toThrow('too_many_attempts');
  advanceClock(server, MINUTE_MS / 2);
  expect(await signInOnPhone(server, email)).toMatchObject(SIGNED_IN);
});

test('the delay doubles up to five minutes', async () => {
  await guessInParallel(4);
  const delayMinutes: number[] = [];

  for (let round = 0; round < 7; round++) {
    await guessInParallel(1);
    const { body } = await signInOnPhone(server, email).catch((error) => error);
    delayMinutes.push(body.params.count);
    advanceClock(server, body.params.count * MINUTE_MS);
  }

  expect(delayMinutes).toEqual([1, 1, 2, 4, 5, 5, 5]);
});

test('a sign-in resets the count', async () => {
  await guessInParallel(4);
  await signInOnPhone(server, email);

  expect(await guessInParallel(5)).toEqual({ invalid_credentials: 5 });
});

test('an hour without guesses resets the count', async () => {
  await guessInParallel(5);
  advanceClock(server, HOUR_MS);

  expect(await guessInParallel(5)).toEqual({ invalid_credentials: 5 });
});

test("others' guesses do not lock out a known phone", async () => {
  const { deviceToken } = await signInOnPhone(server, email);
  await guessInParallel(5);

  expect(await signInOnPhone(server, email, { deviceToken })).toMatchObject(SIGNED_IN);
});

test("others' guesses do not lock out a known browser", async () => {
  const input = { email, password: TEST_PASSWORD, tokenTransport: 'cookie', isOwnDevice: false };
  const { cookies } = await server.anonymous.send(signIn, input);
  const cookie = `device_token=${cookies.find(({ name }) => name === 'device_token').value}`;
  await guessInParallel(5);

  expect(await server.anonymous.call(signIn, input, { cookie })).toMatchObject(SIGNED_IN);
});

test('a device stays known after someone else signs in on it', async () => {
  const teacherGrant = await signInOnPhone(server, email);
  const { deviceToken } = await signInOnPhone(server, studentAccount.email, {
    deviceToken: teacherGrant.deviceToken,
  });
  await guessInParallel(5);

  expect(await signInOnPhone(server, email, { deviceToken })).toMatchObject(SIGNED_IN);
});

test("a student's known device gets no extra guesses at a teacher's password", async () => {
  const { deviceToken } = await signInOnPhone(server, studentAccount.email);
  await guessInParallel(5);

  expect(await guessInParallel(1, { deviceToken })).toEqual({ too_many_attempts: 1 });
});

test('guesses on a known device are throttled too', async () => {
  const { deviceToken } = await signInOnPhone(server, email);

  expect(await guessInParallel(6, { deviceToken })).toEqual({
    invalid_credentials: 5,
    too_many_attempts: 1,
  });
});

test('successful sign-ins do not count towards the IP ceiling', async () => {
  await setIpFailureCount(999);
  await signInOnPhone(server, studentAccount.email);

  expect(await signInOnPhone(server, email)).toMatchObject(SIGNED_IN);
});

test('the IP ceiling stops unknown devices only', async () => {
  await setIpFailureCount(999);
  const { deviceToken } = await signInOnPhone(server, email);
  await guessInParallel(1, { email: 'nobody@example.org' });

  await expect(signInOnPhone(server, email)).rejects.toThrow('too_many_attempts');
  expect(await signInOnPhone(server, email, { deviceToken })).toMatchObject(SIGNED_IN);
});
