import {
  createClassBookError,
  type LessonSave,
  saveClassBookLesson,
} from '@sis/contract/class-book';
import { createError } from '@sis/contract/errors';
import type { Actor } from '../../access/actor.ts';
import { defineHandler } from '../../http/handler.ts';
import { announceLessonSave } from './announce-lesson.ts';
import { type LoadedLesson, loadLesson } from './load-lesson.ts';
import { lockLessonEntry } from './lock-lesson-entry.ts';
import { insertLessonRecord, updateLessonRecord } from './save-lesson-record.ts';
import { getStoredMarks, insertMissingMarks, updateStoredMarks } from './save-marks.ts';

function assertSaveAllowed(
  actor: Actor,
  { lesson, canRecord }: LoadedLesson,
  { topic, number }: LessonSave,
): void {
  if (lesson.isCancelled) {
    throw createClassBookError('lesson_is_cancelled');
  }
  if (lesson.date > actor.today) {
    throw createClassBookError('lesson_in_future');
  }
  if (!canRecord && (topic !== undefined || number !== undefined)) {
    throw createError('forbidden');
  }
}

export const saveClassBookLessonHandler = defineHandler(
  saveClassBookLesson,
  async (input, context) => {
    const save = { ...input, entryId: await lockLessonEntry(context.db, input) };
    const loaded = await loadLesson(context, save);
    assertSaveAllowed(context.actor, loaded, save);

    const isFirstSave = loaded.canRecord && (await insertLessonRecord(context, loaded, save));
    if (isFirstSave) {
      const conflicts = await insertMissingMarks(context, loaded, save, new Map());
      await announceLessonSave(context, loaded, save);
      return { conflicts };
    }

    const recordConflicts = await updateLessonRecord(context, loaded, save);
    const storedMarks = await getStoredMarks(context, save);
    const rosterConflicts = await insertMissingMarks(context, loaded, save, storedMarks);
    const markConflicts = await updateStoredMarks(context, loaded.lesson, save.marks, storedMarks);
    await announceLessonSave(context, loaded, save);
    return { conflicts: [...recordConflicts, ...rosterConflicts, ...markConflicts] };
  },
);
