import type { NotificationContent, NotificationSubject } from '@sis/contract/notifications';
import { type Expression, sql } from 'kysely';
import { enqueueJobs } from '../../jobs/enqueue-jobs.ts';
import { publishRefetchHint } from '../../live/refetch-hints.ts';
import type { Audience } from '../../system/live/audience.ts';
import { deleteNotificationsByKey } from '../../system/notifications/delete-notifications.ts';
import {
  insertNotifications,
  type NotificationContext,
  type NotificationRequest,
} from '../../system/notifications/insert-notifications.ts';
import type { ReaderContext } from '../../system/notifications/reader-context.ts';
import { sendPushJob } from './send-push-job.ts';

/**
 * Notifies every user of `audience` except the actor, in the transaction of
 * `context.db`. Events of one conversation or grade share one row and ignore `dedupeKey`.
 */
export function createNotifications(
  context: NotificationContext,
  audience: Audience,
  content: NotificationContent,
  { dedupeKey }: Pick<NotificationRequest, 'dedupeKey'> = {},
): Promise<void> {
  return createNotificationsInBulk(context, [{ audience, content, dedupeKey }]);
}

/** Like `createNotifications`, with a number of round trips that does not depend on `requests`. */
export async function createNotificationsInBulk(
  context: NotificationContext,
  requests: readonly NotificationRequest[],
): Promise<void> {
  const { userIds, pushes } = await insertNotifications(context, requests);
  if (userIds.length > 0) {
    await publishRefetchHint(context, ['notifications'], { userIds });
  }
  if (pushes.length > 0) {
    await enqueueJobs(context.db, sendPushJob, pushes);
  }
}

/** Deletes every user's notifications that were created with one of `dedupeKeys`. */
export async function withdrawNotifications(
  context: NotificationContext,
  dedupeKeys: readonly string[],
): Promise<void> {
  const userIds = dedupeKeys.length > 0 ? await deleteNotificationsByKey(context, dedupeKeys) : [];
  if (userIds.length > 0) {
    await publishRefetchHint(context, ['notifications'], { userIds });
  }
}

/** Marks those of the actor's notifications that satisfy `condition` as read. */
export async function markReadWhere(
  context: ReaderContext,
  condition: Expression<boolean>,
): Promise<void> {
  const { db, actor, now } = context;
  const { numUpdatedRows } = await db
    .updateTable('notification')
    .set({ readAt: now })
    .where('readAt', 'is', null)
    .where(condition)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) {
    await publishRefetchHint(context, ['notifications'], { userIds: [actor.userId] });
  }
}

/** Marks the actor's notifications about `subject`, such as `{ conversationId }`, as read. */
export function markNotificationsRead(
  context: ReaderContext,
  subject: NotificationSubject,
): Promise<void> {
  return markReadWhere(context, sql`content @> ${JSON.stringify(subject)}::jsonb`);
}
