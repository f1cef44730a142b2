import { ROLES } from '@sis/contract/route';
import { lazy } from 'react';
import type { AppFeature } from '../../shell/feature.ts';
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
      component: lazy(async () => ({
        default: (await import('./bundle.ts')).screens.AverageScreen,
      })),
    },
    {
      name: 'SubjectWhatIf',
      path: `${SUBJECT_PATH}/what-if`,
      access: ROLES,
      component: lazy(async () => ({
        default: (await import('./bundle.ts')).screens.WhatIfScreen,
      })),
    },
  ],
  ProfileEffects: PointsScalePrefetch,
};
