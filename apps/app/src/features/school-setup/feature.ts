import type { AppFeature } from '../../shell/feature.ts';

export const schoolSetupFeature: AppFeature = { screens: [] };
