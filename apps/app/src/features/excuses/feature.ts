import type { AppFeature } from '../../shell/feature.ts';

export const excusesFeature: AppFeature = { screens: [] };
