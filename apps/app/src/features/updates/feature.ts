import { ROLES } from '@sis/contract/route';
import type { AppFeature } from '../../shell/feature.ts';
import { createLazyScreen } from '../../shell/lazy-component.tsx';
import { BackgroundUpdateCheck } from './background-update-check.ts';
import { SignedOutUpdates } from './signed-out-updates.tsx';
import { UpdateBanner } from './update-banner.tsx';
import { UpdatesSettingsRow } from './updates-settings-row.tsx';

declare module '../../shell/navigation.ts' {
  interface ScreenParams {
    AppUpdates: undefined;
  }
}

export const updatesFeature: AppFeature = {
  screens: [
    {
      name: 'AppUpdates',
      path: 'settings/updates',
      access: ROLES,
      component: createLazyScreen(
        async () => (await import('./app-updates-screen.tsx')).AppUpdatesScreen,
      ),
    },
  ],
  TabBanner: UpdateBanner,
  SignedOutFooter: SignedOutUpdates,
  SettingsRow: UpdatesSettingsRow,
  ProfileEffects: BackgroundUpdateCheck,
};
