import { getPrivacy, requestDeletion, withdrawDeletion } from '@sis/contract/privacy';
import { defineHandler } from '../../http/handler.ts';
import { publishRefetchHint } from '../../live/refetch-hints.ts';
import { lockProfile, setDeletionRequested } from '../../system/privacy/profile-data.ts';
import {
  createNotifications,
  withdrawNotifications,
} from '../notifications/create-notifications.ts';
import { assertOtherAdminRemains } from '../people/guards.ts';
import { getNotificationKey, getSchoolDate } from './deletion-requests.ts';

export const getPrivacyHandler = defineHandler(
  getPrivacy,
  async (_input, { db, actor, config }) => {
    const request = await db
      .selectFrom('deletionRequest')
      .selectAll()
      .where('requestedBy', '=', actor.userId)
      .orderBy('decidedAt', (order) => order.desc().nullsFirst())
      .executeTakeFirst();
    // An approved request belongs to an earlier account of this profile.
    const isCurrent = request !== undefined && request.state !== 'approved';
    return {
      operatorName: config.operatorName || null,
      request: isCurrent
        ? { ...request, requestDate: getSchoolDate(actor, request.requestedAt) }
        : null,
    };
  },
);

export const requestDeletionHandler = defineHandler(requestDeletion, async (_input, context) => {
  const { db, actor, now } = context;
  await lockProfile(db, actor.userId);
  const user = await db
    .selectFrom('user')
    .selectAll()
    .where('id', '=', actor.userId)
    .where('authId', 'is not', null)
    .executeTakeFirstOrThrow();
  await assertOtherAdminRemains(db, user);
  const request = await db
    .insertInto('deletionRequest')
    .values({ schoolId: actor.schoolId, requestedBy: user.id, requestedAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (request) {
    await setDeletionRequested(db, user.id, true);
    await createNotifications(
      context,
      { roles: ['admin'] },
      { kind: 'deletionRequested' },
      { dedupeKey: getNotificationKey(request.id) },
    );
    await publishRefetchHint(context, ['people'], { userIds: [user.id], roles: ['admin'] });
  }
  return {};
});

export const withdrawDeletionHandler = defineHandler(withdrawDeletion, async (_input, context) => {
  const { db, actor } = context;
  await lockProfile(db, actor.userId);
  const requests = await db
    .deleteFrom('deletionRequest')
    .where('requestedBy', '=', actor.userId)
    .where('state', '=', 'pending')
    .returning('id')
    .execute();
  await setDeletionRequested(db, actor.userId, false);
  await withdrawNotifications(
    context,
    requests.map(({ id }) => getNotificationKey(id)),
  );
  await publishRefetchHint(context, ['people'], { userIds: [actor.userId], roles: ['admin'] });
  return {};
});
