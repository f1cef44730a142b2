import { DAY_MS } from '@sis/rules/durations';
import { sql } from 'kysely';
import { getSystemDatabase } from '../access/system-database.ts';
import type { Job } from './job.ts';

/** A device can replay a command for as long as the command's school year lasts. */
const RECEIPT_RETENTION_MS = 366 * DAY_MS;

/** Deletes old command receipts, and jobs that used their last attempt over 30 days ago. */
export const pruneJob: Job<unknown> = {
  name: 'prune_receipts_and_jobs',
  schedule: '40 2 * * *',
  async run(_payload, services) {
    const db = getSystemDatabase(services.db);
    const cutoff = new Date(services.clock().getTime() - RECEIPT_RETENTION_MS);
    await db.deleteFrom('commandReceipt').where('createdAt', '<', cutoff).execute();
    await sql`
      select from graphile_worker.complete_jobs(array(
        select id from graphile_worker.jobs
        where attempts >= max_attempts and run_at < now() - interval '30 days'
      ))`.execute(db);
  },
};
