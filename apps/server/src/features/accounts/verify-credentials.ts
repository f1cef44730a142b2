import { randomUUID } from 'node:crypto';
import type { DeviceInput } from '@sis/contract/accounts';
import type { PublicContext } from '../../http/handler.ts';
import { type Account, findAccountByEmail } from '../../system/accounts/accounts.ts';
import { releaseAttempt, reserveAttempt, resetThrottle } from '../../system/accounts/throttle.ts';
import { verifyDeviceToken } from './device-token.ts';
import { hashPassword, runPasswordTask, verifyPassword } from './passwords.ts';
import { readDeviceToken } from './session-grant.ts';
import { getGuessThrottle, getIpThrottle } from './throttles.ts';

/** Verified when the address has no account, so that the answer takes equally long. */
const DECOY_ACCOUNT = { id: randomUUID(), passwordHash: await hashPassword(randomUUID()) };

/**
 * Returns the account of `input.email` if `input.password` is right, and throws if the attempt is
 * throttled. A device that has signed in to the account before has a count of its own and no IP
 * ceiling, so nobody else's guesses can lock it out.
 */
export function verifyCredentials(
  context: PublicContext,
  input: DeviceInput & { email: string; password: string },
): Promise<Account | undefined> {
  const { db, config, clock } = context;
  const { email, password } = input;
  const deviceToken = readDeviceToken(context, input);

  // The queries are inside the task, so that a flood of sign-ins cannot exhaust the pool.
  return runPasswordTask(async () => {
    const account = await findAccountByEmail(db, email);
    const candidate = account ?? DECOY_ACCOUNT;
    const knownDeviceId = verifyDeviceToken(deviceToken, candidate, config.secretKey);
    const guessThrottle = getGuessThrottle(context, email, knownDeviceId);
    const ipThrottles = knownDeviceId ? [] : [getIpThrottle(context, 'passwordGuessesPerIp')];

    await reserveAttempt(db, [guessThrottle, ...ipThrottles], clock());
    if (!(await verifyPassword(candidate.passwordHash, password))) {
      return undefined;
    }
    await Promise.all([
      resetThrottle(db, guessThrottle),
      ...ipThrottles.map((throttle) => releaseAttempt(db, throttle)),
    ]);
    return account;
  });
}
