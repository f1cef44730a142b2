export { ImportSection } from './import-section.tsx';
export { PeopleImportScreen } from './people-import-screen.tsx';
export { TimetableImportScreen } from './timetable-import-screen.tsx';
