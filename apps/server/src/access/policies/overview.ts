import type { Policies } from '../policy.ts';

export const overviewPolicies = {
  courseTotal: null,
  totalInvalidation: null,
} satisfies Partial<Policies>;
