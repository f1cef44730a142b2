import {
  createSafetyError,
  getAuthenticatorPolicy,
  getPersonAccess,
  setAuthenticatorPolicy,
  setSuspension,
  signOutPerson,
} from '@sis/contract/accounts-safety';
import { defineHandler, type RouteHandler } from '../../../http/handler.ts';
import { publishRefetchHint } from '../../../live/refetch-hints.ts';
import { deleteAccountSessions } from '../../../system/accounts/account-changes.ts';
import { findAuthenticator } from '../../../system/accounts/authenticators.ts';
import {
  countEnrolledStaff,
  setSuspendedAt,
  signOutUnenrolledStaff,
} from '../../../system/accounts/school-access.ts';
import { assertOtherAdminRemains, lockUser } from '../../people/guards.ts';

const getPersonAccessHandler = defineHandler(getPersonAccess, async ({ userId }, { db }) => {
  const { authId, suspendedAt } = await db
    .selectFrom('user')
    .select(['authId', 'suspendedAt'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const authenticator = authId ? await findAuthenticator(db, authId) : undefined;
  return {
    suspendedAt: suspendedAt?.toISOString() ?? null,
    hasAuthenticator: authenticator?.isConfirmed ?? false,
  };
});

const signOutPersonHandler = defineHandler(signOutPerson, async ({ userId }, { db }) => {
  const { authId } = await lockUser(db, userId);
  if (authId) {
    await deleteAccountSessions(db, authId);
  }
  return {};
});

const setSuspensionHandler = defineHandler(setSuspension, async (input, context) => {
  const { db, now } = context;
  const user = await lockUser(db, input.userId);
  if (input.isSuspended) {
    await assertOtherAdminRemains(db, user);
    await setSuspendedAt(db, user, user.suspendedAt ?? now);
    if (user.authId) {
      await deleteAccountSessions(db, user.authId);
    }
  } else {
    await setSuspendedAt(db, user, null);
  }
  await publishRefetchHint(context, setSuspension.topics, { roles: ['admin'] });
  return {};
});

const getPolicyHandler = defineHandler(getAuthenticatorPolicy, async (_input, { db, actor }) => {
  const [school, counts] = await Promise.all([
    db.selectFrom('school').select('requiresStaffAuthenticator').executeTakeFirstOrThrow(),
    countEnrolledStaff(db, actor.schoolId),
  ]);
  return { isRequired: school.requiresStaffAuthenticator, ...counts };
});

const setPolicyHandler = defineHandler(setAuthenticatorPolicy, async ({ isRequired }, context) => {
  const { db, actor, session } = context;
  const ownAuthenticator = await findAuthenticator(db, session.accountId);
  if (isRequired && !ownAuthenticator?.isConfirmed) {
    throw createSafetyError('own_authenticator_missing');
  }
  await db.updateTable('school').set({ requiresStaffAuthenticator: isRequired }).execute();
  await signOutUnenrolledStaff(db, actor.schoolId);
  await publishRefetchHint(context, ['account'], { roles: ['admin', 'teacher'] });
  return {};
});

export const managementHandlers: RouteHandler[] = [
  getPersonAccessHandler,
  signOutPersonHandler,
  setSuspensionHandler,
  getPolicyHandler,
  setPolicyHandler,
];
