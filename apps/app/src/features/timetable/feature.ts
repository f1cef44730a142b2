import type { LessonKey } from '@sis/contract/lessons';
import { ROLES } from '@sis/contract/route';
import type { AppFeature } from '../../shell/feature.ts';
import { LessonDetailScreen } from './lesson-detail-screen.tsx';
import { TimetableScreen } from './timetable-screen.tsx';

declare module '../../shell/navigation.ts' {
  interface ScreenParams {
    /** `view` and the ids apply to staff only. */
    Timetable:
      | {
          week?: string;
          view?: string;
          classId?: string;
          teacherId?: string;
          roomId?: string;
          studentId?: string;
        }
      | undefined;
    LessonDetail: LessonKey;
  }
}

export const timetableFeature: AppFeature = {
  screens: [
    { name: 'Timetable', path: 'timetable', access: ROLES, component: TimetableScreen },
    {
      name: 'LessonDetail',
      path: 'timetable/lessons/:entryId/:date',
      access: ROLES,
      component: LessonDetailScreen,
    },
  ],
};
