import { ROLES } from '@sis/contract/route';
import type { AppFeature } from '../../shell/feature.ts';
import { UpdateDot } from '../updates/update-dot.tsx';
import { SettingsScreen } from './settings-screen.tsx';

declare module '../../shell/navigation.ts' {
  interface ScreenParams {
    Settings: undefined;
  }
}

export const settingsFeature: AppFeature = {
  screens: [
    {
      name: 'Settings',
      path: 'settings',
      access: ROLES,
      component: SettingsScreen,
      TabBadge: UpdateDot,
    },
  ],
};
