import type { AppFeature } from '../../shell/feature.ts';
import { createLazyScreen } from '../../shell/lazy-component.tsx';

declare module '../../shell/navigation.ts' {
  interface ScreenParams {
    /** `schoolYearId` is the year that ends. */
    Rollover: { schoolYearId: string };
  }
}

export const rolloverFeature: AppFeature = {
  screens: [
    {
      name: 'Rollover',
      path: 'admin/years/:schoolYearId/rollover',
      access: ['admin'],
      component: createLazyScreen(
        async () => (await import('../school-setup/screens.ts')).RolloverScreen,
      ),
    },
  ],
};
