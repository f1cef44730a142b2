import type { AppFeature } from '../../shell/feature.ts';

export const peopleFeature: AppFeature = { screens: [] };
