import { setLanguage } from '@sis/contract/profile';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { defineTexts } from '../../i18n/define-texts.ts';
import { useLanguage } from '../../i18n/i18n.ts';
import { LANGUAGE_OPTIONS } from '../../i18n/language-options.ts';
import { useSignOut } from '../../session/use-sign-out.ts';
import { useProfile } from '../../shell/profile-context.ts';
import { ProfileSwitcher } from '../../shell/profile-switcher.tsx';
import { Screen } from '../../shell/screen.tsx';
import { useTabTexts } from '../../shell/tabs.ts';
import { useShellTexts } from '../../shell/texts.ts';
import { useMutation } from '../../sync/use-mutation.ts';
import { Button } from '../../ui/button.tsx';
import { Card, Section } from '../../ui/card.tsx';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { showErrorToast } from '../../ui/toast.tsx';
import { FeatureRows } from './feature-rows.tsx';

const useTexts = defineTexts('settings', {
  language: { cs: 'Jazyk', sk: 'Jazyk', en: 'Language' },
});

export function SettingsScreen(): ReactNode {
  const t = useTexts();
  const tabTexts = useTabTexts();
  const shellTexts = useShellTexts();
  const { school } = useProfile();
  const language = useLanguage();
  const languageMutation = useMutation(setLanguage);
  const signOut = useSignOut();

  return (
    <Screen title={tabTexts('Settings')}>
      <Section title={school.name}>
        <Card>
          <ProfileSwitcher />
        </Card>
      </Section>
      <Section title={t('language')}>
        <SegmentedControl
          label={t('language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={(newLanguage) =>
            languageMutation.mutate({ language: newLanguage }).catch(showErrorToast)
          }
        />
      </Section>
      <FeatureRows />
      <Button
        variant="soft"
        tone="danger"
        icon={LogOut}
        label={shellTexts('signOut')}
        onPress={signOut}
      />
    </Screen>
  );
}
