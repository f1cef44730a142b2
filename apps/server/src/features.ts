import type { Feature } from './feature.ts';
import { accountsFeature } from './features/accounts/feature.ts';
import { attendanceFeature } from './features/attendance/feature.ts';
import { classBookFeature } from './features/class-book/feature.ts';
import { directoryFeature } from './features/directory/feature.ts';
import { filesFeature } from './features/files/feature.ts';
import { gradesFeature } from './features/grades/feature.ts';
import { profileFeature } from './features/profile/feature.ts';
import { timetableFeature } from './features/timetable/feature.ts';
import { updatesFeature } from './features/updates/feature.ts';

export const features: Feature[] = [
  accountsFeature,
  attendanceFeature,
  classBookFeature,
  directoryFeature,
  filesFeature,
  gradesFeature,
  profileFeature,
  timetableFeature,
  updatesFeature,
];
