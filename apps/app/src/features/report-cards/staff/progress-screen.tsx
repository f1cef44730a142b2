import {
  getGradingProgress,
  type GradingProgress,
  printReportCards,
} from '@sis/contract/report-cards';
import Lock from 'lucide-react-native/icons/lock';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigator, useScreenParams } from '../../../shell/navigation.ts';
import { useProfile } from '../../../shell/profile-context.ts';
import { Screen } from '../../../shell/screen.tsx';
import { SemesterSwitcher, useSemester } from '../../../shell/semester-switcher.tsx';
import { QueryView } from '../../../sync/query-view.tsx';
import { useQuery } from '../../../sync/use-query.ts';
import { Button } from '../../../ui/button.tsx';
import { DataTable } from '../../../ui/data-table.tsx';
import { Stack } from '../../../ui/layout.tsx';
import { ProgressBar } from '../../../ui/progress-bar.tsx';
import { Text } from '../../../ui/text.tsx';
import { useIsWideLayout } from '../../../ui/theme.ts';
import { DownloadButton } from '../../files/download-button.tsx';
import { useReportCardTexts } from '../texts.ts';
import { ClosedBanner, NoStudents } from './notices.tsx';
import { useStaffTexts } from './texts.ts';

export function ProgressScreen(): ReactNode {
  const t = useStaffTexts();
  const cardTexts = useReportCardTexts();
  const isWideLayout = useIsWideLayout();
  const isAdmin = useProfile().user.role === 'admin';
  const { navigate } = useNavigator();
  const [params, setParams] = useScreenParams<'ReportCards'>();
  const semester = useSemester(params.semesterId);
  const semesterId = semester.id;
  const query = useQuery(getGradingProgress, { semesterId });
  const isClosed = semester.state === 'closed';

  const flex = isWideLayout ? undefined : 1;
  const action = isClosed ? (
    <DownloadButton
      flex={flex}
      variant="solid"
      icon={Printer}
      label={t('printSchool')}
      route={printReportCards}
      input={{ semesterId }}
    />
  ) : (
    <Button
      flex={flex}
      icon={Lock}
      label={`${t('closeSemester')}…`}
      onPress={() => navigate('CloseSemester', { semesterId })}
    />
  );

  return (
    <Screen
      title={cardTexts('reportCards')}
      width="wide"
      headerRight={isAdmin && isWideLayout && action}
      footer={isAdmin && !isWideLayout && action}
    >
      <SemesterSwitcher semester={semester} onChange={(id) => setParams({ semesterId: id })} />
      {isClosed && <ClosedBanner />}
      <QueryView query={query}>
        {({ courses, classes }) => (
          <>
            {courses.length + classes.length === 0 && <NoStudents />}
            <ProgressTable
              titles={{ table: t('classes'), name: t('class'), teacher: t('classTeacher') }}
              items={classes}
              isClosed={isClosed}
              onItemPress={({ id }) => navigate('ClassReportCards', { classId: id, semesterId })}
            />
            <ProgressTable
              titles={{ table: t('ownCourses'), name: t('subject'), teacher: t('teacher') }}
              items={courses}
              isClosed={isClosed}
              onItemPress={({ id }) => navigate('CourseFinalGrades', { courseId: id, semesterId })}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

interface ProgressTableProps {
  titles: { table: string; name: string; teacher: string };
  items: GradingProgress[];
  isClosed: boolean;
  onItemPress: (item: GradingProgress) => void;
}

function ProgressTable({ titles, items, isClosed, onItemPress }: ProgressTableProps): ReactNode {
  const t = useStaffTexts();
  const formatTeachers = ({ teacherNames }: GradingProgress): string => teacherNames.join(', ');

  function renderProgress({ confirmedCount, totalCount }: GradingProgress): ReactNode {
    return (
      <Stack gap={4} style={styles.progress}>
        <Text variant="caption" color="muted">
          {t('confirmedOf', { confirmedCount, totalCount })}
        </Text>
        <ProgressBar
          label={t('confirmedGrades')}
          fraction={confirmedCount / totalCount}
          tone={confirmedCount === totalCount ? 'success' : 'primary'}
        />
      </Stack>
    );
  }

  return (
    items.length > 0 && (
      <DataTable
        title={titles.table}
        items={items}
        getKey={({ id }) => id}
        columns={[
          { title: titles.name, renderCell: ({ name }) => name },
          { title: titles.teacher, renderCell: formatTeachers },
          ...(isClosed ? [] : [{ title: t('confirmedGrades'), renderCell: renderProgress }]),
        ]}
        getPhoneRow={(item) => ({
          title: item.name,
          subtitle: formatTeachers(item),
          children: !isClosed && renderProgress(item),
        })}
        onItemPress={onItemPress}
      />
    )
  );
}

const styles = StyleSheet.create({ progress: { width: '100%' } });
