import type { LessonSave } from '@sis/contract/class-book';
import { createError } from '@sis/contract/errors';
import type { ActorContext } from '../../http/handler.ts';
import { recordSupersededEdits } from '../../system/class-book/superseded-edits.ts';
import { isLaterEdit } from './edit-order.ts';
import type { LoadedLesson } from './load-lesson.ts';

/** Creates the lesson's row. Returns false if it exists already. */
export async function insertLessonRecord(
  { db, actor, madeAt }: ActorContext,
  { lesson, proposedNumber }: LoadedLesson,
  { topic, number }: LessonSave,
): Promise<boolean> {
  const inserted = await db
    .insertInto('lesson')
    .values({
      schoolId: actor.schoolId,
      entryId: lesson.entryId,
      date: lesson.date,
      courseId: lesson.courseId,
      periodId: lesson.period.id,
      semesterId: lesson.semesterId,
      topic: topic ?? '',
      topicEditedAt: topic === undefined ? null : madeAt,
      number: number === undefined ? proposedNumber : number,
      numberEditedAt: number === undefined ? null : madeAt,
      updatedBy: actor.userId,
      updatedAt: madeAt,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('entryId')
    .executeTakeFirst();
  return inserted !== undefined;
}

/**
 * Locks the lesson's row, which serializes concurrent saves of the lesson, and applies the topic and
 * the number unless a later edit has set them.
 */
export async function updateLessonRecord(
  context: ActorContext,
  { lesson }: LoadedLesson,
  { entryId, date, topic, number }: LessonSave,
): Promise<void> {
  const { db, actor, madeAt } = context;
  const stored = await db
    .selectFrom('lesson')
    .select(['topicEditedAt', 'numberEditedAt', 'updatedBy'])
    .where('entryId', '=', entryId)
    .where('date', '=', date)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createError('forbidden'));

  const isOwnPredecessor = stored.updatedBy === actor.userId;
  const isTopicKept =
    topic !== undefined &&
    isLaterEdit(madeAt, { editedAt: stored.topicEditedAt, isOwnPredecessor });
  const isNumberKept =
    number !== undefined &&
    isLaterEdit(madeAt, { editedAt: stored.numberEditedAt, isOwnPredecessor });

  if (isTopicKept || isNumberKept) {
    await db
      .updateTable('lesson')
      .set({
        ...(isTopicKept && { topic, topicEditedAt: madeAt }),
        ...(isNumberKept && { number, numberEditedAt: madeAt }),
        updatedBy: actor.userId,
        updatedAt: madeAt,
      })
      .where('entryId', '=', entryId)
      .where('date', '=', date)
      .returning('entryId')
      .executeTakeFirstOrThrow();
  }
  if (topic !== undefined && !isTopicKept) {
    await recordSupersededEdits(context, lesson, [
      { tableName: 'lesson', studentId: null, values: { topic } },
    ]);
  }
}
