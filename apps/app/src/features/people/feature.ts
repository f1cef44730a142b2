import { lazy } from 'react';
import type { AppFeature } from '../../shell/feature.ts';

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
      component: lazy(async () => ({ default: (await import('./admin-bundle.ts')).PersonScreen })),
    },
  ],
};
