import type { AppFeature } from '../../shell/feature.ts';
import { createLazyScreen } from '../../shell/lazy-component.tsx';

declare module '../../shell/navigation.ts' {
  interface ScreenParams {
    PeopleImport: { fileId: string; fileName?: string };
    TimetableImport: { fileId: string; fileName?: string };
  }
}

export const importsFeature: AppFeature = {
  screens: [
    {
      name: 'PeopleImport',
      path: 'admin/import/people/:fileId',
      access: ['admin'],
      component: createLazyScreen(
        async () => (await import('./admin-bundle.ts')).PeopleImportScreen,
      ),
    },
    {
      name: 'TimetableImport',
      path: 'admin/import/timetable/:fileId',
      access: ['admin'],
      component: createLazyScreen(
        async () => (await import('./admin-bundle.ts')).TimetableImportScreen,
      ),
    },
  ],
};
