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
  async (save, context) => {
    const loaded = await loadLesson(context, save);
    assertSaveAllowed(context.actor, loaded, save);

    const isFirstSave = loaded.canRecord && (await insertLessonRecord(context, loaded, save));
    if (isFirstSave) {
      await insertMissingMarks(context, loaded, save, new Map());
      await announceLessonSave(context, loaded, save);
      return { conflicts: [] };
    }

    await updateLessonRecord(context, loaded, save);
    const storedMarks = await getStoredMarks(context, save);
    await insertMissingMarks(context, loaded, save, storedMarks);
    const conflicts = await updateStoredMarks(context, loaded.lesson, save.marks, storedMarks);
    await announceLessonSave(context, loaded, save);
    return { conflicts };
  },
);
