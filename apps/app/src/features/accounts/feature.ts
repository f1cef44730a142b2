import type { AppFeature } from '../../shell/feature.ts';
import './error-texts.ts';
import { INVITATION_PATH, InvitationScreen } from './invitation-screen.tsx';
import { RESET_PASSWORD_PATH, ResetPasswordScreen } from './reset-password-screen.tsx';
import { SignInScreen } from './sign-in-screen.tsx';

declare module '../../shell/navigation.ts' {
  interface ScreenParams {
    SignIn: undefined;
    Invitation: undefined;
    ResetPassword: undefined;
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
  ],
};
