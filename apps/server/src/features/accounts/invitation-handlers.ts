import { acceptInvitation, createAccountError, previewInvitation } from '@sis/contract/accounts';
import type { Input } from '@sis/contract/route';
import { defineHandler, type PublicContext, type RouteHandler } from '../../http/handler.ts';
import { type Account, findAccountByEmail } from '../../system/accounts/accounts.ts';
import {
  assertCanJoinAccount,
  getPendingInvitation,
  redeemInvitation,
} from '../../system/accounts/invitation-acceptance.ts';
import { hashNewPassword } from './new-password.ts';
import { hashCode } from './one-time-code.ts';
import { verifySecondFactor } from './safety/second-factor.ts';
import { startSession } from './session-grant.ts';
import { verifyCredentials } from './verify-credentials.ts';

const previewInvitationHandler = defineHandler(previewInvitation, async ({ code }, { db, now }) => {
  const { schoolName, role, displayName, email } = await getPendingInvitation(
    db,
    hashCode(code),
    now,
  );
  const account = await findAccountByEmail(db, email);
  if (account) {
    await assertCanJoinAccount(db, account, role);
  }
  return { schoolName, role, displayName, email, hasAccount: account !== undefined };
});

async function verifyAccountOwner(
  context: PublicContext,
  email: string,
  input: Input<typeof acceptInvitation>,
): Promise<Account> {
  const account = await verifyCredentials(context, { ...input, email });
  if (!account) {
    throw createAccountError('wrong_account_password', { field: 'password' });
  }
  return account;
}

const acceptInvitationHandler = defineHandler(acceptInvitation, async (input, context) => {
  const { db, now } = context;
  const invitation = await getPendingInvitation(db, hashCode(input.code), now);
  const { email, displayName, schoolName } = invitation;
  const credentials = (await findAccountByEmail(db, email))
    ? { verifiedAccount: await verifyAccountOwner(context, email, input) }
    : { newPasswordHash: await hashNewPassword(input.password, [email, displayName, schoolName]) };
  const hasPassedSecondFactor =
    credentials.verifiedAccount !== undefined &&
    (await verifySecondFactor(context, credentials.verifiedAccount.id, input.secondFactorCode));
  const account = await redeemInvitation(db, invitation, credentials, now);
  const grant = await startSession(context, account, { ...input, hasPassedSecondFactor });
  return { grant, profileId: invitation.userId };
});

export const invitationHandlers: RouteHandler[] = [
  previewInvitationHandler,
  acceptInvitationHandler,
];
