import { hkdfSync } from 'node:crypto';
import { createSafetyError } from '@sis/contract/accounts-safety';
import { compactDecrypt, CompactEncrypt, errors } from 'jose';
import { Secret, TOTP } from 'otpauth';
import type { Authenticator } from '../../../system/accounts/authenticators.ts';

// The library's defaults (SHA-1, six digits, 30 seconds) are the ones that every authenticator app reads.

const KEY_BYTE_COUNT = 32;
/** Time steps accepted on either side of the server's clock. */
const STEP_TOLERANCE = 1;
/** Keeps the QR code of a school with a long official name small enough for a phone's screen. */
const MAX_ISSUER_LENGTH = 30;

/** Each account has its own key, so a secret copied into another account's row does not decrypt. */
function deriveKey(accountId: string, secretKey: string): Uint8Array {
  return new Uint8Array(hkdfSync('sha256', secretKey, accountId, 'totp-secret', KEY_BYTE_COUNT));
}

export async function generateTotp(
  { accountId, label, issuer }: { accountId: string; label: string; issuer: string },
  secretKey: string,
): Promise<{ secret: string; otpauthUri: string; encryptedSecret: string }> {
  // In an otpauth URI a colon separates the issuer from the label.
  const totp = new TOTP({
    label,
    issuer: issuer.replaceAll(':', ' ').slice(0, MAX_ISSUER_LENGTH).trim(),
  });
  const encryptedSecret = await new CompactEncrypt(totp.secret.bytes)
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(deriveKey(accountId, secretKey));
  return { secret: totp.secret.base32, otpauthUri: totp.toString(), encryptedSecret };
}

/** Throws `authenticator_unreadable` if the secret was encrypted under another `secretKey`. */
async function decryptSecret(
  { accountId, encryptedSecret }: Authenticator,
  secretKey: string,
): Promise<Secret> {
  try {
    const { plaintext } = await compactDecrypt(encryptedSecret, deriveKey(accountId, secretKey));
    return new Secret({ buffer: Uint8Array.from(plaintext).buffer });
  } catch (error) {
    throw error instanceof errors.JWEDecryptionFailed
      ? createSafetyError('authenticator_unreadable', { field: 'secondFactorCode' })
      : error;
  }
}

/** Returns the time step whose code is `token`, or null if none near `now` matches. */
export async function findTimeStep(
  authenticator: Authenticator,
  token: string,
  secretKey: string,
  now: Date,
): Promise<number | null> {
  const totp = new TOTP({ secret: await decryptSecret(authenticator, secretKey) });
  const timestamp = now.getTime();
  const stepOffset = /^\d+$/.test(token)
    ? totp.validate({ token, timestamp, window: STEP_TOLERANCE })
    : null;
  return stepOffset === null ? null : totp.counter({ timestamp }) + stepOffset;
}
