import { getGradingProgress } from '@sis/contract/report-cards';
import type { ReactNode } from 'react';
import { useScreenParams } from '../../../shell/navigation.ts';
import { useProfile } from '../../../shell/profile-context.ts';
import { Screen } from '../../../shell/screen.tsx';
import { SemesterSwitcher, useSemester } from '../../../shell/semester-switcher.tsx';
import { QueryView } from '../../../sync/query-view.tsx';
import { useQuery } from '../../../sync/use-query.ts';
import { useIsWideLayout } from '../../../ui/theme.ts';
import { useReportCardTexts } from '../texts.ts';
import { ClosedBanner } from './notices.tsx';
import { ProgressTables } from './progress-tables.tsx';
import { SemesterAction } from './semester-action.tsx';

export function ProgressScreen(): ReactNode {
  const cardTexts = useReportCardTexts();
  const isWideLayout = useIsWideLayout();
  const isAdmin = useProfile().user.role === 'admin';
  const [params, setParams] = useScreenParams<'ReportCards'>();
  const semester = useSemester(params.semesterId);
  const semesterId = semester.id;
  const query = useQuery(getGradingProgress, { semesterId });
  const isClosed = semester.state === 'closed';
  const action = isAdmin && <SemesterAction semester={semester} />;

  return (
    <Screen
      title={cardTexts('reportCards')}
      width="wide"
      headerRight={isWideLayout && action}
      footer={!isWideLayout && action}
    >
      <SemesterSwitcher semester={semester} onChange={(id) => setParams({ semesterId: id })} />
      {isClosed && <ClosedBanner />}
      <QueryView query={query}>
        {({ courses, classes }) => (
          <ProgressTables semester={semester} classes={classes} courses={courses} />
        )}
      </QueryView>
    </Screen>
  );
}
