import type { Policies } from '../policy.ts';

export const notificationPolicies = {} satisfies Partial<Policies>;
