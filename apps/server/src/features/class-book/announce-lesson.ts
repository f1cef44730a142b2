import type { LessonSave } from '@sis/contract/class-book';
import type { ActorContext } from '../../http/handler.ts';
import { publishRefetchHint } from '../../live/refetch-hints.ts';
import { enqueueAbsenceCheck } from '../../system/excuses/absence-checks.ts';
import { listAbsencesOn } from '../../system/notifications/absences.ts';
import {
  createNotificationsInBulk,
  withdrawNotifications,
} from '../notifications/create-notifications.ts';
import type { LoadedLesson } from './load-lesson.ts';

/** Notifies a family of the day's first unexcused absence, and withdraws that if none is left. */
async function updateAbsenceNotifications(
  context: ActorContext,
  { date, marks, defaultAbsentIds }: LessonSave,
): Promise<void> {
  const studentIds = [...marks.map(({ studentId }) => studentId), ...defaultAbsentIds];
  if (studentIds.length === 0) {
    return;
  }
  const absences = await listAbsencesOn(context, studentIds, date);
  const getDedupeKey = (studentId: string): string => `absence:${studentId}:${date}`;

  await createNotificationsInBulk(
    context,
    absences
      .filter(({ isExcused }) => !isExcused)
      .map(({ studentId }) => ({
        audience: { familiesOf: [studentId] },
        content: { kind: 'absence', studentId, date },
        dedupeKey: getDedupeKey(studentId),
      })),
  );
  const presentIds = studentIds.filter((id) => !absences.some(({ studentId }) => studentId === id));
  await withdrawNotifications(context, presentIds.map(getDedupeKey));
}

export async function announceLessonSave(
  context: ActorContext,
  { lesson, roster }: LoadedLesson,
  save: LessonSave,
): Promise<void> {
  const studentIds = roster.map(({ id }) => id);
  const defaultAbsentIds = save.defaultAbsentIds.filter((id) => studentIds.includes(id));
  await updateAbsenceNotifications(context, { ...save, defaultAbsentIds });
  const markedAbsentIds = save.marks
    .filter(({ status }) => status === 'absent')
    .map(({ studentId }) => studentId);
  await enqueueAbsenceCheck(context, lesson.semesterId, [...markedAbsentIds, ...defaultAbsentIds]);
  await publishRefetchHint(context, ['attendance'], {
    userIds: lesson.teachers.map(({ id }) => id),
    familiesOf: studentIds,
    classTeachersOf: studentIds,
    teachersOf: [lesson.courseId],
    roles: ['admin'],
  });
}
