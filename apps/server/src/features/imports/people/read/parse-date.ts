import { addDays, isIsoDate, type IsoDate } from '@sis/rules/dates';
import { normalizeSearchText } from '@sis/rules/names';
import type { RowLocation } from '../../import-error.ts';
import { createError } from '../notices.ts';

/** How a column writes dates with slashes. Dates with dots or hyphens have the day first. */
export type SlashOrder = 'dayFirst' | 'monthFirst' | 'unknown';

const EXCEL_EPOCH = '1899-12-30';
/** Two-digit years below this one are in the 21st century. */
const CENTURY_PIVOT = 50;
const SLASH_DATE_PATTERN = /^(\d\d?) ?\/ ?(\d\d?) ?\//;
const TIME_SUFFIX_PATTERN = /[t ]\d\d?:\d\d.*$/;

/** Czech, Slovak and English month names without diacritics, January first. */
const MONTH_PATTERNS = [
  /^(led|jan)/,
  /^(unor|feb)/,
  /^(brez|mar)/,
  /^(dub|apr)/,
  /^(kvet|ma[jy])/,
  /^(cerv(en|na)$|jun)/,
  /^(cervenc|cervenec|jul)/,
  /^(srp|aug)/,
  /^(zar|sep)/,
  /^(rij|o[ck]t)/,
  /^(list|nov)/,
  /^(pros|dec)/,
];

/** Infers the order from the values in which only one number can be a month. */
export function inferSlashOrder(values: string[]): SlashOrder {
  const matches = values.map((value) => SLASH_DATE_PATTERN.exec(value));
  const isDayFirst = matches.some((match) => Number(match?.[1]) > 12);
  const isMonthFirst = matches.some((match) => Number(match?.[2]) > 12);
  if (isDayFirst === isMonthFirst) {
    return 'unknown';
  }
  return isDayFirst ? 'dayFirst' : 'monthFirst';
}

export function parseDate(value: string, slashOrder: SlashOrder, location: RowLocation): IsoDate {
  const text = normalizeSearchText(value).replace(TIME_SUFFIX_PATTERN, '');
  if (/^\d{5}([.,]\d+)?$/.test(text)) {
    return addDays(EXCEL_EPOCH, Number.parseInt(text, 10));
  }

  const parts = text.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3').match(/\d+|[a-z]{3,}/g) ?? [];
  const [first = '', second = '', third = ''] = parts;
  const hasSlashes = SLASH_DATE_PATTERN.test(text);
  if (hasSlashes && slashOrder === 'unknown' && Number(first) !== Number(second)) {
    throw createError('ambiguousDate', { value }, location);
  }

  let date = formatDate(third, second, first);
  if (/^\d{4}$/.test(first)) {
    date = formatDate(first, second, third);
  } else if (/^[a-z]/.test(first) || (hasSlashes && slashOrder === 'monthFirst')) {
    date = formatDate(third, first, second);
  }
  if (parts.length !== 3 || !isIsoDate(date)) {
    throw createError('invalidDate', { value }, location);
  }
  return date;
}

function formatDate(year: string, month: string, day: string): string {
  const century = Number(year) < CENTURY_PIVOT ? '20' : '19';
  const fullYear = year.length === 2 ? century + year : year;
  const monthIndex = MONTH_PATTERNS.findIndex((pattern) => pattern.test(month));
  const monthNumber = monthIndex === -1 ? month : String(monthIndex + 1);
  return `${fullYear}-${monthNumber.padStart(2, '0')}-${day.padStart(2, '0')}`;
}
