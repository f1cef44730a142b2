import { sql } from 'kysely';
import { getSystemDatabase } from '../../access/system-database.ts';
import type { Database } from '../../db/tables.ts';

/** Deletes every user's notifications about `assignmentId`. */
export async function deleteAssignmentNotifications(
  db: Database,
  schoolId: string,
  assignmentId: string,
): Promise<void> {
  await getSystemDatabase(db)
    .deleteFrom('notification')
    .where('schoolId', '=', schoolId)
    .where('kind', 'in', ['assignment', 'assignmentRescheduled', 'assignmentReminder'])
    .where(sql`content ->> 'assignmentId'`, '=', assignmentId)
    .execute();
}
