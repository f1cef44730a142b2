import { ROLES } from '@sis/contract/route';
import type { AppFeature } from '../../shell/feature.ts';
import { createLazyScreen } from '../../shell/lazy-component.tsx';
import { PrivacySettingsRow } from './settings-row.tsx';

declare module '../../shell/navigation.ts' {
  interface ScreenParams {
    Privacy: undefined;
    DeletionRequests: undefined;
  }
}

export const privacyFeature: AppFeature = {
  screens: [
    {
      name: 'Privacy',
      path: 'settings/privacy',
      access: ROLES,
      component: createLazyScreen(async () => (await import('./screens.ts')).PrivacyScreen),
    },
    {
      name: 'DeletionRequests',
      path: 'admin/deletion-requests',
      access: ['admin'],
      component: createLazyScreen(async () => (await import('./screens.ts')).RequestsScreen),
    },
  ],
  SettingsRow: PrivacySettingsRow,
};
