import { FAMILY_ROLES, ROLES, STAFF_ROLES } from '@sis/contract/route';
import type { AppFeature } from '../../shell/feature.ts';
import { createLazyScreen } from '../../shell/lazy-component.tsx';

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
      component: createLazyScreen(
        async () => (await import('./family/family-screen.tsx')).FamilyAgendaScreen,
      ),
    },
    {
      name: 'Agenda',
      path: 'timetable/today',
      access: STAFF_ROLES,
      component: createLazyScreen(
        async () => (await import('./teacher/teacher-screen.tsx')).TeacherAgendaScreen,
      ),
    },
    {
      name: 'CatchUp',
      path: 'catch-up/:studentId',
      access: ROLES,
      component: createLazyScreen(
        async () => (await import('./catch-up-screen.tsx')).CatchUpScreen,
      ),
    },
  ],
};
