import { accountsFeature } from './features/accounts/feature.ts';
import { attendanceFeature } from './features/attendance/feature.ts';
import { classBookFeature } from './features/class-book/feature.ts';
import { filesFeature } from './features/files/feature.ts';
import { gradesFeature } from './features/grades/feature.ts';
import { liveFeature } from './features/live/feature.ts';
import { outboxFeature } from './features/outbox/feature.ts';
import { settingsFeature } from './features/settings/feature.ts';
import { timetableFeature } from './features/timetable/feature.ts';
import { updatesFeature } from './features/updates/feature.ts';
import type { AppFeature } from './shell/feature.ts';

export const features: AppFeature[] = [
  accountsFeature,
  attendanceFeature,
  classBookFeature,
  filesFeature,
  gradesFeature,
  liveFeature,
  outboxFeature,
  settingsFeature,
  timetableFeature,
  updatesFeature,
];
