import { INVITATION_LIFETIME_DAYS } from '@sis/contract/accounts';
import { createError } from '@sis/contract/errors';
import { DAY_MS } from '@sis/rules/durations';
import { sortByName } from '@sis/rules/names';
import type { Selectable } from 'kysely';
import type { Actor } from '../../access/actor.ts';
import { insertRows, isAnyOf } from '../../db/expressions.ts';
import type { Database, Tables } from '../../db/tables.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { enqueueJobs } from '../../jobs/enqueue-jobs.ts';
import { sendInvitationJob } from './invitation-mail.ts';

/** `shared_email` is a student whose address also belongs to someone else in the school. */
export type SkipReason = 'no_email' | 'already_active' | 'removed' | 'shared_email';

type User = Selectable<Tables['user']>;
type Invitee = Pick<User, 'role' | 'displayName' | 'email'> & { userId: string };

export interface InviteResult {
  invited: (Invitee & { email: string })[];
  skipped: (Invitee & { reason: SkipReason })[];
}

interface InviteContext {
  /** Scoped to `actor`. */
  db: Database;
  actor: Actor;
  now: Date;
}

async function listSharedEmails(db: Database): Promise<Set<string | null>> {
  const rows = await db
    .selectFrom('user')
    .select('email')
    .where('status', '<>', 'removed')
    .groupBy('email')
    .having(({ fn }) => fn.count('email'), '>', 1)
    .execute();
  return new Set(rows.map(({ email }) => email));
}

function partitionUsers(users: User[], sharedEmails: Set<string | null>): InviteResult {
  const result: InviteResult = { invited: [], skipped: [] };
  for (const { id: userId, role, displayName, email, status, authId } of users) {
    const invitee = { userId, role, displayName, email };
    if (status === 'removed') {
      result.skipped.push({ ...invitee, reason: 'removed' });
    } else if (authId !== null) {
      result.skipped.push({ ...invitee, reason: 'already_active' });
    } else if (!email) {
      result.skipped.push({ ...invitee, reason: 'no_email' });
    } else if (role === 'student' && sharedEmails.has(email)) {
      result.skipped.push({ ...invitee, reason: 'shared_email' });
    } else {
      result.invited.push({ ...invitee, email });
    }
  }
  return result;
}

/** Revokes the pending invitations of `userIds`, so that their codes stop working. */
export async function revokeInvitations(
  { db, now }: InviteContext,
  userIds: string[],
): Promise<void> {
  await db
    .updateTable('invitation')
    .set({ revokedAt: now })
    .where(isAnyOf('userId', userIds))
    .where('usedAt', 'is', null)
    .where('revokedAt', 'is', null)
    .execute();
}

async function createInvitations(
  { db, actor, now }: InviteContext,
  invitees: InviteResult['invited'],
): Promise<void> {
  const expiresAt = new Date(now.getTime() + INVITATION_LIFETIME_DAYS * DAY_MS);
  const rows = invitees.map(({ userId, email, role }) => ({
    schoolId: actor.schoolId,
    userId,
    email,
    role,
    createdAt: now,
    expiresAt,
  }));
  const keys = await insertRows(db, 'invitation', rows)
    .returning(['schoolId', 'id as invitationId'])
    .execute();
  await enqueueJobs(db, sendInvitationJob, keys);
}

/**
 * Invites `userIds`, replacing their pending invitations, and queues one mail for each in the
 * transaction of `context.db`. Throws `not_found` if an id is not in the actor's school.
 */
export async function inviteUsers(
  context: InviteContext,
  userIds: string[],
): Promise<InviteResult> {
  if (context.actor.role !== 'admin') {
    throw createError('forbidden');
  }
  return runInTransaction(context.db, async (db) => {
    // The row locks serialize this with an acceptance, an address change and another invitation.
    const users = await db
      .selectFrom('user')
      .selectAll()
      .where(isAnyOf('id', userIds))
      .orderBy('id')
      .forNoKeyUpdate()
      .execute();
    if (users.length !== new Set(userIds).size) {
      throw createError('not_found');
    }

    const sortedUsers = sortByName(users, context.actor.country);
    const result = partitionUsers(sortedUsers, await listSharedEmails(db));
    const invitedIds = result.invited.map(({ userId }) => userId);
    await revokeInvitations({ ...context, db }, invitedIds);
    await createInvitations({ ...context, db }, result.invited);
    return result;
  });
}
