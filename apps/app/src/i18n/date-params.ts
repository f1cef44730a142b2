import { isIsoDate } from '@sis/rules/dates';
import type { Formatters } from './format.ts';

type TextParams = Record<string, string | number>;

/** Formats the parameters named `date` or `…Date`, which the server sends as ISO dates. */
export function formatDateParams(
  params: TextParams,
  formatDate: Formatters['formatDate'],
): TextParams {
  return Object.fromEntries(
    Object.entries(params).map(([name, value]) => {
      const isDate = /date$/i.test(name) && isIsoDate(String(value));
      return [name, isDate ? formatDate(String(value)) : value];
    }),
  );
}
