import { ROLES } from '@sis/contract/route';
import type { AppFeature } from '../../shell/feature.ts';
import { createLazyComponent, createLazyScreen } from '../../shell/lazy-component.tsx';
import { SplashView } from '../../shell/splash-view.tsx';
import './error-texts.ts';
import { CONFIRM_EMAIL_PATH, INVITATION_PATH, RESET_PASSWORD_PATH } from './link-paths.ts';
import { AccountSettingsRow } from './safety/account-settings-row.tsx';
import { AuthenticatorGate } from './safety/authenticator-gate.tsx';
import './safety/error-texts.ts';
import { SignInScreen } from './sign-in-screen.tsx';

declare module '../../shell/navigation.ts' {
  interface ScreenParams {
    SignIn: undefined;
    Invitation: undefined;
    ResetPassword: undefined;
    Account: undefined;
    ConfirmEmail: undefined;
  }
}

export const accountsFeature: AppFeature = {
  screens: [
    // The wildcard keeps the requested address, so that it opens after sign-in.
    { name: 'SignIn', path: '*', access: 'signedOut', component: SignInScreen },
    {
      name: 'Invitation',
      path: INVITATION_PATH,
      access: 'everyone',
      component: createLazyComponent(
        async () => (await import('./screens.ts')).InvitationScreen,
        SplashView,
      ),
    },
    {
      name: 'ResetPassword',
      path: RESET_PASSWORD_PATH,
      access: 'everyone',
      component: createLazyComponent(
        async () => (await import('./screens.ts')).ResetPasswordScreen,
        SplashView,
      ),
    },
    {
      name: 'Account',
      path: 'settings/account',
      access: ROLES,
      component: createLazyScreen(async () => (await import('./screens.ts')).AccountScreen),
    },
    {
      name: 'ConfirmEmail',
      path: CONFIRM_EMAIL_PATH,
      access: 'everyone',
      component: createLazyComponent(
        async () => (await import('./screens.ts')).ConfirmEmailScreen,
        SplashView,
      ),
    },
  ],
  SettingsRow: AccountSettingsRow,
  ProfileEffects: AuthenticatorGate,
};
