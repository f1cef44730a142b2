import { constants } from 'node:os';
import { runMain } from '@sis/server/operator-error';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

export type RegisterCleanup = (cleanup: () => Promise<unknown>) => void;

/**
 * Runs an entry point. When it returns, throws or gets a stop signal, the registered cleanups run in
 * reverse order and the process exits.
 */
export function runWithCleanup(
  main: (registerCleanup: RegisterCleanup) => Promise<void>,
): Promise<void> {
  const cleanups: Parameters<RegisterCleanup>[0][] = [];
  const stopSignal = new Promise<void>((resolve) => {
    for (const signal of STOP_SIGNALS) {
      // Not `once`: Ctrl-C arrives twice, from the terminal and from npm.
      process.on(signal, () => {
        process.exitCode = 128 + constants.signals[signal];
        resolve();
      });
    }
  });

  return runMain(async () => {
    try {
      await Promise.race([stopSignal, main((cleanup) => cleanups.push(cleanup))]);
    } finally {
      for (let cleanup = cleanups.pop(); cleanup; cleanup = cleanups.pop()) {
        await cleanup().catch(console.error);
      }
    }
    process.exit();
  });
}
