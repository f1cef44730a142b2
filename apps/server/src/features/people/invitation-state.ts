import type { InvitationState } from '@sis/contract/people';
import type { Selectable } from 'kysely';
import type { Database, Tables } from '../../db/tables.ts';
import type { User } from './guards.ts';

type PendingInvitation = Pick<
  Selectable<Tables['invitation']>,
  'userId' | 'expiresAt' | 'sentAt' | 'mailFailedAt'
>;

/** Lists the unused, unrevoked invitations of the school or of `userId`. A user has at most one. */
export function listPendingInvitations(
  db: Database,
  userId?: string,
): Promise<PendingInvitation[]> {
  const query = db
    .selectFrom('invitation')
    .select(['userId', 'expiresAt', 'sentAt', 'mailFailedAt'])
    .where('usedAt', 'is', null)
    .where('revokedAt', 'is', null);
  return (userId ? query.where('userId', '=', userId) : query).execute();
}

export function getInvitationState(
  user: Pick<User, 'authId' | 'email'>,
  invitation: PendingInvitation | undefined,
  now: Date,
): InvitationState {
  if (user.authId !== null) {
    return 'accepted';
  }
  if (!invitation) {
    return user.email === null ? 'noEmail' : 'none';
  }
  if (invitation.expiresAt <= now) {
    return 'expired';
  }
  if (invitation.sentAt) {
    return 'sent';
  }
  return invitation.mailFailedAt ? 'mailFailed' : 'queued';
}
