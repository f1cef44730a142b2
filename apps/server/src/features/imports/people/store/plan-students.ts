import { formatRosterName } from '@sis/rules/names';
import type { ListedPerson } from '../model.ts';
import { createError, createWarning } from '../notices.ts';
import { matchStudents } from './match-students.ts';
import { addUser, type ImportPlan, reportRemovedUser, setUserField, updateUser } from './plan.ts';
import type { User } from './snapshot.ts';

export interface PlannedStudent {
  person: ListedPerson;
  user: User;
}

/** Adds or updates each student, except for the address, and returns those that are imported. */
export function planStudents(plan: ImportPlan, people: ListedPerson[]): PlannedStudent[] {
  const usersByPerson = matchStudents(plan.school, people);
  return people.flatMap((person) => {
    const user = planStudent(plan, person, usersByPerson.get(person));
    return user ? [{ person, user }] : [];
  });
}

function planStudent(plan: ImportPlan, person: ListedPerson, user: User | undefined): User | null {
  const { givenName, familyName, birthDate, sex, enrolledUntil } = person;
  const name = formatRosterName(person);
  if (birthDate !== null && birthDate > plan.school.today) {
    throw createError('futureBirthDate', { value: birthDate }, person);
  }
  if (enrolledUntil !== null && enrolledUntil < plan.school.effectiveDate) {
    plan.summary.leftOut.push(createWarning('studentLeft', { name, date: enrolledUntil }, person));
    return null;
  }
  if (user?.status === 'removed') {
    reportRemovedUser(plan, user, person);
    return null;
  }
  if (user) {
    updateUser(plan, user, { givenName, familyName, birthDate, sex }, person);
    return user;
  }
  if (person.class === null) {
    throw createError('missingClass', { name }, person);
  }
  return addUser(plan, 'student', { givenName, familyName, birthDate, sex });
}

/** Gives each student their address unless anyone else has it. Runs after adults are planned. */
export function planStudentEmails(
  plan: ImportPlan,
  students: PlannedStudent[],
  sharedEmails: string[],
): void {
  const users = [...plan.school.users, ...plan.users.inserted].filter(
    ({ status }) => status !== 'removed',
  );
  const studentUsers = users.filter(({ role }) => role === 'student');
  const adultEmails = new Set(
    users.filter(({ role }) => role !== 'student').map(({ email }) => email),
  );
  const readdressedUsers = new Set(
    students
      .filter(({ person, user }) => person.email !== null && user.authId === null)
      .map(({ user }) => user),
  );
  const keptEmails = new Set(
    studentUsers.filter((user) => !readdressedUsers.has(user)).map(({ email }) => email),
  );

  for (const { person, user } of students) {
    const { email } = person;
    if (
      email !== null &&
      readdressedUsers.has(user) &&
      (adultEmails.has(email) || keptEmails.has(email))
    ) {
      const params = { name: formatRosterName(person), email };
      plan.summary.leftOut.push(createWarning('sharedStudentEmail', params, person));
      removeEmail(plan, user);
    } else {
      updateUser(plan, user, { email }, person);
    }
  }

  const unusableEmails = new Set([...adultEmails, ...sharedEmails]);
  for (const user of studentUsers) {
    if (user.authId === null && unusableEmails.has(user.email)) {
      removeEmail(plan, user);
    } else if (user.email !== null && adultEmails.has(user.email)) {
      throw createError('emailOfStudentAccount', {
        name: formatRosterName(user),
        email: user.email,
      });
    }
  }
}

function removeEmail(plan: ImportPlan, user: User): void {
  if (user.email !== null) {
    setUserField(plan, user, 'email', null);
  }
}
