import type { AppFeature } from '../../shell/feature.ts';

export const timetableFeature: AppFeature = { screens: [] };
