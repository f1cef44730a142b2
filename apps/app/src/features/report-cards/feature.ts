import type { AppFeature } from '../../shell/feature.ts';

export const reportCardsFeature: AppFeature = { screens: [] };
