import type { Feature } from '../../feature.ts';
import type { Job } from '../../jobs/job.ts';
import { refreshAllCourseTotals } from '../../system/overview/course-totals.ts';
import { getClassOverviewHandler, getSchoolOverviewHandler } from './class-figures.ts';
import { listEarlyWarningsHandler } from './early-warnings.ts';
import { getStudentOverviewHandler, listStudentHistoryHandler } from './student-handlers.ts';
import { getTeachingOverviewHandler } from './teaching.ts';
import { getTodayOverviewHandler } from './today.ts';

/** Reads are exact without this job. It keeps down the work that is left for them. */
const refreshTotalsJob: Job<unknown> = {
  name: 'refresh_course_totals',
  schedule: '*/5 * * * *',
  maxAttempts: 1,
  run: (_payload, { db }) => refreshAllCourseTotals(db),
};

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
  jobs: [refreshTotalsJob],
};
