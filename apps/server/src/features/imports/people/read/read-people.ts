import { assertFileSize, assertRowCount } from '../../limits.ts';
import { type LayoutCorrection, resolveLayout, type SheetLayout } from './layout.ts';
import { mergeRepeatedRows } from './merge-rows.ts';
import type { Notices, PeopleModel } from '../model.ts';
import { createError, createWarning } from '../notices.ts';
import { readCsv } from './read-csv.ts';
import { listDataRows, readSheet } from './read-sheet.ts';
import { resolveSharedEmails } from './shared-emails.ts';
import type { Sheet } from './sheet.ts';

const ZIP_SIGNATURE = '504b0304';
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

/**
 * Reads a CSV or XLSX list of people, or throws an `ImportError`. `layouts` tells how each sheet
 * was read; `corrections` overrides that.
 */
export async function readPeople(
  bytes: Uint8Array,
  corrections: LayoutCorrection[] = [],
): Promise<PeopleModel & { layouts: SheetLayout[] }> {
  return readPeopleSheets(await readSheets(bytes), corrections);
}

export function readPeopleSheets(
  sheets: Sheet[],
  corrections: LayoutCorrection[],
): PeopleModel & { layouts: SheetLayout[] } {
  const notices: Notices = { leftOut: [], warnings: [] };
  const lists = sheets.flatMap((sheet) => {
    const correction = corrections.find((item) => (item.sheet ?? sheet.name) === sheet.name);
    const layout = resolveLayout(sheet, correction);
    if (!layout) {
      notices.leftOut.push(createWarning('sheetWithoutHeader', { name: sheet.name }));
    }
    return layout ? [{ sheet, layout }] : [];
  });
  if (lists.length === 0) {
    throw createError(sheets.length === 0 ? 'noPeople' : 'headerNotFound', {});
  }
  assertRowCount(lists.flatMap(({ sheet, layout }) => listDataRows(sheet, layout)).length);

  const people = mergeRepeatedRows(
    lists.flatMap(({ sheet, layout }) =>
      readSheet(sheet, layout, sheets.length > 1 ? sheet.name : undefined, notices),
    ),
  );
  if (people.length === 0) {
    throw createError('noPeople', {});
  }
  const sharedEmails = resolveSharedEmails(people, notices);
  return { people, sharedEmails, ...notices, layouts: lists.map(({ layout }) => layout) };
}

async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  // Imported on demand, so that a CSV file does not wait for the XLSX libraries to load.
  const { readXlsx } = await import('./read-xlsx.ts');
  return readXlsx(bytes);
}

/** Reads the non-empty sheets of a CSV or XLSX file. */
export async function readSheets(bytes: Uint8Array): Promise<Sheet[]> {
  assertFileSize(bytes.length);
  const signature = Buffer.from(bytes.subarray(0, 4)).toString('hex');
  if (signature === COMPOUND_FILE_SIGNATURE) {
    throw createError('legacyWorkbook', {});
  }
  const sheets = signature === ZIP_SIGNATURE ? await readWorkbook(bytes) : [readCsv(bytes)];
  return sheets.filter(({ rows }) => rows.length > 0);
}
