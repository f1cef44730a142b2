import type { Feature } from '../../feature.ts';
import type { Job } from '../../jobs/job.ts';
import { deleteExpiredCredentials } from '../../system/accounts/accounts.ts';
import { invitationHandlers } from './invitation-handlers.ts';
import { sendInvitationJob } from './invitation-mail.ts';
import { passwordResetHandlers } from './password-reset-handlers.ts';
import { sendPasswordResetJob } from './password-reset-mail.ts';
import { accountHandlers } from './safety/account-handlers.ts';
import { authenticatorHandlers } from './safety/authenticator-handlers.ts';
import { sendEmailChangeJob } from './safety/email-change-mail.ts';
import { managementHandlers } from './safety/management-handlers.ts';
import { sendAccountNoticeJob } from './safety/notice-mail.ts';
import { sessionHandlers } from './session-handlers.ts';

const cleanUpJob: Job<unknown> = {
  name: 'delete-expired-credentials',
  schedule: '17 * * * *',
  run: (_payload, { db, clock }) => deleteExpiredCredentials(db, clock()),
};

export const accountsFeature: Feature = {
  handlers: [
    ...sessionHandlers,
    ...invitationHandlers,
    ...passwordResetHandlers,
    ...accountHandlers,
    ...authenticatorHandlers,
    ...managementHandlers,
  ],
  jobs: [
    sendInvitationJob,
    sendPasswordResetJob,
    sendEmailChangeJob,
    sendAccountNoticeJob,
    cleanUpJob,
  ],
};
