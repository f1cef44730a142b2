import type { AnyObjectSchema, InferType } from 'yup';

export const ROLES = ['admin', 'teacher', 'student', 'parent'] as const;
export const STAFF_ROLES = ['admin', 'teacher'] as const;
export const FAMILY_ROLES = ['student', 'parent'] as const;
export type Role = (typeof ROLES)[number];

export const API_PREFIX = '/api';

export const HEADERS = {
  /** The id of the user that the request acts as; an account can have several. */
  profileId: 'x-profile-id',
  /** A client-made UUID. A repeated command returns its stored result and changes nothing. */
  commandId: 'idempotency-key',
  /** Milliseconds between making a command and sending it. */
  commandAge: 'x-command-age',
} as const;

/** A kind of data. A write refreshes every open read that shares one of its topics. */
export type Topic =
  | 'account'
  | 'school'
  | 'people'
  | 'timetable'
  | 'attendance'
  | 'grades'
  | 'excuses'
  | 'reportCards'
  | 'assignments'
  | 'messages'
  | 'notifications';

/** `public` needs no sign-in, `account` needs a session, and a role list needs a profile. */
export type RouteAccess = 'public' | 'account' | readonly Role[];

export interface Route {
  summary: string;
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Relative to `API_PREFIX`. Each `:name` segment is filled from the input field `name`. */
  path: `/${string}`;
  access: RouteAccess;
  topics: readonly Topic[];
  /** Requires `HEADERS.commandId` and keeps a receipt, which makes retries safe. */
  isCommand?: true;
  /** The body of the request (`upload`) or of the response (`download`) is a file, not JSON. */
  transfer?: 'upload' | 'download';
  /** Path parameters plus the query string (GET, DELETE, uploads) or the JSON body. */
  input: AnyObjectSchema;
  /** Fields that are not declared here are dropped from the response. */
  output: AnyObjectSchema;
}

export type Input<R extends Route> = InferType<R['input']>;
export type Output<R extends Route> = InferType<R['output']>;

export function defineRoute<const R extends Route>(route: R): R {
  return route;
}

export function getRouteKey({ method, path }: Pick<Route, 'method' | 'path'>): string {
  return `${method} ${path}`;
}

export function hasJsonBody({ method, transfer }: Pick<Route, 'method' | 'transfer'>): boolean {
  return method !== 'GET' && method !== 'DELETE' && transfer !== 'upload';
}

export function isStaffRole(role: Role): boolean {
  return role === 'admin' || role === 'teacher';
}
