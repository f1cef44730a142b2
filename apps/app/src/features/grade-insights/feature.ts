import type { AppFeature } from '../../shell/feature.ts';

export const gradeInsightsFeature: AppFeature = { screens: [] };
