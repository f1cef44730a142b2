import { type AccountOverview, getAccount } from '@sis/contract/accounts-safety';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import { type ReactNode, useState } from 'react';
import { useNavigator } from '../../../shell/navigation.ts';
import { useProfile } from '../../../shell/profile-context.ts';
import { Screen } from '../../../shell/screen.tsx';
import { QueryView } from '../../../sync/query-view.tsx';
import { useQuery } from '../../../sync/use-query.ts';
import { Banner } from '../../../ui/banner.tsx';
import { Button } from '../../../ui/button.tsx';
import { ListCard, Section } from '../../../ui/card.tsx';
import { IconTile } from '../../../ui/icon.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { useAccountTexts } from '../texts.ts';
import { AuthenticatorSection } from './authenticator-section.tsx';
import { EmailSheet, PasswordSheet } from './credential-sheets.tsx';
import { DeviceSection } from './device-section.tsx';
import { SchoolPolicySection } from './school-policy-section.tsx';
import { useSafetyTexts } from './texts.ts';

function SignInSection({
  account: { email, pendingEmail },
}: {
  account: AccountOverview;
}): ReactNode {
  const t = useSafetyTexts();
  const accountTexts = useAccountTexts();
  const { navigate } = useNavigator();
  const [openSheet, setOpenSheet] = useState<'email' | 'password' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <Section title={t('signIn')}>
      {pendingEmail !== null && (
        <Banner
          message={t('pendingEmail', { email: pendingEmail })}
          action={
            <Button
              variant="plain"
              label={accountTexts('enterCode')}
              onPress={() => navigate('ConfirmEmail')}
            />
          }
        />
      )}
      <ListCard>
        <ListRow
          title={t('changeEmail')}
          subtitle={email}
          leading={<IconTile icon={Mail} />}
          onPress={() => setOpenSheet('email')}
        />
        <ListRow
          title={t('changePassword')}
          subtitle={t('endsOtherSessions')}
          leading={<IconTile icon={KeyRound} />}
          onPress={() => setOpenSheet('password')}
        />
      </ListCard>
      {openSheet === 'email' && <EmailSheet onClose={closeSheet} />}
      {openSheet === 'password' && <PasswordSheet email={email} onClose={closeSheet} />}
    </Section>
  );
}

export function AccountScreen(): ReactNode {
  const t = useSafetyTexts();
  const { role } = useProfile().user;
  const query = useQuery(getAccount, {});
  return (
    <Screen title={t('title')}>
      <QueryView query={query}>
        {(account) => (
          <>
            <SignInSection account={account} />
            <AuthenticatorSection account={account} />
            {role === 'admin' && <SchoolPolicySection account={account} />}
            <DeviceSection account={account} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
