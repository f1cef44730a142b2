import { accountsFeature } from './features/accounts/feature.ts';
import { attendanceFeature } from './features/attendance/feature.ts';
import { classBookFeature } from './features/class-book/feature.ts';
import { gradesFeature } from './features/grades/feature.ts';
import { outboxFeature } from './features/outbox/feature.ts';
import { settingsFeature } from './features/settings/feature.ts';
import { timetableFeature } from './features/timetable/feature.ts';
import type { AppFeature } from './shell/feature.ts';

export const features: AppFeature[] = [
  accountsFeature,
  attendanceFeature,
  classBookFeature,
  gradesFeature,
  outboxFeature,
  settingsFeature,
  timetableFeature,
];
