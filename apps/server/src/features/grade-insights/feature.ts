import type { Feature } from '../../feature.ts';

export const gradeInsightsFeature: Feature = { handlers: [] };
