import type { AppFeature } from '../../shell/feature.ts';
import { createLazyScreen } from '../../shell/lazy-component.tsx';

declare module '../../shell/navigation.ts' {
  interface ScreenParams {
    Person: { userId: string };
  }
}

declare module '../admin/feature.ts' {
  interface AdminParams {
    /** A role, or `former`. */
    peopleRole?: string;
    peopleClassId?: string;
    invitationState?: string;
  }
}

export const peopleFeature: AppFeature = {
  screens: [
    {
      name: 'Person',
      path: 'admin/people/:userId',
      access: ['admin'],
      component: createLazyScreen(async () => (await import('./admin-bundle.ts')).PersonScreen),
    },
  ],
};
