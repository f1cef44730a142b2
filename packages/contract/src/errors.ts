/** Codes that any route can answer with, and their HTTP status. */
export const COMMON_ERRORS = {
  invalid_input: 400,
  unauthenticated: 401,
  forbidden: 403,
  profile_unavailable: 403,
  not_found: 404,
  already_exists: 409,
  reference_conflict: 409,
  country_locked: 409,
  semester_closed: 409,
  payload_too_large: 413,
  date_outside_semester: 422,
  too_many_requests: 429,
  internal_error: 500,
} as const;

export type CommonErrorCode = keyof typeof COMMON_ERRORS;

export interface ErrorDetails {
  /** Path of the input field that the error belongs to. */
  field?: string;
  /** Values for the placeholders of the translated message. */
  params?: Record<string, string | number>;
}

export interface ErrorBody extends ErrorDetails {
  code: string;
}

/** A refusal. The server sends its `body`, and the app translates `body.code`. */
export class ApiError extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(status: number, body: ErrorBody) {
    super(`API error ${status}: ${JSON.stringify(body)}`);
    this.status = status;
    this.body = body;
  }
}

/** Returns a factory for the errors in `statusByCode`. Each feature defines its own. */
export function defineErrors<Code extends string>(
  statusByCode: Record<Code, number>,
): (code: Code, details?: ErrorDetails) => ApiError {
  return (code, details) => new ApiError(statusByCode[code], { code, ...details });
}

export const createError = defineErrors(COMMON_ERRORS);
