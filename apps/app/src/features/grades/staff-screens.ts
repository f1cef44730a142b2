import { CourseListScreen } from './course-list-screen.tsx';
import { GradeEntryScreen } from './entry/grade-entry-screen.tsx';
import { GradebookScreen } from './gradebook/gradebook-screen.tsx';

/** One lazily loaded bundle, which families never download. */
export const staffScreens = { CourseListScreen, GradebookScreen, GradeEntryScreen };
