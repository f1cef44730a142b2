import { type AccountOverview, signOutDevices } from '@sis/contract/accounts-safety';
import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import type { ReactNode } from 'react';
import { lowercaseFirstLetter } from '../../../i18n/format.ts';
import { useTimeLabels } from '../../../shell/use-time-labels.ts';
import { useMutation } from '../../../sync/use-mutation.ts';
import { Button, IconButton } from '../../../ui/button.tsx';
import { ListCard, Section } from '../../../ui/card.tsx';
import { IconTile } from '../../../ui/icon.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { Text } from '../../../ui/text.tsx';
import { useConfirmedAction } from '../../../ui/use-confirmed-action.ts';
import { useSafetyTexts } from './texts.ts';

export function DeviceSection({ account }: { account: AccountOverview }): ReactNode {
  const t = useSafetyTexts();
  const { formatInstant } = useTimeLabels();
  const runConfirmedAction = useConfirmedAction();
  const { mutate } = useMutation(signOutDevices);
  const devices = account.devices.map((device) => ({
    ...device,
    name: device.name || t('unknownDevice'),
  }));
  const otherNames = devices.filter(({ isCurrent }) => !isCurrent).map(({ name }) => name);

  function confirmSignOut(deviceId: string | null, names: string[]): Promise<void> {
    return runConfirmedAction({
      label: t(deviceId ? 'signOutDevice' : 'signOutOthers'),
      message: t('signOutMessage', { names: names.join('; ') }),
      isDestructive: true,
      run: () => mutate({ deviceId }),
    });
  }

  return (
    <Section title={t('devices')}>
      <ListCard role="group" aria-label={t('devices')}>
        {devices.map(({ id, name, isCurrent, signedInAt, lastUsedAt }) => (
          <ListRow
            key={id}
            title={name}
            leading={<IconTile icon={MonitorSmartphone} tone={isCurrent ? 'success' : 'neutral'} />}
            trailing={
              !isCurrent && (
                <IconButton
                  icon={LogOut}
                  tone="danger"
                  label={`${t('signOutDevice')}: ${name}`}
                  onPress={() => confirmSignOut(id, [name])}
                />
              )
            }
          >
            <Text variant="caption" color={isCurrent ? 'success' : 'muted'}>
              {isCurrent
                ? t('thisDevice')
                : t('lastUsed', { time: lowercaseFirstLetter(formatInstant(lastUsedAt)) })}
            </Text>
            <Text variant="caption" color="muted">
              {t('signedIn', { time: lowercaseFirstLetter(formatInstant(signedInAt)) })}
            </Text>
          </ListRow>
        ))}
      </ListCard>
      {otherNames.length > 1 && (
        <Button
          variant="soft"
          tone="danger"
          label={t('signOutOthers')}
          onPress={() => confirmSignOut(null, otherNames)}
        />
      )}
    </Section>
  );
}
