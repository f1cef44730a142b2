import type { Policies } from '../policy.ts';

export const coverPolicies = {} satisfies Partial<Policies>;
