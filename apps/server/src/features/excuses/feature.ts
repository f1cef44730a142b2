import type { Feature } from '../../feature.ts';
import { checkAbsencesJob } from './check-absences-job.ts';
import {
  approveExcuseHandler,
  rejectExcuseHandler,
  revokeExcuseApprovalHandler,
  withdrawExcuseHandler,
} from './decision-handlers.ts';
import { downloadMonthlyAbsenceHandler } from './monthly-report.ts';
import { getParentViewHandler, setParentViewHandler } from './parent-view-handlers.ts';
import {
  countPendingExcusesHandler,
  getExcuseHandler,
  listExcusePeriodsHandler,
  listExcuseQueueHandler,
  listStudentExcusesHandler,
} from './read-handlers.ts';
import { recordPaperExcuseHandler, submitExcuseHandler } from './submit-handlers.ts';
import { getAbsenceNoticesHandler, listClassAbsenceWarningsHandler } from './warning-handlers.ts';

export const excusesFeature: Feature = {
  handlers: [
    submitExcuseHandler,
    recordPaperExcuseHandler,
    withdrawExcuseHandler,
    approveExcuseHandler,
    rejectExcuseHandler,
    revokeExcuseApprovalHandler,
    getExcuseHandler,
    listStudentExcusesHandler,
    listExcuseQueueHandler,
    countPendingExcusesHandler,
    listExcusePeriodsHandler,
    getAbsenceNoticesHandler,
    listClassAbsenceWarningsHandler,
    downloadMonthlyAbsenceHandler,
    getParentViewHandler,
    setParentViewHandler,
  ],
  jobs: [checkAbsencesJob],
};
