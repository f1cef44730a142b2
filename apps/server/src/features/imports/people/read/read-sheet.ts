import { normalizeSearchText } from '@sis/rules/names';
import type { RowLocation } from '../../import-error.ts';
import { getSheetClass, type SheetLayout, validateLayout } from './layout.ts';
import type { ListedPerson, Notices } from '../model.ts';
import { createError, createWarning } from '../notices.ts';
import { inferSlashOrder } from './parse-date.ts';
import { inferNameOrder } from '../person-names.ts';
import { readParents, readPerson } from './read-row.ts';
import type { Column, DataRow } from './row-values.ts';
import type { Sheet, SheetRow } from './sheet.ts';

const FOOTER_PATTERN =
  /^(#|(celkem|celkom|spolu|total|pocet|vytisteno|vytlacene|printed|generated|exported|zpracovano)\b)/;

/** Reads the rows below the header. `sheetLabel` names the sheet in notices. */
export function readSheet(
  sheet: Sheet,
  layout: SheetLayout,
  sheetLabel: string | undefined,
  notices: Notices,
): ListedPerson[] {
  const headerLocation = { row: layout.headerRow, sheet: sheetLabel };
  validateLayout(layout, headerLocation);
  const rows = listDataRows(sheet, layout);
  const columns = resolveColumns(layout, rows, headerLocation, notices);

  const people: ListedPerson[] = [];
  let lastPersonRowNumber = 0;
  for (const { number, cells } of rows) {
    const row: DataRow = { row: number, sheet: sheetLabel, cells, columns, notices };
    const filledColumns = columns.filter(({ index }) => cells[index]);
    if (
      filledColumns.every(({ field }) => field === 'class' || field === 'role') ||
      isFooter(cells)
    ) {
      const value = cells.filter(Boolean).join(' ').slice(0, 80);
      notices.leftOut.push(createWarning('rowWithoutPerson', { value }, row));
      continue;
    }
    const extraValue = cells.slice(layout.columns.length).find(Boolean);
    if (extraValue) {
      throw createError('extraCells', { value: extraValue.slice(0, 80) }, row);
    }

    // A student's merged cells leave the rows of their further parents otherwise empty.
    const personAbove = number === lastPersonRowNumber + 1 ? people.at(-1) : undefined;
    if (personAbove?.role === 'student' && filledColumns.every(({ parent }) => parent !== null)) {
      personAbove.parents.push(...readParents(row));
      lastPersonRowNumber = number;
      continue;
    }

    const person = readPerson(row, layout.role);
    if (person?.role === 'student') {
      person.class ??= getSheetClass(sheet);
    }
    if (person) {
      people.push(person);
      lastPersonRowNumber = number;
    }
  }
  return people;
}

/** Lists the rows below the header, without the repetitions of it that a paged report has. */
export function listDataRows(sheet: Sheet, { headerRow, columns }: SheetLayout): SheetRow[] {
  return sheet.rows.filter(
    ({ number, cells }) =>
      number > headerRow && columns.some(({ heading }, index) => heading !== (cells[index] ?? '')),
  );
}

/** A footer such as "Celkem; 24" has one cell of text, where a person has at least a name. */
function isFooter(cells: string[]): boolean {
  const [text = '', ...otherTexts] = cells.filter((cell) => /\p{L}/u.test(cell));
  return otherTexts.length === 0 && FOOTER_PATTERN.test(normalizeSearchText(text));
}

/** Settles what one value cannot tell: the order of joined names and of dates with slashes. */
function resolveColumns(
  layout: SheetLayout,
  rows: SheetRow[],
  headerLocation: RowLocation,
  notices: Notices,
): Column[] {
  return layout.columns.flatMap(({ heading, target }, index) => {
    const values = rows.map(({ cells }) => cells[index] ?? '').filter(Boolean);
    if (target === null) {
      if (values.length > 0) {
        notices.leftOut.push(
          createWarning('unusedColumn', { column: index + 1, heading }, headerLocation),
        );
      }
      return [];
    }
    const column = { ...target, index, heading, slashOrder: inferSlashOrder(values) };
    if (column.field === 'fullName' && values.length > 0) {
      const order = inferNameOrder(values);
      if (order === null) {
        notices.warnings.push(createWarning('nameOrderAssumed', { heading }, headerLocation));
      }
      const isEnglishHeading = /name/i.test(heading);
      column.field = order ?? (isEnglishHeading ? 'givenNameFirst' : 'familyNameFirst');
    }
    return [column];
  });
}
