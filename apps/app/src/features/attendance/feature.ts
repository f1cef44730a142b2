import { ROLES, STAFF_ROLES } from '@sis/contract/route';
import type { AppFeature } from '../../shell/feature.ts';
import { PendingExcusesBadge } from '../excuses/queue-link.tsx';
import { AttendanceScreen } from './attendance-screen.tsx';
import { StudentAttendanceScreen } from './student-attendance-screen.tsx';

declare module '../../shell/navigation.ts' {
  interface ScreenParams {
    /** `scopeId` is the class or course that staff have chosen. */
    Attendance: { semesterId?: string; view?: string; scopeId?: string } | undefined;
    StudentAttendance: { classId: string; studentId: string; semesterId?: string; view?: string };
  }
}

export const attendanceFeature: AppFeature = {
  screens: [
    {
      name: 'Attendance',
      path: 'attendance',
      access: ROLES,
      component: AttendanceScreen,
      TabBadge: PendingExcusesBadge,
    },
    {
      name: 'StudentAttendance',
      path: 'attendance/:classId/:studentId',
      access: STAFF_ROLES,
      component: StudentAttendanceScreen,
    },
  ],
};
