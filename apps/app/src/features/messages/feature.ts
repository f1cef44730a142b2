import type { AppFeature } from '../../shell/feature.ts';

export const messagesFeature: AppFeature = { screens: [] };
