import { FAMILY_ROLES, STAFF_ROLES } from '@sis/contract/route';
import type { AppFeature, ScreenDefinition } from '../../shell/feature.ts';
import { createLazyScreen } from '../../shell/lazy-component.tsx';
import './error-texts.ts';

declare module '../../shell/navigation.ts' {
  interface ScreenParams {
    Assignments:
      | {
          filter?: string;
          /** For staff: `own`, `all` or the id of a course. */
          courses?: string;
          /** The assignment that the wide layout shows beside the list. */
          assignmentId?: string;
          /** For families: the student from whose list `assignmentId` was selected. */
          studentId?: string;
        }
      | undefined;
    Assignment: { assignmentId: string };
    NewAssignment: { courseId?: string } | undefined;
    EditAssignment: { assignmentId: string };
  }
}

function defineStaffScreen(
  name: keyof typeof import('./staff/bundle.ts').staffScreens,
  path: string,
): ScreenDefinition {
  const component = createLazyScreen(
    async () => (await import('./staff/bundle.ts')).staffScreens[name],
  );
  return { name, path, component, access: STAFF_ROLES };
}

export const assignmentsFeature: AppFeature = {
  screens: [
    {
      name: 'Assignments',
      path: 'assignments',
      access: FAMILY_ROLES,
      component: createLazyScreen(
        async () => (await import('./family/screens.tsx')).FamilyListScreen,
      ),
    },
    {
      name: 'Assignment',
      path: 'assignments/:assignmentId',
      access: FAMILY_ROLES,
      component: createLazyScreen(
        async () => (await import('./family/screens.tsx')).FamilyAssignmentScreen,
      ),
    },
    defineStaffScreen('Assignments', 'assignments'),
    defineStaffScreen('NewAssignment', 'assignments/new'),
    defineStaffScreen('Assignment', 'assignments/:assignmentId'),
    defineStaffScreen('EditAssignment', 'assignments/:assignmentId/edit'),
  ],
};
