import {
  addLesson,
  changeLesson,
  createEntry,
  endEntry,
  listBookings,
  moveLesson,
  replaceEntry,
  undoLessonChange,
} from '@sis/contract/timetable';
import type { Feature } from '../../feature.ts';
import { defineHandler } from '../../http/handler.ts';
import { findBookings } from './bookings.ts';
import { getLessonDetailHandler } from './lesson-detail-handler.ts';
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
import { getTimetableWeekHandler } from './week-handler.ts';

export const timetableFeature: Feature = {
  handlers: [
    getTimetableWeekHandler,
    getLessonDetailHandler,
    defineHandler(listBookings, async (input, { db }) => ({
      bookings: await findBookings(db, input),
    })),
    defineHandler(changeLesson, async (input, context) => {
      await applyLessonChange(context, input);
      return {};
    }),
    defineHandler(undoLessonChange, async (input, context) => {
      await revertLessonChange(context, input);
      return {};
    }),
    defineHandler(addLesson, (input, context) => addOneDayLesson(context, input)),
    defineHandler(moveLesson, (input, context) => moveOneDayLesson(context, input)),
    defineHandler(createEntry, async (input, context) => {
      const entry = await createPermanentEntry(context, input);
      return { entryId: entry.id };
    }),
    defineHandler(replaceEntry, (input, context) => replacePermanentEntry(context, input)),
    defineHandler(endEntry, async (input, context) => {
      await endPermanentEntry(context, input);
      return {};
    }),
  ],
};
