import type { AppFeature } from '../../shell/feature.ts';

export const agendaFeature: AppFeature = { screens: [] };
