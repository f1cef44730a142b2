import type { AppFeature } from '../../shell/feature.ts';
import { SignInScreen } from './sign-in-screen.tsx';

declare module '../../shell/navigation.ts' {
  interface ScreenParams {
    SignIn: undefined;
  }
}

export const accountsFeature: AppFeature = {
  screens: [
    // The wildcard keeps the requested address, so that it opens after sign-in.
    { name: 'SignIn', path: '*', access: 'signedOut', component: SignInScreen },
  ],
};
