import { accountsFeature } from './features/accounts/feature.ts';
import { assignmentsFeature } from './features/assignments/feature.ts';
import { attendanceFeature } from './features/attendance/feature.ts';
import { classBookFeature } from './features/class-book/feature.ts';
import { excusesFeature } from './features/excuses/feature.ts';
import { filesFeature } from './features/files/feature.ts';
import { gradesFeature } from './features/grades/feature.ts';
import { liveFeature } from './features/live/feature.ts';
import { messagesFeature } from './features/messages/feature.ts';
import { notificationsFeature } from './features/notifications/feature.ts';
import { outboxFeature } from './features/outbox/feature.ts';
import { reportCardsFeature } from './features/report-cards/feature.ts';
import { settingsFeature } from './features/settings/feature.ts';
import { timetableFeature } from './features/timetable/feature.ts';
import { updatesFeature } from './features/updates/feature.ts';
import type { AppFeature } from './shell/feature.ts';

export const features: AppFeature[] = [
  accountsFeature,
  assignmentsFeature,
  attendanceFeature,
  classBookFeature,
  excusesFeature,
  filesFeature,
  gradesFeature,
  liveFeature,
  messagesFeature,
  notificationsFeature,
  outboxFeature,
  reportCardsFeature,
  settingsFeature,
  timetableFeature,
  updatesFeature,
];
