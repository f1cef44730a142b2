// One download for the screens that most sign-ins never open.
export { InvitationScreen } from './invitation-screen.tsx';
export { ResetPasswordScreen } from './reset-password-screen.tsx';
export { AccountScreen } from './safety/account-screen.tsx';
export { AuthenticatorSetup } from './safety/authenticator-setup.tsx';
export { ConfirmEmailScreen } from './safety/confirm-email-screen.tsx';
