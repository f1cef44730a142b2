export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_FILE_MEGABYTES = 20;
export const MAX_UNPACKED_MEGABYTES = 200;
export const MAX_ROW_COUNT = 50_000;
export const MAX_COLUMN_COUNT = 256;
/** The header is one of this many first non-empty rows. */
export const HEADER_SEARCH_ROW_COUNT = 30;
/** The last row of an Excel sheet. It bounds empty rows, which `MAX_ROW_COUNT` does not count. */
export const MAX_ROW_NUMBER = 1_048_576;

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

/** Composes accents, removes invisible characters and collapses white space. Keeps line breaks. */
export function cleanCell(text: string): string {
  return text
    .normalize('NFC')
    .replaceAll(/\p{Cf}/gu, '')
    .replaceAll(/[\s\p{Cc}]+/gu, (spaces) => (spaces.includes('\n') ? '\n' : ' '))
    .trim();
}
