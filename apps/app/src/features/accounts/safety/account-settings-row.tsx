import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useNavigator } from '../../../shell/navigation.ts';
import { IconTile } from '../../../ui/icon.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { useSafetyTexts } from './texts.ts';

export function AccountSettingsRow(): ReactNode {
  const t = useSafetyTexts();
  const { navigate } = useNavigator();
  return (
    <ListRow
      title={t('title')}
      subtitle={t('summary')}
      leading={<IconTile icon={KeyRound} />}
      onPress={() => navigate('Account')}
    />
  );
}
