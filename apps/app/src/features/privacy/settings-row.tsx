import Shield from 'lucide-react-native/icons/shield';
import type { ReactNode } from 'react';
import { defineTexts } from '../../i18n/define-texts.ts';
import { useNavigator } from '../../shell/navigation.ts';
import { IconTile } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';

export const usePrivacyRowTexts = defineTexts('privacyRow', {
  title: { cs: 'Soukromí', sk: 'Súkromie', en: 'Privacy' },
  subtitle: {
    cs: 'Vaše údaje a smazání účtu',
    sk: 'Vaše údaje a vymazanie účtu',
    en: 'Your data and account deletion',
  },
});

export function PrivacySettingsRow(): ReactNode {
  const t = usePrivacyRowTexts();
  const { navigate } = useNavigator();
  return (
    <ListRow
      title={t('title')}
      subtitle={t('subtitle')}
      leading={<IconTile icon={Shield} />}
      onPress={() => navigate('Privacy')}
    />
  );
}
