import type { Feature } from '../../feature.ts';
import { confirmPeopleImportHandler, previewPeopleFileHandler } from './people-handlers.ts';
import {
  confirmTimetableImportHandler,
  previewTimetableFilesHandler,
} from './timetable-handlers.ts';

export const importsFeature: Feature = {
  handlers: [
    previewPeopleFileHandler,
    confirmPeopleImportHandler,
    previewTimetableFilesHandler,
    confirmTimetableImportHandler,
  ],
};
