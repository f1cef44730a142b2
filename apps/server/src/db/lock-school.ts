import type { Database } from './tables.ts';

/** Serializes the changes to a school's people and structure with each other and with imports. */
export async function lockSchool(db: Database): Promise<void> {
  await db.selectFrom('school').select('id').forNoKeyUpdate().execute();
}
