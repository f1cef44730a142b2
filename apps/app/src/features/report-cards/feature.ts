import { ROLES, STAFF_ROLES } from '@sis/contract/route';
import type { ComponentType } from 'react';
import type { AppFeature } from '../../shell/feature.ts';
import { createLazyScreen } from '../../shell/lazy-component.tsx';
import './error-texts.ts';

declare module '../../shell/navigation.ts' {
  interface ScreenParams {
    ReportCards: { semesterId?: string } | undefined;
    CourseFinalGrades: { courseId: string; semesterId?: string };
    ClassReportCards: { classId: string; semesterId?: string };
    CloseSemester: { semesterId?: string } | undefined;
    ReportCard: { studentId: string; semesterId: string };
    ReissueReportCard: { studentId: string; semesterId: string };
  }
}

type StaffScreenName = keyof typeof import('./staff/screens.ts').staffScreens;

function loadStaffScreen(name: StaffScreenName): ComponentType {
  return createLazyScreen(async () => (await import('./staff/screens.ts')).staffScreens[name]);
}

export const reportCardsFeature: AppFeature = {
  screens: [
    {
      name: 'ReportCards',
      path: 'report-cards',
      access: STAFF_ROLES,
      component: loadStaffScreen('ProgressScreen'),
    },
    {
      name: 'CourseFinalGrades',
      path: 'report-cards/courses/:courseId',
      access: STAFF_ROLES,
      component: loadStaffScreen('CourseScreen'),
    },
    {
      name: 'ClassReportCards',
      path: 'report-cards/classes/:classId',
      access: STAFF_ROLES,
      component: loadStaffScreen('ClassScreen'),
    },
    {
      name: 'CloseSemester',
      path: 'report-cards/close',
      access: ['admin'],
      component: loadStaffScreen('CloseScreen'),
    },
    {
      name: 'ReportCard',
      path: 'report-cards/students/:studentId',
      access: ROLES,
      component: createLazyScreen(
        async () => (await import('./report-card-screen.tsx')).ReportCardScreen,
      ),
    },
    {
      name: 'ReissueReportCard',
      path: 'report-cards/students/:studentId/reissue',
      access: ['admin'],
      component: loadStaffScreen('ReissueScreen'),
    },
  ],
};
