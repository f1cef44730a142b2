import { ROLES } from '@sis/contract/route';
import type { AppFeature } from '../../shell/feature.ts';
import { createLazyScreen } from '../../shell/lazy-component.tsx';
import { PointsScalePrefetch } from './points/points-scale-prefetch.ts';

declare module '../../shell/navigation.ts' {
  interface ScreenParams {
    SubjectAverage: { subjectId: string; studentId: string; semesterId?: string };
    SubjectWhatIf: ScreenParams['SubjectAverage'];
  }
}

const SUBJECT_PATH = 'grades/subjects/:subjectId/students/:studentId';

export const gradeInsightsFeature: AppFeature = {
  screens: [
    {
      name: 'SubjectAverage',
      path: `${SUBJECT_PATH}/average`,
      access: ROLES,
      component: createLazyScreen(
        async () => (await import('./average/average-screen.tsx')).AverageScreen,
      ),
    },
    {
      name: 'SubjectWhatIf',
      path: `${SUBJECT_PATH}/what-if`,
      access: ROLES,
      component: createLazyScreen(
        async () => (await import('./what-if/what-if-screen.tsx')).WhatIfScreen,
      ),
    },
  ],
  ProfileEffects: PointsScalePrefetch,
};
