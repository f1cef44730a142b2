import type { Policies } from '../policy.ts';
import {
  anyOf,
  grantToEveryRole,
  isActor,
  isOwnStudent,
  NO_WRITES,
  teachesCourse,
  wholeSchool,
} from '../predicates.ts';

const receiptOwner = grantToEveryRole(isActor('userId'));

export const auditPolicies = {
  // Only triggers and recordSupersededEdits write history.
  history: {
    ...NO_WRITES,
    select: { admin: wholeSchool, teacher: anyOf(teachesCourse, isOwnStudent('studentId')) },
  },
  commandReceipt: { select: receiptOwner, insert: receiptOwner, update: receiptOwner, delete: {} },
} satisfies Partial<Policies>;
