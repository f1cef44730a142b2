import type { SchoolStructure, StructureGroup } from '@sis/contract/school-structure';
import type { IsoDate } from '@sis/rules/dates';
import { useProfile } from '../../../shell/profile-context.ts';

/**
 * Returns a getter of the default date of a change to a group's members. A first fill reaches back
 * as far as it can, so that lessons already held get their roster.
 */
export function useChangeDate(structure: SchoolStructure): (group: StructureGroup) => IsoDate {
  const firstOpenSemester = useProfile().semesters.find(
    ({ schoolYearId, state }) => schoolYearId === structure.year.id && state === 'open',
  );
  return ({ hasEverHadMembers }) =>
    firstOpenSemester && !hasEverHadMembers ? firstOpenSemester.startDate : structure.date;
}
