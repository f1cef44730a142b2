import type { Policies } from '../policy.ts';

export const plannedTestPolicies = {} satisfies Partial<Policies>;
