import { refreshSession, signIn, signOut } from '@sis/contract/accounts';
import { MINUTE_MS } from '@sis/rules/durations';
import { decodeJwt } from 'jose';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { ensureTestAccount, TEST_PASSWORD } from '../../../test/test-accounts.ts';
import { createTestSchool } from '../../../test/test-school.ts';
import { createTestServer, TEST_NOW } from '../../../test/test-server.ts';
import {
  advanceClock,
  readProfile,
  signInOnPhone,
  updateUser,
} from '../../../test/test-sign-in.ts';
import { deleteExpiredCredentials } from '../../system/accounts/accounts.ts';

const server = await createTestServer();
const school = await createTestSchool(server);
afterAll(() => server.close());

let teacher, account;
beforeEach(async () => {
  server.setTime(TEST_NOW);
  teacher = await school.createUser('teacher', 'Iva', 'Malá');
  account = await ensureTestAccount(server.services, teacher);
});

const signInTeacher = (overrides = {}) => signInOnPhone(server, teacher.email, overrides);
const refreshGrant = ({ refreshToken }) => server.anonymous.call(refreshSession, { refreshToken });

describe('sign-in', () => {
  test('the right password opens the profile', async () => {
    expect((await readProfile(server, await signInTeacher())).user.id).toBe(teacher.id);
  });

  test('the access token is a JWT for the account that lasts 10 minutes', async () => {
    const { sub, exp } = decodeJwt((await signInTeacher()).accessToken);

    expect(sub).toBe(account.id);
    expect(exp * 1000).toBe(Date.parse(TEST_NOW) + 10 * MINUTE_MS);
  });

  test('letter case and spaces around the address do not matter', async () => {
    const grant = await signInTeacher({ email: ` ${teacher.email.toUpperCase()} ` });

    expect(grant.profiles).toMatchObject([{ id: teacher.id }]);
  });

  test.each([{ password: 'wrong' }, { email: 'nobody@example.org' }])(
    '%o is refused',
    async (overrides) => {
      await expect(signInTeacher(overrides)).rejects.toThrow('400: {"code":"invalid_credentials"}');
    },
  );

  test('only the right password reveals that an account has no active profile', async () => {
    await updateUser(server, teacher, { status: 'removed' });

    await expect(signInTeacher()).rejects.toThrow('no_active_profile');
    await expect(signInTeacher({ password: 'wrong' })).rejects.toThrow('invalid_credentials');
  });
});

describe('refresh', () => {
  test('an expired access token is replaced', async () => {
    const grant = await signInTeacher();
    advanceClock(server, 11 * MINUTE_MS);

    await expect(readProfile(server, grant)).rejects.toThrow('unauthenticated');
    expect((await readProfile(server, await refreshGrant(grant))).user.id).toBe(teacher.id);
  });

  test('the refresh token rotates', async () => {
    const grant = await signInTeacher();

    expect((await refreshGrant(grant)).refreshToken).not.toBe(grant.refreshToken);
  });

  test('after a lost reply the previous token gets the same successor', async () => {
    const grant = await signInTeacher();
    const lostGrant = await refreshGrant(grant);

    expect((await refreshGrant(grant)).refreshToken).toBe(lostGrant.refreshToken);
  });

  test('two tabs that refresh at once get the same successor', async () => {
    const grant = await signInTeacher();

    const [first, second] = await Promise.all([refreshGrant(grant), refreshGrant(grant)]);

    expect(first.refreshToken).toBe(second.refreshToken);
  });

  test('reuse of a token whose successor was used revokes the session', async () => {
    const copiedGrant = await signInTeacher();
    const latestGrant = await refreshGrant(await refreshGrant(copiedGrant));

    await expect(refreshGrant(copiedGrant)).rejects.toThrow('unauthenticated');

    await expect(refreshGrant(latestGrant)).rejects.toThrow('unauthenticated');
    await expect(readProfile(server, latestGrant)).rejects.toThrow('unauthenticated');
  });

  test('an altered token is refused and does not end the session', async () => {
    const grant = await signInTeacher();
    const refreshToken = grant.refreshToken.replace('.0.', '.1.');

    await expect(refreshGrant({ refreshToken })).rejects.toThrow('unauthenticated');
    expect((await refreshGrant(grant)).profiles).toHaveLength(1);
  });
});

describe('end of a session', () => {
  test('sign-out ends access at once, on that device only', async () => {
    const [grant, otherGrant] = [await signInTeacher(), await signInTeacher()];

    await server.anonymous.call(signOut, { refreshToken: grant.refreshToken });

    await expect(readProfile(server, grant)).rejects.toThrow('unauthenticated');
    await expect(refreshGrant(grant)).rejects.toThrow('unauthenticated');
    expect((await readProfile(server, otherGrant)).user.id).toBe(teacher.id);
  });

  test('the token of a removed user stops working at once', async () => {
    const grant = await signInTeacher();

    await updateUser(server, teacher, { status: 'removed' });

    await expect(readProfile(server, grant)).rejects.toThrow('profile_unavailable');
  });

  test('30 idle minutes end a session on a shared device only', async () => {
    const sharedGrant = await signInTeacher({ isOwnDevice: false });
    const ownGrant = await signInTeacher();

    advanceClock(server, 30 * MINUTE_MS);

    await expect(refreshGrant(sharedGrant)).rejects.toThrow('unauthenticated');
    expect((await refreshGrant(ownGrant)).profiles).toHaveLength(1);
  });

  test('a session on a shared device ends after 12 hours of use', async () => {
    let grant = await signInTeacher({ isOwnDevice: false });
    for (let minutes = 20; minutes < 12 * 60; minutes += 20) {
      advanceClock(server, 20 * MINUTE_MS);
      grant = await refreshGrant(grant);
    }

    advanceClock(server, 20 * MINUTE_MS);

    await expect(refreshGrant(grant)).rejects.toThrow('unauthenticated');
  });

  test('the clean-up deletes expired sessions only', async () => {
    await signInTeacher({ isOwnDevice: false });
    await signInTeacher();
    advanceClock(server, 30 * MINUTE_MS);

    await deleteExpiredCredentials(server.services.db, server.services.clock());

    const sessions = server.db
      .selectFrom('session')
      .select('isOwnDevice')
      .where('accountId', '=', account.id);
    expect(await sessions.execute()).toEqual([{ isOwnDevice: true }]);
  });
});

describe('browser', () => {
  async function signInWithCookie(isOwnDevice, headers = {}) {
    const input = {
      email: teacher.email,
      password: TEST_PASSWORD,
      tokenTransport: 'cookie',
      isOwnDevice,
    };
    const response = await server.anonymous.send(signIn, input, headers);
    return {
      grant: response.json(),
      cookie: response.cookies.find(({ name }) => name === 'refresh_token'),
    };
  }

  test('scripts cannot read the lasting tokens', async () => {
    const { grant, cookie } = await signInWithCookie(true);

    expect([grant.refreshToken, grant.deviceToken]).toEqual([null, undefined]);
    expect(cookie).toMatchObject({ httpOnly: true, sameSite: 'Strict' });
  });

  test("the cookie outlives the browser only on the user's own device", async () => {
    expect((await signInWithCookie(true)).cookie.maxAge).toBeGreaterThan(0);
    expect((await signInWithCookie(false)).cookie.maxAge).toBeUndefined();
  });

  test('a new sign-in ends the session whose cookie it overwrites', async () => {
    const { grant, cookie } = await signInWithCookie(true);

    await signInWithCookie(true, { cookie: `refresh_token=${cookie.value}` });

    await expect(readProfile(server, grant)).rejects.toThrow('unauthenticated');
  });
});
