import type { Feature } from './feature.ts';
import { accountsFeature } from './features/accounts/feature.ts';
import { agendaFeature } from './features/agenda/feature.ts';
import { assignmentsFeature } from './features/assignments/feature.ts';
import { attendanceFeature } from './features/attendance/feature.ts';
import { calendarFeedFeature } from './features/calendar-feed/feature.ts';
import { classBookFeature } from './features/class-book/feature.ts';
import { coverFeature } from './features/cover/feature.ts';
import { directoryFeature } from './features/directory/feature.ts';
import { excusesFeature } from './features/excuses/feature.ts';
import { exportsFeature } from './features/exports/feature.ts';
import { filesFeature } from './features/files/feature.ts';
import { gradeInsightsFeature } from './features/grade-insights/feature.ts';
import { gradesFeature } from './features/grades/feature.ts';
import { importsFeature } from './features/imports/feature.ts';
import { messagesFeature } from './features/messages/feature.ts';
import { notificationsFeature } from './features/notifications/feature.ts';
import { overviewFeature } from './features/overview/feature.ts';
import { peopleFeature } from './features/people/feature.ts';
import { plannedTestsFeature } from './features/planned-tests/feature.ts';
import { privacyFeature } from './features/privacy/feature.ts';
import { profileFeature } from './features/profile/feature.ts';
import { reportCardsFeature } from './features/report-cards/feature.ts';
import { rolloverFeature } from './features/rollover/feature.ts';
import { schoolSetupFeature } from './features/school-setup/feature.ts';
import { timetableFeature } from './features/timetable/feature.ts';
import { updatesFeature } from './features/updates/feature.ts';

export const features: Feature[] = [
  accountsFeature,
  agendaFeature,
  assignmentsFeature,
  attendanceFeature,
  calendarFeedFeature,
  classBookFeature,
  coverFeature,
  directoryFeature,
  excusesFeature,
  exportsFeature,
  filesFeature,
  gradeInsightsFeature,
  gradesFeature,
  importsFeature,
  messagesFeature,
  notificationsFeature,
  overviewFeature,
  peopleFeature,
  plannedTestsFeature,
  privacyFeature,
  profileFeature,
  reportCardsFeature,
  rolloverFeature,
  schoolSetupFeature,
  timetableFeature,
  updatesFeature,
];
