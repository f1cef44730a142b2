import { sql } from 'kysely';
import { getSystemDatabase } from '../access/system-database.ts';
import type { Database } from '../db/tables.ts';
import type { Services } from '../services.ts';

export interface JobContext extends Services {
  /** Starts at 1. */
  attempt: number;
}

/** Background work. It runs outside any transaction and at least once, so it must be idempotent. */
export interface Job<Payload> {
  name: string;
  /** The default is 25, with exponential back-off. */
  maxAttempts?: number;
  /** A crontab time pattern in UTC, for a job that also runs periodically with no payload. */
  schedule?: string;
  run(payload: Payload, context: JobContext): Promise<void>;
}

interface EnqueueOptions {
  runAt?: Date;
  /** Replaces a waiting job that has the same key. */
  key?: string;
}

/** Queues `job` in the transaction of `db`: it runs only if that commits. Payloads hold ids only. */
export async function enqueueJob<Payload>(
  db: Database,
  job: Job<Payload>,
  payload: Payload,
  { runAt, key }: EnqueueOptions = {},
): Promise<void> {
  await sql`
    select from graphile_worker.add_job(
      ${job.name}, ${JSON.stringify(payload)}::json,
      run_at => ${runAt ?? null}, max_attempts => ${job.maxAttempts ?? null}, job_key => ${key ?? null}
    )`.execute(getSystemDatabase(db));
}
