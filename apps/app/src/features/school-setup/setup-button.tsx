import type { ReactNode } from 'react';
import { defineTexts } from '../../i18n/define-texts.ts';
import { useNavigator } from '../../shell/navigation.ts';
import { useProfile } from '../../shell/profile-context.ts';
import { Button } from '../../ui/button.tsx';

const useTexts = defineTexts('setupButton', {
  label: { cs: 'Nastavit školu', sk: 'Nastaviť školu', en: 'Set up the school' },
});

/** Leads management from a screen that lacks classes or courses to the setup checklist. */
export function SetupButton(): ReactNode {
  const t = useTexts();
  const { navigate } = useNavigator();
  if (useProfile().user.role !== 'admin') {
    return null;
  }
  return (
    <Button
      variant="soft"
      label={t('label')}
      onPress={() => navigate('Admin', { section: 'setup' })}
    />
  );
}
