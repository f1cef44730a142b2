import { sql } from 'kysely';
import { getSystemDatabase } from '../../access/system-database.ts';
import type { Database } from '../../db/tables.ts';

/** Switches `userId` between the statuses `active` and `deletion_requested`. Others stay. */
export async function setDeletionRequested(
  db: Database,
  userId: string,
  isRequested: boolean,
): Promise<void> {
  await getSystemDatabase(db)
    .updateTable('user')
    .set({ status: isRequested ? 'deletion_requested' : 'active' })
    .where('id', '=', userId)
    .where('status', '=', isRequested ? 'active' : 'deletion_requested')
    .execute();
}

/** Serializes the creation, withdrawal and decision of one user's deletion requests. */
export async function lockProfile(db: Database, userId: string): Promise<void> {
  await getSystemDatabase(db)
    .selectFrom('user')
    .select('id')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .execute();
}

/** Deletes the rows of `userId` from every table that has a foreign key named `user_id`. */
export async function deleteProfileRows(
  db: Database,
  schoolId: string,
  userId: string,
): Promise<void> {
  await sql`select sis.delete_profile_rows(${schoolId}, ${userId})`.execute(getSystemDatabase(db));
}

export function listAccountSessions(
  db: Database,
  accountId: string,
): Promise<{ createdAt: Date; expiresAt: Date }[]> {
  return getSystemDatabase(db)
    .selectFrom('session')
    .select(['createdAt', 'expiresAt'])
    .where('accountId', '=', accountId)
    .orderBy('createdAt')
    .execute();
}

/** Lists the users who take part in a conversation in which `userId` has written. */
export async function listCorrespondentIds(
  db: Database,
  schoolId: string,
  userId: string,
): Promise<string[]> {
  const systemDb = getSystemDatabase(db);
  const conversationIds = systemDb
    .selectFrom('message')
    .select('message.conversationId')
    .where('message.schoolId', '=', schoolId)
    .where('senderId', '=', userId);
  const participants = await systemDb
    .selectFrom('participant')
    .select('userId')
    .distinct()
    .where('schoolId', '=', schoolId)
    .where('conversationId', 'in', conversationIds)
    .execute();
  return participants.map((participant) => participant.userId);
}
