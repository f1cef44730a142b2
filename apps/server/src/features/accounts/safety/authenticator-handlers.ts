import {
  confirmAuthenticator,
  createSafetyError,
  disableAuthenticator,
  renewRecoveryCodes,
  startAuthenticatorSetup,
} from '@sis/contract/accounts-safety';
import { formatCode } from '@sis/contract/one-time-code';
import type { Input } from '@sis/contract/route';
import type { Database } from '../../../db/tables.ts';
import { type AccountContext, defineHandler, type RouteHandler } from '../../../http/handler.ts';
import { deleteOtherSessions, getAccountById } from '../../../system/accounts/account-changes.ts';
import { type Account, listProfiles } from '../../../system/accounts/accounts.ts';
import {
  consumeTimeStep,
  deleteAuthenticator,
  findAuthenticator,
  replaceRecoveryCodes,
  saveUnconfirmedAuthenticator,
} from '../../../system/accounts/authenticators.ts';
import { generateCode, hashCode } from '../one-time-code.ts';
import { queueAccountNotice } from './notice-mail.ts';
import { createInvalidCodeError, matchTotpCode, verifySecondFactor } from './second-factor.ts';
import { generateTotp } from './totp.ts';
import { runWithAccountLock, verifyCurrentPassword } from './verify-current-password.ts';

const RECOVERY_CODE_COUNT = 10;

async function issueRecoveryCodes(
  transaction: Database,
  accountId: string,
): Promise<{ recoveryCodes: string[] }> {
  const codes = Array.from({ length: RECOVERY_CODE_COUNT }, generateCode);
  await replaceRecoveryCodes(transaction, accountId, codes.map(hashCode));
  return { recoveryCodes: codes.map(formatCode) };
}

async function verifyBothFactors(
  context: AccountContext,
  { currentPassword, secondFactorCode }: Input<typeof disableAuthenticator>,
): Promise<Account> {
  const account = await verifyCurrentPassword(context, context.session.accountId, currentPassword);
  if (!(await verifySecondFactor(context, account.id, secondFactorCode))) {
    throw createSafetyError('own_authenticator_missing');
  }
  return account;
}

const startSetupHandler = defineHandler(startAuthenticatorSetup, async (input, context) => {
  const { db, config, session } = context;
  const account = await verifyCurrentPassword(context, session.accountId, input.currentPassword);
  const [profile] = await listProfiles(db, account.id);
  const { encryptedSecret, ...setup } = await generateTotp(
    { accountId: account.id, label: account.email, issuer: profile?.schoolName ?? '' },
    config.secretKey,
  );
  await runWithAccountLock(db, account, (transaction) =>
    saveUnconfirmedAuthenticator(transaction, account.id, encryptedSecret),
  );
  return setup;
});

const confirmHandler = defineHandler(confirmAuthenticator, async (input, context) => {
  const { db, session } = context;
  const account = await getAccountById(db, session.accountId);
  const authenticator = await findAuthenticator(db, account.id);
  if (!authenticator) {
    throw createInvalidCodeError();
  }
  if (authenticator.isConfirmed) {
    throw createSafetyError('authenticator_already_enabled');
  }
  const step = await matchTotpCode(context, authenticator, input.secondFactorCode);
  return runWithAccountLock(db, account, async (transaction) => {
    if (!(await consumeTimeStep(transaction, authenticator, step))) {
      throw createInvalidCodeError();
    }
    await deleteOtherSessions(transaction, session);
    await queueAccountNotice(transaction, account, 'authenticator_enabled', context.now);
    return issueRecoveryCodes(transaction, account.id);
  });
});

const disableHandler = defineHandler(disableAuthenticator, async (input, context) => {
  const account = await verifyBothFactors(context, input);
  await runWithAccountLock(context.db, account, async (transaction) => {
    await deleteAuthenticator(transaction, account.id);
    await queueAccountNotice(transaction, account, 'authenticator_disabled', context.now);
  });
  return {};
});

const renewCodesHandler = defineHandler(renewRecoveryCodes, async (input, context) => {
  const account = await verifyBothFactors(context, input);
  return runWithAccountLock(context.db, account, (transaction) =>
    issueRecoveryCodes(transaction, account.id),
  );
});

export const authenticatorHandlers: RouteHandler[] = [
  startSetupHandler,
  confirmHandler,
  disableHandler,
  renewCodesHandler,
];
