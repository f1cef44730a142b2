import type { AppFeature } from '../../shell/feature.ts';

export const calendarFeedFeature: AppFeature = { screens: [] };
