import { sql } from 'kysely';
import type { Policies, Predicate } from '../policy.ts';
import { wholeSchool } from '../predicates.ts';

/** An invitation carries the address and the role that its user has on record. */
const matchesInvitedUser: Predicate<'userId' | 'email' | 'role'> = (row, actor) => sql`
  exists (
    select from sis.user invitee
    where invitee.school_id = ${actor.schoolId} and invitee.id = ${row('userId')}
      and invitee.email = ${row('email')} and invitee.role = ${row('role')})`;

export const accountPolicies = {
  account: null,
  session: null,
  invitation: {
    select: { admin: wholeSchool },
    insert: { admin: matchesInvitedUser },
    update: { admin: wholeSchool },
    delete: {},
    updatableColumns: { admin: ['revokedAt'] },
  },
  invitationCode: null,
  passwordReset: null,
  throttle: null,
} satisfies Partial<Policies>;
