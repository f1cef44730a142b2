import type { Policies } from '../policy.ts';

export const accountPolicies = {
  account: null,
  session: null,
} satisfies Partial<Policies>;
