import type { AppFeature } from '../../shell/feature.ts';

export const outboxFeature: AppFeature = { screens: [] };
