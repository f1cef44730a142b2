import type { AppFeature } from '../../shell/feature.ts';

export const attendanceFeature: AppFeature = { screens: [] };
