import { getAbsenceRules } from '@sis/rules/absence-rules';
import { sql } from 'kysely';
import type { Grants, Policies, Predicate } from '../policy.ts';
import {
  ADMIN_WRITES,
  allOf,
  anyOf,
  isActor,
  isOwnStudent,
  NO_WRITES,
  wholeSchool,
} from '../predicates.ts';
import { isActorAdult } from './excuses.ts';

const isSelf = isActor('id');

const isStaff: Predicate<'role'> = (row) => sql`${row('role')} in ('admin', 'teacher')`;

const isParentOfOwnStudent: Predicate<'id'> = (row, actor) => sql`
  ${row('id')} in (
    select parent_id from sis.parent_link
    where school_id = ${actor.schoolId} and student_id = any(${actor.studentIds})
      and ${actor.today}::date between valid_from and coalesce(valid_to, 'infinity'))`;

const countryAllowsViewWithdrawal: Predicate<never> = (_row, actor) =>
  sql.lit(getAbsenceRules(actor.country).canAdultWithdrawParentView);

/** Staff see who belongs to which class, group or course; a family sees its own students only. */
const membershipReaders: Grants<'studentId'> = {
  admin: wholeSchool,
  teacher: wholeSchool,
  student: isOwnStudent('studentId'),
  parent: isOwnStudent('studentId'),
};

export const peoplePolicies = {
  // Holds e-mail addresses and birth dates. Join userDirectory for names.
  user: {
    select: {
      admin: wholeSchool,
      teacher: anyOf(isSelf, isOwnStudent('id'), isParentOfOwnStudent),
      student: isSelf,
      parent: anyOf(isSelf, isOwnStudent('id')),
    },
    insert: { admin: (row) => sql`${row('authId')} is null` },
    update: { admin: wholeSchool, teacher: isSelf, student: isSelf, parent: isSelf },
    delete: {},
    updatableColumns: {
      admin: [
        'role',
        'givenName',
        'familyName',
        'shortCode',
        'email',
        'birthDate',
        'sex',
        'language',
        'status',
      ],
      teacher: ['language'],
      student: ['language'],
      parent: ['language'],
    },
  },
  userDirectory: {
    ...NO_WRITES,
    select: {
      admin: wholeSchool,
      teacher: wholeSchool,
      student: anyOf(isStaff, isSelf, isParentOfOwnStudent),
      parent: anyOf(isStaff, isSelf, isOwnStudent('id')),
    },
  },
  parentLink: {
    ...ADMIN_WRITES,
    select: { ...membershipReaders, parent: isActor('parentId') },
    delete: {},
  },
  parentViewWithdrawal: {
    select: {
      admin: wholeSchool,
      teacher: isOwnStudent('studentId'),
      student: isActor('studentId'),
    },
    insert: { student: allOf(isActor('studentId'), isActorAdult, countryAllowsViewWithdrawal) },
    update: {},
    delete: { student: isActor('studentId') },
  },
  enrollment: { ...ADMIN_WRITES, select: membershipReaders, delete: {} },
  groupMember: { ...ADMIN_WRITES, select: membershipReaders, delete: {} },
  courseStudent: { ...NO_WRITES, select: membershipReaders },
} satisfies Partial<Policies>;
