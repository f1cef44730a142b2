import type { Feature } from '../../feature.ts';
import { getClassBookWeekHandler, listUnrecordedLessonsHandler } from './lesson-lists.ts';
import { getClassBookLessonHandler } from './open-lesson.ts';
import { saveClassBookLessonHandler } from './save-lesson.ts';

export const classBookFeature: Feature = {
  handlers: [
    getClassBookWeekHandler,
    listUnrecordedLessonsHandler,
    getClassBookLessonHandler,
    saveClassBookLessonHandler,
  ],
};
