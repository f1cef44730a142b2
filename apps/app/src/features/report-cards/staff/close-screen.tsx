import type { Semester } from '@sis/contract/profile';
import {
  closeSemester,
  getOpenItems,
  type OpenItems,
  printReportCards,
} from '@sis/contract/report-cards';
import { isEarlyClose } from '@sis/rules/results';
import Lock from 'lucide-react-native/icons/lock';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { getErrorMessage } from '../../../i18n/error-texts.ts';
import { useFormatters } from '../../../i18n/format.ts';
import { useScreenParams } from '../../../shell/navigation.ts';
import { useToday } from '../../../shell/school-time.ts';
import { Screen } from '../../../shell/screen.tsx';
import { SemesterSwitcher, useSemester } from '../../../shell/semester-switcher.tsx';
import { QueryView } from '../../../sync/query-view.tsx';
import { useMutation } from '../../../sync/use-mutation.ts';
import { useQuery } from '../../../sync/use-query.ts';
import { Banner } from '../../../ui/banner.tsx';
import { Button } from '../../../ui/button.tsx';
import { useConfirm } from '../../../ui/confirm.tsx';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { useIsWideLayout } from '../../../ui/theme.ts';
import { showErrorToast } from '../../../ui/toast.tsx';
import { DownloadButton } from '../../files/download-button.tsx';
import { useSemesterName } from '../use-terms.ts';
import { useCloseTexts } from './close-texts.ts';
import { countUnconfirmedResults, OpenItemList } from './open-items.tsx';
import { useStaffTexts } from './texts.ts';

export function CloseScreen(): ReactNode {
  const t = useCloseTexts();
  const staffTexts = useStaffTexts();
  const isWideLayout = useIsWideLayout();
  const [params, setParams] = useScreenParams<'CloseSemester'>();
  const semester = useSemester(params.semesterId);
  const semesterId = semester.id;
  const hasStarted = semester.startDate <= useToday();
  const canClose = hasStarted && semester.state === 'open';
  const query = useQuery(getOpenItems, canClose ? { semesterId } : null);
  const closeButton = canClose && query.data && (
    <CloseButton semester={semester} items={query.data} />
  );

  return (
    <Screen
      title={t('title')}
      width="wide"
      headerRight={isWideLayout && closeButton}
      footer={!isWideLayout && closeButton}
    >
      <SemesterSwitcher semester={semester} onChange={(id) => setParams({ semesterId: id })} />
      {!hasStarted && (
        <Banner tone="neutral" message={getErrorMessage({ code: 'semester_not_started' })} />
      )}
      {canClose && (
        <QueryView query={query}>
          {(items) => <OpenItemList items={items} semester={semester} />}
        </QueryView>
      )}
      {semester.state === 'closed' && (
        <EmptyState
          icon={Lock}
          tone="success"
          title={t('closedTitle')}
          message={t('closedMessage')}
          action={
            <DownloadButton
              icon={Printer}
              label={staffTexts('printSchool')}
              route={printReportCards}
              input={{ semesterId }}
            />
          }
        />
      )}
    </Screen>
  );
}

function CloseButton({ semester, items }: { semester: Semester; items: OpenItems }): ReactNode {
  const t = useCloseTexts();
  const staffTexts = useStaffTexts();
  const confirm = useConfirm();
  const isWideLayout = useIsWideLayout();
  const semesterName = useSemesterName(semester);
  const { formatDate } = useFormatters();
  const { mutate, isPending } = useMutation(closeSemester);
  const isEarly = isEarlyClose(useToday(), semester.endDate);
  const unconfirmedCount = countUnconfirmedResults(items.courses);

  function confirmClose(): Promise<boolean> {
    const warning =
      unconfirmedCount > 0 ? `${t('confirmUnconfirmed', { count: unconfirmedCount })} ` : '';
    return confirm({
      title: t('confirmTitle', { semester: semesterName }),
      message: warning + t('confirmMessage'),
      confirmLabel: t('confirmLabel'),
    });
  }

  function confirmEarlyClose(): Promise<boolean> {
    return confirm({
      title: t('earlyTitle'),
      message: t('earlyMessage', { date: formatDate(semester.endDate, 'numeric') }),
      confirmLabel: t('earlyLabel'),
      isDestructive: true,
    });
  }

  async function requestClose(): Promise<void> {
    if ((await confirmClose()) && (!isEarly || (await confirmEarlyClose()))) {
      await mutate({ semesterId: semester.id, isEarlyCloseConfirmed: isEarly }).catch(
        showErrorToast,
      );
    }
  }

  return (
    <Button
      icon={Lock}
      flex={isWideLayout ? undefined : 1}
      label={staffTexts('closeSemester')}
      isBusy={isPending}
      onPress={requestClose}
    />
  );
}
