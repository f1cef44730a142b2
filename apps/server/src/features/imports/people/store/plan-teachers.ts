import { formatRosterName, normalizeSearchText } from '@sis/rules/names';
import { parseYearLevel } from '../../class-names.ts';
import type { ListedPerson } from '../model.ts';
import { createError, createWarning } from '../notices.ts';
import { getUnorderedNameKey } from '../person-names.ts';
import type { ClassResolver } from './class-resolver.ts';
import { type Candidate, Matcher } from './matcher.ts';
import { addUser, type ImportPlan, reportChange, reportRemovedUser, updateUser } from './plan.ts';
import type { User } from './snapshot.ts';

export function planTeachers(
  plan: ImportPlan,
  teachers: ListedPerson[],
  resolver: ClassResolver,
): void {
  const usersByPerson = matchStaff(teachers, plan.school.users);
  const classTeachersByClassId = new Map<string, ListedPerson>();
  for (const teacher of teachers) {
    const { givenName, familyName, email, shortCode, homeroomClass } = teacher;
    const user = usersByPerson.get(teacher) ?? addUser(plan, 'teacher', { givenName, familyName });
    if (user.status === 'removed') {
      reportRemovedUser(plan, user, teacher);
      continue;
    }
    // The stored code is kept, because the next timetable import finds the teacher by it.
    updateUser(
      plan,
      user,
      { givenName, familyName, email, shortCode: user.shortCode || shortCode },
      teacher,
    );

    if (homeroomClass === null) {
      continue;
    }
    const params = { name: formatRosterName(teacher), value: homeroomClass };
    if (!resolver.findClass(homeroomClass) && !isClassName(homeroomClass)) {
      plan.summary.leftOut.push(createWarning('unknownHomeroomClass', params, teacher));
      continue;
    }
    const schoolClass = resolver.resolveClass(homeroomClass);
    const otherTeacher = classTeachersByClassId.get(schoolClass.id);
    if (otherTeacher) {
      throw createError('secondClassTeacher', { ...params, otherRow: otherTeacher.row }, teacher);
    }
    classTeachersByClassId.set(schoolClass.id, teacher);
    if (schoolClass.classTeacherId !== user.id) {
      schoolClass.classTeacherId = user.id;
      plan.classes.updated.add(schoolClass);
      reportChange(plan, user, { field: 'homeroomClass', from: null, to: schoolClass.name });
    }
  }
}

/** Accepts "6.A", but not a yes-or-no answer or a list of classes. */
function isClassName(text: string): boolean {
  return parseYearLevel(text) !== null && /\p{L}/u.test(text) && !/[,;]/.test(text);
}

/** An admin with a code teaches. Any other admin is matched last, and only by address. */
function matchStaff(teachers: ListedPerson[], users: User[]): Map<ListedPerson, User> {
  const admins = users.filter(({ role }) => role === 'admin');
  const matches = matchTeachers(teachers, [
    ...users.filter(({ role }) => role === 'teacher'),
    ...admins.filter(({ shortCode }) => shortCode),
  ]);
  for (const admin of admins.filter(({ shortCode, email }) => !shortCode && email)) {
    const teacher = teachers.find(({ email }) => email === admin.email);
    if (teacher && !matches.has(teacher) && haveRelatedNames(teacher, admin)) {
      matches.set(teacher, admin);
    }
  }
  return matches;
}

function matchTeachers(teachers: ListedPerson[], users: User[]): Map<ListedPerson, User> {
  const matcher = new Matcher(teachers, users);
  matcher.matchBy((item) => [item.email], haveRelatedNames);
  matcher.matchBy((item) => [getCodeKey(item), getUnorderedNameKey(item)]);
  matcher.matchBy(
    (item) => [getUnorderedNameKey(item)],
    (teacher, user) => isEmailMissing(teacher, user) && !(teacher.shortCode && user.shortCode),
  );
  // Checked before codes alone are trusted: a namesake with another code contradicts them.
  const namesake = matcher.findAmbiguous((item) => [getUnorderedNameKey(item)], isEmailMissing);
  matcher.matchBy(
    (item) => [getCodeKey(item)],
    (teacher, user) => isEmailMissing(teacher, user) && haveRelatedNames(teacher, user),
  );

  const ambiguousTeacher =
    namesake ??
    matcher.findAmbiguous((item) => [getCodeKey(item)], isEmailMissing) ??
    matcher.findAmbiguous(
      (item) => [item.email],
      (_, user) => user.status !== 'removed',
    );
  if (ambiguousTeacher) {
    throw createError(
      'ambiguousTeacher',
      { name: formatRosterName(ambiguousTeacher) },
      ambiguousTeacher,
    );
  }
  return matcher.usersByPerson;
}

/** Diacritics are significant: HEŘZ and HEŘŽ are two teachers. */
function getCodeKey({ shortCode }: Candidate): string | null {
  return shortCode ? shortCode.toUpperCase() : null;
}

function isEmailMissing(teacher: ListedPerson, user: User): boolean {
  return teacher.email === null || user.email === null;
}

/** True if the names share a word, or if the timetable gave only a code in place of a name. */
function haveRelatedNames(teacher: ListedPerson, user: User): boolean {
  const userNameKey = getUnorderedNameKey(user);
  const userWords = userNameKey.split(' ');
  return (
    userNameKey === normalizeSearchText(user.shortCode ?? '') ||
    getUnorderedNameKey(teacher)
      .split(' ')
      .some((word) => userWords.includes(word))
  );
}
