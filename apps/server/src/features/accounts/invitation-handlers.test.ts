import { randomUUID } from 'node:crypto';
import { acceptInvitation, previewInvitation } from '@sis/contract/accounts';
import { DAY_MS } from '@sis/rules/durations';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { ensureTestAccount, TEST_PASSWORD } from '../../../test/test-accounts.ts';
import { createInviteContext, deliverInvitation } from '../../../test/test-invitations.ts';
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
import { revokeInvitations } from './invite-users.ts';
import { generateCode } from './one-time-code.ts';

const NEW_PASSWORD = randomUUID();
const server = await createTestServer();
const school = await createTestSchool(server);
const otherSchool = await createTestSchool(server);
afterAll(() => server.close());

let parent, code;
beforeEach(async () => {
  parent = await school.createUser('parent', 'Iva', 'Malá');
  code = await deliverInvitation(server, school.admin, parent);
});

const previewCode = (text) => server.anonymous.call(previewInvitation, { code: text });
const acceptCode = (text, password: string = NEW_PASSWORD) =>
  server.anonymous.call(acceptInvitation, { ...PHONE, code: text, password });

describe('a new account', () => {
  test('the preview shows the school and the role', async () => {
    expect(await previewCode(code)).toEqual({
      schoolName: 'ZŠ Lipová',
      role: 'parent',
      displayName: 'Iva Malá',
      email: parent.email,
      hasAccount: false,
    });
  });

  test('acceptance signs in as the invited user', async () => {
    const { grant } = await acceptCode(code);

    expect((await readProfile(server, grant)).user).toMatchObject({
      id: parent.id,
      role: 'parent',
    });
  });

  test('the chosen password signs in later', async () => {
    await acceptCode(code);

    const grant = await signInOnPhone(server, parent.email, { password: NEW_PASSWORD });
    expect(grant.profiles).toMatchObject([{ id: parent.id }]);
  });

  test.each([
    ['kqzvtmx', 'too_short:8'],
    ['password1', 'password_too_common'],
  ])('the refused password "%s" leaves the invitation usable', async (password, expectedError) => {
    await expect(acceptCode(code, password)).rejects.toThrow(expectedError);
    expect((await acceptCode(code)).profileId).toBe(parent.id);
  });

  test('two invitations of one address accepted at once keep the first password', async () => {
    const teacher = await school.createUser('teacher', 'Iva', 'Malá', { email: parent.email });
    const teacherCode = await deliverInvitation(server, school.admin, teacher);

    const outcomes = await countOutcomes([acceptCode(code), acceptCode(teacherCode, randomUUID())]);

    expect(outcomes).toMatchObject({ ok: 1 });
  });
});

describe('validity', () => {
  test('an unknown code is refused', async () => {
    await expect(acceptCode(generateCode())).rejects.toThrow('invitation_not_found');
  });

  test('a code works once', async () => {
    await acceptCode(code);

    await expect(acceptCode(code)).rejects.toThrow('invitation_used');
  });

  test('of concurrent acceptances one succeeds', async () => {
    const acceptances = Array.from({ length: 3 }, () => acceptCode(code));

    expect(await countOutcomes(acceptances)).toEqual({ ok: 1, invitation_used: 2 });
  });

  test('a code expires after 14 days', async () => {
    advanceClock(server, 14 * DAY_MS - 1);
    expect((await previewCode(code)).role).toBe('parent');

    advanceClock(server, 1);
    await expect(acceptCode(code)).rejects.toThrow('invitation_expired');
  });

  test('a new invitation replaces the pending one', async () => {
    const newCode = await deliverInvitation(server, school.admin, parent);

    await expect(acceptCode(code)).rejects.toThrow('invitation_revoked');
    expect((await acceptCode(newCode)).profileId).toBe(parent.id);
  });

  test.each([
    { email: 'other@example.org' },
    { email: null },
    { role: 'admin' },
    { status: 'removed' },
  ])('changing the user to %o revokes the invitation', async (values) => {
    await updateUser(server, parent, values);

    await expect(acceptCode(code)).rejects.toThrow('invitation_revoked');
  });

  test('a corrected name keeps the invitation', async () => {
    await updateUser(server, parent, { givenName: 'Ivana', email: parent.email });

    expect((await previewCode(code)).displayName).toBe('Ivana Malá');
  });

  test('only an admin of the same school revokes', async () => {
    for (const user of [school.classTeacher, otherSchool.admin]) {
      await revokeInvitations(await createInviteContext(server, user), [parent.id]);
    }
    expect((await previewCode(code)).role).toBe('parent');

    await revokeInvitations(await createInviteContext(server, school.admin), [parent.id]);
    await expect(previewCode(code)).rejects.toThrow('invitation_revoked');
  });
});

describe('an address that has an account', () => {
  async function createProfileElsewhere(role, email = parent.email) {
    const user = await otherSchool.createUser(role, 'Iva', 'Malá', { email });
    await ensureTestAccount(server.services, user);
    return user;
  }

  test("that account's password adds the profile", async () => {
    await createProfileElsewhere('teacher');

    const { grant } = await acceptCode(code, TEST_PASSWORD);

    expect(grant.profiles.map(({ role }) => role)).toEqual(['teacher', 'parent']);
  });

  test('another password is refused and replaces nothing', async () => {
    await createProfileElsewhere('teacher');

    await expect(acceptCode(code)).rejects.toThrow('wrong_account_password');
    expect((await signInOnPhone(server, parent.email)).profiles).toMatchObject([
      { role: 'teacher' },
    ]);
  });

  test('guesses share the throttle of sign-in', async () => {
    await createProfileElsewhere('teacher');

    const outcomes = await countOutcomes(Array.from({ length: 6 }, () => acceptCode(code)));

    expect(outcomes).toEqual({ wrong_account_password: 5, too_many_attempts: 1 });
    await expect(signInOnPhone(server, parent.email)).rejects.toThrow('too_many_attempts');
  });

  test("nobody joins a student's account", async () => {
    await createProfileElsewhere('student');

    await expect(acceptCode(code, TEST_PASSWORD)).rejects.toThrow('account_not_shareable');
  });

  test("a student joins nobody's account", async () => {
    await createProfileElsewhere('parent', school.eva.email);
    const studentCode = await deliverInvitation(server, school.admin, school.eva);

    await expect(acceptCode(studentCode, TEST_PASSWORD)).rejects.toThrow('account_not_shareable');
  });

  test('a student who has left one school keeps their account at the next', async () => {
    const formerProfile = await createProfileElsewhere('student', school.jan.email);
    await updateUser(server, formerProfile, { status: 'removed' });
    const studentCode = await deliverInvitation(server, school.admin, school.jan);

    const { grant } = await acceptCode(studentCode, TEST_PASSWORD);

    expect(grant.profiles).toMatchObject([{ id: school.jan.id }]);
  });
});
