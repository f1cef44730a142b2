import type { Feature } from '../../feature.ts';
import { createAbsenceHandler, endAbsenceHandler } from './absence-handlers.ts';
import { getCoverDayHandler, listUncoveredDaysHandler } from './day-handlers.ts';
import { downloadCoverMonthHandler, getCoverMonthHandler } from './payroll-handlers.ts';
import { publishCoverHandler } from './publish-handler.ts';
import { printCoverSheetHandler } from './sheet-handler.ts';

export const coverFeature: Feature = {
  handlers: [
    getCoverDayHandler,
    listUncoveredDaysHandler,
    createAbsenceHandler,
    endAbsenceHandler,
    publishCoverHandler,
    printCoverSheetHandler,
    getCoverMonthHandler,
    downloadCoverMonthHandler,
  ],
};
