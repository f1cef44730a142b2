import { createError } from '@sis/contract/errors';
import {
  getNotification,
  getNotificationSummary,
  listNotifications,
  NOTIFICATION_PAGE_SIZE,
  type NotificationContent,
  type NotificationItem,
  readNotifications,
} from '@sis/contract/notifications';
import { type Expression, sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { isAnyOf } from '../../db/expressions.ts';
import { type ActorContext, defineHandler } from '../../http/handler.ts';
import { markReadWhere } from './create-notifications.ts';

/** Returns up to one row more than a page. */
async function findNotifications(
  { db }: ActorContext,
  condition: Expression<boolean>,
): Promise<(NotificationItem & { sequenceNumber: number })[]> {
  const rows = await db
    .selectFrom('notification')
    .select(['id', 'sequenceNumber', 'content', 'eventCount', 'createdAt', 'readAt'])
    .select((eb) => [
      eb
        .selectFrom('userDirectory as author')
        .select('author.displayName')
        .whereRef('author.id', '=', 'notification.authorId')
        .as('authorName'),
      jsonObjectFrom(
        eb
          .selectFrom('userDirectory as student')
          .select(['student.id', 'student.givenName', 'student.displayName'])
          .whereRef('student.id', '=', 'notification.studentId'),
      ).as('student'),
      jsonObjectFrom(
        eb
          .selectFrom('grade')
          .innerJoin('assessment', 'assessment.id', 'grade.assessmentId')
          .innerJoin('subject', 'subject.id', 'grade.subjectId')
          .select(['grade.subjectId', 'grade.semesterId', 'grade.value', 'grade.points'])
          .select(['subject.name as subjectName', 'assessment.title', 'assessment.maxPoints'])
          .whereRef('grade.id', '=', 'notification.gradeId'),
      )
        .$castTo<NotificationItem['grade']>()
        .as('grade'),
    ])
    .$narrowType<{ content: NotificationContent }>()
    .where(condition)
    .orderBy('sequenceNumber', 'desc')
    .limit(NOTIFICATION_PAGE_SIZE + 1)
    .execute();
  return rows.map(({ createdAt, readAt, ...row }) => ({
    ...row,
    createdAt: createdAt.toISOString(),
    isRead: readAt !== null,
  }));
}

export const listNotificationsHandler = defineHandler(
  listNotifications,
  async ({ cursor = Number.MAX_SAFE_INTEGER }, context) => {
    const rows = await findNotifications(context, sql`sequence_number <= ${cursor}`);
    return {
      notifications: rows.slice(0, NOTIFICATION_PAGE_SIZE),
      nextCursor: rows[NOTIFICATION_PAGE_SIZE]?.sequenceNumber ?? null,
    };
  },
);

export const getNotificationHandler = defineHandler(
  getNotification,
  async ({ notificationId }, context) => {
    const [notification] = await findNotifications(context, sql`id = ${notificationId}`);
    if (!notification) {
      throw createError('not_found');
    }
    return notification;
  },
);

export const getNotificationSummaryHandler = defineHandler(
  getNotificationSummary,
  async (_input, { db, pushSender }) => {
    const { unreadCount } = await db
      .selectFrom('notification')
      .select((eb) => eb.fn.countAll<number>().as('unreadCount'))
      .where('readAt', 'is', null)
      .executeTakeFirstOrThrow();
    return { unreadCount, hasPushSender: pushSender !== undefined };
  },
);

export const readNotificationsHandler = defineHandler(
  readNotifications,
  async ({ notificationIds }, context) => {
    await markReadWhere(context, notificationIds ? isAnyOf('id', notificationIds) : sql`true`);
    return {};
  },
);
