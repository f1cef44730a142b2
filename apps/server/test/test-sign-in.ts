import { signIn } from '@sis/contract/accounts';
import { getProfile } from '@sis/contract/profile';
import { HEADERS } from '@sis/contract/route';
import { TEST_PASSWORD } from './test-accounts.ts';

export const PHONE = { tokenTransport: 'body', isOwnDevice: true };

export function signInOnPhone(server, email, overrides = {}) {
  return server.anonymous.call(signIn, { ...PHONE, email, password: TEST_PASSWORD, ...overrides });
}

/** Reads the first profile of `grant` with its access token. */
export function readProfile(server, grant) {
  const headers = {
    authorization: `Bearer ${grant.accessToken}`,
    [HEADERS.profileId]: grant.profiles[0].id,
  };
  return server.anonymous.call(getProfile, {}, headers);
}

export function advanceClock(server, durationMs) {
  server.setTime(server.services.clock().getTime() + durationMs);
}

export async function updateUser(server, user, values) {
  await server.db.updateTable('user').set(values).where('id', '=', user.id).execute();
}

/** Waits for API `calls` and counts them by error code, with `ok` for a success. */
export async function countOutcomes(calls) {
  const counts = {};
  for (const result of await Promise.allSettled(calls)) {
    const outcome = result.status === 'fulfilled' ? 'ok' : result.reason.body.code;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
