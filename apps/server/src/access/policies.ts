import { accountPolicies } from './policies/accounts.ts';
import { attendancePolicies } from './policies/attendance.ts';
import { auditPolicies } from './policies/audit.ts';
import { gradePolicies } from './policies/grades.ts';
import { peoplePolicies } from './policies/people.ts';
import { schoolPolicies } from './policies/school.ts';
import { updatePolicies } from './policies/updates.ts';
import type { Policies } from './policy.ts';

/** A table or view that is missing here is a type error. */
export const policies: Policies = {
  ...accountPolicies,
  ...attendancePolicies,
  ...auditPolicies,
  ...gradePolicies,
  ...peoplePolicies,
  ...schoolPolicies,
  ...updatePolicies,
};
