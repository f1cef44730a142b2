import type { Feature } from '../../feature.ts';
import { getClassOverviewHandler, getSchoolOverviewHandler } from './class-figures.ts';
import { listEarlyWarningsHandler } from './early-warnings.ts';
import { getStudentOverviewHandler, listStudentHistoryHandler } from './student-handlers.ts';
import { getTeachingOverviewHandler } from './teaching.ts';
import { getTodayOverviewHandler } from './today.ts';

export const overviewFeature: Feature = {
  handlers: [
    getSchoolOverviewHandler,
    getTeachingOverviewHandler,
    getTodayOverviewHandler,
    getClassOverviewHandler,
    getStudentOverviewHandler,
    listStudentHistoryHandler,
    listEarlyWarningsHandler,
  ],
};
