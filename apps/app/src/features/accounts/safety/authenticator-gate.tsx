import { type ReactNode, useState } from 'react';
import { Modal } from 'react-native';
import { useSession, useSessionState } from '../../../session/session-context.ts';
import { useSignOut } from '../../../session/use-sign-out.ts';
import { createLazyComponent } from '../../../shell/lazy-component.tsx';
import { useProfile } from '../../../shell/profile-context.ts';
import { ProfileSwitcher } from '../../../shell/profile-switcher.tsx';
import { useShellTexts } from '../../../shell/texts.ts';
import { useRefetchTopics } from '../../../sync/use-query.ts';
import { Banner } from '../../../ui/banner.tsx';
import { Button } from '../../../ui/button.tsx';
import { Card } from '../../../ui/card.tsx';
import { showErrorToast } from '../../../ui/toast.tsx';
import { AccountLayout } from '../account-frame.tsx';
import { useAuthenticatorTexts } from './authenticator-texts.ts';

const AuthenticatorSetup = createLazyComponent(
  async () => (await import('../screens.ts')).AuthenticatorSetup,
);

/** Covers the app while the server refuses this profile for lack of an authenticator. */
export function AuthenticatorGate(): ReactNode {
  const t = useAuthenticatorTexts();
  const shellTexts = useShellTexts();
  const session = useSession();
  const state = useSessionState();
  const signOut = useSignOut();
  const refetchTopics = useRefetchTopics();
  const { user, school } = useProfile();
  // Keeps the recovery codes on screen if a token refresh reports the authenticator meanwhile.
  const [isSetupStarted, setIsSetupStarted] = useState(false);
  const isBlocked =
    state.status === 'signedIn' &&
    state.profiles.some(({ id, needsAuthenticator }) => id === user.id && needsAuthenticator);

  async function finishSetup(): Promise<void> {
    await session.refreshAccessToken();
    await refetchTopics();
    setIsSetupStarted(false);
  }

  if (!isBlocked && !isSetupStarted) {
    return null;
  }
  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={t('title')}>
      <AccountLayout
        title={t('title')}
        footer={
          <>
            <Card>
              <ProfileSwitcher />
            </Card>
            <Button variant="plain" label={shellTexts('signOut')} onPress={signOut} />
          </>
        }
      >
        {!isSetupStarted && <Banner message={t('required', { school: school.name })} />}
        <AuthenticatorSetup
          onStarted={() => setIsSetupStarted(true)}
          onDone={() => finishSetup().catch(showErrorToast)}
        />
      </AccountLayout>
    </Modal>
  );
}
