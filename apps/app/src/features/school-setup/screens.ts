// One download for all of the set-up.
import './error-texts.ts';

export { RolloverScreen } from '../rollover/rollover-screen.tsx';
export { ChecklistSection } from './checklist/checklist-section.tsx';
export { ClassGroupsScreen } from './classes/class-groups-screen.tsx';
export { ClassScreen } from './classes/class-screen.tsx';
export { ClassesSection } from './classes/classes-section.tsx';
export { GroupScreen } from './classes/group-screen.tsx';
export { SchoolSection } from './school/school-section.tsx';
export { SubjectsSection } from './subjects/subjects-section.tsx';
