import { useScreenParams } from '../../shell/navigation.ts';
import { useProfile } from '../../shell/profile-context.ts';
import { useCurrentSemester, useToday } from '../../shell/school-time.ts';

/** Returns the school year in the address, else the running one, or in summer the coming one. */
export function useSchoolYearId(): string {
  const [{ schoolYearId }] = useScreenParams<'Admin'>();
  const { semesters } = useProfile();
  const today = useToday();
  const currentSemester = useCurrentSemester();
  const semester =
    semesters.find((candidate) => candidate.schoolYearId === schoolYearId) ??
    semesters.find(({ endDate }) => endDate >= today) ??
    currentSemester;
  return semester.schoolYearId;
}
