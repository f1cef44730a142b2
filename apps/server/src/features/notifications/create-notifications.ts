import type { NotificationContent, NotificationSubject } from '@sis/contract/notifications';
import { sql } from 'kysely';
import type { Actor } from '../../access/actor.ts';
import type { Database } from '../../db/tables.ts';
import { publishRefetchHint } from '../../live/refetch-hints.ts';
import type { Audience } from '../../system/live/audience.ts';
import {
  insertNotifications,
  type NotificationContext,
  type NotificationRequest,
} from '../../system/notifications/insert-notifications.ts';

/**
 * Notifies every user of `audience` except the actor, in the transaction of
 * `context.db`. Messages of one conversation collapse into one row and ignore `dedupeKey`.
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
  const notifications = await insertNotifications(context, requests);
  if (notifications.length === 0) {
    return;
  }
  const userIds = [...new Set(notifications.map(({ userId }) => userId))];
  await publishRefetchHint(context, ['notifications'], { userIds });
}

/** Marks the actor's notifications about `subject`, such as `{ conversationId }`, as read. */
export async function markNotificationsRead(
  context: { db: Database; actor: Actor; now: Date },
  subject: NotificationSubject,
): Promise<void> {
  const { db, actor, now } = context;
  const { numUpdatedRows } = await db
    .updateTable('notification')
    .set({ readAt: now })
    .where('readAt', 'is', null)
    .where(sql<boolean>`content @> ${JSON.stringify(subject)}::jsonb`)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) {
    await publishRefetchHint(context, ['notifications'], { userIds: [actor.userId] });
  }
}
