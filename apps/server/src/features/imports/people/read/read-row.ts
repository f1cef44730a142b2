import { type ListedRole } from '@sis/contract/imports';
import { formatRosterName, normalizeSearchText } from '@sis/rules/names';
import { parseYearLevel } from '../../class-names.ts';
import type { ListedParent, ListedPerson } from '../model.ts';
import { createError, createWarning } from '../notices.ts';
import {
  type DataRow,
  readDate,
  readEmail,
  readEmails,
  readName,
  readText,
  readTexts,
} from './row-values.ts';

const STUDENT_ROLE = /^(zak(yne)?|ziak|ziacka|student(ka)?|pupil)\b/;
const TEACHER_ROLE =
  /^((tridni|triedn[ya]|class) )?(ucitel(ka)?|pedagog|vyucujuc[ia]+|vyucujici|teacher)\b/;
const MALE = /^(m|muz(ske|sky)?|ch|chlapec|male|boy)$/;
const FEMALE = /^(z|zena|zensk[ey]|d|divka|dievca|f|female|girl)$/;
const NEGATIVE_ANSWER = /^(0|n|ne|nie|no|false|nepravda)$/;

/** Reads the person of one row. Returns null for a role that is not imported. */
export function readPerson(row: DataRow, defaultRole: ListedRole | null): ListedPerson | null {
  const role = readRole(row, defaultRole);
  if (role === null) {
    return null;
  }
  const name = readName(row);
  if (formatRosterName(name) === '') {
    throw createError('missingName', {}, row);
  }
  if (
    ![name.givenName, name.familyName].every((part) => /\p{L}/u.test(part) && !part.includes('@'))
  ) {
    throw createError('invalidName', { value: formatRosterName(name) }, row);
  }
  const person: ListedPerson = {
    role,
    ...name,
    class: null,
    birthDate: null,
    email: readEmail(row),
    parents: [],
    sex: null,
    groups: [],
    yearLevel: null,
    enrolledUntil: null,
    shortCode: null,
    homeroomClass: null,
    row: row.row,
    sheet: row.sheet,
  };
  if (role === 'teacher') {
    return {
      ...person,
      shortCode: readText(row, 'shortCode'),
      homeroomClass: readText(row, 'homeroomClass'),
    };
  }

  const className = readText(row, 'class');
  if (className === null && row.columns.some(({ field }) => field === 'class')) {
    throw createError('missingClass', { name: formatRosterName(name) }, row);
  }
  return {
    ...person,
    class: className,
    birthDate: readDate(row, 'birthDate'),
    parents: readParents(row),
    sex: readSex(row),
    groups: readTexts(row, 'groups')
      .flatMap((text) => text.split(/ ?[,;|\n] ?/))
      .filter(Boolean),
    yearLevel: parseYearLevel(readText(row, 'yearLevel') ?? ''),
    enrolledUntil: readDate(row, 'enrolledUntil'),
  };
}

export function readParents(row: DataRow): ListedParent[] {
  const parentKeys = new Set(row.columns.flatMap(({ parent }) => parent ?? []));
  return [...parentKeys].flatMap((parent) => {
    const name = readName(row, parent);
    const rosterName = formatRosterName(name);
    if (rosterName.includes('@')) {
      throw createError('invalidName', { value: rosterName }, row);
    }
    if (NEGATIVE_ANSWER.test(normalizeSearchText(readText(row, 'isLegalGuardian', parent) ?? ''))) {
      row.notices.leftOut.push(createWarning('notLegalGuardian', { name: rosterName }, row));
      return [];
    }
    const emails = rosterName ? [readEmail(row, parent)] : readEmails(row, parent);
    return emails.map((email) => ({ ...name, email }));
  });
}

function readRole(row: DataRow, defaultRole: ListedRole | null): ListedRole | null {
  const value = readText(row, 'role');
  if (value === null) {
    if (defaultRole === null) {
      throw createError('unknownRole', {}, row);
    }
    return defaultRole;
  }
  if (STUDENT_ROLE.test(normalizeSearchText(value))) {
    return 'student';
  }
  if (TEACHER_ROLE.test(normalizeSearchText(value))) {
    return 'teacher';
  }
  row.notices.leftOut.push(createWarning('unsupportedRole', { value }, row));
  return null;
}

function readSex(row: DataRow): ListedPerson['sex'] {
  const value = readText(row, 'sex');
  if (value === null) {
    return null;
  }
  if (MALE.test(normalizeSearchText(value))) {
    return 'male';
  }
  if (FEMALE.test(normalizeSearchText(value))) {
    return 'female';
  }
  throw createError('invalidSex', { value }, row);
}
