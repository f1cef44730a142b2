import { isStaffRole } from '@sis/contract/route';
import { lazy, type ReactNode } from 'react';
import { useProfile } from '../../shell/profile-context.ts';
import { FamilyTimetable } from './family-timetable.tsx';

const StaffTimetable = lazy(async () => ({
  default: (await import('./staff-bundle.ts')).StaffTimetable,
}));

export function TimetableScreen(): ReactNode {
  return isStaffRole(useProfile().user.role) ? <StaffTimetable /> : <FamilyTimetable />;
}
