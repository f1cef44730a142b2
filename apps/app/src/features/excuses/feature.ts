import { FAMILY_ROLES, ROLES, STAFF_ROLES } from '@sis/contract/route';
import type { AppFeature } from '../../shell/feature.ts';
import { createLazyScreen } from '../../shell/lazy-component.tsx';
import './error-texts.ts';
import { ParentViewSettingsRow } from './parent-view.tsx';

declare module '../../shell/navigation.ts' {
  interface ScreenParams {
    /** The queue of a class teacher or of management. */
    Excuses: { classId?: string; view?: string } | undefined;
    Excuse: { excuseId: string };
    /** `studentIds` is a comma-separated list. The default is the selected child and today. */
    NewExcuse:
      | {
          studentIds?: string;
          fromDate?: string;
          toDate?: string;
          fromPeriod?: string;
          toPeriod?: string;
        }
      | undefined;
    PaperExcuse: { classId?: string; studentId?: string } | undefined;
  }
}

const importStaffScreens = (): Promise<typeof import('./staff-screens.ts')> =>
  import('./staff-screens.ts');

export const excusesFeature: AppFeature = {
  screens: [
    {
      name: 'Excuses',
      path: 'excuses',
      access: STAFF_ROLES,
      component: createLazyScreen(async () => (await importStaffScreens()).QueueScreen),
    },
    {
      name: 'PaperExcuse',
      path: 'excuses/paper',
      access: STAFF_ROLES,
      component: createLazyScreen(async () => (await importStaffScreens()).PaperExcuseScreen),
    },
    {
      name: 'NewExcuse',
      path: 'excuses/new',
      access: FAMILY_ROLES,
      component: createLazyScreen(
        async () => (await import('./form/new-excuse-screen.tsx')).NewExcuseScreen,
      ),
    },
    {
      name: 'Excuse',
      path: 'excuses/:excuseId',
      access: ROLES,
      component: createLazyScreen(async () => (await import('./excuse-screen.tsx')).ExcuseScreen),
    },
  ],
  SettingsRow: ParentViewSettingsRow,
};
