import { formatRosterName } from '@sis/rules/names';
import { isValidOnOrAfter } from '@sis/rules/occurrence';
import { getClassKey } from '../../class-names.ts';
import type { ListedPerson } from '../model.ts';
import { createError } from '../notices.ts';
import { getNameKey } from '../person-names.ts';
import { areDifferentFamilies } from '../read/merge-rows.ts';
import { type Candidate, Matcher } from './matcher.ts';
import type { SchoolSnapshot, User } from './snapshot.ts';

/** Matches by name and birth date. Address and class separate namesakes or replace a missing date. */
export function matchStudents(
  school: SchoolSnapshot,
  students: ListedPerson[],
): Map<ListedPerson, User> {
  const usersById = new Map(school.users.map((user) => [user.id, user]));
  const classKeysById = new Map(school.classes.map(({ id, name }) => [id, getClassKey(name)]));

  function findClassKey(candidate: Candidate): string | null {
    if ('class' in candidate) {
      return candidate.class === null ? null : getClassKey(candidate.class);
    }
    const enrollment = school.enrollmentsByStudentId
      .get(candidate.id)
      ?.find(
        (row) =>
          row.validFrom <= school.effectiveDate && isValidOnOrAfter(row, school.effectiveDate),
      );
    return classKeysById.get(enrollment?.classId ?? '') ?? null;
  }

  /** Another class with another address or other parents suggests a namesake, not a transfer. */
  function isConsistent(student: ListedPerson, user: User): boolean {
    const links = school.parentLinksByStudentId.get(user.id) ?? [];
    const parents = links.flatMap(({ parentId }) => usersById.get(parentId) ?? []);
    const hasOtherEmail =
      student.email !== null && user.email !== null && student.email !== user.email;
    const hasOtherContacts =
      parents.length > 0 && student.parents.length > 0
        ? areDifferentFamilies(student.parents, parents)
        : hasOtherEmail;
    return (
      student.class === null ||
      findClassKey(user) === null ||
      findClassKey(student) === findClassKey(user) ||
      !hasOtherContacts
    );
  }

  const matcher = new Matcher(
    students,
    school.users.filter(({ role }) => role === 'student'),
  );
  matcher.matchBy((item) => [getNameKey(item), item.birthDate, item.email]);
  matcher.matchBy((item) => [getNameKey(item), item.birthDate, findClassKey(item)]);
  matcher.matchBy((item) => [getNameKey(item), item.birthDate], isConsistent);
  matcher.matchBy((item) => [getNameKey(item), item.email], mayShareBirthDate);
  matcher.matchBy((item) => [getNameKey(item), findClassKey(item)], mayShareBirthDate);

  const ambiguousStudent = matcher.findAmbiguous((item) => [getNameKey(item)], mayShareBirthDate);
  if (ambiguousStudent) {
    throw createError(
      'ambiguousStudent',
      { name: formatRosterName(ambiguousStudent) },
      ambiguousStudent,
    );
  }
  return matcher.usersByPerson;
}

function mayShareBirthDate(student: ListedPerson, user: User): boolean {
  return (
    student.birthDate === null || user.birthDate === null || student.birthDate === user.birthDate
  );
}
