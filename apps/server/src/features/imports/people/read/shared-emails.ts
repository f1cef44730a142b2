import { groupBy } from '@sis/rules/collections';
import { formatRosterName } from '@sis/rules/names';
import type { ListedParent, ListedPerson, Notices } from '../model.ts';
import { createError, createWarning } from '../notices.ts';
import { getNameKey, getSurnameStem } from '../person-names.ts';

const MAX_PARENT_COUNT = 10;

/** Resolves shared addresses in place, and returns those that it removed from students. */
export function resolveSharedEmails(people: ListedPerson[], notices: Notices): string[] {
  const students = people.filter(({ role }) => role === 'student');
  const teachers = people.filter(({ role }) => role === 'teacher');
  assertTeacherEmailsUnique(teachers);
  assertParentEmailsWithinFamilies(students);

  const adults = [...teachers, ...students.flatMap(({ parents }) => parents)];
  const adultEmails = new Set(adults.map(({ email }) => email));
  const studentsByEmail = groupBy(students, ({ email }) => email);
  const sharedEmails = new Set<string>();
  for (const student of students) {
    student.parents = mergeParents(student, notices);
    const { email } = student;
    if (email !== null && (adultEmails.has(email) || studentsByEmail.get(email)?.length !== 1)) {
      student.email = null;
      sharedEmails.add(email);
      const params = { name: formatRosterName(student), email };
      notices.leftOut.push(createWarning('sharedStudentEmail', params, student));
    }
  }
  return [...sharedEmails];
}

function assertTeacherEmailsUnique(teachers: ListedPerson[]): void {
  for (const [email, [first, second]] of groupBy(teachers, (teacher) => teacher.email)) {
    if (email !== null && first && second) {
      const params = { name: formatRosterName(second), email, otherRow: first.row };
      throw createError('conflictingEmail', params, second);
    }
  }
}

/** An address copied into an unrelated family's row would show its owner a stranger's child. */
function assertParentEmailsWithinFamilies(students: ListedPerson[]): void {
  const familiesByEmail = new Map<string, { student: ListedPerson; stems: Set<string> }>();
  for (const student of students) {
    for (const { email, ...name } of student.parents) {
      if (email === null || name.familyName === '') {
        continue;
      }
      const stems = [getSurnameStem(name), getSurnameStem(student)];
      const family = familiesByEmail.get(email) ?? { student, stems: new Set() };
      if (family.student !== student && !stems.some((stem) => family.stems.has(stem))) {
        const params = { name: formatRosterName(name), email, otherRow: family.student.row };
        throw createError('conflictingEmail', params, student);
      }
      stems.forEach((stem) => family.stems.add(stem));
      familiesByEmail.set(email, family);
    }
  }
}

/** Keeps one parent for each address, and one for each name that has no address. */
function mergeParents(student: ListedPerson, notices: Notices): ListedParent[] {
  const parents: ListedParent[] = [];
  for (const parent of student.parents) {
    const { email } = parent;
    const nameKey = getNameKey(parent);
    const known = parents.find((other) =>
      email && other.email ? email === other.email : getNameKey(other) === nameKey,
    );
    if (!known) {
      parents.push(parent);
    } else if (getNameKey(known) === nameKey) {
      known.email ??= email;
    } else if (getNameKey(known) === '') {
      Object.assign(known, parent);
    } else if (nameKey && email) {
      const params = { name: formatRosterName(parent), email, otherName: formatRosterName(known) };
      notices.leftOut.push(createWarning('sharedParentEmail', params, student));
    }
    if (parents.length > MAX_PARENT_COUNT) {
      throw createError('tooManyParents', { limit: MAX_PARENT_COUNT }, student);
    }
  }
  return parents;
}
