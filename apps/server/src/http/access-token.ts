import { createHmac } from 'node:crypto';
import { MINUTE_MS } from '@sis/rules/durations';
import { createSigner, createVerifier, TokenError } from 'fast-jwt';

const ACCESS_TOKEN_LIFETIME_MS = 10 * MINUTE_MS;

export interface AccessClaims {
  accountId: string;
  sessionId: string;
}

type TokenPayload = {
  sub: string;
  sid: string;
  /** In epoch seconds. */
  exp: number;
};

interface TokenCodec {
  signPayload: (payload: TokenPayload) => string;
  verifyToken: (token: string) => TokenPayload;
}

const codecsBySecret = new Map<string, TokenCodec>();

/** Derives the key once: that costs more than verifying a token. */
function getCodec(secretKey: string): TokenCodec {
  let codec = codecsBySecret.get(secretKey);
  if (!codec) {
    const key = createHmac('sha256', secretKey).update('access-token').digest();
    codec = {
      signPayload: createSigner({ key, algorithm: 'HS256', noTimestamp: true }),
      // The library would compare `exp` with the system's clock, not with the server's.
      verifyToken: createVerifier({ key, algorithms: ['HS256'], ignoreExpiration: true }),
    };
    codecsBySecret.set(secretKey, codec);
  }
  return codec;
}

export function signAccessToken(claims: AccessClaims, secretKey: string, now: Date): string {
  return getCodec(secretKey).signPayload({
    sub: claims.accountId,
    sid: claims.sessionId,
    exp: Math.floor((now.getTime() + ACCESS_TOKEN_LIFETIME_MS) / 1000),
  });
}

/** Returns null if `token` is malformed, forged or expired. */
export function verifyAccessToken(
  token: string,
  secretKey: string,
  now: Date,
): AccessClaims | null {
  try {
    const { sub, sid, exp } = getCodec(secretKey).verifyToken(token);
    return now.getTime() < exp * 1000 ? { accountId: sub, sessionId: sid } : null;
  } catch (error) {
    if (error instanceof TokenError) {
      return null;
    }
    throw error;
  }
}
