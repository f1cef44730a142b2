import { ClassScreen } from './class-screen.tsx';
import { CloseScreen } from './close-screen.tsx';
import { CourseScreen } from './course-screen.tsx';
import { ProgressScreen } from './progress-screen.tsx';
import { ReissueScreen } from './reissue-screen.tsx';

/** Loaded on demand, so families never download it. */
export const staffScreens = {
  ProgressScreen,
  CourseScreen,
  ClassScreen,
  CloseScreen,
  ReissueScreen,
};
