import { number, object } from './fields.ts';
import { ADMIN_ROUTE, peopleFilterSchema, personKeySchema } from './people.ts';
import { defineRoute } from './route.ts';

export const invitePerson = defineRoute({
  ...ADMIN_ROUTE,
  summary: 'Mail an invitation, which replaces an earlier one',
  method: 'POST',
  path: '/people/:userId/invitation',
  isCommand: true,
  input: personKeySchema,
  output: object({}),
});

export const revokeInvitation = defineRoute({
  ...ADMIN_ROUTE,
  summary: "Revoke a person's pending invitation",
  method: 'DELETE',
  path: '/people/:userId/invitation',
  input: personKeySchema,
  output: object({}),
});

export const invitePeople = defineRoute({
  ...ADMIN_ROUTE,
  summary:
    'Invite the current people who pass a filter; without a state, those with no working code',
  method: 'POST',
  path: '/invitation-batches',
  isCommand: true,
  input: peopleFilterSchema,
  output: object({ invitedCount: number().required() }),
});
