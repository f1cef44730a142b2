import { previewPasswordReset, requestPasswordReset, resetPassword } from '@sis/contract/accounts';
import { defineHandler, type RouteHandler } from '../../http/handler.ts';
import { enqueueJob } from '../../jobs/job.ts';
import { findAccountByEmail, listProfiles } from '../../system/accounts/accounts.ts';
import {
  getAccountByResetCode,
  redeemPasswordReset,
} from '../../system/accounts/password-resets.ts';
import { reserveAttempt, resetThrottle } from '../../system/accounts/throttle.ts';
import { hashNewPassword } from './new-password.ts';
import { hashCode } from './one-time-code.ts';
import { sendPasswordResetJob } from './password-reset-mail.ts';
import { verifySecondFactor } from './safety/second-factor.ts';
import { startSession } from './session-grant.ts';
import { getGuessThrottle, getIpThrottle, getThrottle } from './throttles.ts';

const requestHandler = defineHandler(requestPasswordReset, async ({ email, language }, context) => {
  const { db, now } = context;
  const throttles = [
    getThrottle(context, 'resetRequests', email),
    getIpThrottle(context, 'resetRequestsPerIp'),
  ];
  await reserveAttempt(db, throttles, now);
  const account = await findAccountByEmail(db, email);
  // An unknown address queues a job too, so that the answer takes equally long.
  await enqueueJob(db, sendPasswordResetJob, { accountId: account?.id ?? null, language });
  return {};
});

const previewHandler = defineHandler(previewPasswordReset, async ({ code }, { db, now }) => {
  const { email } = await getAccountByResetCode(db, hashCode(code), now);
  return { email };
});

const resetHandler = defineHandler(resetPassword, async (input, context) => {
  const { db, now } = context;
  const codeHash = hashCode(input.code);
  const { id: accountId, email } = await getAccountByResetCode(db, codeHash, now);
  const profiles = await listProfiles(db, accountId);
  const names = profiles.flatMap(({ displayName, schoolName }) => [displayName, schoolName]);
  const passwordHash = await hashNewPassword(input.password, [email, ...names]);
  const hasPassedSecondFactor = await verifySecondFactor(
    context,
    accountId,
    input.secondFactorCode,
  );

  const account = await redeemPasswordReset(db, { accountId, codeHash, passwordHash });
  await resetThrottle(db, getGuessThrottle(context, email, null));
  const device = { ...input, hasPassedSecondFactor };
  return { grant: profiles.length > 0 ? await startSession(context, account, device) : null };
});

export const passwordResetHandlers: RouteHandler[] = [requestHandler, previewHandler, resetHandler];
