import type { Policies } from '../policy.ts';
import { ADMIN_WRITES, isActor, wholeSchool } from '../predicates.ts';

export const coverPolicies = {
  coverAbsence: { ...ADMIN_WRITES, select: { admin: wholeSchool, teacher: isActor('teacherId') } },
} satisfies Partial<Policies>;
