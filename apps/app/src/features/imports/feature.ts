import type { AppFeature } from '../../shell/feature.ts';

export const importsFeature: AppFeature = { screens: [] };
