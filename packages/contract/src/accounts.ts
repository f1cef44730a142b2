import { defineErrors } from './errors.ts';
import {
  boolean,
  createEnumField,
  createListField,
  emailField,
  idField,
  type InferType,
  object,
  string,
  stringField,
} from './fields.ts';
import { defineRoute, ROLES } from './route.ts';

export const INVITATION_LIFETIME_DAYS = 14;

export const createAccountError = defineErrors({ invalid_credentials: 400 });

const profileSummarySchema = object({
  id: idField,
  role: createEnumField(ROLES),
  displayName: stringField,
  schoolName: stringField,
});
export type ProfileSummary = InferType<typeof profileSummarySchema>;

const sessionGrantSchema = object({
  accessToken: stringField,
  /** Null when the refresh token travels in an HttpOnly cookie. */
  refreshToken: stringField.nullable(),
  profiles: createListField(profileSummarySchema),
});
export type SessionGrant = InferType<typeof sessionGrantSchema>;

export const signIn = defineRoute({
  summary: 'Start a session with an e-mail address and a password',
  method: 'POST',
  path: '/session',
  access: 'public',
  topics: [],
  input: object({
    email: emailField,
    password: string().required().max(256),
    tokenTransport: createEnumField(['cookie', 'body']),
    isOwnDevice: boolean().required(),
  }),
  output: sessionGrantSchema,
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
