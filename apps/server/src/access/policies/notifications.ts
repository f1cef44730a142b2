import { sql } from 'kysely';
import type { Grants, Policies, Predicate } from '../policy.ts';
import { allOf, anyOf, grantToEveryRole, isActor, isOwnStudent, NO_WRITES } from '../predicates.ts';

const isAboutNoStudent: Predicate<'studentId'> = (row) => sql`${row('studentId')} is null`;

const recipientGrants: Grants<'userId' | 'studentId'> = {
  ...grantToEveryRole(
    allOf<'userId' | 'studentId'>(
      isActor('userId'),
      anyOf<'studentId'>(isAboutNoStudent, isOwnStudent('studentId')),
    ),
  ),
  admin: isActor('userId'),
};

const ownerGrants = grantToEveryRole(isActor('userId'));

const READ_STATE = ['readAt'] as const;

export const notificationPolicies = {
  notification: {
    ...NO_WRITES,
    select: recipientGrants,
    update: recipientGrants,
    updatableColumns: {
      admin: READ_STATE,
      teacher: READ_STATE,
      student: READ_STATE,
      parent: READ_STATE,
    },
  },
  notificationPreference: {
    select: ownerGrants,
    insert: ownerGrants,
    update: ownerGrants,
    delete: {},
  },
  pushToken: null,
  unreadMail: null,
} satisfies Partial<Policies>;
