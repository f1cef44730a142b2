import type { RawBuilder } from 'kysely';
import type { Database } from '../../db/tables.ts';

/** Parses the text column `json` of a one-row query. Text skips the handle's mapping of every key. */
export async function queryJson<Result>(
  db: Database,
  query: RawBuilder<{ json: string }>,
): Promise<Result> {
  const {
    rows: [row],
  } = await query.execute(db);
  if (!row) {
    throw new Error('query must return one row, but returned none');
  }
  return JSON.parse(row.json) as Result;
}
