import { ROLES } from '@sis/contract/route';
import { lazy } from 'react';
import type { AppFeature } from '../../shell/feature.ts';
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
      component: lazy(async () => ({ default: (await import('./screens.ts')).PrivacyScreen })),
    },
    {
      name: 'DeletionRequests',
      path: 'admin/deletion-requests',
      access: ['admin'],
      component: lazy(async () => ({ default: (await import('./screens.ts')).RequestsScreen })),
    },
  ],
  SettingsRow: PrivacySettingsRow,
};
