import type { Feature } from '../../feature.ts';
import { setBellScheduleHandler } from './bell-schedule.ts';
import { calendarHandlers } from './calendar-handlers.ts';
import { catalogHandlers } from './catalog-handlers.ts';
import { classHandlers } from './class-handlers.ts';
import { courseHandlers } from './course-handlers.ts';
import { groupHandlers } from './group-handlers.ts';
import { profileHandlers } from './profile-handlers.ts';
import { getSetupProgressHandler } from './progress-handler.ts';
import { updateSchoolYearHandler } from './semesters.ts';
import { getSchoolStructureHandler } from './structure-handler.ts';

export const schoolSetupFeature: Feature = {
  handlers: [
    getSetupProgressHandler,
    ...profileHandlers,
    ...calendarHandlers,
    updateSchoolYearHandler,
    setBellScheduleHandler,
    getSchoolStructureHandler,
    ...catalogHandlers,
    ...classHandlers,
    ...groupHandlers,
    ...courseHandlers,
  ],
};
