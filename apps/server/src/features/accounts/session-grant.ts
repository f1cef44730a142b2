import type { CookieSerializeOptions } from '@fastify/cookie';
import type { SessionGrant } from '@sis/contract/accounts';
import { API_PREFIX } from '@sis/contract/route';
import { signAccessToken } from '../../http/access-token.ts';
import type { PublicContext } from '../../http/handler.ts';
import type { ServerConfig } from '../../services.ts';
import { listProfiles, type Session } from '../../system/accounts/sessions.ts';
import { createRefreshToken, type RefreshClaims, verifyRefreshToken } from './refresh-token.ts';

const COOKIE_NAME = 'refresh_token';

function getCookieOptions({ publicUrl }: ServerConfig): CookieSerializeOptions {
  return {
    path: `${API_PREFIX}/session`,
    httpOnly: true,
    sameSite: 'strict',
    secure: publicUrl.startsWith('https:'),
  };
}

/** Issues the tokens of `session`. The refresh token goes in the body or in a cookie. */
export async function issueGrant(
  { db, config, now, reply }: PublicContext,
  session: Session,
  tokenTransport: 'body' | 'cookie',
): Promise<SessionGrant> {
  const sessionId = session.id;
  const refreshToken = createRefreshToken(
    { sessionId, generation: session.tokenGeneration },
    config.secretKey,
  );
  if (tokenTransport === 'cookie') {
    // Without maxAge, a shared computer forgets the cookie when its browser closes.
    const maxAge = session.isOwnDevice
      ? Math.floor((session.expiresAt.getTime() - now.getTime()) / 1000)
      : undefined;
    void reply.setCookie(COOKIE_NAME, refreshToken, { ...getCookieOptions(config), maxAge });
  }
  return {
    accessToken: await signAccessToken(
      { sessionId, accountId: session.accountId },
      config.secretKey,
      now,
    ),
    refreshToken: tokenTransport === 'body' ? refreshToken : null,
    profiles: await listProfiles(db, session.accountId),
  };
}

/** Verifies `bodyToken`, or the cookie if that is null. */
export function readRefreshClaims(
  { request, config }: PublicContext,
  bodyToken: string | null,
): RefreshClaims | null {
  return verifyRefreshToken(bodyToken ?? request.cookies[COOKIE_NAME] ?? '', config.secretKey);
}

export function clearRefreshCookie({ reply, config }: PublicContext): void {
  void reply.clearCookie(COOKIE_NAME, getCookieOptions(config));
}
