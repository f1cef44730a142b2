import { FAMILY_ROLES, ROLES, STAFF_ROLES } from '@sis/contract/route';
import { lazy } from 'react';
import type { AppFeature } from '../../shell/feature.ts';
import { CatchUpScreen } from './catch-up-screen.tsx';
import { ExcuseChildrenScreen } from './family/excuse-children-screen.tsx';
import { FamilyAgendaScreen } from './family/family-screen.tsx';

declare module '../../shell/navigation.ts' {
  interface ScreenParams {
    Agenda: undefined;
    /** `studentIds` is a comma-separated list. The default is the selected child and today. */
    ExcuseChildren: { studentIds?: string; fromDate?: string; toDate?: string } | undefined;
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
    {
      name: 'ExcuseChildren',
      path: 'timetable/today/excuse',
      access: ['parent'],
      component: ExcuseChildrenScreen,
    },
    { name: 'CatchUp', path: 'catch-up/:studentId', access: ROLES, component: CatchUpScreen },
  ],
};
