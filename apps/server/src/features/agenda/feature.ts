import type { Feature } from '../../feature.ts';
import { getFamilyAgendaHandler, getTeacherAgendaHandler } from './agenda-handlers.ts';
import { getCatchUpListHandler } from './catch-up-handler.ts';

export const agendaFeature: Feature = {
  handlers: [getFamilyAgendaHandler, getTeacherAgendaHandler, getCatchUpListHandler],
};
