import { randomUUID } from 'node:crypto';
import { UUID_PATTERN } from '@sis/contract/fields';
import type { Account } from '../../system/accounts/accounts.ts';
import { isSameSecret, signText } from './signatures.ts';

// A device token is a random device id followed by one proof for each account that has signed in
// on the device. It names nobody and grants nothing but a separate count of wrong passwords. A
// proof covers the password hash, so a new password invalidates it.

type ProvenAccount = Pick<Account, 'id' | 'passwordHash'>;

/** Enough for the teachers of a classroom computer, within 1,024 characters. */
const MAX_PROOF_COUNT = 40;
const PROOF_LENGTH = 22;

function createProof(deviceId: string, account: ProvenAccount, secretKey: string): string {
  const text = `${deviceId}:${account.id}:${account.passwordHash}`;
  return signText('device-token', text, secretKey).slice(0, PROOF_LENGTH);
}

/** Returns the device's id if `token` proves an earlier sign-in to `account`. */
export function verifyDeviceToken(
  token: string,
  account: ProvenAccount,
  secretKey: string,
): string | null {
  const [deviceId = '', ...proofs] = token.split('.');
  const expectedProof = createProof(deviceId, account, secretKey);
  return proofs.some((proof) => isSameSecret(proof, expectedProof)) ? deviceId : null;
}

/** Adds `account` to `token`, which is empty on a new device. */
export function extendDeviceToken(
  token: string,
  account: ProvenAccount,
  secretKey: string,
): string {
  const [presentedId = '', ...proofs] = token.split('.');
  const deviceId = UUID_PATTERN.test(presentedId) ? presentedId : randomUUID();
  const newProof = createProof(deviceId, account, secretKey);
  const otherProofs = proofs.filter((proof) => proof.length === PROOF_LENGTH && proof !== newProof);
  return [deviceId, newProof, ...otherProofs.slice(0, MAX_PROOF_COUNT - 1)].join('.');
}
