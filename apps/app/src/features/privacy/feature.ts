import type { AppFeature } from '../../shell/feature.ts';

export const privacyFeature: AppFeature = { screens: [] };
