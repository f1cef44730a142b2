import { groupBy } from '@sis/rules/collections';
import { getUnorderedNameKey } from '../../people/person-names.ts';
import { findOnlyItem } from '../collections.ts';
import { createError } from '../notices.ts';
import type { StaffMember } from '../school-state.ts';
import { getTeacherLabel, type SourceTeacher } from '../source-timetable.ts';
import { createRule, matchOneToOne, type MatchRule, normalizeCode } from './table-plan.ts';

/** The admin's decision about one teacher of the file. */
export interface TeacherMatch {
  /** The teacher's code, name or label (see `getTeacherLabel`). */
  reference: string;
  /** Null means a person who is new to the school. */
  userId: string | null;
}

interface TeacherResolution {
  matches: Map<SourceTeacher, StaffMember>;
  /** The possible matches of each teacher who needs an explicit one. */
  candidates: Map<SourceTeacher, StaffMember[]>;
}

interface Identity {
  /** Empty if only a code is known. */
  nameKey: string;
  codeKey: string;
}

type FileIdentity = Identity & { teacher: SourceTeacher };
type StaffIdentity = Identity & { member: StaffMember };

function createIdentity(name: string, shortCode: string): Identity {
  const nameKey =
    name === shortCode ? '' : getUnorderedNameKey({ givenName: '', familyName: name });
  return { nameKey, codeKey: normalizeCode(shortCode) };
}

/** True if each word of `shorter` is a word or an initial of `longer`, as in "Nováková J.". */
function abbreviatesName(shorter: Identity, longer: Identity): boolean {
  const forms = longer.nameKey.split(' ').flatMap((word) => [word, word[0], `${word[0]}.`]);
  return shorter.nameKey.split(' ').every((word) => word === '' || forms.includes(word));
}

const SAME_NAME_AND_CODE = createRule<Identity>(({ nameKey, codeKey }) => `${nameKey}/${codeKey}`);

const SAME_NAME_OR_CODE: MatchRule<Identity, Identity>[] = [
  {
    ...createRule(({ codeKey }) => codeKey),
    isAllowed: (left, right) => abbreviatesName(left, right) || abbreviatesName(right, left),
  },
  {
    ...createRule(({ nameKey }) => nameKey),
    isAllowed: (left, right) => !left.codeKey || !right.codeKey,
  },
];

function resolveExplicitMatch(
  { reference, userId }: TeacherMatch,
  teachers: SourceTeacher[],
  staff: StaffMember[],
): [SourceTeacher, StaffMember | undefined] {
  const findBy = (getText: (teacher: SourceTeacher) => string): SourceTeacher | undefined =>
    findOnlyItem(
      teachers.filter((teacher) => normalizeCode(getText(teacher)) === normalizeCode(reference)),
    );
  const teacher =
    teachers.find((candidate) => getTeacherLabel(candidate) === reference) ??
    findBy(getTeacherLabel) ??
    findBy(({ shortCode }) => shortCode) ??
    findBy(({ name }) => name);
  if (!teacher) {
    throw createError('unknownTeacherReference', { reference });
  }
  const member = staff.find(({ id }) => id === userId);
  if (userId !== null && !member) {
    throw createError('unknownTeacherMatch', { reference });
  }
  return [teacher, member];
}

function describeMember({ displayName, shortCode, email, id }: StaffMember): string {
  return `${getTeacherLabel({ name: displayName, shortCode: shortCode ?? '' })}, ${email ?? id}`;
}

/** A shared name or code alone can mean a namesake, a reused code or a change of name. */
function findCandidates(
  unmatchedTeachers: FileIdentity[],
  unmatchedStaff: StaffIdentity[],
): TeacherResolution['candidates'] {
  const staffByName = groupBy(
    unmatchedStaff.filter(({ nameKey }) => nameKey),
    ({ nameKey }) => nameKey,
  );
  const staffByCode = groupBy(
    unmatchedStaff.filter(({ codeKey }) => codeKey),
    ({ codeKey }) => codeKey,
  );
  const candidates: TeacherResolution['candidates'] = new Map();
  for (const { teacher, nameKey, codeKey } of unmatchedTeachers) {
    const identities = new Set([
      ...(staffByName.get(nameKey) ?? []),
      ...(staffByCode.get(codeKey) ?? []),
    ]);
    if (identities.size > 0) {
      candidates.set(
        teacher,
        [...identities].map(({ member }) => member),
      );
    }
  }
  return candidates;
}

/** Pairs the file's teachers with the school's staff. A teacher who is in neither map is new. */
export function resolveTeachers(
  teachers: SourceTeacher[],
  staff: StaffMember[],
  explicitMatches: readonly TeacherMatch[],
): TeacherResolution {
  const decisions = new Map(
    explicitMatches.map((match) => resolveExplicitMatch(match, teachers, staff)),
  );
  const matches = new Map(
    [...decisions].flatMap(([teacher, member]) => (member ? [[teacher, member] as const] : [])),
  );
  const fileIdentities = teachers.map((teacher) => ({
    teacher,
    ...createIdentity(teacher.name, teacher.shortCode),
  }));
  // An admin who teaches has a teacher's profile too, unless an explicit match gave them a code.
  const staffIdentities = staff
    .filter(({ role, shortCode }) => role === 'teacher' || shortCode)
    .map((member) => ({ member, ...createIdentity(member.displayName, member.shortCode ?? '') }));

  const listUnmatchedTeachers = (): FileIdentity[] =>
    fileIdentities.filter(({ teacher }) => !matches.has(teacher));
  const listUndecidedTeachers = (): FileIdentity[] =>
    listUnmatchedTeachers().filter(({ teacher }) => !decisions.has(teacher));

  function listUnmatchedStaff(): StaffIdentity[] {
    const matchedMembers = new Set(matches.values());
    return staffIdentities.filter(({ member }) => !matchedMembers.has(member));
  }

  function addMatches(sources: FileIdentity[], rules: MatchRule<Identity, Identity>[]): void {
    for (const [{ teacher }, { member }] of matchOneToOne(sources, listUnmatchedStaff(), rules)) {
      matches.set(teacher, member);
    }
  }

  // This includes those declared new, so that a second run finds the person whom the first added.
  addMatches(listUnmatchedTeachers(), [SAME_NAME_AND_CODE]);
  addMatches(listUndecidedTeachers(), SAME_NAME_OR_CODE);
  return { matches, candidates: findCandidates(listUndecidedTeachers(), listUnmatchedStaff()) };
}

/** Returns the matches of `resolveTeachers`, and throws if any teacher needs an explicit match. */
export function matchTeachers(
  teachers: SourceTeacher[],
  staff: StaffMember[],
  explicitMatches: readonly TeacherMatch[],
): Map<SourceTeacher, StaffMember> {
  const { matches, candidates } = resolveTeachers(teachers, staff, explicitMatches);
  if (candidates.size > 0) {
    const lines = [...candidates].map(
      ([teacher, members]) =>
        `${getTeacherLabel(teacher)}: ${members.map(describeMember).join('; ')}`,
    );
    throw createError('ambiguousTeachers', { teachers: lines.join('\n') });
  }
  return matches;
}
