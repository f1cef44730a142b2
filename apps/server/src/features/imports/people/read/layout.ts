import { JOINED_NAME_FIELDS, type ListedRole } from '@sis/contract/imports';
import { normalizeSearchText } from '@sis/rules/names';
import type { RowLocation } from '../../import-error.ts';
import { type ColumnTarget, guessTargets, hasTarget, scoreHeader } from './headings.ts';
import { createError } from '../notices.ts';
import { HEADER_SEARCH_ROW_COUNT, type Sheet, type SheetRow } from './sheet.ts';

/** How one sheet is read. */
export interface SheetLayout {
  sheet: string;
  headerRow: number;
  /** The role of rows that do not give one. Null if the sheet does not tell. */
  role: ListedRole | null;
  columns: { heading: string; target: ColumnTarget | null }[];
}

/** The parts of a guessed layout that the user has overridden. */
export interface LayoutCorrection {
  /** The name of the sheet to correct. Without it the correction applies to every sheet. */
  sheet?: string;
  headerRow?: number;
  role?: ListedRole;
  /** Targets by 1-based column number. Null leaves the column unused. */
  columns?: Record<number, ColumnTarget | null>;
}

const STUDENT_LIST_PATTERN = /\b(zak[au]?|zaci|ziak(a|ov)?|ziaci|student\w*|pupils?)\b/;
const TEACHER_LIST_PATTERN = /\b(ucitel(e|u|ia|ov)|pedagog\w*|zamestnanc\w+|teachers|staff)\b/;
const TEACHER_HEADING_PATTERN = /\b(ucitel[ea]?|teacher|aprobac\w+|[zs]kratka)\b/;

/** Guesses a sheet's layout and applies `correction`. Returns null if no row is a header. */
export function resolveLayout(sheet: Sheet, correction: LayoutCorrection = {}): SheetLayout | null {
  const header =
    correction.headerRow === undefined
      ? findHeader(sheet)
      : sheet.rows.find(({ number }) => number === correction.headerRow);
  if (!header) {
    return null;
  }
  const targets = guessTargets(header.cells);
  for (const [column, target] of Object.entries(correction.columns ?? {})) {
    const index = Number(column) - 1;
    if (targets[index] === undefined) {
      throw createError('unknownColumn', { column: Number(column) });
    }
    targets[index] = target;
  }
  return {
    sheet: sheet.name,
    headerRow: header.number,
    role: correction.role ?? guessRole(sheet, header, targets),
    columns: header.cells.map((heading, index) => ({ heading, target: targets[index] ?? null })),
  };
}

export function validateLayout({ columns }: SheetLayout, location: RowLocation): void {
  const targets = columns.map(({ target }) => target);
  const hasSplitName = hasTarget(targets, 'givenName') && hasTarget(targets, 'familyName');
  if (!hasSplitName && !JOINED_NAME_FIELDS.some((field) => hasTarget(targets, field))) {
    throw createError('missingNameColumn', {}, location);
  }
  for (const [index, { heading, target }] of columns.entries()) {
    const firstIndex = targets.findIndex(
      (other) => other?.field === target?.field && other?.parent === target?.parent,
    );
    if (target && target.field !== 'groups' && firstIndex !== index) {
      const params = { first: firstIndex + 1, second: index + 1, heading };
      throw createError('duplicateColumn', params, location);
    }
  }
}

function findHeader({ rows }: Sheet): SheetRow | undefined {
  const scores = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(({ cells }) => scoreHeader(cells));
  const bestScore = Math.max(...scores);
  return bestScore > 0 ? rows[scores.indexOf(bestScore)] : undefined;
}

/** Bare names and addresses could be parents, so only evidence makes a list one of teachers. */
function guessRole(
  sheet: Sheet,
  header: SheetRow,
  targets: (ColumnTarget | null)[],
): ListedRole | null {
  const titleCells = sheet.rows.slice(0, sheet.rows.indexOf(header)).flatMap(({ cells }) => cells);
  const title = normalizeSearchText([sheet.name, ...titleCells].join(' '));
  const headings = normalizeSearchText(header.cells.join(' '));
  const hasStudentColumns =
    hasTarget(targets, 'groups') || targets.some((target) => target?.parent);
  if (hasStudentColumns || STUDENT_LIST_PATTERN.test(`${title} ${headings}`)) {
    return 'student';
  }
  const isTeacherList = TEACHER_LIST_PATTERN.test(title) || hasTarget(targets, 'homeroomClass');
  if (hasTarget(targets, 'class')) {
    return isTeacherList ? null : 'student';
  }
  if (isTeacherList || TEACHER_HEADING_PATTERN.test(headings)) {
    return 'teacher';
  }
  if (hasTarget(targets, 'birthDate') || getSheetClass(sheet) !== null) {
    return 'student';
  }
  return hasTarget(targets, 'shortCode') ? 'teacher' : null;
}

/** Returns the name of a sheet that is named after a class, such as `6.A` or `IV. B`. */
export function getSheetClass({ name }: Sheet): string | null {
  return /^(\d\d?\.?|[IVX]+\.) ?\p{Lu}{1,3}$/u.test(name) ? name : null;
}
