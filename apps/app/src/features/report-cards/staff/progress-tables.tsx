import type { Semester } from '@sis/contract/profile';
import type { GradingProgress } from '@sis/contract/report-cards';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigator } from '../../../shell/navigation.ts';
import { DataTable } from '../../../ui/data-table.tsx';
import { Stack } from '../../../ui/layout.tsx';
import { ProgressBar } from '../../../ui/progress-bar.tsx';
import { Text } from '../../../ui/text.tsx';
import { NoStudents } from './notices.tsx';
import { useStaffTexts } from './texts.ts';

interface ProgressTablesProps {
  semester: Semester;
  classes: GradingProgress[];
  courses: GradingProgress[];
}

export function ProgressTables({ semester, classes, courses }: ProgressTablesProps): ReactNode {
  const t = useStaffTexts();
  const { navigate } = useNavigator();
  const semesterId = semester.id;
  const isClosed = semester.state === 'closed';
  return (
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
