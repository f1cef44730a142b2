import { createCalendarFeed, revokeCalendarFeed } from '@sis/contract/calendar-feed';
import { getLocalTime } from '@sis/rules/local-time';
import { setStringAsync } from 'expo-clipboard';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Copy from 'lucide-react-native/icons/copy';
import { type ReactNode, useState } from 'react';
import { Linking } from 'react-native';
import { useFormatters } from '../../i18n/format.ts';
import { useSchoolTimeZone } from '../../shell/school-time.ts';
import { useMutation } from '../../sync/use-mutation.ts';
import { Badge } from '../../ui/badge.tsx';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { defineStyles, RADIUS } from '../../ui/theme.ts';
import { showErrorToast, showToast } from '../../ui/toast.tsx';
import { useConfirmedAction } from '../../ui/use-confirmed-action.ts';
import { useFeedTexts } from './texts.ts';

function NewAddress({ url }: { url: string }): ReactNode {
  const t = useFeedTexts();
  const styles = useStyles();

  async function copyAddress(): Promise<void> {
    if (await setStringAsync(url)) {
      showToast(t('copied'));
    }
  }

  function openCalendarApp(): void {
    Linking.openURL(url.replace(/^https?:/, 'webcal:')).catch(() =>
      showToast(t('noCalendarApp'), 'info'),
    );
  }

  return (
    <>
      <Text selectable variant="caption" style={styles.address}>
        {url}
      </Text>
      <Banner tone="warning" message={t('shownOnce')} />
      <Button icon={CalendarPlus} label={t('subscribe')} onPress={openCalendarApp} />
      <Button
        variant="soft"
        icon={Copy}
        label={t('copy')}
        onPress={() => copyAddress().catch(showErrorToast)}
      />
      <Text variant="caption" color="muted">
        {t('instructions')}
      </Text>
    </>
  );
}

interface FeedCardProps {
  personId: string;
  name: string;
  /** Undefined while the feed is off. */
  createdAt: string | undefined;
}

export function FeedCard({ personId, name, createdAt }: FeedCardProps): ReactNode {
  const t = useFeedTexts();
  const runConfirmedAction = useConfirmedAction();
  const timeZone = useSchoolTimeZone();
  const { formatDate } = useFormatters();
  const creation = useMutation(createCalendarFeed);
  const revocation = useMutation(revokeCalendarFeed);
  const [newUrl, setNewUrl] = useState<string | null>(null);
  const isOn = createdAt !== undefined || newUrl !== null;

  async function createAddress(): Promise<void> {
    setNewUrl((await creation.mutate({ personId })).url);
  }

  function replaceAddress(): Promise<void> {
    return runConfirmedAction({
      label: t('replace'),
      message: t('revokeMessage'),
      isDestructive: true,
      run: createAddress,
    });
  }

  function revokeAddress(): Promise<void> {
    return runConfirmedAction({
      label: t('revoke'),
      message: t('revokeMessage'),
      isDestructive: true,
      run: () => revocation.mutate({ personId }).then(() => setNewUrl(null)),
    });
  }

  return (
    <Card role="group" aria-label={name}>
      <Row justify="space-between">
        <Text variant="heading">{name}</Text>
        <Badge tone={isOn ? 'success' : 'neutral'} label={t(isOn ? 'on' : 'off')} />
      </Row>
      {newUrl !== null && <NewAddress url={newUrl} />}
      {newUrl === null && createdAt !== undefined && (
        <Text color="muted">
          {t('createdOn', { date: formatDate(getLocalTime(new Date(createdAt), timeZone).date) })}
        </Text>
      )}
      <Row>
        <Button
          flex={1}
          variant={isOn ? 'soft' : 'solid'}
          label={t(isOn ? 'replace' : 'create')}
          isBusy={creation.isPending}
          onPress={isOn ? replaceAddress : () => createAddress().catch(showErrorToast)}
        />
        {isOn && (
          <Button
            flex={1}
            variant="soft"
            tone="danger"
            label={t('revoke')}
            isBusy={revocation.isPending}
            onPress={revokeAddress}
          />
        )}
      </Row>
    </Card>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  address: { padding: 12, borderRadius: RADIUS.small, backgroundColor: colors.page },
}));
