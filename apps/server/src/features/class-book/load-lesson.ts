import { createError } from '@sis/contract/errors';
import type { LessonKey, ResolvedLesson } from '@sis/contract/lessons';
import type { Actor } from '../../access/actor.ts';
import { isAnyOf } from '../../db/expressions.ts';
import type { ActorContext } from '../../http/handler.ts';
import { findNumberingStart } from '../../system/class-book/numbering-start.ts';
import { listCourseRoster, type RosterStudent } from '../directory/roster.ts';
import { resolveLessons } from '../timetable/resolve-lessons.ts';

export interface LoadedLesson {
  lesson: ResolvedLesson;
  /** False for a class teacher who may only correct the recorded marks of their class. */
  canRecord: boolean;
  proposedNumber: number;
  /** The students whose marks the actor may see. */
  roster: RosterStudent[];
}

function canRecordLesson(actor: Actor, lesson: ResolvedLesson): boolean {
  return (
    actor.role === 'admin' ||
    actor.courseIds.includes(lesson.courseId) ||
    [...lesson.teachers, ...lesson.regularTeachers].some(({ id }) => id === actor.userId)
  );
}

async function assertLeadsAudience({ db, actor }: ActorContext, courseId: string): Promise<void> {
  await db
    .selectFrom('courseAudience')
    .select('id')
    .where('courseId', '=', courseId)
    .where(isAnyOf('classId', actor.homeroomClassIds))
    .executeTakeFirstOrThrow();
}

/** Loads a lesson for its class book. One that the actor may not open answers like a missing one. */
export async function loadLesson(
  context: ActorContext,
  { entryId, date }: LessonKey,
): Promise<LoadedLesson> {
  const { db, actor } = context;
  const start = await findNumberingStart(context, { entryId, date });
  if (!start) {
    throw createError('not_found');
  }
  const { courseId } = start;
  const courseLessons = await resolveLessons(db, { courseId, fromDate: start.date, toDate: date });
  const lesson = courseLessons.find((other) => other.entryId === entryId && other.date === date);
  if (!lesson) {
    throw createError('not_found');
  }
  const canRecord = canRecordLesson(actor, lesson);
  if (!canRecord) {
    await assertLeadsAudience(context, courseId);
  }

  // Unrecorded lessons count too, so that recording them later repeats no number.
  const earlierLessons = courseLessons.filter(
    (other) =>
      !other.isCancelled &&
      (other.date > start.date || other.period.number >= start.periodNumber) &&
      (other.date < date || other.period.number < lesson.period.number),
  );
  const roster = await listCourseRoster(context, courseId, date);
  return {
    lesson,
    canRecord,
    proposedNumber: start.number + earlierLessons.length,
    roster: roster.filter(({ classId }) => canRecord || actor.homeroomClassIds.includes(classId)),
  };
}
