import cluster, { type Worker } from 'node:cluster';
import { once } from 'node:events';
import { connectAndMigrate } from './db/migrate.ts';
import { createLogger } from './logger.ts';
import { OperatorError } from './operator-error.ts';
import type { Settings } from './settings.ts';
import { SHUTDOWN_TIMEOUT_MS, waitForStopSignal } from './stop-signal.ts';

const RESTART_DELAY_MS = 1000;
const KILL_TIMEOUT_MS = SHUTDOWN_TIMEOUT_MS + 2000;

function waitUntilListening(worker: Worker): Promise<void> {
  return new Promise((resolve, reject) => {
    worker.once('listening', () => resolve());
    worker.once('exit', () => reject(new OperatorError('A server process failed to start.')));
  });
}

async function stopWorker({ process: child }: Worker): Promise<void> {
  const killTimer = setTimeout(() => child.kill('SIGKILL'), KILL_TIMEOUT_MS);
  child.kill('SIGTERM');
  await once(child, 'exit');
  clearTimeout(killTimer);
}

/** Runs `processCount` server processes on one port, and replaces any that exits. */
export async function superviseProcesses(settings: Settings, processCount: number): Promise<never> {
  const logger = createLogger(settings.LOG_LEVEL);
  await connectAndMigrate(settings.DATABASE_URL);
  // Workers inherit the settings, so a replacement does not pick up a changed settings file.
  cluster.setupPrimary({
    execArgv: process.execArgv.filter((flag) => !flag.startsWith('--env-file')),
  });
  const workers = new Set<Worker>();
  let isStopping = false;

  function forkWorker(): void {
    if (isStopping) {
      return;
    }
    const worker = cluster.fork();
    workers.add(worker);
    worker.on('error', (error) => logger.error({ err: error }, 'server process unreachable'));
    worker.once('exit', (exitCode, signal) => {
      workers.delete(worker);
      if (!isStopping) {
        logger.error({ processId: worker.process.pid, exitCode, signal }, 'server process exited');
        setTimeout(forkWorker, RESTART_DELAY_MS);
      }
    });
  }

  async function reportStartup(): Promise<void> {
    await Promise.all([...workers].map(waitUntilListening));
    logger.info({ processCount }, 'server ready');
  }

  const stopSignal = waitForStopSignal();
  for (let index = 0; index < processCount; index++) {
    forkWorker();
  }
  try {
    await Promise.race([reportStartup(), stopSignal]);
    await stopSignal;
  } finally {
    isStopping = true;
    await Promise.allSettled([...workers].map(stopWorker));
  }
  process.exit(0);
}
