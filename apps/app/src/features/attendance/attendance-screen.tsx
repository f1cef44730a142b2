import { isStaffRole } from '@sis/contract/route';
import type { ReactNode } from 'react';
import { createLazyScreen } from '../../shell/lazy-component.tsx';
import { ChildSwitcher, SelectedStudentView } from '../../shell/child-switcher.tsx';
import { useProfile } from '../../shell/profile-context.ts';
import { Screen } from '../../shell/screen.tsx';
import { useTabTexts } from '../../shell/tabs.ts';
import { NewExcuseButton } from '../excuses/excuse-button.tsx';
import { ParentViewNotice } from '../excuses/parent-view.tsx';
import { StudentAttendance } from './student-attendance.tsx';

const StaffAttendanceScreen = createLazyScreen(
  async () => (await import('./staff-attendance-screen.tsx')).StaffAttendanceScreen,
);

export function AttendanceScreen(): ReactNode {
  const tabTexts = useTabTexts();
  if (isStaffRole(useProfile().user.role)) {
    return <StaffAttendanceScreen />;
  }
  return (
    <Screen title={tabTexts('Attendance')} headerRight={<ChildSwitcher />}>
      <ParentViewNotice />
      <SelectedStudentView>
        {({ id }) => <StudentAttendance studentId={id} excuseButton={<NewExcuseButton />} />}
      </SelectedStudentView>
    </Screen>
  );
}
