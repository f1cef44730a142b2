import { ROLES } from '@sis/contract/route';
import type { AppFeature } from '../../shell/feature.ts';
import { FeedScreen, FeedSettingsRow } from './feed-screen.tsx';

declare module '../../shell/navigation.ts' {
  interface ScreenParams {
    CalendarFeed: undefined;
  }
}

export const calendarFeedFeature: AppFeature = {
  screens: [
    { name: 'CalendarFeed', path: 'settings/calendar', access: ROLES, component: FeedScreen },
  ],
  SettingsRow: FeedSettingsRow,
};
