import type { Feature } from '../../feature.ts';

export const reportCardsFeature: Feature = { handlers: [] };
