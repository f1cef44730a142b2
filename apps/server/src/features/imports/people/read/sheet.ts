import { assertRowLength } from '../../limits.ts';
import { createError } from '../notices.ts';

export const MAX_COLUMN_COUNT = 256;
/** The header is one of this many first non-empty rows. */
export const HEADER_SEARCH_ROW_COUNT = 30;
/** The last row of an Excel sheet. It bounds empty rows, which `assertRowCount` is not given. */
const MAX_ROW_NUMBER = 1_048_576;

export interface SheetRow {
  /** The 1-based number that a spreadsheet shows. */
  number: number;
  cells: string[];
}

export interface Sheet {
  /** Empty for a CSV file. */
  name: string;
  /** The non-empty rows. */
  rows: SheetRow[];
}

export function assertRowNumber(rowNumber: number): void {
  if (rowNumber > MAX_ROW_NUMBER) {
    throw createError('rowOutOfRange', { limit: MAX_ROW_NUMBER });
  }
}

/** Composes accents, removes invisible characters and collapses white space. Keeps line breaks. */
export function cleanCell(text: string): string {
  if (text === '') {
    return text;
  }
  assertRowLength(text.length);
  return text
    .normalize('NFC')
    .replaceAll(/[\p{Cf}\p{Surrogate}]/gu, '')
    .replaceAll(/[\s\p{Cc}]+/gu, (spaces) => (spaces.includes('\n') ? '\n' : ' '))
    .trim();
}
