import type { AppFeature } from '../../shell/feature.ts';
import { createLazyScreen } from '../../shell/lazy-component.tsx';

/** A section adds its own parameters with `declare module '../admin/feature.ts'`. */
export interface AdminParams {
  section?: string;
}

declare module '../../shell/navigation.ts' {
  interface ScreenParams {
    Admin: AdminParams | undefined;
  }
}

export const adminFeature: AppFeature = {
  screens: [
    {
      name: 'Admin',
      path: 'admin',
      access: ['admin'],
      component: createLazyScreen(async () => (await import('./admin-screen.tsx')).AdminScreen),
    },
  ],
};
