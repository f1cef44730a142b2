import type { Policies } from '../policy.ts';

export const reportCardPolicies = {} satisfies Partial<Policies>;
