import { type Excuse, type ExcuseDetail, getExcuse } from '@sis/contract/excuses';
import type { Profile } from '@sis/contract/profile';
import { isStaffRole } from '@sis/contract/route';
import { Fragment, type ReactNode } from 'react';
import { useScreenParams } from '../../shell/navigation.ts';
import { useProfile } from '../../shell/profile-context.ts';
import { Screen } from '../../shell/screen.tsx';
import { QueryView } from '../../sync/query-view.tsx';
import { useQuery } from '../../sync/use-query.ts';
import { Banner } from '../../ui/banner.tsx';
import { Card, Section } from '../../ui/card.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { AffectedLessons } from './affected-lessons.tsx';
import { ApproveButton, RejectButton, ResubmitButton, WithdrawButton } from './excuse-actions.tsx';
import { ExcuseSummary } from './excuse-summary.tsx';
import { formatStudentWithClass, StateBadge, useRangeFormatter } from './labels.tsx';
import { useCanSubmitExcuse } from './permissions.ts';
import { useExcuseTexts } from './texts.ts';

function renderActions(excuse: Excuse, user: Profile['user'], canSubmit: boolean): ReactNode {
  const isPending = excuse.state === 'pending';
  if (!isStaffRole(user.role)) {
    if (excuse.state === 'rejected' && canSubmit) {
      return <ResubmitButton excuse={excuse} />;
    }
    return isPending && excuse.submittedBy === user.id && <WithdrawButton excuse={excuse} />;
  }
  // The key closes an open rejection when a colleague approves, so it cannot become a revocation.
  return (
    (isPending || excuse.state === 'approved') && (
      <Fragment key={excuse.id + excuse.state}>
        <RejectButton excuse={excuse} />
        {isPending && <ApproveButton excuse={excuse} />}
      </Fragment>
    )
  );
}

function ExcuseContent({ excuse }: { excuse: ExcuseDetail }): ReactNode {
  const t = useExcuseTexts();
  const formatRange = useRangeFormatter();
  return (
    <>
      {excuse.rejectReason !== null && (
        <Banner tone="danger" title={t('rejectReason')} message={excuse.rejectReason} />
      )}
      <Card>
        <Row wrap justify="space-between">
          <Text variant="heading">{formatRange(excuse)}</Text>
          <StateBadge state={excuse.state} />
        </Row>
        <ExcuseSummary excuse={excuse} />
      </Card>
      <Section title={t('affectedLessons')}>
        <Card>
          <AffectedLessons lessons={excuse.lessons} />
          {excuse.lessons.some(({ status }) => status === null) && (
            <Text variant="caption" color="muted">
              {t('unrecordedHint')}
            </Text>
          )}
        </Card>
      </Section>
    </>
  );
}

export function ExcuseScreen(): ReactNode {
  const t = useExcuseTexts();
  const { user } = useProfile();
  const canSubmit = useCanSubmitExcuse();
  const [{ excuseId }] = useScreenParams<'Excuse'>();
  const query = useQuery(getExcuse, { excuseId });
  return (
    <Screen
      title={t('excuse')}
      subtitle={query.data && formatStudentWithClass(query.data)}
      footer={query.data && renderActions(query.data, user, canSubmit)}
    >
      <QueryView query={query}>{(excuse) => <ExcuseContent excuse={excuse} />}</QueryView>
    </Screen>
  );
}
