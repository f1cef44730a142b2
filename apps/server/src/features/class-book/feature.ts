import type { Feature } from '../../feature.ts';

export const classBookFeature: Feature = { handlers: [] };
