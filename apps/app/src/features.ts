import { accountsFeature } from './features/accounts/feature.ts';
import { adminFeature } from './features/admin/feature.ts';
import { agendaFeature } from './features/agenda/feature.ts';
import { assignmentsFeature } from './features/assignments/feature.ts';
import { attendanceFeature } from './features/attendance/feature.ts';
import { calendarFeedFeature } from './features/calendar-feed/feature.ts';
import { classBookFeature } from './features/class-book/feature.ts';
import { coverFeature } from './features/cover/feature.ts';
import { excusesFeature } from './features/excuses/feature.ts';
import { gradeInsightsFeature } from './features/grade-insights/feature.ts';
import { gradesFeature } from './features/grades/feature.ts';
import { importsFeature } from './features/imports/feature.ts';
import { liveFeature } from './features/live/feature.ts';
import { messagesFeature } from './features/messages/feature.ts';
import { notificationsFeature } from './features/notifications/feature.ts';
import { outboxFeature } from './features/outbox/feature.ts';
import { overviewFeature } from './features/overview/feature.ts';
import { peopleFeature } from './features/people/feature.ts';
import { plannedTestsFeature } from './features/planned-tests/feature.ts';
import { privacyFeature } from './features/privacy/feature.ts';
import { reportCardsFeature } from './features/report-cards/feature.ts';
import { rolloverFeature } from './features/rollover/feature.ts';
import { schoolSetupFeature } from './features/school-setup/feature.ts';
import { settingsFeature } from './features/settings/feature.ts';
import { timetableFeature } from './features/timetable/feature.ts';
import { updatesFeature } from './features/updates/feature.ts';
import type { AppFeature } from './shell/feature.ts';

export const features: AppFeature[] = [
  accountsFeature,
  adminFeature,
  agendaFeature,
  assignmentsFeature,
  attendanceFeature,
  calendarFeedFeature,
  classBookFeature,
  coverFeature,
  excusesFeature,
  gradeInsightsFeature,
  gradesFeature,
  importsFeature,
  liveFeature,
  messagesFeature,
  notificationsFeature,
  outboxFeature,
  overviewFeature,
  peopleFeature,
  plannedTestsFeature,
  privacyFeature,
  reportCardsFeature,
  rolloverFeature,
  schoolSetupFeature,
  settingsFeature,
  timetableFeature,
  updatesFeature,
];
