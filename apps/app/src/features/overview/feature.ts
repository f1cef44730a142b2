import { STAFF_ROLES } from '@sis/contract/route';
import type { AppFeature } from '../../shell/feature.ts';
import { createLazyScreen } from '../../shell/lazy-component.tsx';

declare module '../../shell/navigation.ts' {
  interface ScreenParams {
    ClassFigures: { classId: string; semesterId?: string };
    StudentRecord: {
      studentId: string;
      semesterId?: string;
      tab?: string;
      subjectId?: string;
      view?: string;
    };
    EarlyWarnings: { semesterId?: string; classId?: string; kind?: string } | undefined;
  }
}

declare module '../admin/feature.ts' {
  interface AdminParams {
    semesterId?: string;
  }
}

export const overviewFeature: AppFeature = {
  screens: [
    {
      name: 'ClassFigures',
      path: 'admin/overview/:classId',
      access: ['admin'],
      component: createLazyScreen(
        async () => (await import('./staff-bundle.ts')).ClassFiguresScreen,
      ),
    },
    {
      name: 'StudentRecord',
      path: 'students/:studentId',
      access: STAFF_ROLES,
      component: createLazyScreen(
        async () => (await import('./staff-bundle.ts')).StudentRecordScreen,
      ),
    },
    {
      name: 'EarlyWarnings',
      path: 'early-warnings',
      access: STAFF_ROLES,
      component: createLazyScreen(
        async () => (await import('./staff-bundle.ts')).EarlyWarningsScreen,
      ),
    },
  ],
};
