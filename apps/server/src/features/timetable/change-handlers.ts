import { isDeepStrictEqual } from 'node:util';
import {
  addLesson,
  changeLesson,
  createEntry,
  endEntry,
  moveLesson,
  replaceEntry,
  undoLessonChange,
} from '@sis/contract/timetable';
import { defineHandler, type RouteHandler } from '../../http/handler.ts';
import {
  announceLessonChange,
  announcePermanentChange,
  getChangeType,
} from './announce-changes.ts';
import {
  addOneDayLesson,
  applyLessonChange,
  moveOneDayLesson,
  revertLessonChange,
} from './one-day-changes.ts';
import {
  createPermanentEntry,
  endPermanentEntry,
  replacePermanentEntry,
} from './permanent-changes.ts';
import { resolveLesson } from './resolve-lessons.ts';

export const changeHandlers: RouteHandler[] = [
  defineHandler(changeLesson, async (input, context) => {
    const oldLesson = await resolveLesson(context.db, input);
    await applyLessonChange(context, input);
    const newLesson = await resolveLesson(context.db, input);
    if (!isDeepStrictEqual(oldLesson, newLesson)) {
      await announceLessonChange(context, getChangeType(newLesson), oldLesson, newLesson);
    }
    return {};
  }),
  defineHandler(undoLessonChange, async (input, context) => {
    const lesson = await resolveLesson(context.db, input);
    await revertLessonChange(context, input);
    await announceLessonChange(context, lesson.isAdded ? 'cancelled' : 'restored', lesson);
    return {};
  }),
  defineHandler(addLesson, async (input, context) => {
    const key = await addOneDayLesson(context, input);
    await announceLessonChange(context, 'added', await resolveLesson(context.db, key));
    return key;
  }),
  defineHandler(moveLesson, async (input, context) => {
    const { db } = context;
    const oldLesson = await resolveLesson(db, { entryId: input.entryId, date: input.originalDate });
    const key = await moveOneDayLesson(context, input);
    await announceLessonChange(context, 'moved', oldLesson, await resolveLesson(db, key));
    return key;
  }),
  defineHandler(createEntry, async (input, context) => {
    const { id: entryId } = await createPermanentEntry(context, input);
    await announcePermanentChange(context, { entryId, date: input.date });
    return { entryId };
  }),
  defineHandler(replaceEntry, async (input, context) => {
    const replacement = await replacePermanentEntry(context, input);
    await announcePermanentChange(context, input, replacement.entryId);
    return replacement;
  }),
  defineHandler(endEntry, async (input, context) => {
    await endPermanentEntry(context, input);
    await announcePermanentChange(context, input);
    return {};
  }),
];
