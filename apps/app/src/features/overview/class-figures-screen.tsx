import { getClassOverview } from '@sis/contract/overview';
import type { Input, Output } from '@sis/contract/route';
import { formatRosterName } from '@sis/rules/names';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileText from 'lucide-react-native/icons/file-text';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { joinParts } from '../../i18n/join-parts.ts';
import { useNavigator, useScreenParams } from '../../shell/navigation.ts';
import { Screen } from '../../shell/screen.tsx';
import { useSemester } from '../../shell/semester-switcher.tsx';
import { QueryView } from '../../sync/query-view.tsx';
import { useQuery } from '../../sync/use-query.ts';
import { ListCard } from '../../ui/card.tsx';
import { DataTable } from '../../ui/data-table.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { IconTile } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { useSemesterName } from '../report-cards/use-terms.ts';
import { EarlyWarningRow } from './early-warning/early-warning-link.tsx';
import { FigureSummary, useFigureColumns } from './figure-cells.tsx';
import { GradeDistribution } from './grade-distribution.tsx';
import { FigureTiles, SideColumnLayout } from './layout.tsx';
import { getAttendanceShare } from './shares.ts';
import { useOverviewTexts } from './texts.ts';
import { useFigureFormatters } from './use-figure-formatters.ts';

type Student = Output<typeof getClassOverview>['students'][number];

function ClassLinks({ classId, semesterId }: Input<typeof getClassOverview>): ReactNode {
  const t = useOverviewTexts();
  const { navigate } = useNavigator();
  return (
    <ListCard>
      <EarlyWarningRow semesterId={semesterId} classId={classId} />
      <ListRow
        title={t('reportCards')}
        leading={<IconTile icon={FileText} />}
        onPress={() => navigate('ClassReportCards', { classId, semesterId })}
      />
      <ListRow
        title={t('classBook')}
        leading={<IconTile icon={BookOpen} />}
        onPress={() => navigate('ClassBook', { classId })}
      />
      <ListRow
        title={t('timetable')}
        leading={<IconTile icon={CalendarDays} />}
        onPress={() => navigate('Timetable', { view: 'class', classId })}
      />
    </ListCard>
  );
}

function StudentTable({
  students,
  semesterId,
}: {
  students: Student[];
  semesterId: string;
}): ReactNode {
  const t = useOverviewTexts();
  const { navigate } = useNavigator();
  const { formatHours } = useFigureFormatters();
  const figureColumns = useFigureColumns();
  const formatName = (student: Student): string =>
    joinParts(formatRosterName(student), student.hasLeft && t('hasLeft'));
  return (
    <DataTable<Student>
      title={t('students')}
      items={students}
      getKey={({ id }) => id}
      columns={[
        { title: t('student'), flex: 2.2, renderCell: formatName },
        ...figureColumns,
        { title: t('excused'), renderCell: ({ excusedHours }) => formatHours(excusedHours) },
      ]}
      getPhoneRow={(student) => ({
        title: formatName(student),
        children: <FigureSummary figures={student} />,
      })}
      onItemPress={({ id }) => navigate('StudentRecord', { studentId: id, semesterId })}
      emptyState={<EmptyState icon={Users} title={t('noStudents')} />}
    />
  );
}

export function ClassFiguresScreen(): ReactNode {
  const t = useOverviewTexts();
  const { formatAverage, formatHours, formatShare } = useFigureFormatters();
  const [{ classId, semesterId }] = useScreenParams<'ClassFigures'>();
  const semester = useSemester(semesterId);
  const semesterName = useSemesterName(semester);
  const input = { classId, semesterId: semester.id };
  const query = useQuery(getClassOverview, input);
  return (
    <Screen
      title={query.data?.name ?? t('class')}
      subtitle={joinParts(query.data?.classTeacherName, semesterName)}
      width="wide"
    >
      <QueryView query={query}>
        {(figures) => (
          <>
            <FigureTiles
              tiles={[
                { label: t('students'), value: String(figures.studentCount) },
                { label: t('average'), value: formatAverage(figures.averageHundredths) },
                { label: t('attendance'), value: formatShare(getAttendanceShare(figures)) },
                { label: t('unexcused'), value: formatHours(figures.unexcusedHours) },
              ]}
            />
            <SideColumnLayout
              side={
                <>
                  <ClassLinks {...input} />
                  <GradeDistribution gradeCounts={figures.gradeCounts} />
                </>
              }
            >
              <StudentTable students={figures.students} semesterId={semester.id} />
            </SideColumnLayout>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
