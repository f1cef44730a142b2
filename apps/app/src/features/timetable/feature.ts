import type { LessonKey } from '@sis/contract/lessons';
import { FAMILY_ROLES, ROLES, STAFF_ROLES } from '@sis/contract/route';
import type { AppFeature } from '../../shell/feature.ts';
import { createLazyScreen } from '../../shell/lazy-component.tsx';
import { FamilyTimetable } from './family-timetable.tsx';
import { LessonDetailScreen } from './lesson-detail-screen.tsx';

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
    { name: 'Timetable', path: 'timetable', access: FAMILY_ROLES, component: FamilyTimetable },
    {
      name: 'Timetable',
      path: 'timetable',
      access: STAFF_ROLES,
      component: createLazyScreen(async () => (await import('./staff-bundle.ts')).StaffTimetable),
    },
    {
      name: 'LessonDetail',
      path: 'timetable/lessons/:entryId/:date',
      access: ROLES,
      component: LessonDetailScreen,
    },
  ],
};
