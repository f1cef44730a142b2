import type { Feature } from '../../feature.ts';

export const excusesFeature: Feature = { handlers: [] };
