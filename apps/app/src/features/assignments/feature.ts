import type { AppFeature } from '../../shell/feature.ts';

export const assignmentsFeature: AppFeature = { screens: [] };
