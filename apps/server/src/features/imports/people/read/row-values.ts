import { type Field } from '@sis/contract/imports';
import { emailField } from '@sis/contract/fields';
import type { IsoDate } from '@sis/rules/dates';
import type { PersonName } from '@sis/rules/names';
import type { RowLocation } from '../../import-error.ts';
import type { ColumnTarget } from './headings.ts';
import type { Notices } from '../model.ts';
import { createError, createWarning } from '../notices.ts';
import { parseDate, type SlashOrder } from './parse-date.ts';
import { cleanName, hasSeveralNames, splitName } from '../person-names.ts';

/** A column in use, with what its values revealed. */
export interface Column extends ColumnTarget {
  index: number;
  heading: string;
  slashOrder: SlashOrder;
}

export interface DataRow extends RowLocation {
  cells: string[];
  columns: Column[];
  notices: Notices;
}

const MAX_VALUE_LENGTH = 254;
const NO_VALUE_PATTERN = /^([-–—?]+|#?n\/a|null|none|nemá|není|neuveden[oýáé]?)$/iu;

/** Returns the non-empty values of every column that holds `field`. */
export function readTexts(row: DataRow, field: Field, parent: string | null = null): string[] {
  return row.columns
    .filter((column) => column.field === field && column.parent === parent)
    .map(({ index, heading }) => {
      const value = row.cells[index] ?? '';
      if (value.length > MAX_VALUE_LENGTH) {
        throw createError('valueTooLong', { heading, limit: MAX_VALUE_LENGTH }, row);
      }
      return value;
    })
    .filter((value) => value !== '' && !NO_VALUE_PATTERN.test(value));
}

export function readText(row: DataRow, field: Field, parent: string | null = null): string | null {
  return readTexts(row, field, parent)[0]?.replaceAll('\n', ' ') ?? null;
}

export function readDate(row: DataRow, field: Field): IsoDate | null {
  const value = readText(row, field);
  const column = row.columns.find((candidate) => candidate.field === field);
  return value && column ? parseDate(value, column.slashOrder, row) : null;
}

export function readEmails(row: DataRow, parent: string | null = null): string[] {
  const value = readText(row, 'email', parent) ?? '';
  const addresses = value.match(/(?<=<)[^<>]+(?=>)/g) ?? value.split(/[\s,;]+/).filter(Boolean);
  const emails = addresses.map((address) => address.toLowerCase().replace(/^mailto:/, ''));
  if (!emails.every((email) => emailField.isValidSync(email) && /@.+\./.test(email))) {
    throw createError('invalidEmail', { value }, row);
  }
  return [...new Set(emails)];
}

/** Returns the first address of a cell and reports the others as left out. */
export function readEmail(row: DataRow, parent: string | null = null): string | null {
  const [firstEmail = null, ...otherEmails] = readEmails(row, parent);
  for (const email of otherEmails) {
    row.notices.leftOut.push(createWarning('additionalEmail', { email }, row));
  }
  return firstEmail;
}

/** Reads a name from separate columns or, failing that, a joined one. Missing parts are empty. */
export function readName(row: DataRow, parent: string | null = null): PersonName {
  const givenName = cleanName(readText(row, 'givenName', parent) ?? '');
  const familyName = cleanName(readText(row, 'familyName', parent) ?? '');
  const order = readText(row, 'givenNameFirst', parent) ? 'givenNameFirst' : 'familyNameFirst';
  const [joinedName] = readTexts(row, order, parent);
  if (joinedName === undefined || (givenName && familyName)) {
    return { givenName, familyName };
  }
  if (hasSeveralNames(joinedName)) {
    throw createError('severalNames', { value: joinedName.replaceAll('\n', ', ') }, row);
  }
  const { isAssumed, ...name } = splitName(joinedName, order);
  if (isAssumed) {
    row.notices.warnings.push(createWarning('nameSplitAssumed', name, row));
  }
  return name;
}
