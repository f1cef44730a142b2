import { normalizeIP } from '@fastify/rate-limit';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@sis/rules/durations';
import type { PublicContext } from '../../http/handler.ts';
import type { Throttle } from '../../system/accounts/throttle.ts';
import { signText } from './signatures.ts';

type ThrottleRule = Omit<Throttle, 'key'>;

const UNDELAYED_GUESS_COUNT = 5;
const FIRST_DELAY_MS = 30 * SECOND_MS;

function createCeiling(maxAttemptCount: number, windowMs: number): ThrottleRule {
  return {
    windowMs,
    isSliding: false,
    getDelayMs: (attemptCount) => (attemptCount < maxAttemptCount ? 0 : windowMs),
  };
}

function createBackoff(maxDelayMs: number, windowMs: number): ThrottleRule {
  return {
    windowMs,
    isSliding: true,
    getDelayMs: (attemptCount) =>
      attemptCount < UNDELAYED_GUESS_COUNT
        ? 0
        : Math.min(FIRST_DELAY_MS * 2 ** (attemptCount - UNDELAYED_GUESS_COUNT), maxDelayMs),
  };
}

const RULES = {
  passwordGuesses: createBackoff(5 * MINUTE_MS, HOUR_MS),
  // Six digits are far easier to guess than a password.
  totpGuesses: createBackoff(DAY_MS, 30 * DAY_MS),
  emailChangeRequests: createCeiling(3, HOUR_MS / 2),
  // The ceilings per IP address are sized for a whole school behind one address.
  passwordGuessesPerIp: createCeiling(1000, 10 * MINUTE_MS),
  resetRequests: createCeiling(3, HOUR_MS / 2),
  resetRequestsPerIp: createCeiling(1000, HOUR_MS),
} satisfies Record<string, ThrottleRule>;

/** Returns the counter of `subject`, such as an e-mail address, under the rule `ruleName`. */
export function getThrottle(
  { config }: Pick<PublicContext, 'config'>,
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
