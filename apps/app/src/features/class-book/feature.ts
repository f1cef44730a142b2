import type { ClassBookOwner } from '@sis/contract/class-book';
import type { LessonKey } from '@sis/contract/lessons';
import { STAFF_ROLES } from '@sis/contract/route';
import type { AppFeature } from '../../shell/feature.ts';
import { createLazyScreen } from '../../shell/lazy-component.tsx';
// A queued save can be refused before any screen of this feature has loaded.
import './error-texts.ts';
import { LessonPrefetcher } from './lesson-prefetcher.ts';

declare module '../../shell/navigation.ts' {
  interface ScreenParams {
    ClassBook: (ClassBookOwner & { date?: string }) | undefined;
    ClassBookLesson: LessonKey;
  }
}

export const classBookFeature: AppFeature = {
  screens: [
    {
      name: 'ClassBook',
      path: 'class-book',
      access: STAFF_ROLES,
      component: createLazyScreen(async () => (await import('./screens.ts')).ClassBookScreen),
    },
    {
      name: 'ClassBookLesson',
      path: 'class-book/:entryId/:date',
      access: STAFF_ROLES,
      component: createLazyScreen(async () => (await import('./screens.ts')).LessonScreen),
    },
  ],
  ProfileEffects: LessonPrefetcher,
};
