import { randomUUID } from 'node:crypto';
import { formatRosterName, type PersonName } from '@sis/rules/names';
import type { RowLocation } from '../../import-error.ts';
import type { Notices } from '../model.ts';
import { createWarning } from '../notices.ts';
import type { PeopleImportSummary, PersonChange } from '../summary.ts';
import type { Row, SchoolSnapshot, User } from './snapshot.ts';

export const IMPORTED_USER_FIELDS = [
  'givenName',
  'familyName',
  'shortCode',
  'email',
  'birthDate',
  'sex',
] as const;
type UserValues = Partial<Pick<User, (typeof IMPORTED_USER_FIELDS)[number]>>;

interface Writes<Item> {
  inserted: Set<Item>;
  updated: Set<Item>;
}

/** Every write of an import, computed in memory. Planning changes the snapshot's rows in place. */
export interface ImportPlan {
  school: SchoolSnapshot;
  summary: PeopleImportSummary;
  users: Writes<User>;
  classes: Writes<Row<'class'>>;
  groups: Writes<Row<'studentGroup'>>;
  enrollments: Writes<Row<'enrollment'>>;
  memberships: Writes<Row<'groupMember'>>;
  parentLinks: Writes<Row<'parentLink'>>;
}

export function createPlan(school: SchoolSnapshot, { leftOut, warnings }: Notices): ImportPlan {
  return {
    school,
    summary: {
      schoolYearName: school.schoolYear.name,
      added: { students: [], parents: [], teachers: [], classes: [], groups: [] },
      changed: [],
      leftOut: [...leftOut],
      warnings: [...warnings],
    },
    users: createWrites(),
    classes: createWrites(),
    groups: createWrites(),
    enrollments: createWrites(),
    memberships: createWrites(),
    parentLinks: createWrites(),
  };
}

function createWrites<Item>(): Writes<Item> {
  return { inserted: new Set(), updated: new Set() };
}

export function addUser(
  plan: ImportPlan,
  role: 'student' | 'parent' | 'teacher',
  values: PersonName & UserValues,
): User {
  const user: User = {
    schoolId: plan.school.schoolId,
    id: randomUUID(),
    authId: null,
    role,
    status: 'invited',
    shortCode: null,
    email: null,
    birthDate: null,
    sex: null,
    ...values,
  };
  plan.users.inserted.add(user);
  plan.summary.added[`${role}s`].push(formatRosterName(user));
  return user;
}

/** Applies the non-empty `values`. An empty cell never erases what the school has stored. */
export function updateUser(
  plan: ImportPlan,
  user: User,
  values: UserValues,
  location: RowLocation,
): void {
  for (const field of IMPORTED_USER_FIELDS) {
    const value = values[field];
    if (!value || value === user[field]) {
      continue;
    }
    if (field === 'email' && user.authId !== null) {
      const params = { name: formatRosterName(user), email: value };
      plan.summary.leftOut.push(createWarning('accountEmailKept', params, location));
    } else {
      setUserField(plan, user, field, value);
    }
  }
}

export function setUserField(
  plan: ImportPlan,
  user: User,
  field: keyof UserValues,
  value: string | null,
): void {
  reportChange(plan, user, { field, from: user[field], to: value });
  Object.assign(user, { [field]: value });
  if (!plan.users.inserted.has(user)) {
    plan.users.updated.add(user);
  }
}

/** Lists a change in the summary, unless `user` is new. */
export function reportChange(
  plan: ImportPlan,
  user: User,
  change: Omit<PersonChange, 'role' | 'name'>,
): void {
  if (!plan.users.inserted.has(user)) {
    plan.summary.changed.push({ role: user.role, name: formatRosterName(user), ...change });
  }
}

export function reportRemovedUser(plan: ImportPlan, user: User, location: RowLocation): void {
  plan.summary.leftOut.push(
    createWarning('removedUser', { name: formatRosterName(user) }, location),
  );
}
