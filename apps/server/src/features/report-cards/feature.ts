import type { Feature } from '../../feature.ts';
import {
  getReportCardHandler,
  printReportCardsHandler,
  reissueReportCardHandler,
} from './card-handlers.ts';
import { getClassResultsHandler, saveConductHandler } from './class-handlers.ts';
import { closeSemesterHandler } from './close-semester.ts';
import {
  confirmFinalGradesHandler,
  getCourseResultsHandler,
  getFinalGradeHistoryHandler,
  saveFinalGradeHandler,
} from './final-grade-handlers.ts';
import { getGradingProgressHandler, getOpenItemsHandler } from './progress-handlers.ts';

export const reportCardsFeature: Feature = {
  handlers: [
    getGradingProgressHandler,
    getCourseResultsHandler,
    saveFinalGradeHandler,
    confirmFinalGradesHandler,
    getFinalGradeHistoryHandler,
    getClassResultsHandler,
    saveConductHandler,
    getOpenItemsHandler,
    closeSemesterHandler,
    getReportCardHandler,
    reissueReportCardHandler,
    printReportCardsHandler,
  ],
};
