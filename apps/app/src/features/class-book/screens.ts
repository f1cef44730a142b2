// One lazy bundle for both screens, so that a lesson opens after the connection is lost on Home.
export { ClassBookScreen } from './class-book-screen.tsx';
export { LessonScreen } from './lesson-screen.tsx';
