import type { AppFeature } from '../../shell/feature.ts';

export const notificationsFeature: AppFeature = { screens: [] };
