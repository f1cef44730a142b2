import type { AppFeature } from '../../shell/feature.ts';

export const exportsFeature: AppFeature = { screens: [] };
