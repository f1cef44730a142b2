import { ROLES } from '@sis/contract/route';
import type { AppFeature } from '../../shell/feature.ts';
import { PendingExcusesBadge } from '../excuses/queue-link.tsx';
import { AttendanceScreen } from './attendance-screen.tsx';

declare module '../../shell/navigation.ts' {
  interface ScreenParams {
    /** `scopeId` is the class or course that staff have chosen. */
    Attendance: { semesterId?: string; view?: string; scopeId?: string } | undefined;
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
  ],
};
