import { createHmac, webcrypto } from 'node:crypto';
import { MINUTE_MS } from '@sis/rules/durations';
import { errors, jwtVerify, SignJWT } from 'jose';

const ACCESS_TOKEN_LIFETIME_MS = 10 * MINUTE_MS;

export interface AccessClaims {
  accountId: string;
  sessionId: string;
}

const signingKeysBySecret = new Map<string, Promise<webcrypto.CryptoKey>>();

/** Derives the key once: importing it costs more than verifying a token. */
function getSigningKey(secretKey: string): Promise<webcrypto.CryptoKey> {
  let key = signingKeysBySecret.get(secretKey);
  if (!key) {
    const keyBytes = createHmac('sha256', secretKey).update('access-token').digest();
    const algorithm = { name: 'HMAC', hash: 'SHA-256' };
    key = webcrypto.subtle.importKey('raw', keyBytes, algorithm, false, ['sign', 'verify']);
    signingKeysBySecret.set(secretKey, key);
  }
  return key;
}

export async function signAccessToken(
  claims: AccessClaims,
  secretKey: string,
  now: Date,
): Promise<string> {
  return new SignJWT({ sid: claims.sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(claims.accountId)
    .setExpirationTime(new Date(now.getTime() + ACCESS_TOKEN_LIFETIME_MS))
    .sign(await getSigningKey(secretKey));
}

/** Returns null if `token` is malformed, forged or expired. */
export async function verifyAccessToken(
  token: string,
  secretKey: string,
  now: Date,
): Promise<AccessClaims | null> {
  try {
    const { payload } = await jwtVerify<{ sub: string; sid: string }>(
      token,
      await getSigningKey(secretKey),
      {
        algorithms: ['HS256'],
        currentDate: now,
      },
    );
    return { accountId: payload.sub, sessionId: payload.sid };
  } catch (error) {
    if (error instanceof errors.JOSEError) {
      return null;
    }
    throw error;
  }
}
