import { isDeepStrictEqual } from 'node:util';
import { createError } from '@sis/contract/errors';
import { closeSemester } from '@sis/contract/report-cards';
import { createReportCardError } from '@sis/contract/report-cards-schemas';
import { ROLES } from '@sis/contract/route';
import { isEarlyClose } from '@sis/rules/results';
import { insertRows } from '../../db/expressions.ts';
import { type ActorContext, defineHandler } from '../../http/handler.ts';
import { publishRefetchHint } from '../../live/refetch-hints.ts';
import { createNotificationsInBulk } from '../notifications/create-notifications.ts';
import { buildDraftCards, listLatestCards } from './cards.ts';

/**
 * Freezes the report cards of a locked semester and returns the ids of their students. After a
 * reopening, only a card whose content has changed gets a new version.
 */
async function issueReportCards(
  context: Pick<ActorContext, 'db' | 'actor'>,
  semesterId: string,
): Promise<string[]> {
  const { db, actor } = context;
  const drafts = await buildDraftCards(context, { semesterId });
  const issuedCards = await listLatestCards(db, { semesterId });
  const issuedByStudent = new Map(issuedCards.map((card) => [card.studentId, card]));
  const rows = drafts
    .filter(
      ({ studentId, content }) =>
        !isDeepStrictEqual(content, issuedByStudent.get(studentId)?.content),
    )
    .map((draft) => ({
      ...draft,
      schoolId: actor.schoolId,
      semesterId,
      version: (issuedByStudent.get(draft.studentId)?.version ?? 0) + 1,
      issuedBy: actor.userId,
      issueDate: actor.today,
    }));
  await insertRows(db, 'reportCard', rows).execute();
  return rows.map(({ studentId }) => studentId);
}

export function notifyFamilies(
  context: ActorContext,
  semesterId: string,
  studentIds: string[],
): Promise<void> {
  return createNotificationsInBulk(
    context,
    studentIds.map((studentId) => ({
      audience: { familiesOf: [studentId] },
      content: { kind: 'reportCard', studentId, semesterId },
    })),
  );
}

export const closeSemesterHandler = defineHandler(closeSemester, async (input, context) => {
  const { db, actor } = context;
  const { semesterId, isEarlyCloseConfirmed } = input;
  // This lock waits for every uncommitted write to the semester and blocks later ones, so the
  // statements that follow it read the final register.
  const semester = await db
    .selectFrom('semester')
    .select(['state', 'startDate', 'endDate'])
    .where('id', '=', semesterId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  if (semester.state === 'closed') {
    throw createError('semester_closed');
  }
  if (actor.today < semester.startDate) {
    throw createReportCardError('semester_not_started');
  }
  if (isEarlyClose(actor.today, semester.endDate) && !isEarlyCloseConfirmed) {
    throw createReportCardError('early_close_unconfirmed');
  }

  await db.updateTable('semester').set({ state: 'closed' }).where('id', '=', semesterId).execute();
  const studentIds = await issueReportCards(context, semesterId);
  await notifyFamilies(context, semesterId, studentIds);
  await publishRefetchHint(context, closeSemester.topics, { roles: ROLES });
  return { issuedCount: studentIds.length };
});
