import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { usePlatform } from '../../platform/platform.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { usePermission, useRequestPermission } from './permission.ts';
import { useSettingsTexts } from './settings-texts.ts';

/** Says why this device shows no system notifications, and offers what the user can do about it. */
export function PermissionBanner(): ReactNode {
  const t = useSettingsTexts();
  const { openSettings } = usePlatform().notifications;
  const permission = usePermission();
  const requestPermission = useRequestPermission();

  switch (permission) {
    case 'undetermined':
      return (
        <Banner
          icon={BellRing}
          message={t('askMessage')}
          action={<Button label={t('allow')} onPress={requestPermission} />}
        />
      );
    case 'denied':
      return (
        <Banner
          tone="warning"
          icon={BellOff}
          title={t('deniedTitle')}
          message={`${t('stillInApp')} ${t(openSettings ? 'allowInPhone' : 'allowInBrowser')}`}
          action={
            openSettings && (
              <Button variant="card" tone="warning" label={t('allow')} onPress={openSettings} />
            )
          }
        />
      );
    case 'unsupported':
      return (
        <Banner
          tone="neutral"
          icon={BellOff}
          title={t('unsupportedTitle')}
          message={t('stillInApp')}
        />
      );
    default:
      return null;
  }
}
