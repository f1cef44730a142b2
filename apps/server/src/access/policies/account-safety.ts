import type { Policies } from '../policy.ts';

export const accountSafetyPolicies = {
  accountNotice: null,
  authenticator: null,
  emailChange: null,
  recoveryCode: null,
} satisfies Partial<Policies>;
