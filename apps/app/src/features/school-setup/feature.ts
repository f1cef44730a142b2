import type { AppFeature } from '../../shell/feature.ts';
import { createLazyScreen } from '../../shell/lazy-component.tsx';

declare module '../admin/feature.ts' {
  interface AdminParams {
    schoolYearId?: string;
    /** The list that a section with several of them shows. */
    list?: string;
  }
}

declare module '../../shell/navigation.ts' {
  interface ScreenParams {
    ClassSetup: { schoolYearId: string; classId: string };
    ClassGroups: { schoolYearId: string; classId: string };
    GroupSetup: { schoolYearId: string; groupId: string };
  }
}

export const schoolSetupFeature: AppFeature = {
  screens: [
    {
      name: 'ClassSetup',
      path: 'admin/years/:schoolYearId/classes/:classId',
      access: ['admin'],
      component: createLazyScreen(async () => (await import('./screens.ts')).ClassScreen),
    },
    {
      name: 'ClassGroups',
      path: 'admin/years/:schoolYearId/classes/:classId/groups',
      access: ['admin'],
      component: createLazyScreen(async () => (await import('./screens.ts')).ClassGroupsScreen),
    },
    {
      name: 'GroupSetup',
      path: 'admin/years/:schoolYearId/groups/:groupId',
      access: ['admin'],
      component: createLazyScreen(async () => (await import('./screens.ts')).GroupScreen),
    },
  ],
};
