-- A job worker writes here while it runs a long job; see jobs/queue-recovery.ts. Like the queue
-- itself, the table holds no school's data and is outside the schema that requests can reach.
create table public.job_heartbeat (
  worker_id text primary key,
  sent_at timestamptz not null
);
