import { newPasswordField, passwordField, secondFactorCodeField } from './accounts.ts';
import { defineErrors } from './errors.ts';
import {
  boolean,
  createListField,
  emailField,
  idField,
  instantField,
  number,
  object,
  stringField,
} from './fields.ts';
import { codeField } from './one-time-code.ts';
import { defineRoute, type Output } from './route.ts';

export const EMAIL_CHANGE_LIFETIME_MINUTES = 60;

const SAFETY_ERRORS = {
  second_factor_required: 400,
  second_factor_invalid: 400,
  email_unchanged: 400,
  email_unavailable: 409,
  authenticator_already_enabled: 409,
  authenticator_unreadable: 409,
  own_authenticator_missing: 409,
  email_code_invalid: 410,
};
export type SafetyErrorCode = keyof typeof SAFETY_ERRORS;
export const createSafetyError = defineErrors(SAFETY_ERRORS);

const accountRoute = { access: 'account', topics: ['account'] } as const;
const emptySchema = object({});
const passwordProofSchema = object({ currentPassword: passwordField });
const codeProofSchema = object({ secondFactorCode: secondFactorCodeField.required() });
const recoveryCodesSchema = object({ recoveryCodes: createListField(stringField) });

export const getAccount = defineRoute({
  ...accountRoute,
  summary: "The session's account with its second factor and signed-in devices",
  method: 'GET',
  path: '/account',
  input: emptySchema,
  output: object({
    email: stringField,
    /** A new address that awaits confirmation. */
    pendingEmail: stringField.nullable(),
    hasAuthenticator: boolean().required(),
    isAuthenticatorRequired: boolean().required(),
    recoveryCodeCount: number().required(),
    /** The current device first, then by last use. */
    devices: createListField(
      object({
        id: idField,
        name: stringField,
        signedInAt: instantField,
        lastUsedAt: instantField,
        isCurrent: boolean().required(),
      }),
    ),
  }),
});
export type AccountOverview = Output<typeof getAccount>;

export const changePassword = defineRoute({
  ...accountRoute,
  summary: 'Replace the password and end every other session',
  method: 'PUT',
  path: '/account/password',
  input: passwordProofSchema.shape({ password: newPasswordField }),
  output: emptySchema,
});

export const requestEmailChange = defineRoute({
  ...accountRoute,
  summary: 'Mail a confirmation code to a new address; the answer is the same if it is taken',
  method: 'POST',
  path: '/account/email-change',
  input: passwordProofSchema.shape({ email: emailField }),
  output: emptySchema,
});

export const previewEmailChange = defineRoute({
  summary: 'Name the new address of a confirmation code without using it',
  method: 'POST',
  path: '/account/email-change/preview',
  access: 'public',
  topics: [],
  input: object({ code: codeField }),
  output: object({ email: stringField }),
});

export const confirmEmailChange = defineRoute({
  summary: 'Move the account to its new address and tell the old one',
  method: 'POST',
  path: '/account/email-change/confirmation',
  access: 'public',
  topics: [],
  /** The password keeps the owner of a mistyped address from taking the account over. */
  input: passwordProofSchema.shape({ code: codeField }),
  output: emptySchema,
});

export const signOutDevices = defineRoute({
  ...accountRoute,
  summary: 'End one other session of the account, or with a null id all others',
  method: 'POST',
  path: '/account/sign-outs',
  input: object({ deviceId: idField.defined().nullable() }),
  output: emptySchema,
});

export const startAuthenticatorSetup = defineRoute({
  ...accountRoute,
  summary: 'Generate a TOTP secret, which takes effect once it is confirmed',
  method: 'POST',
  path: '/account/authenticator',
  input: passwordProofSchema,
  output: object({ secret: stringField, otpauthUri: stringField }),
});

export const confirmAuthenticator = defineRoute({
  ...accountRoute,
  summary: 'Enable the authenticator with its first code and end every other session',
  method: 'POST',
  path: '/account/authenticator/confirmation',
  input: codeProofSchema,
  output: recoveryCodesSchema,
});

export const disableAuthenticator = defineRoute({
  ...accountRoute,
  summary: 'Delete the authenticator and its recovery codes',
  method: 'POST',
  path: '/account/authenticator/deletion',
  input: passwordProofSchema.concat(codeProofSchema),
  output: emptySchema,
});

export const renewRecoveryCodes = defineRoute({
  ...accountRoute,
  summary: 'Replace all recovery codes',
  method: 'POST',
  path: '/account/recovery-codes',
  input: disableAuthenticator.input,
  output: recoveryCodesSchema,
});

const personRoute = { access: ['admin'], topics: ['people'] } as const;
const personSchema = object({ userId: idField });

export const getPersonAccess = defineRoute({
  ...personRoute,
  summary: 'Whether a person is suspended and has an authenticator',
  method: 'GET',
  path: '/people/:userId/access',
  input: personSchema,
  output: object({ suspendedAt: instantField.nullable(), hasAuthenticator: boolean().required() }),
});

export const signOutPerson = defineRoute({
  ...personRoute,
  summary: "End every session of a person's account",
  method: 'POST',
  path: '/people/:userId/sign-outs',
  input: personSchema,
  output: emptySchema,
});

export const setSuspension = defineRoute({
  ...personRoute,
  summary: "Suspend or reinstate one profile; suspending also ends its account's sessions",
  method: 'PUT',
  path: '/people/:userId/suspension',
  input: personSchema.shape({ isSuspended: boolean().required() }),
  output: emptySchema,
});

const policyRoute = {
  path: '/school/authenticator-policy',
  access: ['admin'],
  topics: ['account', 'people'],
} as const;
const policySchema = object({ isRequired: boolean().required() });

export const getAuthenticatorPolicy = defineRoute({
  ...policyRoute,
  summary: 'Whether staff must use an authenticator, and how many do',
  method: 'GET',
  input: emptySchema,
  /** Both count staff who have an account. */
  output: policySchema.shape({
    staffCount: number().required(),
    enrolledCount: number().required(),
  }),
});

export const setAuthenticatorPolicy = defineRoute({
  ...policyRoute,
  summary: 'Require an authenticator of staff, which signs out those who have none',
  method: 'PUT',
  input: policySchema,
  output: emptySchema,
});
