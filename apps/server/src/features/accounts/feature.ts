import type { Feature } from '../../feature.ts';
import type { Job } from '../../jobs/job.ts';
import { deleteExpiredCredentials } from '../../system/accounts/accounts.ts';
import { invitationHandlers } from './invitation-handlers.ts';
import { sendInvitationJob } from './invitation-mail.ts';
import { passwordResetHandlers } from './password-reset-handlers.ts';
import { sendPasswordResetJob } from './password-reset-mail.ts';
import { sessionHandlers } from './session-handlers.ts';

const cleanUpJob: Job<unknown> = {
  name: 'delete-expired-credentials',
  schedule: '17 * * * *',
  run: (_payload, { db, clock }) => deleteExpiredCredentials(db, clock()),
};

export const accountsFeature: Feature = {
  handlers: [...sessionHandlers, ...invitationHandlers, ...passwordResetHandlers],
  jobs: [sendInvitationJob, sendPasswordResetJob, cleanUpJob],
};
