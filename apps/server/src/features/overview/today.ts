import { getTodayOverview } from '@sis/contract/overview';
import { isRowValidOn } from '../../db/expressions.ts';
import { defineHandler } from '../../http/handler.ts';
import { listPendingInvitations } from '../people/invitation-state.ts';

export const getTodayOverviewHandler = defineHandler(
  getTodayOverview,
  async (_input, { db, actor, now }) => {
    const [students, excuses, invitations] = await Promise.all([
      db
        .selectFrom('enrollment')
        .select((eb) =>
          eb
            .selectFrom('resolvedAttendance as attendance')
            .select('attendance.status')
            .whereRef('attendance.studentId', '=', 'enrollment.studentId')
            .where('attendance.date', '=', actor.today)
            .orderBy('attendance.periodNumber', 'desc')
            .limit(1)
            .as('latestStatus'),
        )
        .where(isRowValidOn('enrollment', actor.today))
        .execute(),
      db
        .selectFrom('excuse')
        .select(({ fn }) => fn.countAll<number>().as('count'))
        .where('state', '=', 'pending')
        .executeTakeFirstOrThrow(),
      listPendingInvitations(db),
    ]);
    const hasMarks = students.some(({ latestStatus }) => latestStatus !== null);
    const presentStudents = students.filter(({ latestStatus }) => latestStatus !== 'absent');
    const failedInvitations = invitations.filter(
      ({ expiresAt, sentAt, mailFailedAt }) => expiresAt <= now || (mailFailedAt && !sentAt),
    );
    return {
      studentCount: students.length,
      presentCount: hasMarks ? presentStudents.length : null,
      pendingExcuseCount: excuses.count,
      pendingInvitationCount: invitations.length,
      failedInvitationCount: failedInvitations.length,
    };
  },
);
