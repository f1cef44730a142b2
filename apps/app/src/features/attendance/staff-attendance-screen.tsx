import { getCourseAttendance } from '@sis/contract/attendance';
import { getDirectory } from '@sis/contract/directory';
import type { Input } from '@sis/contract/route';
import { formatRosterName } from '@sis/rules/names';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useScreenParams } from '../../shell/navigation.ts';
import { useProfile } from '../../shell/profile-context.ts';
import { Screen } from '../../shell/screen.tsx';
import { SemesterSwitcher, useSemester } from '../../shell/semester-switcher.tsx';
import { useTabTexts } from '../../shell/tabs.ts';
import { QueryView } from '../../sync/query-view.tsx';
import { useQuery } from '../../sync/use-query.ts';
import { ListCard } from '../../ui/card.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { SelectPill } from '../../ui/select.tsx';
import { QueueLink } from '../excuses/queue-link.tsx';
import { SetupButton } from '../school-setup/setup-button.tsx';
import { ClassOverview } from './class-overview.tsx';
import { NoRecordsState } from './empty-states.tsx';
import { MissedShareRow } from './missed-share-row.tsx';
import { useAttendanceTexts } from './texts.ts';

function CourseOverview(input: Input<typeof getCourseAttendance>): ReactNode {
  return (
    <QueryView query={useQuery(getCourseAttendance, input)}>
      {({ students }) => (
        <ListCard>
          {students.map((student) => (
            <MissedShareRow key={student.id} title={formatRosterName(student)} share={student} />
          ))}
          {students.length === 0 && <NoRecordsState />}
        </ListCard>
      )}
    </QueryView>
  );
}

export function StaffAttendanceScreen(): ReactNode {
  const t = useAttendanceTexts();
  const tabTexts = useTabTexts();
  const { user } = useProfile();
  const [params, setParams] = useScreenParams<'Attendance'>();
  const semester = useSemester(params.semesterId);
  const directory = useQuery(getDirectory, { schoolYearId: semester.schoolYearId });
  const { classes = [], courses = [] } = directory.data ?? {};
  const isAdmin = user.role === 'admin';
  const options = [
    ...classes
      .filter(({ classTeacherId }) => isAdmin || classTeacherId === user.id)
      .map(({ id, name }) => ({ value: id, label: name, hint: t('wholeClass'), isClass: true })),
    ...courses
      .filter(({ teacherIds }) => isAdmin || teacherIds.includes(user.id))
      .map(({ id, subjectName, audienceName }) => ({
        value: id,
        label: `${audienceName} · ${subjectName}`,
        isClass: false,
      })),
  ];
  const scope = options.find(({ value }) => value === params.scopeId) ?? options[0];

  function renderOverview(): ReactNode {
    if (!scope) {
      return (
        <EmptyState
          icon={Users}
          title={t('noScopeTitle')}
          message={t('noScopeMessage')}
          action={<SetupButton />}
        />
      );
    }
    if (scope.isClass) {
      return <ClassOverview key={semester.id} classId={scope.value} semester={semester} />;
    }
    return <CourseOverview courseId={scope.value} semesterId={semester.id} />;
  }

  return (
    <Screen
      title={tabTexts('Attendance')}
      width="wide"
      headerRight={
        scope && (
          <SelectPill
            label={t('scope')}
            options={options}
            value={scope.value}
            onChange={(scopeId) => setParams({ scopeId })}
          />
        )
      }
    >
      <QueueLink />
      <SemesterSwitcher semester={semester} onChange={(semesterId) => setParams({ semesterId })} />
      <QueryView query={directory}>{renderOverview}</QueryView>
    </Screen>
  );
}
