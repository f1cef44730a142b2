import type { LessonKey } from '@sis/contract/lessons';
import { ROLES, STAFF_ROLES } from '@sis/contract/route';
import type { AppFeature } from '../../shell/feature.ts';
import { createLazyScreen } from '../../shell/lazy-component.tsx';

declare module '../../shell/navigation.ts' {
  interface ScreenParams {
    PlannedTest: { testId: string };
    NewPlannedTest: LessonKey & { courseId: string };
    EditPlannedTest: { testId: string };
  }
}

export const plannedTestsFeature: AppFeature = {
  screens: [
    {
      name: 'PlannedTest',
      path: 'timetable/tests/:testId',
      access: ROLES,
      component: createLazyScreen(async () => (await import('./test-screen.tsx')).TestScreen),
    },
    {
      name: 'NewPlannedTest',
      path: 'timetable/courses/:courseId/new-test',
      access: STAFF_ROLES,
      component: createLazyScreen(async () => (await import('./form-screens.tsx')).NewTestScreen),
    },
    {
      name: 'EditPlannedTest',
      path: 'timetable/tests/:testId/edit',
      access: STAFF_ROLES,
      component: createLazyScreen(async () => (await import('./form-screens.tsx')).EditTestScreen),
    },
  ],
};
