import type { AppFeature } from '../../shell/feature.ts';

export const gradesFeature: AppFeature = { screens: [] };
