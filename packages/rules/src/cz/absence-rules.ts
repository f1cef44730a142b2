import type { AbsenceRules } from '../absence.ts';

export const czechAbsenceRules: AbsenceRules = {
  // Act 561/2004 sections 50 and 67.
  excuseDeadlineDays: 3,
  // Act 561/2004 section 21(3): the parents of an adult keep their right to information.
  canAdultWithdrawParentView: false,
  hasMonthlyReport: false,
  // No statute sets a number of hours, so only the school's threshold applies.
  listStatutoryWarnings: () => [],
};
