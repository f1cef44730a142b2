import { ROLES } from '@sis/contract/route';
import { lazy } from 'react';
import type { AppFeature } from '../../shell/feature.ts';
import './error-texts.ts';
import { INVITATION_PATH, InvitationScreen } from './invitation-screen.tsx';
import { RESET_PASSWORD_PATH, ResetPasswordScreen } from './reset-password-screen.tsx';
import { AccountSettingsRow } from './safety/account-settings-row.tsx';
import { AuthenticatorGate } from './safety/authenticator-gate.tsx';
import { CONFIRM_EMAIL_PATH, ConfirmEmailScreen } from './safety/confirm-email-screen.tsx';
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
    { name: 'Invitation', path: INVITATION_PATH, access: 'everyone', component: InvitationScreen },
    {
      name: 'ResetPassword',
      path: RESET_PASSWORD_PATH,
      access: 'everyone',
      component: ResetPasswordScreen,
    },
    {
      name: 'Account',
      path: 'settings/account',
      access: ROLES,
      component: lazy(async () => ({
        default: (await import('./safety/account-screen.tsx')).AccountScreen,
      })),
    },
    {
      name: 'ConfirmEmail',
      path: CONFIRM_EMAIL_PATH,
      access: 'everyone',
      component: ConfirmEmailScreen,
    },
  ],
  SettingsRow: AccountSettingsRow,
  ProfileEffects: AuthenticatorGate,
};
