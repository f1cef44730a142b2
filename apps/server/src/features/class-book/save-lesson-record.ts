import type { LessonSave } from '@sis/contract/class-book';
import { type Conflict, LESSON_FIELDS } from '@sis/contract/commands';
import { createError } from '@sis/contract/errors';
import { resolveEdit } from '@sis/rules/edits';
import type { Insertable } from 'kysely';
import { prepareQuery } from '../../access/prepare-query.ts';
import type { Tables } from '../../db/tables.ts';
import type { ActorContext } from '../../http/handler.ts';
import { recordSupersededEdits } from '../../system/superseded-edits.ts';
import { getDisplayNames } from '../directory/display-names.ts';
import { proposeLessonNumber } from './course-lessons.ts';
import type { LoadedLesson } from './load-lesson.ts';

const insertLesson = prepareQuery((db, lesson: Insertable<Tables['lesson']>) =>
  db
    .insertInto('lesson')
    .values(lesson)
    .onConflict((conflict) => conflict.doNothing())
    .returning('entryId'),
);

/** Creates the lesson's row. Returns false if it exists already. */
export async function insertLessonRecord(
  context: ActorContext,
  { lesson, courseKey }: LoadedLesson,
  { topic, number }: LessonSave,
): Promise<boolean> {
  const { db, actor, madeAt } = context;
  const [inserted] = await insertLesson(db, {
    schoolId: actor.schoolId,
    entryId: lesson.entryId,
    date: lesson.date,
    courseId: lesson.courseId,
    periodId: lesson.period.id,
    semesterId: lesson.semesterId,
    topic: topic ?? '',
    topicEditedAt: topic === undefined ? null : madeAt,
    number: number === undefined ? await proposeLessonNumber(context, courseKey, lesson) : number,
    numberEditedAt: number === undefined ? null : madeAt,
    updatedBy: actor.userId,
    updatedAt: madeAt,
  });
  return inserted !== undefined;
}

/**
 * Locks the lesson's row, which serializes concurrent saves of the lesson, and applies the topic and
 * the number unless a later edit has set them.
 */
export async function updateLessonRecord(
  context: ActorContext,
  { lesson: { entryId, date, courseId } }: LoadedLesson,
  save: LessonSave,
): Promise<Conflict[]> {
  const { db, actor, madeAt } = context;
  const stored = await db
    .selectFrom('lesson')
    .select(['topic', 'topicEditedAt', 'number', 'numberEditedAt', 'updatedBy'])
    .where('entryId', '=', entryId)
    .where('date', '=', date)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createError('forbidden'));
  const seen = { topic: save.seenTopic ?? stored.topic, number: stored.number };

  const conflicts: Conflict[] = [];
  for (const field of LESSON_FIELDS.filter((name) => save[name] !== undefined)) {
    const edited = { [field]: save[field] };
    const { isApplied, isConflict } = resolveEdit<Pick<LessonSave, typeof field>>(
      { ...stored, updatedAt: stored[`${field}EditedAt`] },
      { seen, edited, authorId: actor.userId, madeAt },
    );

    if (isApplied) {
      await db
        .updateTable('lesson')
        .set({ ...edited, updatedBy: actor.userId, updatedAt: madeAt })
        .set(`${field}EditedAt`, madeAt)
        .where('entryId', '=', entryId)
        .where('date', '=', date)
        .returning('entryId')
        .executeTakeFirstOrThrow();
    } else if (isConflict) {
      const fields = { ...edited, entryId, date };
      await recordSupersededEdits(context, [{ tableName: 'lesson', courseId, fields }]);
    }
    if (isConflict) {
      const names = await getDisplayNames(db, [stored.updatedBy]);
      conflicts.push({
        kind: field,
        studentName: '',
        ownValue: String(save[field] ?? ''),
        otherValue: String(stored[field] ?? ''),
        otherAuthorName: names.get(stored.updatedBy) ?? '',
        isOwnValueKept: isApplied,
      });
    }
  }
  return conflicts;
}
