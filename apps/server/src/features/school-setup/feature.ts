import type { Feature } from '../../feature.ts';

export const schoolSetupFeature: Feature = { handlers: [] };
