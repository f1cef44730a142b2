import { getSystemDatabase } from '../../access/system-database.ts';
import type { Database } from '../../db/tables.ts';

/** Makes `token` the only token of `sessionId`, and takes it from any earlier session of the device. */
export async function bindPushToken(db: Database, sessionId: string, token: string): Promise<void> {
  const systemDb = getSystemDatabase(db);
  await systemDb
    .deleteFrom('pushToken')
    .where((eb) => eb.or({ sessionId, token }))
    .execute();
  await systemDb
    .insertInto('pushToken')
    .values({ sessionId, token })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Returns the token of `sessionId` unless that session has expired. */
export async function findPushToken(
  db: Database,
  sessionId: string,
  now: Date,
): Promise<string | undefined> {
  const row = await getSystemDatabase(db)
    .selectFrom('pushToken')
    .innerJoin('session', 'session.id', 'pushToken.sessionId')
    .select('token')
    .where('sessionId', '=', sessionId)
    .where('session.expiresAt', '>', now)
    .executeTakeFirst();
  return row?.token;
}

export async function deletePushToken(db: Database, token: string): Promise<void> {
  await getSystemDatabase(db).deleteFrom('pushToken').where('token', '=', token).execute();
}
