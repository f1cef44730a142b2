import { createError } from '@sis/contract/errors';
import { type AnyObjectSchema, ValidationError } from 'yup';

const MAX_INPUT_DEPTH = 16;

/** NUL and unpaired surrogates are valid in JSON, but PostgreSQL cannot store them. */
function isStorableText(text: string): boolean {
  return !text.includes('\0') && !/\p{Surrogate}/u.test(text);
}

function assertWellFormed(value: unknown, path: string[]): void {
  if (path.length > MAX_INPUT_DEPTH || (typeof value === 'string' && !isStorableText(value))) {
    throw createError('invalid_input', { field: path[0] });
  }
  if (typeof value === 'object' && value !== null) {
    for (const [key, child] of Object.entries(value)) {
      assertWellFormed(child, [...path, key]);
    }
  }
}

/** Validates and normalizes `input`, and drops keys that `schema` does not declare. */
export function validateInput<Schema extends AnyObjectSchema>(
  schema: Schema,
  input: object,
): Schema['__outputType'] {
  assertWellFormed(input, []);
  try {
    return schema.validateSync(input, { stripUnknown: true, disableStackTrace: true });
  } catch (error) {
    // A ValidationError holds the whole input, so only its path and message code are passed on.
    if (ValidationError.isError(error)) {
      throw createError('invalid_input', { field: error.path, params: { reason: error.message } });
    }
    // yup throws a TypeError for a key such as "constructor".
    if (error instanceof TypeError) {
      throw createError('invalid_input');
    }
    throw error;
  }
}
