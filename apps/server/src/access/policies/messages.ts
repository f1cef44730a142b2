import type { Policies } from '../policy.ts';

export const messagePolicies = {} satisfies Partial<Policies>;
