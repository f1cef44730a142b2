import {
  createPeopleError,
  detachAccount,
  removePerson,
  restorePerson,
  setStaffRole,
} from '@sis/contract/people';
import { STAFF_ROLES } from '@sis/contract/route';
import { addDays } from '@sis/rules/dates';
import { endRowsBefore, isRowValidSince } from '../../db/dated-rows.ts';
import { isAnyOf } from '../../db/expressions.ts';
import { lockSchool } from '../../db/lock-school.ts';
import { type ActorContext, defineHandler } from '../../http/handler.ts';
import { publishRefetchHint } from '../../live/refetch-hints.ts';
import { detachUserAccount } from '../../system/people/user-accounts.ts';
import { inviteUsers } from '../accounts/invite-users.ts';
import {
  assertEmailAvailable,
  assertOtherAdminRemains,
  lockUser,
  type PeopleContext,
} from './guards.ts';
import { listHomeroomClasses } from './get-person.ts';
import { listPendingInvitations } from './invitation-state.ts';

export const setStaffRoleHandler = defineHandler(
  setStaffRole,
  async ({ userId, role }, context) => {
    const { db } = context;
    const user = await lockUser(db, userId, STAFF_ROLES);
    if (user.role === role) {
      return {};
    }
    await assertOtherAdminRemains(db, user);
    const [invitation] = await listPendingInvitations(db, userId);
    await db.updateTable('user').set({ role }).where('id', '=', userId).execute();
    // An invitation names its role, so the update has revoked it.
    if (invitation) {
      await inviteUsers(context, [userId]);
    }
    await publishRefetchHint(context, ['people', 'account'], {
      userIds: [userId],
      roles: ['admin'],
    });
    return {};
  },
);

async function assertNotEnrolled({ db, actor }: PeopleContext, userId: string): Promise<void> {
  const enrollment = await db
    .selectFrom('enrollment')
    .select('id')
    .where('studentId', '=', userId)
    .where(isRowValidSince('enrollment', addDays(actor.today, 1)))
    .executeTakeFirst();
  if (enrollment) {
    throw createPeopleError('student_still_enrolled');
  }
}

async function endTeaching(context: PeopleContext, userId: string): Promise<void> {
  const { db, actor } = context;
  const homeroomClasses = await listHomeroomClasses(context, userId);
  await db
    .updateTable('class')
    .set({ classTeacherId: null })
    .where(
      isAnyOf(
        'id',
        homeroomClasses.map(({ id }) => id),
      ),
    )
    .execute();
  await endRowsBefore(db, 'courseTeacher', actor.today, [isAnyOf('teacherId', [userId])]);
}

/** Ends the sign-in, parent links and teaching of `userId`. Their records stay. */
export async function removeUser(context: ActorContext, userId: string): Promise<void> {
  const { db, actor } = context;
  const user = await lockUser(db, userId);
  await assertOtherAdminRemains(db, user);
  await assertNotEnrolled(context, userId);

  const links = await db
    .selectFrom('parentLink')
    .select(['id', 'parentId'])
    .where((eb) => eb.or({ parentId: userId, studentId: userId }))
    .execute();
  await endRowsBefore(db, 'parentLink', actor.today, [
    isAnyOf(
      'id',
      links.map(({ id }) => id),
    ),
  ]);
  await endTeaching(context, userId);
  await db.updateTable('user').set({ status: 'removed' }).where('id', '=', userId).execute();
  if (user.authId) {
    await detachUserAccount(db, userId, user.authId);
  }
  await publishRefetchHint(context, removePerson.topics, {
    userIds: links.map(({ parentId }) => parentId),
    roles: STAFF_ROLES,
  });
}

export const removePersonHandler = defineHandler(removePerson, async ({ userId }, context) => {
  await removeUser(context, userId);
  return {};
});

export const restorePersonHandler = defineHandler(restorePerson, async ({ userId }, context) => {
  const { db } = context;
  await lockSchool(db);
  const user = await db
    .selectFrom('user')
    .selectAll()
    .where('id', '=', userId)
    .where('status', '=', 'removed')
    .executeTakeFirstOrThrow();
  await assertEmailAvailable(context, user);
  if (user.authId) {
    await detachUserAccount(db, userId, user.authId);
  }
  await db.updateTable('user').set({ status: 'invited' }).where('id', '=', userId).execute();
  await publishRefetchHint(context, restorePerson.topics, { roles: STAFF_ROLES });
  return {};
});

export const detachAccountHandler = defineHandler(detachAccount, async ({ userId }, context) => {
  const { db } = context;
  const user = await lockUser(db, userId);
  if (user.authId === null) {
    return {};
  }
  await assertOtherAdminRemains(db, user);
  await detachUserAccount(db, userId, user.authId);
  await db
    .updateTable('user')
    .set({ status: 'invited' })
    .where('id', '=', userId)
    .where('status', '=', 'active')
    .execute();
  await inviteUsers(context, [userId]);
  await publishRefetchHint(context, detachAccount.topics, { roles: ['admin'] });
  return {};
});
