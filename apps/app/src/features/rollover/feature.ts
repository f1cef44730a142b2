import type { AppFeature } from '../../shell/feature.ts';

export const rolloverFeature: AppFeature = { screens: [] };
