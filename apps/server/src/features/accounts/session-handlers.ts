import { verify } from '@node-rs/argon2';
import { createAccountError, refreshSession, signIn, signOut } from '@sis/contract/accounts';
import { createError } from '@sis/contract/errors';
import { defineHandler, type RouteHandler } from '../../http/handler.ts';
import {
  createSession,
  deleteSession,
  findAccountByEmail,
  rotateSession,
} from '../../system/accounts/sessions.ts';
import { clearRefreshCookie, issueGrant, readRefreshClaims } from './session-grant.ts';

const signInHandler = defineHandler(signIn, async (input, context) => {
  const account = await findAccountByEmail(context.db, input.email);
  if (!account || !(await verify(account.passwordHash, input.password))) {
    throw createAccountError('invalid_credentials');
  }
  const session = await createSession(context.db, account.id, input.isOwnDevice, context.now);
  return issueGrant(context, session, input.tokenTransport);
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
