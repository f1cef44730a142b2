import { isRowValidSince } from '../../../db/dated-rows.ts';
import { isAnyOf } from '../../../db/expressions.ts';
import type { ActorContext } from '../../../http/handler.ts';
import { createNotifications } from '../../notifications/create-notifications.ts';
import { listUnique } from './collections.ts';
import type { ImportPlan } from './plan/plan-import.ts';
import { getLatestDate } from './plan/start-date.ts';

/** Notifies the families and teachers of the lessons that `plan` adds or ends, once each. */
export async function notifyTimetableChange(
  context: Pick<ActorContext, 'db' | 'actor' | 'now'>,
  { entries, startDate }: ImportPlan,
): Promise<void> {
  const { db, actor } = context;
  const date = getLatestDate(startDate, actor.today);
  const changedEntries = [...entries.added, ...entries.ended];
  const students = await db
    .selectFrom('courseStudent')
    .select('studentId')
    .distinct()
    .where(isAnyOf('courseId', listUnique(changedEntries.map(({ courseId }) => courseId))))
    .where(isRowValidSince('courseStudent', date))
    .execute();
  await createNotifications(
    context,
    {
      familiesOf: students.map(({ studentId }) => studentId),
      userIds: listUnique(changedEntries.flatMap(({ teacherIds }) => teacherIds)),
    },
    { kind: 'timetableChange', change: 'permanent', date },
    // The timetable editor uses the same key, so a correction on the same day adds no notification.
    { dedupeKey: `timetable:${date}:${actor.today}` },
  );
}
