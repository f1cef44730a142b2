import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { usePlatform } from '../../platform/platform.ts';
import { Screen } from '../../shell/screen.tsx';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import type { IconComponent } from '../../ui/icon.tsx';
import type { Tone } from '../../ui/theme.ts';
import { showErrorToast } from '../../ui/toast.tsx';
import { useUpdateTexts } from './texts.ts';
import { type UpdateStatus, useUpdateMonitor } from './update-monitor.ts';

const STATUS_APPEARANCE: Record<UpdateStatus, { icon: IconComponent; tone: Tone }> = {
  unchecked: { icon: RefreshCw, tone: 'neutral' },
  checking: { icon: RefreshCw, tone: 'primary' },
  upToDate: { icon: CircleCheck, tone: 'success' },
  ready: { icon: Download, tone: 'primary' },
  failed: { icon: CircleAlert, tone: 'warning' },
};

export function AppUpdatesScreen(): ReactNode {
  const t = useUpdateTexts();
  const { updates } = usePlatform();
  const { status, checkForUpdate } = useUpdateMonitor();
  const versionText = updates.version
    ? t('version', { version: updates.version })
    : t('developmentVersion');
  return (
    <Screen title={t('title')}>
      <Card aria-live="polite">
        <EmptyState {...STATUS_APPEARANCE[status]} title={versionText} message={t(status)} />
        {status === 'ready' ? (
          <Button
            label={t('restart')}
            onPress={() => updates.applyUpdate().catch(showErrorToast)}
          />
        ) : (
          <Button
            variant="soft"
            label={t('checkNow')}
            disabled={!updates.isEnabled}
            isBusy={status === 'checking'}
            onPress={checkForUpdate}
          />
        )}
      </Card>
      <Banner tone="neutral" message={t('explanation')} />
    </Screen>
  );
}
