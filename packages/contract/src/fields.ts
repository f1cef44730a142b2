import { isIsoDate } from '@sis/rules/dates';
import {
  array,
  type ArraySchema,
  type ISchema,
  NumberSchema,
  setLocale,
  string,
  type StringSchema,
} from 'yup';

// Schemas take their messages from the locale when they are built, so every contract module
// imports its builders from here and never from yup.
export { boolean, type InferType, object, string } from 'yup';

// A validation message is a code that the app translates, optionally followed by ":" and a limit.
setLocale({
  mixed: {
    default: 'invalid',
    required: 'required',
    defined: 'required',
    notNull: 'required',
    notType: 'invalid',
    oneOf: 'invalid',
  },
  string: {
    min: 'too_short:${min}',
    max: 'too_long:${max}',
    matches: 'invalid',
    email: 'invalid_email',
  },
  number: {
    min: 'too_small:${min}',
    max: 'too_large:${max}',
    integer: 'not_integer',
    moreThan: 'invalid',
  },
  array: { min: 'too_few:${min}', max: 'too_many:${max}' },
});

export const LANGUAGES = ['cs', 'sk', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const LOCALES: Record<Language, string> = { cs: 'cs-CZ', sk: 'sk-SK', en: 'en-GB' };

export const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

/**
 * yup's `number` with default bounds, which `.min()` and `.max()` replace. A larger number would
 * reach PostgreSQL in exponent notation, which its integer types do not read.
 */
export function number(): NumberSchema {
  return new NumberSchema().min(Number.MIN_SAFE_INTEGER).max(Number.MAX_SAFE_INTEGER);
}

// Every field is mandatory until `.optional()` or `.nullable()` says otherwise.

export const idField = string().required().matches(UUID_PATTERN);

export const dateField = string()
  .required()
  .test('date', 'invalid_date', (value) => typeof value !== 'string' || isIsoDate(value));

export const timeField = string()
  .required()
  .matches(/^([01]\d|2[0-3]):[0-5]\d$/, 'invalid_time');

/** An instant as `Date.prototype.toISOString` writes it. */
export const instantField = string()
  .required()
  .test('instant', 'invalid', (value) => typeof value !== 'string' || isInstant(value));

export const emailField = string().required().trim().lowercase().max(254).email();

/** Unbounded text, for responses. Input uses `createTextField`. */
export const stringField = string().defined();

export const countField = number().required();

/** Trimmed text that may be empty; add `.required()` to refuse empty text. */
export function createTextField(maxLength: number): StringSchema<string> {
  return string().defined().trim().max(maxLength);
}

export function createEnumField<const Value extends string>(
  values: readonly Value[],
): StringSchema<Value> {
  return string<Value>().required().oneOf(values) as StringSchema<Value>;
}

/** A list; in input, bound it with `.max()`. */
export function createListField<Item>(item: ISchema<Item>): ArraySchema<Item[], object> {
  return array(item).required();
}

function isInstant(value: string): boolean {
  return isIsoDate(value.slice(0, 10)) && new Date(value).toJSON() === value;
}
