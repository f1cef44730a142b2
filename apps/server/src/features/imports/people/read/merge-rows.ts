import { groupBy } from '@sis/rules/collections';
import { formatRosterName } from '@sis/rules/names';
import { getClassKey } from '../../class-names.ts';
import type { ImportError } from '../../import-error.ts';
import type { ListedParent, ListedPerson } from '../model.ts';
import { createError } from '../notices.ts';
import { getNameKey } from '../person-names.ts';

type Identity = 'same' | 'different' | 'ambiguous';

/** Bounds the pairwise comparison of rows that have one name and birth date. */
const MAX_NAMESAKE_COUNT = 50;

/** Merges the rows that repeat one person. Refuses rows that could as well be namesakes. */
export function mergeRepeatedRows(rows: ListedPerson[]): ListedPerson[] {
  assertNamesakesHaveBirthDates(rows);
  const people: ListedPerson[] = [];
  const namesakesByKey = new Map<string, ListedPerson[]>();
  for (const row of rows) {
    const key = row.birthDate ? `${getNameKey(row)}|${row.birthDate}` : getClassmateKey(row);
    const namesakes = namesakesByKey.get(key) ?? [];
    const person = findSamePerson(row, namesakes);
    if (person) {
      mergeRow(person, row);
    } else {
      people.push(row);
      namesakesByKey.set(key, [...namesakes, row]);
    }
  }
  return people.map((person) => ({ ...person, groups: [...new Set(person.groups)] }));
}

function getClassmateKey(person: ListedPerson): string {
  return `${person.role}|${getNameKey(person)}|${getClassKey(person.class ?? '')}`;
}

/** A row without a birth date may repeat a classmate of the same name who has one. */
function assertNamesakesHaveBirthDates(rows: ListedPerson[]): void {
  for (const namesakes of groupBy(rows, getClassmateKey).values()) {
    const datedRow = namesakes.find(({ birthDate }) => birthDate !== null);
    const undatedRow = namesakes.find(({ birthDate }) => birthDate === null);
    if (datedRow && undatedRow) {
      throw createAmbiguityError(undatedRow, datedRow);
    }
  }
}

function findSamePerson(row: ListedPerson, namesakes: ListedPerson[]): ListedPerson | undefined {
  const compareRows = row.role === 'student' ? compareStudents : compareTeachers;
  const person = namesakes.find((other) => compareRows(row, other) === 'same');
  const ambiguousRow = namesakes.find(
    (other) => namesakes.length >= MAX_NAMESAKE_COUNT || compareRows(row, other) === 'ambiguous',
  );
  if (!person && ambiguousRow) {
    throw createAmbiguityError(row, ambiguousRow);
  }
  return person;
}

/** Compares rows with one name and either one birth date or, lacking that, one class. */
function compareStudents(left: ListedPerson, right: ListedPerson): Identity {
  const identityByEmail = compareValues(getOwnEmail(left), getOwnEmail(right));
  if (left.birthDate === null) {
    return identityByEmail;
  }
  if (getClassmateKey(left) === getClassmateKey(right)) {
    const hasConflict = [identityByEmail, compareValues(left.sex, right.sex)].includes('different');
    return hasConflict ? 'ambiguous' : 'same';
  }
  const areDifferent =
    identityByEmail === 'different' || areDifferentFamilies(left.parents, right.parents);
  return areDifferent ? 'different' : 'ambiguous';
}

function compareTeachers(left: ListedPerson, right: ListedPerson): Identity {
  const identities = [
    compareValues(left.email, right.email),
    compareValues(left.shortCode, right.shortCode),
  ];
  if (identities.includes('different')) {
    return 'different';
  }
  return identities.includes('same') ? 'same' : 'ambiguous';
}

function compareValues(left: string | null, right: string | null): Identity {
  if (left === null || right === null) {
    return 'ambiguous';
  }
  return left === right ? 'same' : 'different';
}

function getOwnEmail({ email, parents }: ListedPerson): string | null {
  return parents.some((parent) => parent.email === email) ? null : email;
}

/** Tells whether both lists have parents and no name or address is in both. */
export function areDifferentFamilies(left: ListedParent[], right: ListedParent[]): boolean {
  const listKeys = (parents: ListedParent[]): string[] =>
    parents.flatMap((parent) => [getNameKey(parent), parent.email ?? '']).filter(Boolean);
  const leftKeys = new Set(listKeys(left));
  return left.length > 0 && right.length > 0 && !listKeys(right).some((key) => leftKeys.has(key));
}

function mergeRow(person: ListedPerson, row: ListedPerson): void {
  person.email = getOwnEmail(person) ?? getOwnEmail(row) ?? person.email ?? row.email;
  person.sex ??= row.sex;
  person.shortCode ??= row.shortCode;
  person.homeroomClass ??= row.homeroomClass;
  person.groups.push(...row.groups);
  person.parents.push(...row.parents);
}

function createAmbiguityError(row: ListedPerson, other: ListedPerson): ImportError {
  return createError('ambiguousRows', { name: formatRosterName(row), otherRow: other.row }, row);
}
