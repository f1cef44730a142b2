import { defineErrors } from './errors.ts';
import {
  boolean,
  createEnumField,
  createListField,
  createTextField,
  emailField,
  idField,
  type InferType,
  LANGUAGES,
  object,
  string,
  stringField,
} from './fields.ts';
import { codeField } from './one-time-code.ts';
import { defineRoute, ROLES } from './route.ts';

export const INVITATION_LIFETIME_DAYS = 14;
export const RESET_LIFETIME_MINUTES = 60;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_DEVICE_NAME_LENGTH = 100;

const ACCOUNT_ERRORS = {
  invalid_credentials: 400,
  wrong_account_password: 400,
  password_too_common: 400,
  no_active_profile: 403,
  invitation_not_found: 404,
  account_just_created: 409,
  account_not_shareable: 409,
  invitation_used: 410,
  invitation_expired: 410,
  invitation_revoked: 410,
  reset_code_invalid: 410,
  too_many_attempts: 429,
  sign_in_unavailable: 503,
};
export type AccountErrorCode = keyof typeof ACCOUNT_ERRORS;
export const createAccountError = defineErrors(ACCOUNT_ERRORS);

export const passwordField = string().required().max(256);
export const newPasswordField = passwordField.min(MIN_PASSWORD_LENGTH);

/** An authenticator's code or a recovery code, as typed. */
export const secondFactorCodeField = string().trim().max(64);

const profileSummarySchema = object({
  id: idField,
  role: createEnumField(ROLES),
  displayName: stringField,
  schoolName: stringField,
  /** The school refuses this profile's requests until the account has an authenticator. */
  needsAuthenticator: boolean().optional(),
});
export type ProfileSummary = InferType<typeof profileSummarySchema>;

const sessionGrantSchema = object({
  accessToken: stringField,
  /** Null when the refresh token travels in an HttpOnly cookie. */
  refreshToken: stringField.nullable(),
  profiles: createListField(profileSummarySchema),
});
export type SessionGrant = InferType<typeof sessionGrantSchema>;

/** What every route that starts a session needs to know about the device. */
const deviceSchema = object({
  tokenTransport: createEnumField(['cookie', 'body']),
  isOwnDevice: boolean().required(),
  /** From the previous `SignInGrant` on this device. */
  deviceToken: string().optional().max(1024),
  /** The installed app names its device. A browser is named after its User-Agent header. */
  deviceName: createTextField(MAX_DEVICE_NAME_LENGTH).optional(),
  /** Needed after the answer `second_factor_required`. */
  secondFactorCode: secondFactorCodeField,
  /** A language chosen before sign-in. It becomes the language of the account's profiles. */
  language: createEnumField(LANGUAGES).optional(),
});
export type DeviceInput = InferType<typeof deviceSchema>;

const signInGrantSchema = sessionGrantSchema.shape({
  /** Proves that this device has signed in before. Absent when it travels in an HttpOnly cookie. */
  deviceToken: stringField.optional(),
});
export type SignInGrant = InferType<typeof signInGrantSchema>;

// Every route that starts a session is under /session, which is the path of the cookies.

export const signIn = defineRoute({
  summary: 'Start a session with an e-mail address and a password',
  method: 'POST',
  path: '/session',
  access: 'public',
  topics: [],
  input: deviceSchema.shape({ email: emailField, password: passwordField }),
  output: signInGrantSchema,
});

/** The token is null when it travels in the cookie. */
const refreshTokenInput = object({ refreshToken: string().defined().nullable().max(256) });

export const refreshSession = defineRoute({
  summary: 'Exchange a refresh token for its successor and a new access token',
  method: 'POST',
  path: '/session/refresh',
  access: 'public',
  topics: [],
  input: refreshTokenInput,
  output: sessionGrantSchema,
});

export const signOut = defineRoute({
  summary: 'End the session of a refresh token',
  method: 'POST',
  path: '/session/end',
  access: 'public',
  topics: [],
  input: refreshTokenInput,
  output: object({}),
});

export const previewInvitation = defineRoute({
  summary: 'Describe the invitation of a code without using it',
  method: 'POST',
  path: '/session/invitation/preview',
  access: 'public',
  topics: [],
  input: object({ code: codeField }),
  output: object({
    schoolName: stringField,
    role: createEnumField(ROLES),
    displayName: stringField,
    email: stringField,
    /** If true, `acceptInvitation` takes that account's password instead of a new one. */
    hasAccount: boolean().required(),
  }),
});

export const acceptInvitation = defineRoute({
  summary: 'Use an invitation and start a session',
  method: 'POST',
  path: '/session/invitation',
  access: 'public',
  topics: [],
  input: deviceSchema.shape({ code: codeField, password: newPasswordField }),
  output: object({ grant: signInGrantSchema, profileId: idField }),
});

export const requestPasswordReset = defineRoute({
  summary: 'Mail a reset code if the address has an account; the answer is the same if not',
  method: 'POST',
  path: '/session/password-reset/request',
  access: 'public',
  topics: [],
  input: object({ email: emailField, language: createEnumField(LANGUAGES) }),
  output: object({}),
});

export const previewPasswordReset = defineRoute({
  summary: 'Name the account of a reset code without using it',
  method: 'POST',
  path: '/session/password-reset/preview',
  access: 'public',
  topics: [],
  input: object({ code: codeField }),
  output: object({ email: stringField }),
});

export const resetPassword = defineRoute({
  summary: 'Set a new password, end every session of the account and start a new one',
  method: 'POST',
  path: '/session/password-reset',
  access: 'public',
  topics: [],
  input: deviceSchema.shape({ code: codeField, password: newPasswordField }),
  /** `grant` is null if the account has no active profile. */
  output: object({ grant: signInGrantSchema.defined().nullable() }),
});
