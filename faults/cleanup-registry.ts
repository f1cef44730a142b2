import { afterAll } from 'vitest';

/** Returns a function that registers cleanups. They run after the file's tests, in reverse order. */
export function createCleanupRegistry() {
  const cleanups = [];
  afterAll(async () => {
    for (const cleanup of cleanups) {
      await cleanup();
    }
  });
  return (cleanup) => cleanups.unshift(cleanup);
}
