import type { Feature } from '../../feature.ts';

export const attendanceFeature: Feature = { handlers: [] };
