import { runOnce } from 'graphile-worker';
import { getSystemDatabase } from '../access/system-database.ts';
import { isAnyOf } from '../db/expressions.ts';
import type { Pool } from '../db/pool.ts';
import { sendInvitationJob } from '../features/accounts/invitation-mail.ts';
import type { InviteResult, SkipReason } from '../features/accounts/invite-users.ts';
import { createWorkerOptions } from '../jobs/worker.ts';
import type { Services } from '../services.ts';

const SKIP_REASON_TEXTS: Record<SkipReason, string> = {
  no_email: 'has no e-mail address',
  already_active: 'already has an account',
  removed: 'has been removed',
  shared_email: 'a student cannot share an e-mail address',
};

/** Runs the queued invitation jobs, and no others. Returns the worker's error messages. */
async function runInvitationJobs(services: Services, pool: Pool): Promise<string[]> {
  const errorMessages: string[] = [];
  const options = createWorkerOptions(services, pool, (message, error) =>
    errorMessages.push(error instanceof Error ? error.message : message),
  );
  const { name } = sendInvitationJob;
  await runOnce({ ...options, taskList: { [name]: options.taskList?.[name] } });
  return errorMessages;
}

async function listQueuedUserIds({ db }: Services, userIds: string[]): Promise<Set<string>> {
  const rows = await getSystemDatabase(db)
    .selectFrom('invitation')
    .select('userId')
    .where(isAnyOf('userId', userIds))
    .where('sentAt', 'is', null)
    .where('usedAt', 'is', null)
    .where('revokedAt', 'is', null)
    .execute();
  return new Set(rows.map(({ userId }) => userId));
}

/** Sends the mail of committed invitations and prints the outcome for each person. */
export async function deliverInvitations(
  services: Services,
  pool: Pool,
  { invited, skipped }: InviteResult,
): Promise<void> {
  const [firstError] = await runInvitationJobs(services, pool);
  const queuedIds = await listQueuedUserIds(
    services,
    invited.map(({ userId }) => userId),
  );

  for (const { userId, displayName, role, email } of invited) {
    console.log(
      `${queuedIds.has(userId) ? 'Queued ' : 'Sent   '}  ${displayName} (${role}) <${email}>`,
    );
  }
  for (const { displayName, role, reason } of skipped) {
    console.log(`Skipped  ${displayName} (${role}): ${SKIP_REASON_TEXTS[reason]}`);
  }
  console.log(
    `Invitations: ${invited.length - queuedIds.size} sent, ${queuedIds.size} queued, ${skipped.length} skipped.`,
  );
  if (queuedIds.size > 0) {
    console.error('Queued mail is not delivered yet. The running server sends it, with retries.');
  }
  if (firstError) {
    console.error(`Check SMTP_URL. First error: ${firstError.split('\n')[0]}`);
  }
}
