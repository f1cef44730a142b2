import { ROLES } from '@sis/contract/route';
import type { AppFeature } from '../../shell/feature.ts';
import { AverageScreen } from './average/average-screen.tsx';
import { PointsScalePrefetch } from './points/points-scale-prefetch.ts';
import { WhatIfScreen } from './what-if/what-if-screen.tsx';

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
      component: AverageScreen,
    },
    {
      name: 'SubjectWhatIf',
      path: `${SUBJECT_PATH}/what-if`,
      access: ROLES,
      component: WhatIfScreen,
    },
  ],
  ProfileEffects: PointsScalePrefetch,
};
