import { createError } from '@sis/contract/errors';
import { UUID_PATTERN } from '@sis/contract/fields';
import { getProfile } from '@sis/contract/profile';
import { API_PREFIX, HEADERS, type Role } from '@sis/contract/route';
import { scopeDatabase } from '../access/scoped-database.ts';
import { findSessionActor, isSessionLive } from '../system/actors.ts';
import { type AccessClaims, verifyAccessToken } from './access-token.ts';
import type { AccountContext, ActorContext, PublicContext } from './handler.ts';

function verifyBearerToken({ request, config, now }: PublicContext): AccessClaims {
  const token = request.headers.authorization?.replace(/^Bearer /, '') ?? '';
  const claims = verifyAccessToken(token, config.secretKey, now);
  if (!claims) {
    throw createError('unauthenticated');
  }
  return claims;
}

/** Requires a live session. */
export async function authenticateAccount(context: PublicContext): Promise<AccountContext> {
  const session = verifyBearerToken(context);
  if (!(await isSessionLive(context.db, session.sessionId, context.now))) {
    throw createError('unauthenticated');
  }
  return { ...context, session };
}

/** Requires a live session and a profile in one of `roles`, and scopes `db` to that profile. */
export async function authenticateActor(
  context: PublicContext,
  roles: readonly Role[],
): Promise<ActorContext> {
  const { db, now, request } = context;
  const session = verifyBearerToken(context);
  const profileId = String(request.headers[HEADERS.profileId]);
  // The app loads the user's own profile before it can lead them to set up an authenticator.
  const allowsUnenrolled =
    request.method === getProfile.method &&
    request.routeOptions.url === API_PREFIX + getProfile.path;
  const actor =
    UUID_PATTERN.test(profileId) &&
    (await findSessionActor(db, session.sessionId, profileId, now, { allowsUnenrolled }));
  if (!actor) {
    const isSignedIn = await isSessionLive(db, session.sessionId, now);
    throw createError(isSignedIn ? 'profile_unavailable' : 'unauthenticated');
  }
  if (!roles.includes(actor.role)) {
    throw createError('forbidden');
  }
  return { ...context, session, actor, db: scopeDatabase(db, actor), madeAt: now };
}
