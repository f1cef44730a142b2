import { sql } from 'kysely';
import { isMessageAuthor } from '../../access/policies/messages.ts';
import { getSystemDatabase } from '../../access/system-database.ts';
import type { Database } from '../../db/tables.ts';

/** Lists the admins who may read a report about `messageId`. */
export async function listReportReviewerIds(
  db: Database,
  schoolId: string,
  messageId: string,
): Promise<string[]> {
  const isAuthor = isMessageAuthor(schoolId, sql`reviewer.id`, sql`${messageId}`);
  const { rows } = await sql<{ id: string }>`
    select id from sis.user reviewer
    where school_id = ${schoolId} and role = 'admin' and status <> 'removed'
      and not ${isAuthor}`.execute(getSystemDatabase(db));
  return rows.map(({ id }) => id);
}
