import { ApiError, type CommonErrorCode, createError, defineErrors } from '@sis/contract/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { NoResultError } from 'kysely';
import { isOutageError } from '../outage.ts';

const RETRY_AFTER_SECONDS = 2;
const createOutageError = defineErrors({ service_unavailable: 503 });

/** Codes that start with SI are raised by this project's own SQL functions. */
const ERROR_CODES_BY_SQLSTATE: Record<string, CommonErrorCode> = {
  SI403: 'forbidden',
  SI409: 'country_locked',
  SI422: 'date_outside_semester',
  SI423: 'semester_closed',
  '22000': 'invalid_input', // data_exception, such as an inverted range
  '22003': 'invalid_input', // numeric_value_out_of_range
  '23503': 'reference_conflict', // foreign_key_violation
  '23505': 'already_exists', // unique_violation
  '23514': 'invalid_input', // check_violation
  '23P01': 'already_exists', // exclusion_violation
};

function toApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  // A row that the scope hides answers like a missing one.
  if (error instanceof NoResultError) {
    return createError('not_found');
  }
  const databaseErrorCode = ERROR_CODES_BY_SQLSTATE[error.code];
  if (databaseErrorCode) {
    return createError(databaseErrorCode);
  }
  if (error.statusCode === 413) {
    const limitMegabytes = request.routeOptions.bodyLimit / 2 ** 20;
    return createError('payload_too_large', { params: { limitMegabytes } });
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return createError('invalid_input', { field: getInvalidField(error) });
  }
  if (isOutageError(error)) {
    return createOutageError('service_unavailable');
  }
  return createError('internal_error');
}

function getInvalidField({ validation }: FastifyError): string | undefined {
  const [violation] = validation ?? [];
  if (!violation) {
    return undefined;
  }
  const missingProperty = violation.params.missingProperty as string | undefined;
  return [...violation.instancePath.split('/'), missingProperty].filter(Boolean).join('.');
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, body } = toApiError(error, request);
  if (status >= 500) {
    request.log.error({ req: request, err: error, status }, 'request failed');
  }
  if (status === 503) {
    void reply.header('retry-after', RETRY_AFTER_SECONDS);
  }
  void reply.status(status).send(body);
}
