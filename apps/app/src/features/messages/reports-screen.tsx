import {
  listMessageReports,
  type MessageReport,
  REPORT_STATES,
  setReportState,
} from '@sis/contract/messages-reports';
import Flag from 'lucide-react-native/icons/flag';
import { type ReactNode, useState } from 'react';
import { useRoleTexts } from '../../i18n/common-texts.ts';
import { Screen } from '../../shell/screen.tsx';
import { useTimeLabels } from '../../shell/use-time-labels.ts';
import { QueryView } from '../../sync/query-view.tsx';
import { useMutation } from '../../sync/use-mutation.ts';
import { useQuery } from '../../sync/use-query.ts';
import { Avatar } from '../../ui/avatar.tsx';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { NextPage } from '../../ui/next-page.tsx';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { Text } from '../../ui/text.tsx';
import { defineStyles, RADIUS } from '../../ui/theme.ts';
import { showErrorToast } from '../../ui/toast.tsx';
import { useMessageTexts } from './texts.ts';

type ReportState = (typeof REPORT_STATES)[number];

function ReportCard({ report }: { report: MessageReport }): ReactNode {
  const t = useMessageTexts();
  const tRole = useRoleTexts();
  const styles = useStyles();
  const { formatInstant } = useTimeLabels();
  const { mutate: setState, isPending } = useMutation(setReportState);
  const isOpen = report.resolvedAt === null;

  return (
    <Card>
      <Row gap={12}>
        <Avatar name={report.senderName} />
        <Stack flex={1} gap={0}>
          <Text variant="strong">{report.senderName}</Text>
          <Text
            variant="caption"
            color="muted"
          >{`${tRole(report.senderRole)} · ${formatInstant(report.sentAt)}`}</Text>
        </Stack>
      </Row>
      <Text selectable style={styles.quote}>
        {report.body}
      </Text>
      <Stack gap={0}>
        <Text
          variant="caption"
          color="muted"
        >{`${t('reportedBy', { name: report.reporterName })} · ${formatInstant(report.reportedAt)}`}</Text>
        {report.reason !== '' && <Text>{report.reason}</Text>}
      </Stack>
      <Button
        variant="soft"
        label={t(isOpen ? 'resolve' : 'reopen')}
        isBusy={isPending}
        onPress={() =>
          setState({ reportId: report.id, state: isOpen ? 'resolved' : 'open' }).catch(
            showErrorToast,
          )
        }
      />
    </Card>
  );
}

function ReportPage({ state, offset }: { state: ReportState; offset: number }): ReactNode {
  const t = useMessageTexts();
  return (
    <QueryView query={useQuery(listMessageReports, { state, offset })}>
      {({ reports, hasMore }) => (
        <>
          {offset === 0 && reports.length === 0 && (
            <EmptyState icon={Flag} title={t('noReports')} message={t('noReportsHint')} />
          )}
          {reports.map((report) => (
            <ReportCard key={report.id} report={report} />
          ))}
          {hasMore && (
            <NextPage>
              <ReportPage state={state} offset={offset + reports.length} />
            </NextPage>
          )}
        </>
      )}
    </QueryView>
  );
}

export function ReportsScreen(): ReactNode {
  const t = useMessageTexts();
  const [state, setState] = useState<ReportState>('open');
  return (
    <Screen title={t('reports')} subtitle={t('reportsNote')}>
      <SegmentedControl
        label={t('show')}
        options={REPORT_STATES.map((value) => ({ value, label: t(value) }))}
        value={state}
        onChange={setState}
      />
      <ReportPage state={state} offset={0} />
    </Screen>
  );
}

const useStyles = defineStyles(({ tones }) => ({
  quote: { padding: 12, borderRadius: RADIUS.control, backgroundColor: tones.neutral.background },
}));
