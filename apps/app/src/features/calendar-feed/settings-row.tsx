import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import type { ReactNode } from 'react';
import { useNavigator } from '../../shell/navigation.ts';
import { IconTile } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { useFeedTexts } from './texts.ts';

export function FeedSettingsRow(): ReactNode {
  const t = useFeedTexts();
  const { navigate } = useNavigator();
  return (
    <ListRow
      title={t('title')}
      subtitle={t('summary')}
      leading={<IconTile icon={CalendarSync} />}
      onPress={() => navigate('CalendarFeed')}
    />
  );
}
