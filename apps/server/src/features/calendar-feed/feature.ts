import type { Feature } from '../../feature.ts';

export const calendarFeedFeature: Feature = { handlers: [] };
