import { ROLES } from '@sis/contract/route';
import type { AppFeature } from '../../shell/feature.ts';
import { AppUpdatesScreen } from './app-updates-screen.tsx';
import { BackgroundUpdateCheck } from './background-update-check.ts';
import { UpdatesSettingsRow } from './updates-settings-row.tsx';

declare module '../../shell/navigation.ts' {
  interface ScreenParams {
    AppUpdates: undefined;
  }
}

export const updatesFeature: AppFeature = {
  screens: [
    { name: 'AppUpdates', path: 'settings/updates', access: ROLES, component: AppUpdatesScreen },
  ],
  SettingsRow: UpdatesSettingsRow,
  ProfileEffects: BackgroundUpdateCheck,
};
