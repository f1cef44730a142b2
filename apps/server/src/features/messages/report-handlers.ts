import { createMessageError } from '@sis/contract/messages';
import { listMessageReports, reportMessage, setReportState } from '@sis/contract/messages-reports';
import { defineHandler } from '../../http/handler.ts';
import { publishRefetchHint } from '../../live/refetch-hints.ts';
import { listReportReviewerIds } from '../../system/messages/report-reviewers.ts';
import { createNotifications } from '../notifications/create-notifications.ts';

const PAGE_SIZE = 30;

const reportMessageHandler = defineHandler(
  reportMessage,
  async ({ messageId, reason }, context) => {
    const { db, actor, now } = context;
    await db
      .selectFrom('message')
      .select('id')
      .where('id', '=', messageId)
      .where('senderId', '<>', actor.userId)
      .executeTakeFirstOrThrow();
    const userIds = await listReportReviewerIds(db, actor.schoolId, messageId);
    if (userIds.length === 0) {
      throw createMessageError('no_report_reviewer');
    }
    const newReport = await db
      .insertInto('messageReport')
      .values({
        schoolId: actor.schoolId,
        messageId,
        reportedBy: actor.userId,
        reason,
        reportedAt: now,
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (newReport) {
      await createNotifications(context, { userIds }, { kind: 'messageReported' });
      await publishRefetchHint(context, ['messages'], { userIds });
    }
    return {};
  },
);

const listReportsHandler = defineHandler(
  listMessageReports,
  async ({ state, offset = 0 }, { db }) => {
    const rows = await db
      .selectFrom('reportedMessage')
      .selectAll()
      .where('resolvedAt', state === 'open' ? 'is' : 'is not', null)
      .orderBy('reportedAt', 'desc')
      .orderBy('id')
      .offset(offset)
      .limit(PAGE_SIZE + 1)
      .execute();
    return {
      reports: rows.slice(0, PAGE_SIZE).map((row) => ({
        ...row,
        sentAt: row.sentAt.toISOString(),
        reportedAt: row.reportedAt.toISOString(),
        resolvedAt: row.resolvedAt?.toISOString() ?? null,
      })),
      hasMore: rows.length > PAGE_SIZE,
    };
  },
);

const setReportStateHandler = defineHandler(
  setReportState,
  async ({ reportId, state }, context) => {
    await context.db
      .updateTable('messageReport')
      .set({ resolvedAt: state === 'resolved' ? context.now : null })
      .where('id', '=', reportId)
      .returning('id')
      .executeTakeFirstOrThrow();
    await publishRefetchHint(context, ['messages'], { roles: ['admin'] });
    return {};
  },
);

export const reportHandlers = [reportMessageHandler, listReportsHandler, setReportStateHandler];
