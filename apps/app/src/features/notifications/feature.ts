import { ROLES } from '@sis/contract/route';
import type { AppFeature } from '../../shell/feature.ts';
import { createLazyScreen } from '../../shell/lazy-component.tsx';
import { NotificationBell } from './notification-bell.tsx';
import { usePermissionMonitor } from './permission.ts';
import { NotificationSettingsRow } from './settings-row.tsx';
import { useAlertTaps, usePushToken, useSystemAlerts } from './system-effects.ts';
import { useReadOnVisit } from './use-open-notification.ts';

declare module '../../shell/navigation.ts' {
  interface ScreenParams {
    Notifications: undefined;
    NotificationSettings: undefined;
  }
}

function NotificationEffects(): null {
  usePermissionMonitor();
  usePushToken();
  useSystemAlerts();
  useAlertTaps();
  useReadOnVisit();
  return null;
}

export const notificationsFeature: AppFeature = {
  screens: [
    {
      name: 'Notifications',
      path: 'notifications',
      access: ROLES,
      component: createLazyScreen(
        async () => (await import('./notifications-screen.tsx')).NotificationsScreen,
      ),
    },
    {
      name: 'NotificationSettings',
      path: 'settings/notifications',
      access: ROLES,
      component: createLazyScreen(
        async () => (await import('./settings-screen.tsx')).NotificationSettingsScreen,
      ),
    },
  ],
  HeaderAction: NotificationBell,
  SettingsRow: NotificationSettingsRow,
  ProfileEffects: NotificationEffects,
};
