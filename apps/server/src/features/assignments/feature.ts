import type { Feature } from '../../feature.ts';

export const assignmentsFeature: Feature = { handlers: [] };
