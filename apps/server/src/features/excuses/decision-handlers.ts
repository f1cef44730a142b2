import {
  approveExcuse,
  createExcuseError,
  rejectExcuse,
  revokeExcuseApproval,
  withdrawExcuse,
} from '@sis/contract/excuses';
import type { Selectable } from 'kysely';
import { isAnyOf } from '../../db/expressions.ts';
import type { Tables } from '../../db/tables.ts';
import { type ActorContext, defineHandler } from '../../http/handler.ts';
import {
  createNotifications,
  markNotificationsRead,
} from '../notifications/create-notifications.ts';
import { enqueueAbsenceCheck } from '../../system/excuses/absence-checks.ts';
import {
  insertExcusedRanges,
  lockOpenSemesters,
  publishExcuseChange,
  publishExcusedRangeChange,
} from './excused-ranges.ts';

type StoredExcuse = Selectable<Tables['excuse']>;

/** Of two concurrent decisions, the second waits for this lock and then finds another state. */
async function lockExcuse(
  { db }: ActorContext,
  excuseId: string,
  expectedState: StoredExcuse['state'],
): Promise<StoredExcuse> {
  const excuse = await db
    .selectFrom('excuse')
    .selectAll()
    .where('id', '=', excuseId)
    .forUpdate()
    .executeTakeFirstOrThrow();
  if (excuse.state !== expectedState) {
    throw createExcuseError('excuse_state_changed');
  }
  return excuse;
}

async function saveDecision(
  context: ActorContext,
  { id: excuseId, studentId, submittedBy, isPaper }: StoredExcuse,
  decision: 'approved' | 'rejected',
  reason: string | null,
): Promise<void> {
  const { db, actor, now } = context;
  await db
    .updateTable('excuse')
    .set({ state: decision, rejectReason: reason, decidedBy: actor.userId, decidedAt: now })
    .where('id', '=', excuseId)
    .returning('id')
    .executeTakeFirstOrThrow();
  await markNotificationsRead(context, { excuseId });
  await createNotifications(
    context,
    { userIds: [submittedBy], familiesOf: isPaper ? [studentId] : [] },
    { kind: 'excuseDecided', excuseId, studentId, decision, reason },
  );
}

export const approveExcuseHandler = defineHandler(approveExcuse, async ({ excuseId }, context) => {
  const excuse = await lockExcuse(context, excuseId, 'pending');
  await insertExcusedRanges(context, [excuse], await lockOpenSemesters(context, excuse));
  await saveDecision(context, excuse, 'approved', null);
  await publishExcusedRangeChange(context, [excuse.studentId]);
  return {};
});

export const rejectExcuseHandler = defineHandler(rejectExcuse, async (input, context) => {
  const excuse = await lockExcuse(context, input.excuseId, 'pending');
  await saveDecision(context, excuse, 'rejected', input.reason);
  await publishExcuseChange(context, [excuse.studentId]);
  return {};
});

export const revokeExcuseApprovalHandler = defineHandler(
  revokeExcuseApproval,
  async ({ excuseId, reason }, context) => {
    const excuse = await lockExcuse(context, excuseId, 'approved');
    const semesterIds = (await lockOpenSemesters(context, excuse)).map(({ id }) => id);
    await context.db
      .deleteFrom('excusedRange')
      .where('excuseId', '=', excuseId)
      .where(isAnyOf('semesterId', semesterIds))
      .execute();
    await saveDecision(context, excuse, 'rejected', reason);
    for (const semesterId of semesterIds) {
      await enqueueAbsenceCheck(context, semesterId, [excuse.studentId]);
    }
    await publishExcusedRangeChange(context, [excuse.studentId]);
    return {};
  },
);

export const withdrawExcuseHandler = defineHandler(
  withdrawExcuse,
  async ({ excuseId }, context) => {
    await lockExcuse(context, excuseId, 'pending');
    const { studentId } = await context.db
      .updateTable('excuse')
      .set({ state: 'withdrawn' })
      .where('id', '=', excuseId)
      .returning('studentId')
      .executeTakeFirstOrThrow();
    await publishExcuseChange(context, [studentId]);
    return {};
  },
);
