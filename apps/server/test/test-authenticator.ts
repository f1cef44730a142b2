import { confirmAuthenticator, startAuthenticatorSetup } from '@sis/contract/accounts-safety';
import { URI } from 'otpauth';
import { TEST_PASSWORD } from './test-accounts.ts';
import { advanceClock } from './test-sign-in.ts';

export const TOTP_PERIOD_MS = 30_000;

/** Advances the clock to the next time step and returns the code that an authenticator app shows. */
export function generateNextCode(server, otpauthUri) {
  advanceClock(server, TOTP_PERIOD_MS);
  return URI.parse(otpauthUri).generate({ timestamp: server.services.clock().getTime() });
}

export async function enrollAuthenticator(server, user) {
  const client = server.actAs(user);
  const { secret, otpauthUri } = await client.call(startAuthenticatorSetup, {
    currentPassword: TEST_PASSWORD,
  });
  const getNextCode = () => generateNextCode(server, otpauthUri);
  const { recoveryCodes } = await client.call(confirmAuthenticator, {
    secondFactorCode: getNextCode(),
  });
  return { client, secret, recoveryCodes, getNextCode };
}
