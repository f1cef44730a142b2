import { sql } from 'kysely';
import type { Policies, Predicate } from '../policy.ts';
import { allOf, grantToEveryRole, isActor, wholeSchool } from '../predicates.ts';

const isPending: Predicate<'state'> = (row) => sql`${row('state')} = 'pending'`;

const pendingOwnerGrants = grantToEveryRole(
  allOf<'requestedBy' | 'state'>(isActor('requestedBy'), isPending),
);

export const privacyPolicies = {
  deletionRequest: {
    select: { ...grantToEveryRole(isActor('requestedBy')), admin: wholeSchool },
    insert: pendingOwnerGrants,
    update: { admin: wholeSchool },
    delete: pendingOwnerGrants,
    updatableColumns: { admin: ['state', 'decidedBy', 'decidedAt', 'rejectReason'] },
  },
} satisfies Partial<Policies>;
