import type { ClassFigures, TeachingOverview } from '@sis/contract/overview';
import type { GradingProgress } from '@sis/contract/report-cards';
import { formatRosterName } from '@sis/rules/names';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/format.ts';
import { joinParts } from '../../i18n/join-parts.ts';
import { useNavigator } from '../../shell/navigation.ts';
import { Badge } from '../../ui/badge.tsx';
import { DataTable } from '../../ui/data-table.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { SetupButton } from '../school-setup/setup-button.tsx';
import { FigureSummary, ShareBar, useFigureColumns } from './figure-cells.tsx';
import { getConfirmedShare } from './shares.ts';
import { useOverviewTexts } from './texts.ts';
import { NO_VALUE, useFigureFormatters } from './use-figure-formatters.ts';

const TEACHERS_PER_PAGE = 20;

interface ClassTableProps {
  semesterId: string;
  classes: ClassFigures[];
  progress: GradingProgress[] | undefined;
}

export function ClassTable({ semesterId, classes, progress }: ClassTableProps): ReactNode {
  const t = useOverviewTexts();
  const { navigate } = useNavigator();
  const { formatShare } = useFigureFormatters();
  const figureColumns = useFigureColumns();
  const getClassShare = (classId: string): number | null =>
    getConfirmedShare(progress?.filter(({ id }) => id === classId));
  return (
    <DataTable<ClassFigures>
      title={t('classes')}
      items={classes}
      getKey={({ id }) => id}
      columns={[
        { title: t('class'), flex: 0.6, renderCell: ({ name }) => name },
        {
          title: t('classTeacher'),
          flex: 1.8,
          renderCell: (item) => item.classTeacherName ?? NO_VALUE,
        },
        ...figureColumns,
        {
          title: t('closedGrades'),
          flex: 1.5,
          renderCell: ({ id }) => <ShareBar label={t('closedGrades')} share={getClassShare(id)} />,
        },
      ]}
      getPhoneRow={(item) => ({
        title: joinParts(item.name, item.classTeacherName),
        subtitle: `${t('closedGrades')} ${formatShare(getClassShare(item.id))}`,
        children: <FigureSummary figures={item} />,
      })}
      onItemPress={({ id }) => navigate('ClassFigures', { classId: id, semesterId })}
      emptyState={
        <EmptyState
          icon={Users}
          title={t('noClasses')}
          message={t('noClassesHint')}
          action={<SetupButton />}
        />
      }
    />
  );
}

export function TeacherTable({ teachers }: Pick<TeachingOverview, 'teachers'>): ReactNode {
  const t = useOverviewTexts();
  const { navigate } = useNavigator();
  const { formatAverage, formatNumber } = useFormatters();
  return (
    <DataTable
      title={t('teachers')}
      items={teachers}
      pageSize={TEACHERS_PER_PAGE}
      getKey={({ id }) => id}
      columns={[
        { title: t('teacher'), flex: 2.2, renderCell: formatRosterName },
        {
          title: t('weeklyLessons'),
          flex: 1.1,
          renderCell: (item) => formatNumber(item.weeklyLessonCount),
        },
        { title: t('covers'), renderCell: ({ coverCount }) => coverCount },
        {
          title: t('unrecorded'),
          renderCell: ({ unrecordedLessonCount: count }) =>
            count > 0 ? <Badge tone="warning" label={formatNumber(count)} /> : count,
        },
        {
          title: t('gradesGiven'),
          flex: 0.8,
          renderCell: ({ gradeCount }) => formatNumber(gradeCount),
        },
        {
          title: t('average'),
          flex: 0.8,
          renderCell: (item) => formatAverage(item.averageHundredths),
        },
      ]}
      getPhoneRow={(item) => ({
        title: formatRosterName(item),
        subtitle: joinParts(
          `${t('weeklyLessons')} ${formatNumber(item.weeklyLessonCount)}`,
          `${t('covers')} ${item.coverCount}`,
          `${t('gradesGiven')} ${formatNumber(item.gradeCount)}`,
        ),
        trailing: item.unrecordedLessonCount > 0 && (
          <Badge tone="warning" label={`${t('unrecorded')} ${item.unrecordedLessonCount}`} />
        ),
      })}
      onItemPress={({ id }) => navigate('ClassBook', { teacherId: id })}
    />
  );
}
