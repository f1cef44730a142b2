import { setTimeout } from 'node:timers/promises';
import {
  type CronItem,
  Logger,
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
  type Task,
} from 'graphile-worker';
import type { Pool } from '../db/pool.ts';
import { features } from '../features.ts';
import { isOutageError } from '../outage.ts';
import type { Services } from '../services.ts';
import type { Job } from './job.ts';
import { pruneJob } from './prune-job.ts';
import { OUTAGE_JOB_ERROR, recoverQueue, runWithHeartbeat } from './queue-recovery.ts';

const CONCURRENCY = 4;
const RECOVERY_INTERVAL_MS = 5000;
const RESTART_DELAY_MS = 2000;

const jobs = [...features.flatMap((feature) => feature.jobs ?? []), pruneJob];
const scheduledCronItems = jobs.flatMap(({ name, schedule }) =>
  schedule ? [{ task: name, match: schedule }] : [],
);

/** `message` holds no personal data, but `error` can. */
type LogError = (message: string, error?: unknown) => void;

function createTask(job: Job<unknown>, services: Services, pool: Pool, logError: LogError): Task {
  return async (payload, { job: { id, attempts: attempt, locked_by: workerId } }) => {
    try {
      await runWithHeartbeat(pool, workerId, () => job.run(payload, { ...services, attempt }));
    } catch (error) {
      logError(`job ${job.name} ${id} failed in attempt ${attempt}`, error);
      // The queue stores the message, and the original one can quote an e-mail address.
      throw new Error(isOutageError(error) ? OUTAGE_JOB_ERROR : 'see the server log', {
        cause: error,
      });
    }
  };
}

export function createWorkerOptions(
  services: Services,
  pool: Pool,
  logError: LogError,
): RunnerOptions {
  const taskList = Object.fromEntries(
    jobs.map((job) => [job.name, createTask(job, services, pool, logError)]),
  );
  const logger = new Logger(() => (level: string, message, details) => {
    // A task has logged its own failure.
    if (level === 'error' && !details?.failure) {
      logError(message);
    }
  });
  return { pgPool: pool, taskList, logger, concurrency: CONCURRENCY, noHandleSignals: true };
}

function stopRunner(runner: Runner): void {
  // `stop` rejects if the runner is already stopping.
  runner.stop().catch(() => {});
}

/**
 * graphile-worker caches the outcome of its first query. If that failed, every later poll rejects
 * with the same error object, and the runner would never run a job.
 */
function stopOnCachedFailure(runner: Runner): void {
  let previousError: unknown;
  runner.events.on('worker:getJob:error', ({ error }) => {
    if (error === previousError) {
      stopRunner(runner);
    }
    previousError = error;
  });
}

async function startRunner(
  services: Services,
  pool: Pool,
  logError: LogError,
  cronItems: CronItem[],
): Promise<Runner> {
  const runner = await run({
    ...createWorkerOptions(services, pool, logError),
    parsedCronItems: parseCronItems(cronItems),
    // A batched result that cannot be recorded stops the runner. An unbatched one would be an
    // unhandled rejection, which ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
  const recoveryTimer = setInterval(() => {
    recoverQueue(pool).catch((error) => logError('job queue recovery failed', error));
  }, RECOVERY_INTERVAL_MS);
  runner.events.once('stop', () => clearInterval(recoveryTimer));
  stopOnCachedFailure(runner);
  return runner;
}

/** Runs jobs until `stop`. A runner that a database failure has stopped is replaced. */
export async function startWorker(
  services: Services,
  pool: Pool,
  logError: LogError,
  { cronItems = scheduledCronItems } = {},
): Promise<{ stop: () => Promise<void> }> {
  let runner = await startRunner(services, pool, logError, cronItems);
  let isStopping = false;

  async function restartUntilStopped(): Promise<void> {
    await runner.promise;
    while (!isStopping) {
      try {
        await setTimeout(RESTART_DELAY_MS);
        runner = await startRunner(services, pool, logError, cronItems);
        await (isStopping ? runner.stop() : runner.promise);
      } catch (error) {
        logError('job runner failed to restart', error);
      }
    }
  }

  const completion = restartUntilStopped();
  return {
    stop(): Promise<void> {
      isStopping = true;
      stopRunner(runner);
      return completion;
    },
  };
}
