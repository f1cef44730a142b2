import { sql } from 'kysely';
import { getSystemDatabase } from '../access/system-database.ts';
import type { Database } from '../db/tables.ts';
import type { Job } from './job.ts';

/** Lower numbers run first, and `enqueueJob` uses 0. */
const BULK_PRIORITY = 10;

/**
 * Queues one run of `job` per payload with a single statement, in the transaction of `db`. These
 * runs yield to single jobs, so that a password reset does not wait behind a school's invitations.
 */
export async function enqueueJobs<Payload>(
  db: Database,
  job: Job<Payload>,
  payloads: readonly Payload[],
): Promise<void> {
  const specs = payloads.map((payload) => ({
    identifier: job.name,
    payload,
    max_attempts: job.maxAttempts,
    priority: BULK_PRIORITY,
  }));
  await sql`
    select from graphile_worker.add_jobs(array(
      select json_populate_recordset(null::graphile_worker.job_spec, ${JSON.stringify(specs)})
    ))`.execute(getSystemDatabase(db));
}
