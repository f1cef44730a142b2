import { ROLES } from '@sis/contract/route';
import type { AppFeature } from '../../shell/feature.ts';
import { createLazyScreen } from '../../shell/lazy-component.tsx';
import { PendingExcusesBadge } from '../excuses/queue-link.tsx';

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
      component: createLazyScreen(
        async () => (await import('./attendance-screen.tsx')).AttendanceScreen,
      ),
      TabBadge: PendingExcusesBadge,
    },
  ],
};
