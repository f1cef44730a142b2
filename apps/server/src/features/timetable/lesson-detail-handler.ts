import type { LessonKey, ResolvedLesson } from '@sis/contract/lessons';
import { getLessonDetail, type LessonDetail } from '@sis/contract/timetable';
import type { Actor } from '../../access/actor.ts';
import type { Database } from '../../db/tables.ts';
import { defineHandler } from '../../http/handler.ts';
import { loadWeekContext } from '../../system/timetable/week-context.ts';
import { resolveLesson } from './resolve-lessons.ts';

type LinkedLesson = NonNullable<LessonDetail['movedTo']>;

function findMoveTarget(
  db: Database,
  { entryId, date }: LessonKey,
): Promise<LinkedLesson | undefined> {
  return db
    .selectFrom('timetableChange as change')
    .innerJoin('timetableEntry as entry', 'entry.id', 'change.movedToEntryId')
    .innerJoin('period', 'period.id', 'entry.periodId')
    .select(['entry.id as entryId', 'entry.validFrom as date', 'period.label as periodLabel'])
    .where('change.entryId', '=', entryId)
    .where('change.date', '=', date)
    .executeTakeFirst();
}

function findMoveSource(db: Database, entryId: string): Promise<LinkedLesson | undefined> {
  return db
    .selectFrom('timetableChange as change')
    .innerJoin('timetableEntry as entry', 'entry.id', 'change.entryId')
    .innerJoin('period', 'period.id', 'entry.periodId')
    .select(['change.entryId', 'change.date', 'period.label as periodLabel'])
    .where('change.movedToEntryId', '=', entryId)
    .executeTakeFirst();
}

/** Decides only whether the app offers the class book. The `lesson` policy enforces the rule. */
function canKeepClassBook(actor: Actor, lesson: ResolvedLesson): boolean {
  const isLessonTeacher = [...lesson.teachers, ...lesson.regularTeachers].some(
    ({ id }) => id === actor.userId,
  );
  return (
    !lesson.isCancelled &&
    (actor.role === 'admin' || isLessonTeacher || actor.courseIds.includes(lesson.courseId))
  );
}

export const getLessonDetailHandler = defineHandler(getLessonDetail, async (key, { db, actor }) => {
  const { entryId, date } = key;
  const [lesson, entry, { cycle }, record = null, movedTo = null, movedFrom = null] =
    await Promise.all([
      resolveLesson(db, key),
      db
        .selectFrom('timetableEntry')
        .selectAll()
        .where('id', '=', entryId)
        .executeTakeFirstOrThrow(),
      loadWeekContext(db, { schoolId: actor.schoolId, fromDate: date, toDate: date }),
      db
        .selectFrom('lesson')
        .select(['topic', 'number'])
        .where('entryId', '=', entryId)
        .where('date', '=', date)
        .executeTakeFirst(),
      findMoveTarget(db, key),
      findMoveSource(db, entryId),
    ]);
  return {
    lesson,
    entry,
    cycle,
    record,
    movedTo,
    movedFrom,
    canKeepClassBook: canKeepClassBook(actor, lesson),
  };
});
