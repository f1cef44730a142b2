import { groupBy } from './collections.ts';
import { normalizeSearchText } from './names.ts';

interface Student {
  id: string;
  sex: 'female' | 'male' | null;
}

interface Group {
  id: string;
  name: string;
  memberIds: string[];
}

const SEX_PATTERNS = [
  { sex: 'female', pattern: /\b(div|divky|devcata|dievcata|girls)\b/ },
  { sex: 'male', pattern: /\b(chl|chlapci|hosi|boys)\b/ },
];
const SINGLE_DIGIT_PATTERN = /^(\D*)([1-9])(\D*)$/;

/** Returns one of `partCount` consecutive parts, whose lengths differ by at most one. */
export function getEqualPart<Item>(items: Item[], partIndex: number, partCount: number): Item[] {
  const getOffset = (index: number): number => Math.ceil((items.length * index) / partCount);
  return items.slice(getOffset(partIndex), getOffset(partIndex + 1));
}

/** A division is two or more groups whose names differ only in a digit that counts from 1. */
function listDivisions(groups: Group[]): Group[][] {
  const numberedGroups = groups
    .flatMap((group) => {
      const [, prefix, digit, suffix] = SINGLE_DIGIT_PATTERN.exec(group.name) ?? [];
      return digit ? [{ group, number: Number(digit), key: `${prefix}#${suffix}` }] : [];
    })
    .sort((left, right) => left.number - right.number);
  return [...groupBy(numberedGroups, ({ key }) => key).values()]
    .filter((parts) => parts.length > 1 && parts.every(({ number }, index) => number === index + 1))
    .map((parts) => parts.map(({ group }) => group));
}

function findNamedSex({ name }: Group): string | undefined {
  return SEX_PATTERNS.find(({ pattern }) => pattern.test(normalizeSearchText(name)))?.sex;
}

function isEmpty({ memberIds }: Group): boolean {
  return memberIds.length === 0;
}

function suggestDivisionMembers(
  group: Group,
  divisions: Group[][],
  studentIds: string[],
): string[] {
  const division = divisions.find((parts) => parts.includes(group));
  if (!division) {
    return [];
  }
  const emptyCount = division.filter(isEmpty).length;
  if (emptyCount === 1) {
    return studentIds.filter((id) => !division.some(({ memberIds }) => memberIds.includes(id)));
  }
  if (emptyCount < division.length) {
    return [];
  }
  const partIndex = division.indexOf(group);
  const template = divisions.find(
    (parts) => parts.length === division.length && parts.filter(isEmpty).length <= 1,
  )?.[partIndex];
  if (!template) {
    return getEqualPart(studentIds, partIndex, division.length);
  }
  return isEmpty(template)
    ? suggestDivisionMembers(template, divisions, studentIds)
    : template.memberIds;
}

/**
 * Suggests members for the empty groups of one class from their names, and returns the groups that
 * got some. A division copies one that is already filled, or else splits `students` in their order.
 */
export function suggestGroupMembers(groups: Group[], students: Student[]): Group[] {
  function suggestMemberIds(group: Group): string[] {
    const sex = findNamedSex(group);
    const studentIds = students
      .filter((student) => !sex || student.sex === sex)
      .map(({ id }) => id);
    const divisions = listDivisions(groups.filter((other) => findNamedSex(other) === sex));
    const isWholeSex = sex !== undefined && !divisions.flat().includes(group);
    return isWholeSex ? studentIds : suggestDivisionMembers(group, divisions, studentIds);
  }

  return groups
    .filter(isEmpty)
    .map((group) => ({ ...group, memberIds: suggestMemberIds(group) }))
    .filter((group) => !isEmpty(group));
}
