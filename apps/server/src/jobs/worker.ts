import {
  Logger,
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
  type TaskList,
} from 'graphile-worker';
import type { Pool } from '../db/pool.ts';
import { features } from '../features.ts';
import type { Services } from '../services.ts';

const CONCURRENCY = 4;

const jobs = features.flatMap((feature) => feature.jobs ?? []);

export function createWorkerOptions(
  services: Services,
  pool: Pool,
  logError: (message: string) => void,
): RunnerOptions {
  const taskList: TaskList = {};
  for (const job of jobs) {
    taskList[job.name] = (payload, helpers) =>
      job.run(payload, { ...services, attempt: helpers.job.attempts });
  }
  const logger = new Logger(() => (level: string, message) => {
    if (level === 'error') {
      logError(message);
    }
  });
  return { pgPool: pool, taskList, logger, concurrency: CONCURRENCY, noHandleSignals: true };
}

export function startWorker(
  services: Services,
  pool: Pool,
  logError: (message: string, error?: unknown) => void,
): Promise<Runner> {
  const cronItems = jobs.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule }] : [],
  );
  return run({
    ...createWorkerOptions(services, pool, logError),
    parsedCronItems: parseCronItems(cronItems),
  });
}
