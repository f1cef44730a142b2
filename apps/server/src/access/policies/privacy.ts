import type { Policies } from '../policy.ts';

export const privacyPolicies = {} satisfies Partial<Policies>;
