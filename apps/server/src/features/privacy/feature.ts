import type { Feature } from '../../feature.ts';
import {
  approveDeletionHandler,
  listDeletionRequestsHandler,
  rejectDeletionHandler,
} from './decision-handlers.ts';
import { downloadPersonalDataHandler } from './export/download-handler.ts';
import {
  getPrivacyHandler,
  requestDeletionHandler,
  withdrawDeletionHandler,
} from './request-handlers.ts';

export const privacyFeature: Feature = {
  handlers: [
    getPrivacyHandler,
    downloadPersonalDataHandler,
    requestDeletionHandler,
    withdrawDeletionHandler,
    listDeletionRequestsHandler,
    approveDeletionHandler,
    rejectDeletionHandler,
  ],
};
