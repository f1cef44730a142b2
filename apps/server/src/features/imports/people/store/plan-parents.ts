import { randomUUID } from 'node:crypto';
import { groupBy } from '@sis/rules/collections';
import { formatRosterName, normalizeSearchText } from '@sis/rules/names';
import { isValidOnOrAfter } from '@sis/rules/occurrence';
import type { ListedParent } from '../model.ts';
import { createError, createWarning } from '../notices.ts';
import { getSurnameStem, getUnorderedNameKey } from '../person-names.ts';
import type { PlannedStudent } from './plan-students.ts';
import { addUser, type ImportPlan, reportChange, reportRemovedUser, updateUser } from './plan.ts';
import type { Row, User } from './snapshot.ts';

interface ParentIndex {
  plan: ImportPlan;
  usersById: Map<string, User>;
  parentsByEmail: Map<string | null, User>;
  linksByParentId: Map<string, Row<'parentLink'>[]>;
  /** Parents whom an earlier row has named. Only the first such row can rename one. */
  namedParents: Set<User>;
}

/** Matches parents by address or, among one student's own parents, by name. */
export function planParents(plan: ImportPlan, students: PlannedStudent[]): void {
  const { users, parentLinksByStudentId } = plan.school;
  const parents = users.filter(
    ({ role, email, status }) => role === 'parent' && email !== null && status !== 'removed',
  );
  const index: ParentIndex = {
    plan,
    usersById: new Map(users.map((user) => [user.id, user])),
    parentsByEmail: new Map(parents.map((parent) => [parent.email, parent])),
    linksByParentId: groupBy(
      [...parentLinksByStudentId.values()].flat(),
      ({ parentId }) => parentId,
    ),
    namedParents: new Set(),
  };
  planNewAddresses(index, students);

  for (const student of students) {
    const listedParents = new Set(
      student.person.parents.map((listed) => planParent(index, student, listed)),
    );
    for (const parent of listedParents) {
      planLink(plan, student, parent);
    }
  }
}

/** A student's parent of the same name under an unknown address has changed or gained an address. */
function planNewAddresses(index: ParentIndex, students: PlannedStudent[]): void {
  const listedEmails = new Set(
    students.flatMap(({ person }) => person.parents.flatMap(({ email }) => email ?? [])),
  );
  for (const student of students) {
    for (const listed of student.person.parents) {
      const { email } = listed;
      if (email === null || index.parentsByEmail.has(email)) {
        continue;
      }
      const parent = listLinkedParents(index, student).find((user) => haveSameName(user, listed));
      if (parent && parent.status !== 'removed' && !listedEmails.has(parent.email ?? '')) {
        updateUser(index.plan, parent, { email }, student.person);
        index.parentsByEmail.set(email, parent);
      }
    }
  }
}

function planParent(index: ParentIndex, student: PlannedStudent, listed: ListedParent): User {
  const linkedParents = listLinkedParents(index, student);
  const parent = findParent(index, linkedParents, listed) ?? addParent(index, student, listed);
  if (parent.status !== 'removed' && listed.familyName !== '') {
    if (!linkedParents.includes(parent) && !index.plan.users.inserted.has(parent)) {
      assertSameFamily(index, student, listed, parent);
    }
    planName(index, student, listed, parent);
  }
  return parent;
}

function findParent(
  index: ParentIndex,
  linkedParents: User[],
  listed: ListedParent,
): User | undefined {
  const isListedParent = (user: User): boolean =>
    listed.email === null ? haveSameName(user, listed) : user.email === listed.email;
  return (
    linkedParents.find((user) => user.status !== 'removed' && isListedParent(user)) ??
    index.parentsByEmail.get(listed.email) ??
    linkedParents.find(
      (user) => user.status === 'removed' && (isListedParent(user) || haveSameName(user, listed)),
    )
  );
}

function addParent(
  { plan, parentsByEmail }: ParentIndex,
  { person }: PlannedStudent,
  listed: ListedParent,
): User {
  const { givenName, email } = listed;
  const hasName = formatRosterName(listed) !== '';
  const parent = addUser(plan, 'parent', {
    givenName,
    familyName: hasName ? listed.familyName : person.familyName,
    email,
  });
  if (email !== null) {
    parentsByEmail.set(email, parent);
    if (!hasName) {
      plan.summary.warnings.push(
        createWarning('parentNameMissing', { name: parent.familyName, email }, person),
      );
    }
  }
  return parent;
}

/** A stored parent gets a further child only if some surname connects the two families. */
function assertSameFamily(
  index: ParentIndex,
  { person }: PlannedStudent,
  listed: ListedParent,
  parent: User,
): void {
  const links = index.linksByParentId.get(parent.id) ?? [];
  const children = links.flatMap(({ studentId }) => index.usersById.get(studentId) ?? []);
  const stems = new Set([parent, ...children].map(getSurnameStem));
  if (!stems.has(getSurnameStem(listed)) && !stems.has(getSurnameStem(person))) {
    const params = {
      name: formatRosterName(listed),
      email: listed.email ?? '',
      otherName: formatRosterName(parent),
    };
    throw createError('emailOfOtherPerson', params, person);
  }
}

/** A new surname renames the parent. A different given name is the other parent at one address. */
function planName(
  { plan, namedParents }: ParentIndex,
  { person }: PlannedStudent,
  listed: ListedParent,
  parent: User,
): void {
  const { givenName, familyName, email } = listed;
  const isSamePerson = ['', normalizeSearchText(givenName)].includes(
    normalizeSearchText(parent.givenName),
  );
  if (isSamePerson && !namedParents.has(parent)) {
    updateUser(plan, parent, { givenName, familyName }, person);
  } else if (email !== null && !haveSameName(parent, listed)) {
    const params = { name: formatRosterName(listed), email, otherName: formatRosterName(parent) };
    plan.summary.leftOut.push(createWarning('sharedParentEmail', params, person));
  }
  namedParents.add(parent);
}

/** An ended link can stand for a court's decision, so a list never restores one. */
function planLink(plan: ImportPlan, { person, user }: PlannedStudent, parent: User): void {
  const { schoolId, schoolYear, today, parentLinksByStudentId } = plan.school;
  const links = (parentLinksByStudentId.get(user.id) ?? []).filter(
    ({ parentId }) => parentId === parent.id,
  );
  if (parent.status === 'removed') {
    reportRemovedUser(plan, parent, person);
  } else if (links.length === 0) {
    const validFrom = today < schoolYear.startDate ? today : schoolYear.startDate;
    plan.parentLinks.inserted.add({
      schoolId,
      id: randomUUID(),
      parentId: parent.id,
      studentId: user.id,
      validFrom,
      validTo: null,
    });
    reportChange(plan, user, { field: 'parent', from: null, to: formatRosterName(parent) });
  } else if (!links.some((link) => isValidOnOrAfter(link, today))) {
    const params = { name: formatRosterName(parent), studentName: formatRosterName(user) };
    plan.summary.leftOut.push(createWarning('endedParentLink', params, person));
  }
}

function listLinkedParents({ plan, usersById }: ParentIndex, { user }: PlannedStudent): User[] {
  const links = plan.school.parentLinksByStudentId.get(user.id) ?? [];
  return links.flatMap(({ parentId }) => usersById.get(parentId) ?? []);
}

function haveSameName(user: User, listed: ListedParent): boolean {
  return getUnorderedNameKey(user) === getUnorderedNameKey(listed);
}
