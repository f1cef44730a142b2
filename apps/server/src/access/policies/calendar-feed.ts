import type { Policies } from '../policy.ts';

export const calendarFeedPolicies = {} satisfies Partial<Policies>;
