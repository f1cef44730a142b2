import type { ClockTime } from '@sis/rules/dates';
import { createError } from '../notices.ts';

export const DAYS_PER_WEEK = 7;
export const MAX_PERIOD_KEY = 31;

/** A value of the file, with what an error message needs to locate it. */
export interface Field {
  name: string;
  value: string;
  getLine(): number;
}

export function cleanText(text: string): string {
  return text
    .normalize('NFC')
    .replaceAll(/[\s\p{Cc}\p{Surrogate}]+/gu, ' ')
    .trim();
}

export function parseInteger(field: Field, min: number, max: number): number {
  const value = Number(field.value);
  if (!/^\d+$/.test(field.value) || value < min || value > max) {
    throw createError(
      'invalidInteger',
      { field: field.name, value: field.value, min, max },
      field.getLine(),
    );
  }
  return value;
}

export function parseMask(field: Field, maxLength: number): string {
  const { name, value } = field;
  if (value.length > maxLength || !/^0*1[01]*$/.test(value)) {
    throw createError('invalidMask', { field: name, value, maxLength }, field.getLine());
  }
  return value;
}

/** Parses `8:00`, `08.00` or `8:00:00`. Returns null for anything else. */
export function parseClockTime(text: string): ClockTime | null {
  const [, hour, minute] = /^([01]?\d|2[0-3])[:.]([0-5]\d)(?::00)?$/.exec(text) ?? [];
  return hour === undefined ? null : `${hour.padStart(2, '0')}:${minute}`;
}
