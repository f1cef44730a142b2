import type { Feature } from '../../feature.ts';

export const plannedTestsFeature: Feature = { handlers: [] };
