import { listBookings } from '@sis/contract/timetable';
import type { Feature } from '../../feature.ts';
import { defineHandler } from '../../http/handler.ts';
import { findBookings } from './bookings.ts';
import { changeHandlers } from './change-handlers.ts';
import { getLessonDetailHandler } from './lesson-detail-handler.ts';
import { getTimetableWeekHandler } from './week-handler.ts';

export const timetableFeature: Feature = {
  handlers: [
    getTimetableWeekHandler,
    getLessonDetailHandler,
    defineHandler(listBookings, async (input, { db }) => ({
      bookings: await findBookings(db, input),
    })),
    ...changeHandlers,
  ],
};
