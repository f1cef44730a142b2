import { hash, verify } from '@node-rs/argon2';
import { createAccountError } from '@sis/contract/accounts';
import pLimit from 'p-limit';

/** Leaves one of libuv's four threads to token verification and file access. */
const MAX_CONCURRENT_TASKS = 3;
/** About as many as finish within the app's request timeout. */
const MAX_QUEUED_TASKS = 700;

const limitConcurrency = pLimit(MAX_CONCURRENT_TASKS);

/** Queues `task`, which hashes or verifies one password. A full queue refuses at once. */
export async function runPasswordTask<Result>(task: () => Promise<Result>): Promise<Result> {
  if (limitConcurrency.pendingCount >= MAX_QUEUED_TASKS) {
    throw createAccountError('sign_in_unavailable');
  }
  return limitConcurrency(task);
}

/** Keyboards differ in whether "ř" is one code point or two. */
function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

/** Uses argon2id with a random salt. */
export function hashPassword(password: string): Promise<string> {
  return hash(normalizePassword(password));
}

export function verifyPassword(passwordHash: string, password: string): Promise<boolean> {
  return verify(passwordHash, normalizePassword(password));
}
