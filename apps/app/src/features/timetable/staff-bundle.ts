// One lazy entry for both: code that two lazy entries share goes into a chunk that everyone loads.
export { LessonActions } from './editor/lesson-actions.tsx';
export { StaffTimetable } from './staff-timetable.tsx';
