import type { AppFeature } from '../../shell/feature.ts';

export const plannedTestsFeature: AppFeature = { screens: [] };
