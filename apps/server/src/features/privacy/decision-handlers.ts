import {
  approveDeletion,
  createPrivacyError,
  listDeletionRequests,
  rejectDeletion,
} from '@sis/contract/privacy';
import { lockSchool } from '../../db/lock-school.ts';
import type { Database } from '../../db/tables.ts';
import { type ActorContext, defineHandler } from '../../http/handler.ts';
import { publishRefetchHint } from '../../live/refetch-hints.ts';
import { deleteUserMessages } from '../../system/messages/delete-user-messages.ts';
import { detachUserAccount } from '../../system/people/user-accounts.ts';
import {
  deleteProfileRows,
  listCorrespondentIds,
  lockProfile,
  setDeletionRequested,
} from '../../system/privacy/profile-data.ts';
import {
  createNotifications,
  withdrawNotifications,
} from '../notifications/create-notifications.ts';
import { removeUser } from '../people/access-handlers.ts';
import { assertOtherAdminRemains, type User } from '../people/guards.ts';
import { getNotificationKey, listRequests } from './deletion-requests.ts';

interface Decision {
  state: 'approved' | 'rejected';
  rejectReason?: string;
}

/** Unlike `lockUser`, this accepts a user who was removed after making the request. */
async function lockRequester(db: Database, requestId: string): Promise<User> {
  await lockSchool(db);
  const { requestedBy } = await db
    .selectFrom('deletionRequest')
    .select('requestedBy')
    .where('id', '=', requestId)
    .executeTakeFirstOrThrow();
  await lockProfile(db, requestedBy);
  return db.selectFrom('user').selectAll().where('id', '=', requestedBy).executeTakeFirstOrThrow();
}

async function saveDecision(
  context: ActorContext,
  requestId: string,
  decision: Decision,
): Promise<void> {
  await context.db
    .updateTable('deletionRequest')
    .set({ ...decision, decidedBy: context.actor.userId, decidedAt: context.now })
    .where('id', '=', requestId)
    .where('state', '=', 'pending')
    .returning('id')
    .executeTakeFirstOrThrow(() => createPrivacyError('deletion_not_pending'));
  await withdrawNotifications(context, [getNotificationKey(requestId)]);
}

export const listDeletionRequestsHandler = defineHandler(
  listDeletionRequests,
  async (_input, context) => ({
    requests: await listRequests(context),
  }),
);

export const approveDeletionHandler = defineHandler(
  approveDeletion,
  async ({ requestId }, context) => {
    const { db, actor } = context;
    const user = await lockRequester(db, requestId);
    await saveDecision(context, requestId, { state: 'approved' });
    await assertOtherAdminRemains(db, user);

    const correspondentIds = await listCorrespondentIds(db, actor.schoolId, user.id);
    await deleteUserMessages(db, actor.schoolId, user.id);
    await deleteProfileRows(db, actor.schoolId, user.id);
    if (user.authId) {
      await detachUserAccount(db, user.id, user.authId);
    }
    // Without an address, "invite everyone" does not reach the person again.
    const isRemoved = user.status === 'removed';
    await db
      .updateTable('user')
      .set({ email: null, language: null, status: isRemoved ? 'removed' : 'invited' })
      .where('id', '=', user.id)
      .execute();
    const [request] = await listRequests(context, requestId);
    if (!isRemoved && !request?.isStillAtSchool) {
      await removeUser(context, user.id);
    }
    await publishRefetchHint(context, ['people', 'messages', 'notifications'], {
      userIds: correspondentIds,
      roles: ['admin'],
    });
    return {};
  },
);

export const rejectDeletionHandler = defineHandler(
  rejectDeletion,
  async ({ requestId, reason }, context) => {
    const user = await lockRequester(context.db, requestId);
    await saveDecision(context, requestId, { state: 'rejected', rejectReason: reason });
    await setDeletionRequested(context.db, user.id, false);
    await createNotifications(
      context,
      { userIds: [user.id] },
      { kind: 'deletionRejected', reason },
    );
    await publishRefetchHint(context, ['people'], { userIds: [user.id], roles: ['admin'] });
    return {};
  },
);
