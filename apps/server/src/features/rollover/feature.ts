import type { Feature } from '../../feature.ts';

export const rolloverFeature: Feature = { handlers: [] };
