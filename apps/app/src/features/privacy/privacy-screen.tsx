import {
  downloadPersonalData,
  getPrivacy,
  type Privacy,
  requestDeletion,
  withdrawDeletion,
} from '@sis/contract/privacy';
import EyeOff from 'lucide-react-native/icons/eye-off';
import School from 'lucide-react-native/icons/school';
import Server from 'lucide-react-native/icons/server';
import type { ReactNode } from 'react';
import { useRoleTexts } from '../../i18n/common-texts.ts';
import { useFormatters } from '../../i18n/format.ts';
import { joinParts } from '../../i18n/join-parts.ts';
import { useProfile } from '../../shell/profile-context.ts';
import { Screen } from '../../shell/screen.tsx';
import { QueryView } from '../../sync/query-view.tsx';
import { useMutation } from '../../sync/use-mutation.ts';
import { useQuery } from '../../sync/use-query.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { Card, ListCard, Section } from '../../ui/card.tsx';
import { IconTile } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Text } from '../../ui/text.tsx';
import { showErrorToast } from '../../ui/toast.tsx';
import { useConfirmedAction } from '../../ui/use-confirmed-action.ts';
import { DownloadButton } from '../files/download-button.tsx';
import { DeletionEffects } from './deletion-effects.tsx';
import { usePrivacyRowTexts } from './settings-row.tsx';
import { usePrivacyTexts } from './texts.ts';

const DATA_TEXT_KEYS = {
  admin: 'staffData',
  teacher: 'staffData',
  student: 'studentData',
  parent: 'parentData',
} as const;

function DeletionControls({ request }: Pick<Privacy, 'request'>): ReactNode {
  const t = usePrivacyTexts();
  const { formatDate } = useFormatters();
  const runConfirmedAction = useConfirmedAction();
  const submission = useMutation(requestDeletion);
  const withdrawal = useMutation(withdrawDeletion);

  function confirmRequest(): Promise<void> {
    return runConfirmedAction({
      label: t('sendRequest'),
      title: `${t('request')}?`,
      message: t('requestMessage'),
      isDestructive: true,
      run: () => submission.mutate({}),
    });
  }

  if (request?.state === 'pending') {
    return (
      <>
        <Banner
          tone="warning"
          title={t('pendingTitle')}
          message={t('pendingMessage', { date: formatDate(request.requestDate) })}
        />
        <Button
          variant="card"
          label={t('withdraw')}
          isBusy={withdrawal.isPending}
          onPress={() => withdrawal.mutate({}).catch(showErrorToast)}
        />
      </>
    );
  }
  return (
    <>
      {request?.state === 'rejected' && (
        <Banner
          tone="warning"
          title={t('rejectedTitle', { date: formatDate(request.requestDate) })}
          message={request.rejectReason ?? ''}
        />
      )}
      <Button
        variant="soft"
        tone="danger"
        label={t('request')}
        isBusy={submission.isPending}
        onPress={confirmRequest}
      />
    </>
  );
}

function PrivacyContent({ operatorName, request }: Privacy): ReactNode {
  const t = usePrivacyTexts();
  const roleTexts = useRoleTexts();
  const { school, user } = useProfile();
  return (
    <>
      <Section title={t('responsibility')}>
        <ListCard>
          <ListRow
            leading={<IconTile icon={School} />}
            title={school.name}
            subtitle={t('controller')}
          />
          <ListRow
            leading={<IconTile icon={Server} />}
            title={operatorName ?? t('unnamedOperator')}
            subtitle={t('processor')}
          />
          <ListRow
            leading={<IconTile icon={EyeOff} tone="success" />}
            title={t('noTracking')}
            subtitle={t('noTrackingHint')}
          />
        </ListCard>
      </Section>
      <Section title={t('ownData')}>
        <Card>
          <Text>{t(DATA_TEXT_KEYS[user.role])}</Text>
          <DownloadButton label={t('download')} route={downloadPersonalData} input={{}} />
          <Text variant="caption" color="muted">
            {t('downloadHint')}
          </Text>
        </Card>
      </Section>
      <Section title={t('deletion')}>
        <DeletionEffects />
        <DeletionControls request={request} />
        <Text variant="caption" color="muted" align="center">
          {t('profileScope', { profile: joinParts(roleTexts(user.role), school.name) })}
        </Text>
      </Section>
    </>
  );
}

export function PrivacyScreen(): ReactNode {
  const t = usePrivacyRowTexts();
  const query = useQuery(getPrivacy, {});
  return (
    <Screen title={t('title')}>
      <QueryView query={query}>{(privacy) => <PrivacyContent {...privacy} />}</QueryView>
    </Screen>
  );
}
