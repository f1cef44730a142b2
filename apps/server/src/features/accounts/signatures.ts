import { createHmac, timingSafeEqual } from 'node:crypto';

/** `purpose` keeps a signature made for one use from being accepted for another. */
export function signText(
  purpose: 'refresh-token' | 'device-token' | 'throttle',
  text: string,
  secretKey: string,
): string {
  return createHmac('sha256', secretKey).update(`${purpose}:${text}`).digest('base64url');
}

/** Compares in constant time. */
export function isSameSecret(actual: string, expected: string): boolean {
  const actualBytes = Buffer.from(actual);
  const expectedBytes = Buffer.from(expected);
  return actualBytes.length === expectedBytes.length && timingSafeEqual(actualBytes, expectedBytes);
}
