import { getGradingProgress } from '@sis/contract/report-cards';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/format.ts';
import { useNavigator } from '../../shell/navigation.ts';
import { QueryView } from '../../sync/query-view.tsx';
import { useQuery } from '../../sync/use-query.ts';
import { ListCard } from '../../ui/card.tsx';
import { IconTile } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { PhoneSemesterSwitcher, useAdminSemester } from './admin-semester.tsx';
import { FigureTiles } from './layout.tsx';
import { getConfirmedShare } from './shares.ts';
import { useOverviewTexts } from './texts.ts';
import { useFigureFormatters } from './use-figure-formatters.ts';

export function ReportCardsSection(): ReactNode {
  const t = useOverviewTexts();
  const { navigate } = useNavigator();
  const { formatDate } = useFormatters();
  const { formatShare } = useFigureFormatters();
  const [{ id: semesterId, endDate, state }] = useAdminSemester();
  const query = useQuery(getGradingProgress, { semesterId });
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
                { label: t('semesterEnd'), value: formatDate(endDate, 'numeric') },
              ]}
            />
            <ListCard>
              <ListRow
                title={t('reportCardsByClass')}
                subtitle={t('reportCardsHint')}
                leading={<IconTile icon={FileText} />}
                onPress={() => navigate('ReportCards', { semesterId })}
              />
              {state === 'open' && (
                <ListRow
                  title={t('closeSemester')}
                  subtitle={t('closeSemesterHint')}
                  leading={<IconTile icon={Lock} tone="warning" />}
                  onPress={() => navigate('CloseSemester', { semesterId })}
                />
              )}
            </ListCard>
          </>
        )}
      </QueryView>
    </>
  );
}
