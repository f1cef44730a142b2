import { createSafetyError } from '@sis/contract/accounts-safety';
import { type RawBuilder, type Selectable, sql } from 'kysely';
import { getSystemDatabase } from '../../access/system-database.ts';
import type { Database, Tables } from '../../db/tables.ts';

export type Authenticator = Selectable<Tables['authenticator']>;

/** `user` is the alias of a `user` row in the enclosing query. */
export function hasAuthenticator(user: string): RawBuilder<boolean> {
  return sql`exists (
    select from sis.authenticator where account_id = ${sql.id(user, 'auth_id')} and is_confirmed)`;
}

/** The enclosing query joins the `school` of the row aliased `user`. */
export function isAuthenticatorRequired(user: string): RawBuilder<boolean> {
  return sql`(school.requires_staff_authenticator and ${sql.id(user, 'role')} in ('admin', 'teacher'))`;
}

export function needsAuthenticator(user: string): RawBuilder<boolean> {
  return sql`(${isAuthenticatorRequired(user)} and not ${hasAuthenticator(user)})`;
}

export function findAuthenticator(
  db: Database,
  accountId: string,
): Promise<Authenticator | undefined> {
  return getSystemDatabase(db)
    .selectFrom('authenticator')
    .selectAll()
    .where('accountId', '=', accountId)
    .executeTakeFirst();
}

/** Replaces an unconfirmed secret, and throws if the account has a confirmed one. */
export async function saveUnconfirmedAuthenticator(
  db: Database,
  accountId: string,
  encryptedSecret: string,
): Promise<void> {
  await getSystemDatabase(db)
    .insertInto('authenticator')
    .values({ accountId, encryptedSecret })
    .onConflict((conflict) =>
      conflict
        .column('accountId')
        .doUpdateSet({ encryptedSecret })
        .where('authenticator.isConfirmed', '=', false),
    )
    .returning('accountId')
    .executeTakeFirstOrThrow(() => createSafetyError('authenticator_already_enabled'));
}

/**
 * Records that the code of `step` was used, which also confirms the authenticator. Returns false
 * if that step or a later one was used before, or if the row has changed since it was read.
 */
export async function consumeTimeStep(
  db: Database,
  { accountId, encryptedSecret, isConfirmed }: Authenticator,
  step: number,
): Promise<boolean> {
  const row = await getSystemDatabase(db)
    .updateTable('authenticator')
    .set({ lastUsedStep: step, isConfirmed: true })
    .where((eb) => eb.and({ accountId, encryptedSecret, isConfirmed }))
    .where('lastUsedStep', '<', step)
    .returning('accountId')
    .executeTakeFirst();
  return row !== undefined;
}

/** Returns false if the code is unknown or was used before. */
export async function consumeRecoveryCode(
  db: Database,
  accountId: string,
  codeHash: string,
): Promise<boolean> {
  const row = await getSystemDatabase(db)
    .deleteFrom('recoveryCode')
    .where((eb) => eb.and({ accountId, codeHash }))
    .returning('accountId')
    .executeTakeFirst();
  return row !== undefined;
}

/** The caller holds the account's lock. */
export async function replaceRecoveryCodes(
  transaction: Database,
  accountId: string,
  codeHashes: string[],
): Promise<void> {
  const systemDb = getSystemDatabase(transaction);
  await systemDb.deleteFrom('recoveryCode').where('accountId', '=', accountId).execute();
  await systemDb
    .insertInto('recoveryCode')
    .values(codeHashes.map((codeHash) => ({ accountId, codeHash })))
    .execute();
}

/** Deletes a confirmed authenticator with its recovery codes. Returns false if there is none. */
export async function deleteAuthenticator(db: Database, accountId: string): Promise<boolean> {
  const row = await getSystemDatabase(db)
    .deleteFrom('authenticator')
    .where((eb) => eb.and({ accountId, isConfirmed: true }))
    .returning('accountId')
    .executeTakeFirst();
  return row !== undefined;
}
