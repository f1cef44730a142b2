import { normalizeIP } from '@fastify/rate-limit';
import type { PublicContext } from '../../http/handler.ts';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../system/accounts/durations.ts';
import type { Throttle } from '../../system/accounts/throttle.ts';
import { signText } from './signatures.ts';

type ThrottleRule = Omit<Throttle, 'key'>;

const UNDELAYED_GUESS_COUNT = 5;
const FIRST_DELAY_MS = 30 * SECOND_MS;
const MAX_DELAY_MS = 5 * MINUTE_MS;

function createCeiling(maxAttemptCount: number, windowMs: number): ThrottleRule {
  return {
    windowMs,
    isSliding: false,
    getDelayMs: (attemptCount) => (attemptCount < maxAttemptCount ? 0 : windowMs),
  };
}

const RULES = {
  passwordGuesses: {
    windowMs: HOUR_MS,
    isSliding: true,
    getDelayMs: (attemptCount) =>
      attemptCount < UNDELAYED_GUESS_COUNT
        ? 0
        : Math.min(FIRST_DELAY_MS * 2 ** (attemptCount - UNDELAYED_GUESS_COUNT), MAX_DELAY_MS),
  },
  // The ceilings per IP address are sized for a whole school behind one address.
  passwordGuessesPerIp: createCeiling(1000, 10 * MINUTE_MS),
  resetRequests: createCeiling(3, HOUR_MS / 2),
  resetRequestsPerIp: createCeiling(1000, HOUR_MS),
} satisfies Record<string, ThrottleRule>;

/** Returns the counter of `subject`, such as an e-mail address, under the rule `ruleName`. */
export function getThrottle(
  { config }: PublicContext,
  ruleName: keyof typeof RULES,
  subject: string,
): Throttle {
  return {
    ...RULES[ruleName],
    key: signText('throttle', `${ruleName}:${subject}`, config.secretKey),
  };
}

/** Returns the counter of the client's IPv4 address or IPv6 /64 network. */
export function getIpThrottle(context: PublicContext, ruleName: keyof typeof RULES): Throttle {
  return getThrottle(context, ruleName, normalizeIP(context.request.ip));
}

/** Returns the counter of wrong passwords on one known device, or with null on all other devices. */
export function getGuessThrottle(
  context: PublicContext,
  email: string,
  knownDeviceId: string | null,
): Throttle {
  return getThrottle(context, 'passwordGuesses', `${knownDeviceId ?? 'unknown'}:${email}`);
}
