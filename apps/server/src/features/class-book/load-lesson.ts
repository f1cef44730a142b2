import type { Mark } from '@sis/contract/class-book';
import { createError } from '@sis/contract/errors';
import type { LessonKey, ResolvedLesson } from '@sis/contract/lessons';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Actor } from '../../access/actor.ts';
import { prepareQuery, takeFirstOrThrow } from '../../access/prepare-query.ts';
import { isAnyOf } from '../../db/expressions.ts';
import type { ActorContext } from '../../http/handler.ts';
import { type RosterStudent, selectRoster } from '../directory/roster.ts';
import { selectRevisionIds } from '../timetable/timetable-cache.ts';
import { type CourseKey, listCourseLessons } from './course-lessons.ts';

export interface LoadedLesson {
  lesson: ResolvedLesson;
  courseKey: CourseKey;
  /** False for a class teacher who may only correct the recorded marks of their class. */
  canRecord: boolean;
  /** The students whose marks the actor may see. */
  roster: RosterStudent[];
  record: { topic: string; number: number | null; marks: (Mark & { id: string })[] } | null;
}

const selectLessonRows = prepareQuery((db, { entryId, date }: LessonKey) => {
  const marks = db
    .selectFrom('attendance')
    .select(['studentId as id', 'status', 'lateMinutes'])
    .where((eb) => eb.and({ entryId, date }));
  const record = db
    .selectFrom('lesson')
    .select(['topic', 'number', jsonArrayFrom(marks).as('marks')])
    .where((eb) => eb.and({ entryId, date }));
  return db
    .selectFrom('timetableEntry as entry')
    .select((eb) => [
      'entry.courseId',
      eb
        .selectFrom('courseAudience as audience')
        .select('classId')
        .whereRef('audience.courseId', '=', 'entry.courseId')
        .limit(1)
        .as('classId'),
      selectRevisionIds(db).as('revisionIds'),
      jsonArrayFrom(selectRoster(db, eb.ref('entry.courseId'), date)).as('roster'),
      jsonObjectFrom(record).as('record'),
    ])
    .where('entry.id', '=', entryId);
});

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
  const rows = await selectLessonRows(db, { entryId, date });
  const { roster, record, ...courseKey } = takeFirstOrThrow(rows);
  const courseLessons = await listCourseLessons(context, courseKey, date, date);
  const lesson = courseLessons.find((other) => other.entryId === entryId);
  if (!lesson) {
    throw createError('not_found');
  }
  const canRecord = canRecordLesson(actor, lesson);
  if (!canRecord) {
    await assertLeadsAudience(context, lesson.courseId);
  }
  return {
    lesson,
    courseKey,
    canRecord,
    record,
    roster: roster.filter(({ classId }) => canRecord || actor.homeroomClassIds.includes(classId)),
  };
}
