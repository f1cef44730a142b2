import type { AppFeature } from '../../shell/feature.ts';

export const overviewFeature: AppFeature = { screens: [] };
