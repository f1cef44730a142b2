import type { Feature } from '../../feature.ts';

export const agendaFeature: Feature = { handlers: [] };
