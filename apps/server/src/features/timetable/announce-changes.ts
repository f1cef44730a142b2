import type { LessonKey, ResolvedLesson } from '@sis/contract/lessons';
import type { TimetableChangeType } from '@sis/contract/notifications';
import { STAFF_ROLES } from '@sis/contract/route';
import type { IsoDate } from '@sis/rules/dates';
import { isAnyOf } from '../../db/expressions.ts';
import type { ActorContext } from '../../http/handler.ts';
import { publishRefetchHint } from '../../live/refetch-hints.ts';
import { listCourseRoster } from '../directory/roster.ts';
import { createNotifications } from '../notifications/create-notifications.ts';

/** Refreshes the timetables that show `courseId`, and returns the ids of its students on `date`. */
export async function refreshTimetables(
  context: ActorContext,
  courseId: string,
  date: IsoDate,
): Promise<string[]> {
  const studentIds = (await listCourseRoster(context, courseId, date)).map(({ id }) => id);
  await publishRefetchHint(context, ['timetable'], { familiesOf: studentIds, roles: STAFF_ROLES });
  return studentIds;
}

export function getChangeType(lesson: ResolvedLesson): TimetableChangeType {
  if (lesson.isCancelled) {
    return 'cancelled';
  }
  if (lesson.hasSubstitute) {
    return 'substitute';
  }
  return lesson.hasRoomChange ? 'room' : 'restored';
}

/** Tells the families of a lesson and its old and new teachers. A past lesson notifies nobody. */
export async function announceLessonChange(
  context: ActorContext,
  change: TimetableChangeType,
  oldLesson: ResolvedLesson,
  newLesson: ResolvedLesson = oldLesson,
): Promise<void> {
  const { courseId, subjectName } = oldLesson;
  const familiesOf = await refreshTimetables(context, courseId, newLesson.date);
  const date = [oldLesson.date, newLesson.date].find(
    (candidate) => candidate >= context.actor.today,
  );
  if (date) {
    const teachers = [...oldLesson.regularTeachers, ...oldLesson.teachers, ...newLesson.teachers];
    await createNotifications(
      context,
      { familiesOf, userIds: teachers.map(({ id }) => id) },
      { kind: 'timetableChange', change, date, subjectName },
    );
  }
}

/** Notifies each person once a day for all the changes that start on one date. */
export async function announcePermanentChange(
  context: ActorContext,
  { entryId, date: fromDate }: LessonKey,
  newEntryId: string = entryId,
): Promise<void> {
  const { db, actor } = context;
  const date = fromDate > actor.today ? fromDate : actor.today;
  const { courseId } = await db
    .selectFrom('timetableEntry')
    .select('courseId')
    .where('id', '=', entryId)
    .executeTakeFirstOrThrow();
  const teachers = await db
    .selectFrom('entryTeacher')
    .select('teacherId')
    .where(isAnyOf('entryId', [entryId, newEntryId]))
    .execute();
  const familiesOf = await refreshTimetables(context, courseId, date);
  await createNotifications(
    context,
    { familiesOf, userIds: teachers.map(({ teacherId }) => teacherId) },
    { kind: 'timetableChange', change: 'permanent', date },
    { dedupeKey: `timetable:${date}:${actor.today}` },
  );
}
