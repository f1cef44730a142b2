import { ROLES } from '@sis/contract/route';
import type { AppFeature } from '../../shell/feature.ts';
import { createLazyScreen } from '../../shell/lazy-component.tsx';
import { FeedSettingsRow } from './settings-row.tsx';

declare module '../../shell/navigation.ts' {
  interface ScreenParams {
    CalendarFeed: undefined;
  }
}

export const calendarFeedFeature: AppFeature = {
  screens: [
    {
      name: 'CalendarFeed',
      path: 'settings/calendar',
      access: ROLES,
      component: createLazyScreen(async () => (await import('./feed-screen.tsx')).FeedScreen),
    },
  ],
  SettingsRow: FeedSettingsRow,
};
