import { FAMILY_ROLES, ROLES, STAFF_ROLES } from '@sis/contract/route';
import { lazy } from 'react';
import type { AppFeature } from '../../shell/feature.ts';
import { CatchUpScreen } from './catch-up-screen.tsx';
import { FamilyAgendaScreen } from './family/family-screen.tsx';

declare module '../../shell/navigation.ts' {
  interface ScreenParams {
    Agenda: undefined;
    CatchUp: { studentId: string; date?: string };
  }
}

export const agendaFeature: AppFeature = {
  screens: [
    {
      name: 'Agenda',
      path: 'timetable/today',
      access: FAMILY_ROLES,
      component: FamilyAgendaScreen,
    },
    {
      name: 'Agenda',
      path: 'timetable/today',
      access: STAFF_ROLES,
      component: lazy(async () => ({
        default: (await import('./teacher/teacher-screen.tsx')).TeacherAgendaScreen,
      })),
    },
    { name: 'CatchUp', path: 'catch-up/:studentId', access: ROLES, component: CatchUpScreen },
  ],
};
