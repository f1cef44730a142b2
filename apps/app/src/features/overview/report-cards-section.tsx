import { getGradingProgress } from '@sis/contract/report-cards';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/format.ts';
import { QueryView } from '../../sync/query-view.tsx';
import { useQuery } from '../../sync/use-query.ts';
import { Row } from '../../ui/layout.tsx';
import { ClosedBanner } from '../report-cards/staff/notices.tsx';
import { ProgressTables } from '../report-cards/staff/progress-tables.tsx';
import { SemesterAction } from '../report-cards/staff/semester-action.tsx';
import { PhoneSemesterSwitcher, useAdminSemester } from './admin-semester.tsx';
import { FigureTiles } from './layout.tsx';
import { getConfirmedShare } from './shares.ts';
import { useOverviewTexts } from './texts.ts';
import { useFigureFormatters } from './use-figure-formatters.ts';

export function ReportCardsSection(): ReactNode {
  const t = useOverviewTexts();
  const { formatDate } = useFormatters();
  const { formatShare } = useFigureFormatters();
  const [semester] = useAdminSemester();
  const query = useQuery(getGradingProgress, { semesterId: semester.id });
  const completedClasses =
    query.data?.classes.filter((item) => item.confirmedCount === item.totalCount) ?? [];
  return (
    <>
      <PhoneSemesterSwitcher />
      <QueryView query={query}>
        {({ classes }) => (
          <>
            <FigureTiles
              tiles={[
                { label: t('closedGrades'), value: formatShare(getConfirmedShare(classes)) },
                {
                  label: t('completedClasses'),
                  value: t('countOfTotal', {
                    value: completedClasses.length,
                    total: classes.length,
                  }),
                },
                { label: t('semesterEnd'), value: formatDate(semester.endDate, 'numeric') },
              ]}
            />
            {semester.state === 'closed' && <ClosedBanner />}
            <Row justify="flex-end">
              <SemesterAction semester={semester} />
            </Row>
            <ProgressTables semester={semester} classes={classes} courses={[]} />
          </>
        )}
      </QueryView>
    </>
  );
}
