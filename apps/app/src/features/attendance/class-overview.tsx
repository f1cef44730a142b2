import { getClassAttendance } from '@sis/contract/attendance';
import type { Semester } from '@sis/contract/profile';
import { addDays, clampDate, getWeekStart, isWeekend, listDates } from '@sis/rules/dates';
import { formatRosterName } from '@sis/rules/names';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useFormatters } from '../../i18n/format.ts';
import { useNavigator } from '../../shell/navigation.ts';
import { useToday } from '../../shell/school-time.ts';
import { QueryView } from '../../sync/query-view.tsx';
import { useQuery } from '../../sync/use-query.ts';
import { Banner } from '../../ui/banner.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Pager } from '../../ui/pager.tsx';
import { ClassWarnings } from '../excuses/warnings/class-warnings.tsx';
import { MonthlyReportLink } from '../excuses/warnings/monthly-report.tsx';
import { ClassGrid } from './class-grid.tsx';
import { getDayKind } from './day-kind.ts';
import { useAttendanceTexts } from './texts.ts';

function getVisibleWeekCount(windowWidth: number): number {
  if (windowWidth >= 1260) {
    return 4;
  }
  return windowWidth >= 600 ? 2 : 1;
}

interface ClassOverviewProps {
  classId: string;
  semester: Semester;
}

export function ClassOverview({ classId, semester }: ClassOverviewProps): ReactNode {
  const t = useAttendanceTexts();
  const { formatDate } = useFormatters();
  const { navigate } = useNavigator();
  const today = useToday();
  const weekCount = getVisibleWeekCount(useWindowDimensions().width);
  const [lastMonday, setLastMonday] = useState(getWeekStart(clampDate(today, semester)));
  const fromDate = addDays(lastMonday, -7 * (weekCount - 1));
  const toDate = addDays(lastMonday, 4);
  const dates = listDates(fromDate, toDate).filter(
    (date) => !isWeekend(date) && date >= semester.startDate && date <= semester.endDate,
  );
  const query = useQuery(getClassAttendance, { classId, semesterId: semester.id });
  const studentsAtThreshold =
    query.data?.students.filter(({ isAtThreshold }) => isAtThreshold) ?? [];

  if (query.data?.students.length === 0) {
    return <EmptyState icon={Users} title={t('noStudents')} />;
  }
  return (
    <QueryView query={query}>
      {({ students, thresholdHours, freeDays }) => (
        <>
          {studentsAtThreshold.length > 0 && (
            <Banner
              tone="danger"
              title={t('studentsAtThreshold', { hours: thresholdHours })}
              message={studentsAtThreshold.map(formatRosterName).join(', ')}
            />
          )}
          <ClassWarnings classId={classId} semesterId={semester.id} />
          <Pager
            title={`${formatDate(fromDate, 'dayMonthName')} – ${formatDate(toDate, 'dayMonthName')}`}
            previousLabel={t('earlierDays')}
            nextLabel={t('laterDays')}
            hasPrevious={fromDate > semester.startDate}
            hasNext={addDays(lastMonday, 7) <= semester.endDate}
            onPrevious={() => setLastMonday(addDays(lastMonday, -7 * weekCount))}
            onNext={() => setLastMonday(addDays(lastMonday, 7 * weekCount))}
          />
          <ClassGrid
            students={students}
            days={dates.map((date) => ({ date, kind: getDayKind(date, today, freeDays) }))}
            onOpenStudent={(studentId) =>
              navigate('StudentRecord', { studentId, semesterId: semester.id, tab: 'attendance' })
            }
          />
          <MonthlyReportLink classId={classId} schoolYearId={semester.schoolYearId} />
        </>
      )}
    </QueryView>
  );
}
