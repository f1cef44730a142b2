import { getStudentOverview } from '@sis/contract/overview';
import { formatRosterName } from '@sis/rules/names';
import Contact from 'lucide-react-native/icons/contact';
import type { ReactNode } from 'react';
import { useNavigator, useScreenParams } from '../../shell/navigation.ts';
import { useProfile } from '../../shell/profile-context.ts';
import { Screen } from '../../shell/screen.tsx';
import { useSemester } from '../../shell/semester-switcher.tsx';
import { useQuery } from '../../sync/use-query.ts';
import { Button, IconButton } from '../../ui/button.tsx';
import { TabStrip } from '../../ui/tab-strip.tsx';
import { useIsWideLayout } from '../../ui/theme.ts';
import { StudentAttendance } from '../attendance/student-attendance.tsx';
import { PaperExcuseButton } from '../excuses/excuse-button.tsx';
import { StudentGradesView } from '../grades/student/student-grades-view.tsx';
import { StudentHistory } from './history/student-history.tsx';
import { useOverviewTexts } from './texts.ts';

const TABS = ['grades', 'attendance', 'history'] as const;

/** One student's page. Grades and attendance are the views that their family has. */
export function StudentRecordScreen(): ReactNode {
  const t = useOverviewTexts();
  const { navigate } = useNavigator();
  const isWideLayout = useIsWideLayout();
  const isAdmin = useProfile().user.role === 'admin';
  const [{ studentId, semesterId, tab }, setParams] = useScreenParams<'StudentRecord'>();
  const selectedTab = TABS.find((name) => name === tab) ?? 'grades';
  const semester = useSemester(semesterId);
  const student = useQuery(getStudentOverview, { studentId, semesterId: semester.id }).data;
  const ProfileButton = isWideLayout ? Button : IconButton;
  return (
    <Screen
      title={student ? formatRosterName(student) : t('student')}
      subtitle={student?.className ?? undefined}
      width="wide"
      isScrollable={!isWideLayout || selectedTab !== 'grades'}
      headerRight={
        isAdmin && (
          <ProfileButton
            variant="soft"
            icon={Contact}
            label={t('profile')}
            onPress={() => navigate('Person', { userId: studentId })}
          />
        )
      }
    >
      <TabStrip
        label={t('student')}
        tabs={TABS.map((id) => ({ id, title: t(id) }))}
        selectedId={selectedTab}
        onSelect={(newTab) => setParams({ tab: newTab })}
      />
      {selectedTab === 'grades' && <StudentGradesView studentId={studentId} />}
      {selectedTab === 'attendance' && (
        <StudentAttendance
          studentId={studentId}
          excuseButton={
            student?.classId ? (
              <PaperExcuseButton classId={student.classId} studentId={studentId} />
            ) : null
          }
        />
      )}
      {selectedTab === 'history' && <StudentHistory studentId={studentId} />}
    </Screen>
  );
}
