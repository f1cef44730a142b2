import { createPeopleError, UNINVITED_STATES } from '@sis/contract/people';
import { invitePeople, invitePerson, revokeInvitation } from '@sis/contract/people-invitations';
import { lockSchool } from '../../db/lock-school.ts';
import { defineHandler } from '../../http/handler.ts';
import { publishRefetchHint } from '../../live/refetch-hints.ts';
import { inviteUsers, revokeInvitations } from '../accounts/invite-users.ts';
import { lockUser, type PeopleContext } from './guards.ts';
import { findPeople } from './list-people.ts';

function publishInvitationChange(context: PeopleContext): Promise<void> {
  return publishRefetchHint(context, ['people'], { roles: ['admin'] });
}

export const invitePersonHandler = defineHandler(invitePerson, async ({ userId }, context) => {
  const { invited } = await inviteUsers(context, [userId]);
  if (invited.length === 0) {
    throw createPeopleError('person_not_invitable');
  }
  await publishInvitationChange(context);
  return {};
});

export const invitePeopleHandler = defineHandler(
  invitePeople,
  async ({ invitationState, ...filter }, context) => {
    // Without the lock, two admins who invite everyone at once would mail each person twice.
    await lockSchool(context.db);
    const states = invitationState ? [invitationState] : UNINVITED_STATES;
    const userIds = (await findPeople(context, 'current', filter))
      .filter((person) => states.includes(person.invitationState))
      .map(({ id }) => id);
    const { invited } = await inviteUsers(context, userIds);
    await publishInvitationChange(context);
    return { invitedCount: invited.length };
  },
);

export const revokeInvitationHandler = defineHandler(
  revokeInvitation,
  async ({ userId }, context) => {
    await lockUser(context.db, userId);
    await revokeInvitations(context, [userId]);
    await publishInvitationChange(context);
    return {};
  },
);
