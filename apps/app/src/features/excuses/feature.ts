import { FAMILY_ROLES, ROLES, STAFF_ROLES } from '@sis/contract/route';
import { lazy } from 'react';
import type { AppFeature } from '../../shell/feature.ts';
import './error-texts.ts';
import { ExcuseScreen } from './excuse-screen.tsx';
import { NewExcuseScreen } from './form/new-excuse-screen.tsx';
import { ParentViewSettingsRow } from './parent-view.tsx';

declare module '../../shell/navigation.ts' {
  interface ScreenParams {
    /** The queue of a class teacher or of management. */
    Excuses: { classId?: string; view?: string } | undefined;
    Excuse: { excuseId: string };
    /** `studentIds` is a comma-separated list. The default is the selected child and today. */
    NewExcuse: { studentIds?: string; fromDate?: string; toDate?: string } | undefined;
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
      component: lazy(async () => ({ default: (await importStaffScreens()).QueueScreen })),
    },
    {
      name: 'PaperExcuse',
      path: 'excuses/paper',
      access: STAFF_ROLES,
      component: lazy(async () => ({ default: (await importStaffScreens()).PaperExcuseScreen })),
    },
    { name: 'NewExcuse', path: 'excuses/new', access: FAMILY_ROLES, component: NewExcuseScreen },
    { name: 'Excuse', path: 'excuses/:excuseId', access: ROLES, component: ExcuseScreen },
  ],
  SettingsRow: ParentViewSettingsRow,
};
