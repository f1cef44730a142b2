import type { Pool } from '../db/pool.ts';

const HEARTBEAT_INTERVAL_MS = 5000;
const LOCK_TIMEOUT = '30 seconds';
/** graphile-worker waits e^attempts seconds, so the attempt after this one waits 148 s. */
const MAX_ATTEMPTS_COUNTED_IN_OUTAGE = 4;
/** An older job backs off as usual, until it has used its attempts. */
const MAX_OUTAGE_DURATION = '1 day';

/** The `last_error` of a job that failed because a service was unavailable. */
export const OUTAGE_JOB_ERROR = 'service unavailable';

/** Runs `callback`, and meanwhile keeps `recoverQueue` from unlocking the jobs of `workerId`. */
export async function runWithHeartbeat(
  pool: Pool,
  workerId: string | null,
  callback: () => Promise<void>,
): Promise<void> {
  const timer = setInterval(() => {
    pool
      .query(
        `insert into job_heartbeat values ($1, now())
         on conflict (worker_id) do update set sent_at = now()`,
        [workerId],
      )
      // Missed heartbeats can only make the job run twice, which every job must tolerate.
      .catch(() => {});
  }, HEARTBEAT_INTERVAL_MS);
  try {
    await callback();
  } finally {
    clearInterval(timer);
  }
}

/** graphile-worker itself would keep the jobs of a killed process locked for four hours. */
async function unlockAbandonedJobs(pool: Pool): Promise<void> {
  await pool.query('delete from job_heartbeat where sent_at < now() - $1::interval', [
    LOCK_TIMEOUT,
  ]);
  await pool.query(
    `select graphile_worker.force_unlock_workers(array[locked_by])
     from graphile_worker.jobs
     where locked_by is not null and locked_by not in (select worker_id from job_heartbeat)
     group by locked_by
     having max(locked_at) < now() - $1::interval`,
    [LOCK_TIMEOUT],
  );
}

/** Keeps an outage from using up a job's attempts and from stretching its back-off to hours. */
async function limitOutageBackoff(pool: Pool): Promise<void> {
  await pool.query(
    `select from graphile_worker.reschedule_jobs(
       array(
         select id from graphile_worker.jobs
         where last_error = $1 and attempts > $2 and attempts < max_attempts
           and locked_at is null and created_at > now() - $3::interval
       ),
       attempts => $2
     )`,
    [OUTAGE_JOB_ERROR, MAX_ATTEMPTS_COUNTED_IN_OUTAGE, MAX_OUTAGE_DURATION],
  );
}

/** Every server process calls this periodically. */
export async function recoverQueue(pool: Pool): Promise<void> {
  await unlockAbandonedJobs(pool);
  await limitOutageBackoff(pool);
}
