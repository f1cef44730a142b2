import type { Policies } from '../policy.ts';

export const updatePolicies = { appUpdate: null } satisfies Partial<Policies>;
