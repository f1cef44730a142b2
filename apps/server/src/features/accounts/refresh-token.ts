import { createHmac, timingSafeEqual } from 'node:crypto';

export interface RefreshClaims {
  sessionId: string;
  generation: number;
}

export function createRefreshToken(
  { sessionId, generation }: RefreshClaims,
  secretKey: string,
): string {
  const payload = `${sessionId}.${generation}`;
  const signature = createHmac('sha256', secretKey)
    .update(`refresh-token:${payload}`)
    .digest('base64url');
  return `${payload}.${signature}`;
}

/** Returns null if `token` was not made by `createRefreshToken` with `secretKey`. */
export function verifyRefreshToken(token: string, secretKey: string): RefreshClaims | null {
  const [sessionId = '', generation] = token.split('.');
  const claims = { sessionId, generation: Number(generation) };
  const actual = Buffer.from(token);
  const expected = Buffer.from(createRefreshToken(claims, secretKey));
  return actual.length === expected.length && timingSafeEqual(actual, expected) ? claims : null;
}
