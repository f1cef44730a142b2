import type { AppFeature } from '../../shell/feature.ts';

export const classBookFeature: AppFeature = { screens: [] };
