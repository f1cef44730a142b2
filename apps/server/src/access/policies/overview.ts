import type { Policies } from '../policy.ts';

export const overviewPolicies = {
  courseTotal: null,
  earlyWarning: null,
  gradeValueTotal: null,
  totalInvalidation: null,
} satisfies Partial<Policies>;
