import type { Command } from 'commander';
import { queueAccountNotice } from '../features/accounts/safety/notice-mail.ts';
import { runWithAccountLock } from '../features/accounts/safety/verify-current-password.ts';
import { getThrottle } from '../features/accounts/throttles.ts';
import { OperatorError } from '../operator-error.ts';
import type { Services } from '../services.ts';
import { deleteAccountSessions } from '../system/accounts/account-changes.ts';
import { findAccountByEmail } from '../system/accounts/accounts.ts';
import { deleteAuthenticator } from '../system/accounts/authenticators.ts';
import { resetThrottle } from '../system/accounts/throttle.ts';
import { parseEmailOption } from './option-parsers.ts';
import { runWithServices } from './run-with-services.ts';

export async function resetAuthenticator(services: Services, email: string): Promise<void> {
  const account = await findAccountByEmail(services.db, email);
  if (!account) {
    throw new OperatorError(`--email "${email}" has no account.`);
  }
  await runWithAccountLock(services.db, account, async (transaction) => {
    if (!(await deleteAuthenticator(transaction, account.id))) {
      throw new OperatorError(`The account "${email}" has no authenticator.`);
    }
    await deleteAccountSessions(transaction, account.id);
    await resetThrottle(transaction, getThrottle(services, 'totpGuesses', account.id));
    await queueAccountNotice(transaction, account, 'authenticator_disabled', services.clock());
  });
}

export function addResetAuthenticatorCommand(program: Command): void {
  program
    .command('reset-authenticator')
    .description('delete a lost authenticator with its recovery codes, and sign the account out')
    .requiredOption(
      '--email <address>',
      'the address that the person signs in with',
      parseEmailOption,
    )
    .action(({ email }: { email: string }) =>
      runWithServices(async (services) => {
        await resetAuthenticator(services, email);
        console.log(
          `Deleted the authenticator of ${email}. The running server mails them a notice.`,
        );
      }),
    );
}
