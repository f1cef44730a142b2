import { EXCUSE_QUEUE_VIEWS, type ExcuseDetail, listExcuseQueue } from '@sis/contract/excuses';
import type { Input } from '@sis/contract/route';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigator, useScreenParams } from '../../shell/navigation.ts';
import { Screen } from '../../shell/screen.tsx';
import { QueryView } from '../../sync/query-view.tsx';
import { useQuery } from '../../sync/use-query.ts';
import { Avatar } from '../../ui/avatar.tsx';
import { ListCard } from '../../ui/card.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Pager } from '../../ui/pager.tsx';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { SelectPill } from '../../ui/select.tsx';
import { AffectedLessons } from './affected-lessons.tsx';
import { ApproveButton, RejectButton } from './excuse-actions.tsx';
import { PaperExcuseButton } from './excuse-button.tsx';
import { ExcuseRow } from './excuse-list.tsx';
import { ExcuseSummary } from './excuse-summary.tsx';
import { formatStudentWithClass, useRangeFormatter } from './labels.tsx';
import { useExcuseTexts } from './texts.ts';
import { useClassOptions } from './use-class-options.ts';

const ALL_CLASSES = 'all';

function PendingExcuseCard({ excuse }: { excuse: ExcuseDetail }): ReactNode {
  const { navigate } = useNavigator();
  const range = useRangeFormatter()(excuse);
  return (
    <ListCard role="group" aria-label={`${excuse.studentName}, ${range}`}>
      <ListRow
        leading={<Avatar name={excuse.studentName} />}
        title={formatStudentWithClass(excuse)}
        subtitle={range}
        onPress={() => navigate('Excuse', { excuseId: excuse.id })}
      />
      <Stack style={styles.cardBody}>
        <ExcuseSummary excuse={excuse} />
        <AffectedLessons lessons={excuse.lessons} />
        <Row>
          <RejectButton excuse={excuse} />
          <ApproveButton excuse={excuse} />
        </Row>
      </Stack>
    </ListCard>
  );
}

function ExcuseQueue({
  view,
  classId,
}: Omit<Input<typeof listExcuseQueue>, 'pageIndex'>): ReactNode {
  const t = useExcuseTexts();
  const [requestedPageIndex, setRequestedPageIndex] = useState(0);
  const query = useQuery(listExcuseQueue, { view, classId, pageIndex: requestedPageIndex });
  if (query.data?.excuses.length === 0) {
    return (
      <EmptyState
        icon={CircleCheck}
        tone="success"
        title={t(`${view}Empty`)}
        message={t('queueHint')}
      />
    );
  }
  return (
    <QueryView query={query}>
      {({ excuses, pageIndex, pageCount }) => (
        <>
          {pageCount > 1 && (
            <Pager
              title={t('page', { number: pageIndex + 1, total: pageCount })}
              previousLabel={t('previousPage')}
              nextLabel={t('nextPage')}
              hasPrevious={pageIndex > 0}
              hasNext={pageIndex + 1 < pageCount}
              onPrevious={() => setRequestedPageIndex(pageIndex - 1)}
              onNext={() => setRequestedPageIndex(pageIndex + 1)}
            />
          )}
          {view === 'pending' ? (
            excuses.map((excuse) => <PendingExcuseCard key={excuse.id} excuse={excuse} />)
          ) : (
            <ListCard>
              {excuses.map((excuse) => (
                <ExcuseRow key={excuse.id} isStudentShown excuse={excuse} />
              ))}
            </ListCard>
          )}
        </>
      )}
    </QueryView>
  );
}

export function QueueScreen(): ReactNode {
  const t = useExcuseTexts();
  const [params, setParams] = useScreenParams<'Excuses'>();
  const { classId } = params;
  const view = EXCUSE_QUEUE_VIEWS.find((name) => name === params.view) ?? 'pending';
  const classOptions = useClassOptions().data ?? [];
  return (
    <Screen
      title={t('excuses')}
      headerRight={
        classOptions.length > 1 && (
          <SelectPill
            label={t('class')}
            options={[{ value: ALL_CLASSES, label: t('allClasses') }, ...classOptions]}
            value={classId ?? ALL_CLASSES}
            onChange={(value) => setParams({ classId: value === ALL_CLASSES ? undefined : value })}
          />
        )
      }
      footer={classOptions.length > 0 && <PaperExcuseButton flex={1} classId={classId} />}
    >
      <SegmentedControl
        label={t('excuses')}
        options={EXCUSE_QUEUE_VIEWS.map((value) => ({ value, label: t(`${value}View`) }))}
        value={view}
        onChange={(newView) => setParams({ view: newView })}
      />
      <ExcuseQueue key={`${view}:${classId}`} view={view} classId={classId} />
    </Screen>
  );
}

const styles = StyleSheet.create({ cardBody: { padding: 16, paddingTop: 12 } });
