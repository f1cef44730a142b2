import type { Services } from '@sis/server/services';
import { loadAssignmentSamples } from './features/assignments.ts';
import { loadCoverSamples } from './features/cover.ts';
import { loadExcuseSamples } from './features/excuses.ts';
import { loadNotificationSamples } from './features/notifications.ts';
import { loadSampleMessages } from './features/messages.ts';
import { loadPrivacySample } from './features/privacy.ts';
import { loadPlannedTestSamples } from './features/planned-tests.ts';
import { loadReportCardSample } from './features/report-cards.ts';
import type { SampleSchool } from './model.ts';

/** Adds one feature's rows to a stored school. `services.db` is unscoped and in a transaction. */
export type FeatureSample = (school: SampleSchool, services: Services) => Promise<void>;

/** Each feature's sample data lives in features/<name>.ts. They run in this order. */
export const featureSamples: FeatureSample[] = [
  loadSampleMessages,
  loadNotificationSamples,
  loadAssignmentSamples,
  loadPlannedTestSamples,
  loadExcuseSamples,
  loadCoverSamples,
  loadPrivacySample,
  loadReportCardSample,
];
