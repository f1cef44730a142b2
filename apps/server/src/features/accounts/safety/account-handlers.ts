import { randomUUID } from 'node:crypto';
import {
  changePassword,
  confirmEmailChange,
  createSafetyError,
  EMAIL_CHANGE_LIFETIME_MINUTES,
  getAccount,
  previewEmailChange,
  requestEmailChange,
  signOutDevices,
} from '@sis/contract/accounts-safety';
import { MINUTE_MS } from '@sis/rules/durations';
import { runInTransaction } from '../../../db/transaction.ts';
import { defineHandler, type RouteHandler } from '../../../http/handler.ts';
import { enqueueJob } from '../../../jobs/job.ts';
import {
  deleteOtherSessions,
  replacePasswordHash,
} from '../../../system/accounts/account-changes.ts';
import { readAccountOverview } from '../../../system/accounts/account-overview.ts';
import { listProfiles } from '../../../system/accounts/accounts.ts';
import {
  getEmailChange,
  redeemEmailChange,
  saveEmailChange,
} from '../../../system/accounts/email-changes.ts';
import { reserveAttempt } from '../../../system/accounts/throttle.ts';
import { hashNewPassword } from '../new-password.ts';
import { hashCode } from '../one-time-code.ts';
import { getThrottle } from '../throttles.ts';
import { sendEmailChangeJob } from './email-change-mail.ts';
import { queueAccountNotice } from './notice-mail.ts';
import { runWithAccountLock, verifyCurrentPassword } from './verify-current-password.ts';

const getAccountHandler = defineHandler(getAccount, (_input, { db, session, now }) =>
  readAccountOverview(db, session, now),
);

const signOutDevicesHandler = defineHandler(
  signOutDevices,
  async ({ deviceId }, { db, session }) => {
    await deleteOtherSessions(db, session, deviceId);
    return {};
  },
);

const changePasswordHandler = defineHandler(changePassword, async (input, context) => {
  const { db, session, now } = context;
  const account = await verifyCurrentPassword(context, session.accountId, input.currentPassword);
  const profiles = await listProfiles(db, account.id);
  const names = profiles.flatMap(({ displayName, schoolName }) => [displayName, schoolName]);
  const passwordHash = await hashNewPassword(input.password, [account.email, ...names]);
  await runWithAccountLock(db, account, async (transaction) => {
    await replacePasswordHash(transaction, account.id, passwordHash);
    await deleteOtherSessions(transaction, session);
    await queueAccountNotice(transaction, account, 'password_changed', now);
  });
  return {};
});

const requestEmailChangeHandler = defineHandler(requestEmailChange, async (input, context) => {
  const { db, session, now } = context;
  const account = await verifyCurrentPassword(context, session.accountId, input.currentPassword);
  if (input.email === account.email) {
    throw createSafetyError('email_unchanged', { field: 'email' });
  }
  await reserveAttempt(db, [getThrottle(context, 'emailChangeRequests', account.id)], now);
  const changeId = randomUUID();
  const expiresAt = new Date(now.getTime() + EMAIL_CHANGE_LIFETIME_MINUTES * MINUTE_MS);
  await runWithAccountLock(db, account, async (transaction) => {
    await saveEmailChange(transaction, {
      id: changeId,
      accountId: account.id,
      newEmail: input.email,
      expiresAt,
    });
    await enqueueJob(transaction, sendEmailChangeJob, { changeId });
  });
  return {};
});

const previewEmailChangeHandler = defineHandler(
  previewEmailChange,
  async ({ code }, { db, now }) => {
    const { newEmail } = await getEmailChange(db, hashCode(code), now);
    return { email: newEmail };
  },
);

const confirmEmailChangeHandler = defineHandler(confirmEmailChange, async (input, context) => {
  const { db, now } = context;
  const codeHash = hashCode(input.code);
  const { accountId } = await getEmailChange(db, codeHash, now);
  const account = await verifyCurrentPassword(context, accountId, input.currentPassword);
  await runInTransaction(db, async (transaction) => {
    await redeemEmailChange(transaction, account, codeHash, now);
    await queueAccountNotice(transaction, account, 'email_changed', now);
  });
  return {};
});

export const accountHandlers: RouteHandler[] = [
  getAccountHandler,
  signOutDevicesHandler,
  changePasswordHandler,
  requestEmailChangeHandler,
  previewEmailChangeHandler,
  confirmEmailChangeHandler,
];
