import type { AppFeature } from '../../shell/feature.ts';
import { createLazyScreen } from '../../shell/lazy-component.tsx';

declare module '../../shell/navigation.ts' {
  interface ScreenParams {
    CoverMonth: { date?: string } | undefined;
  }
}

declare module '../admin/feature.ts' {
  interface AdminParams {
    coverDate?: string;
  }
}

export const coverFeature: AppFeature = {
  screens: [
    {
      name: 'CoverMonth',
      path: 'admin/cover/month',
      access: ['admin'],
      component: createLazyScreen(async () => (await import('./admin-bundle.ts')).MonthScreen),
    },
  ],
};
