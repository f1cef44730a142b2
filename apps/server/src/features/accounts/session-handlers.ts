import { createAccountError, refreshSession, signIn, signOut } from '@sis/contract/accounts';
import { createError } from '@sis/contract/errors';
import { defineHandler, type RouteHandler } from '../../http/handler.ts';
import { listProfiles } from '../../system/accounts/accounts.ts';
import { deleteSession, rotateSession } from '../../system/accounts/sessions.ts';
import { verifySecondFactor } from './safety/second-factor.ts';
import {
  clearRefreshCookie,
  issueGrant,
  readRefreshClaims,
  startSession,
} from './session-grant.ts';
import { verifyCredentials } from './verify-credentials.ts';

const signInHandler = defineHandler(signIn, async (input, context) => {
  const account = await verifyCredentials(context, input);
  if (!account) {
    throw createAccountError('invalid_credentials');
  }
  const profiles = await listProfiles(context.db, account.id);
  if (profiles.length === 0) {
    throw createAccountError('no_active_profile');
  }
  const hasPassedSecondFactor = await verifySecondFactor(
    context,
    account.id,
    input.secondFactorCode,
  );
  return startSession(context, account, { ...input, hasPassedSecondFactor });
});

const refreshSessionHandler = defineHandler(refreshSession, async ({ refreshToken }, context) => {
  const claims = readRefreshClaims(context, refreshToken);
  const session =
    claims && (await rotateSession(context.db, claims.sessionId, claims.generation, context.now));
  if (!session) {
    throw createError('unauthenticated');
  }
  return issueGrant(context, session, refreshToken === null ? 'cookie' : 'body');
});

const signOutHandler = defineHandler(signOut, async ({ refreshToken }, context) => {
  const claims = readRefreshClaims(context, refreshToken);
  if (claims) {
    await deleteSession(context.db, claims.sessionId);
  }
  clearRefreshCookie(context);
  return {};
});

export const sessionHandlers: RouteHandler[] = [
  signInHandler,
  refreshSessionHandler,
  signOutHandler,
];
