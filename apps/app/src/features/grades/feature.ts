import { FAMILY_ROLES, ROLES, STAFF_ROLES } from '@sis/contract/route';
import type { ComponentType } from 'react';
import type { AppFeature } from '../../shell/feature.ts';
import { createLazyScreen } from '../../shell/lazy-component.tsx';
import './error-texts.ts';
import { GradingPrefetch } from './grading-prefetch.ts';

declare module '../../shell/navigation.ts' {
  interface ScreenParams {
    Grades: { semesterId?: string; subjectId?: string } | undefined;
    /** Without `studentId` it shows a family's selected student. */
    SubjectGrades: { subjectId: string; studentId?: string; semesterId?: string };
    Gradebook: { courseId: string; semesterId?: string };
    GradeEntry: {
      courseId: string;
      /** The default date of a new assessment, or any date in the semester of `assessmentId`. */
      date?: string;
      /** With `date`, the lesson whose absent students are marked. */
      entryId?: string;
      /** Opens an existing assessment. */
      assessmentId?: string;
      /** Marks `assessmentId` as reserved: if no assessment has it, saving creates one. */
      ifMissing?: 'create';
      /** Shows one student instead of the roster. */
      studentId?: string;
      title?: string;
      type?: string;
      weight?: string;
    };
  }
}

function createLazyStaffScreen(
  name: keyof typeof import('./staff-screens.ts').staffScreens,
): ComponentType {
  return createLazyScreen(async () => (await import('./staff-screens.ts')).staffScreens[name]);
}

export const gradesFeature: AppFeature = {
  screens: [
    {
      name: 'Grades',
      path: 'grades',
      access: FAMILY_ROLES,
      component: createLazyScreen(
        async () => (await import('./student/screens.tsx')).FamilyGradesScreen,
      ),
    },
    {
      name: 'Grades',
      path: 'grades',
      access: STAFF_ROLES,
      component: createLazyStaffScreen('CourseListScreen'),
    },
    {
      name: 'SubjectGrades',
      path: 'grades/subjects/:subjectId',
      access: ROLES,
      component: createLazyScreen(
        async () => (await import('./student/screens.tsx')).SubjectGradesScreen,
      ),
    },
    {
      name: 'Gradebook',
      path: 'grades/courses/:courseId',
      access: STAFF_ROLES,
      component: createLazyStaffScreen('GradebookScreen'),
    },
    {
      name: 'GradeEntry',
      path: 'grades/courses/:courseId/entry',
      access: STAFF_ROLES,
      component: createLazyStaffScreen('GradeEntryScreen'),
    },
  ],
  ProfileEffects: GradingPrefetch,
};
