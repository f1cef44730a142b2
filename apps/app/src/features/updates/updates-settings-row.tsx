import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { usePlatform } from '../../platform/platform.ts';
import { useNavigator } from '../../shell/navigation.ts';
import { Badge } from '../../ui/badge.tsx';
import { IconTile } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { useUpdateTexts } from './texts.ts';
import { useUpdateMonitor } from './update-monitor.ts';

export function UpdatesSettingsRow(): ReactNode {
  const t = useUpdateTexts();
  const { navigate } = useNavigator();
  const { version } = usePlatform().updates;
  const { status } = useUpdateMonitor();
  return (
    <ListRow
      title={t('title')}
      subtitle={version ? t('version', { version }) : undefined}
      leading={<IconTile icon={RefreshCw} />}
      trailing={status === 'ready' && <Badge tone="primary" label={t('readyBadge')} />}
      onPress={() => navigate('AppUpdates')}
    />
  );
}
