import { createSafetyError } from '@sis/contract/accounts-safety';
import { CODE_LENGTH, normalizeCode } from '@sis/contract/one-time-code';
import type { PublicContext } from '../../../http/handler.ts';
import {
  type Authenticator,
  consumeRecoveryCode,
  consumeTimeStep,
  findAuthenticator,
} from '../../../system/accounts/authenticators.ts';
import { reserveAttempt, resetThrottle } from '../../../system/accounts/throttle.ts';
import { hashCode } from '../one-time-code.ts';
import { getThrottle } from '../throttles.ts';
import { findTimeStep } from './totp.ts';

export function createInvalidCodeError(): Error {
  return createSafetyError('second_factor_invalid', { field: 'secondFactorCode' });
}

/** Counts an attempt and returns the time step of `code`. The caller must consume that step. */
export async function matchTotpCode(
  context: PublicContext,
  authenticator: Authenticator,
  code: string,
): Promise<number> {
  const { db, config, now } = context;
  const throttle = getThrottle(context, 'totpGuesses', authenticator.accountId);
  await reserveAttempt(db, [throttle], now);
  const step = await findTimeStep(authenticator, normalizeCode(code), config.secretKey, now);
  if (step === null || step <= authenticator.lastUsedStep) {
    throw createInvalidCodeError();
  }
  await resetThrottle(db, throttle);
  return step;
}

/**
 * Uses up `code`, an authenticator code or a recovery code, and throws if it is missing or wrong.
 * Returns false if the account has no second factor.
 */
export async function verifySecondFactor(
  context: PublicContext,
  accountId: string,
  code: string | undefined,
): Promise<boolean> {
  const { db } = context;
  const authenticator = await findAuthenticator(db, accountId);
  if (!authenticator?.isConfirmed) {
    return false;
  }
  if (!code) {
    throw createSafetyError('second_factor_required');
  }
  const canonicalCode = normalizeCode(code);
  // A recovery code is too long to guess, so it also works while authenticator codes are throttled.
  const isAccepted =
    canonicalCode.length === CODE_LENGTH
      ? await consumeRecoveryCode(db, accountId, hashCode(canonicalCode))
      : await consumeTimeStep(db, authenticator, await matchTotpCode(context, authenticator, code));
  if (!isAccepted) {
    throw createInvalidCodeError();
  }
  return true;
}
