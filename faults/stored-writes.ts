import { hashFile } from '@sis/server/backup/data-files';
import { getStoredPath } from '@sis/server/features/files/file-store';

const QUERIES_BY_KIND = {
  grades: `
    select title || ' ' || coalesce(string_agg(value::text, ''), '') as line
    from sis.assessment left join sis.grade on grade.assessment_id = assessment.id
    group by assessment.id, title`,
  messages: 'select body as line from sis.message',
  invitations: `
    select person.email as line
    from sis.user as person left join sis.invitation on invitation.user_id = person.id
    where person.email like 'invitee%'`,
};

/** Returns one line for each stored write of the workload, by kind. Throws if a file has no bytes. */
export async function listStoredWrites(storage) {
  const stored = { files: [] };
  for (const [kind, query] of Object.entries(QUERIES_BY_KIND)) {
    stored[kind] = (await storage.pool.query(query)).rows.map(({ line }) => line);
  }
  for (const { id, storageKey } of await storage.db.selectFrom('file').selectAll().execute()) {
    stored.files.push(`${id} ${await hashFile(getStoredPath(storage, storageKey))}`);
  }
  return stored;
}
