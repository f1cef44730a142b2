import { StaffAssignmentScreen } from './detail.tsx';
import { EditAssignmentScreen, NewAssignmentScreen } from './form-screens.tsx';
import { StaffListScreen } from './list-screen.tsx';

/** Loaded lazily, so that families never download it. */
export const staffScreens = {
  Assignments: StaffListScreen,
  Assignment: StaffAssignmentScreen,
  NewAssignment: NewAssignmentScreen,
  EditAssignment: EditAssignmentScreen,
};
