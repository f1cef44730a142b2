import type { LessonKey, ResolvedLesson } from '@sis/contract/lessons';
import type { Input } from '@sis/contract/route';
import {
  type addLesson,
  type changeLesson,
  createTimetableError,
  type moveLesson,
} from '@sis/contract/timetable';
import { FRIDAY, getWeekday } from '@sis/rules/dates';
import type { Insertable } from 'kysely';
import type { Database, Tables } from '../../db/tables.ts';
import { type ChangeContext, insertEntry, isSameAsRegular, lockEntry } from './entries.ts';
import { assertCanTeach, assertNotRecorded, assertSemestersOpen } from './guards.ts';
import { resolveLesson, resolveLessons } from './resolve-lessons.ts';

type Change = Omit<Insertable<Tables['timetableChange']>, 'schoolId' | 'entryId' | 'date'>;

async function lockLesson(db: Database, key: LessonKey): Promise<ResolvedLesson> {
  await lockEntry(db, key.entryId);
  await assertSemestersOpen(db, key.date, key.date);
  return resolveLesson(db, key);
}

async function deleteAddedLesson(db: Database, entryId: string): Promise<void> {
  const { validFrom: date } = await lockEntry(db, entryId);
  await assertSemestersOpen(db, date, date);
  await assertNotRecorded(db, { entryId, date });
  await db.deleteFrom('timetableEntry').where('id', '=', entryId).execute();
}

/** Deletes a lesson's changes and, if it was moved, the lesson that was added in its place. */
async function deleteChanges(db: Database, { entryId, date }: LessonKey): Promise<void> {
  const changes = await db
    .deleteFrom('timetableChange')
    .where('entryId', '=', entryId)
    .where('date', '=', date)
    .returning('movedToEntryId')
    .execute();
  const movedToEntryId = changes.find((change) => change.movedToEntryId)?.movedToEntryId;
  if (movedToEntryId) {
    await deleteAddedLesson(db, movedToEntryId);
  }
}

async function replaceChanges(
  { db, actor }: ChangeContext,
  { entryId, date }: LessonKey,
  changes: Change[],
): Promise<void> {
  await deleteChanges(db, { entryId, date });
  await db
    .insertInto('timetableChange')
    .values(changes.map((change) => ({ ...change, schoolId: actor.schoolId, entryId, date })))
    .execute();
}

function buildChanges(
  lesson: ResolvedLesson,
  { isCancelled, substituteTeacherId, roomId, note }: Input<typeof changeLesson>,
): Change[] {
  if (isCancelled) {
    return [{ kind: 'cancelled', note }];
  }
  const regularTeacherIds = lesson.regularTeachers.map(({ id }) => id);
  const regularRoomIds = lesson.regularRooms.map(({ id }) => id);
  const changes: Change[] = [];
  if (substituteTeacherId && !isSameAsRegular(substituteTeacherId, regularTeacherIds)) {
    changes.push({ kind: 'substitute', substituteTeacherId, note });
  }
  if (roomId && !isSameAsRegular(roomId, regularRoomIds)) {
    changes.push({ kind: 'room', roomId, note });
  }
  return changes;
}

/** Cancels a lesson, or sets its substitute and room, in place of its earlier changes. */
export async function applyLessonChange(
  context: ChangeContext,
  input: Input<typeof changeLesson>,
): Promise<void> {
  const { db } = context;
  const lesson = await lockLesson(db, input);
  const changes = buildChanges(lesson, input);
  if (changes.length === 0) {
    if (!lesson.hasSubstitute && !lesson.hasRoomChange) {
      throw createTimetableError('lesson_change_empty');
    }
    await deleteChanges(db, lesson);
    return;
  }
  if (input.isCancelled) {
    await assertNotRecorded(db, lesson);
  } else if (input.substituteTeacherId) {
    await assertCanTeach(db, [input.substituteTeacherId], 'substituteTeacherId');
  }
  await replaceChanges(context, lesson, changes);
}

/** Restores a regular lesson or removes an added one. Either end of a move undoes the whole move. */
export async function revertLessonChange({ db }: ChangeContext, key: LessonKey): Promise<void> {
  const lesson = await lockLesson(db, key);
  if (!lesson.isAdded) {
    await deleteChanges(db, key);
    return;
  }
  const cancellation = await db
    .deleteFrom('timetableChange')
    .where('movedToEntryId', '=', key.entryId)
    .returning('date')
    .executeTakeFirst();
  if (cancellation) {
    await assertSemestersOpen(db, cancellation.date, cancellation.date);
  }
  await deleteAddedLesson(db, key.entryId);
}

export async function addOneDayLesson(
  context: ChangeContext,
  { date, courseId, periodId, teacherIds, roomIds, note }: Input<typeof addLesson>,
): Promise<LessonKey> {
  const weekday = getWeekday(date);
  if (weekday > FRIDAY) {
    throw createTimetableError('not_school_day', { field: 'date' });
  }
  const { id: entryId } = await insertEntry(context, {
    courseId,
    weekday,
    periodId,
    teacherIds,
    roomIds,
    note,
    validFrom: date,
    validTo: date,
    isAdded: true,
  });
  const lessons = await resolveLessons(context.db, { entryId, fromDate: date, toDate: date });
  if (lessons.length === 0) {
    throw createTimetableError('not_school_day', { field: 'date' });
  }
  return { entryId, date };
}

/** Cancels a lesson and adds it at another time. An added lesson leaves no cancellation behind. */
export async function moveOneDayLesson(
  context: ChangeContext,
  { entryId, originalDate, ...placement }: Input<typeof moveLesson>,
): Promise<LessonKey> {
  const { db } = context;
  const lesson = await lockLesson(db, { entryId, date: originalDate });
  await assertNotRecorded(db, lesson);
  const target = await addOneDayLesson(context, { ...placement, courseId: lesson.courseId });
  const moveColumns = { movedToEntryId: target.entryId, note: placement.note };

  if (lesson.isAdded) {
    await db
      .updateTable('timetableChange')
      .set(moveColumns)
      .where('movedToEntryId', '=', entryId)
      .execute();
    await deleteAddedLesson(db, entryId);
  } else {
    await replaceChanges(context, lesson, [{ kind: 'cancelled', ...moveColumns }]);
  }
  return target;
}
