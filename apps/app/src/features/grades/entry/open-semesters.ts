import type { Semester } from '@sis/contract/profile';
import type { IsoDate } from '@sis/rules/dates';
import { findCurrentSemester } from '@sis/rules/semesters';
import { useProfile } from '../../../shell/profile-context.ts';

export function useOpenSemesters(course: { schoolYearId: string }): Semester[] {
  return useProfile().semesters.filter(
    ({ schoolYearId, state }) => schoolYearId === course.schoolYearId && state === 'open',
  );
}

/** Returns `date` if it is inside one of `semesters`, else the last day before it, else the first after. */
export function findNearestDate(semesters: Semester[], date: IsoDate): IsoDate | undefined {
  const semester = findCurrentSemester(semesters, date);
  if (!semester || date < semester.startDate) {
    return semester?.startDate;
  }
  return date > semester.endDate ? semester.endDate : date;
}
