/** How long requests and jobs in progress may take to finish after a stop signal. */
export const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Resolves at the first SIGINT or SIGTERM. Later ones are ignored: a supervisor repeats them. */
export function waitForStopSignal(): Promise<void> {
  return new Promise((resolve) => {
    process.on('SIGINT', () => resolve());
    process.on('SIGTERM', () => resolve());
  });
}
