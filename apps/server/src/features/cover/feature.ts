import type { Feature } from '../../feature.ts';

export const coverFeature: Feature = { handlers: [] };
