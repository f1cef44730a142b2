import { isSameSecret, signText } from './signatures.ts';

export interface RefreshClaims {
  sessionId: string;
  generation: number;
}

export function createRefreshToken(
  { sessionId, generation }: RefreshClaims,
  secretKey: string,
): string {
  const payload = `${sessionId}.${generation}`;
  return `${payload}.${signText('refresh-token', payload, secretKey)}`;
}

/** Returns null if `token` was not made by `createRefreshToken` with `secretKey`. */
export function verifyRefreshToken(token: string, secretKey: string): RefreshClaims | null {
  const [sessionId = '', generation] = token.split('.');
  const claims = { sessionId, generation: Number(generation) };
  return isSameSecret(token, createRefreshToken(claims, secretKey)) ? claims : null;
}
