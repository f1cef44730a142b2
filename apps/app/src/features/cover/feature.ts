import type { AppFeature } from '../../shell/feature.ts';

export const coverFeature: AppFeature = { screens: [] };
