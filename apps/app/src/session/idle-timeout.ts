import { MINUTE_MS } from '@sis/rules/durations';
import type { Platform } from '../platform/platform.ts';

const IDLE_TIMEOUT_MS = 30 * MINUTE_MS;
const CHECK_INTERVAL_MS = 15_000;

/** In the storage that tabs share, so that activity in one tab counts for all. */
const LAST_ACTIVITY_KEY = 'last-activity';

export function recordActivity({ storage }: Platform): Promise<void> {
  return storage.setItem(LAST_ACTIVITY_KEY, String(Date.now()));
}

export function removeActivityRecord({ storage }: Platform): Promise<void> {
  return storage.removeItem(LAST_ACTIVITY_KEY);
}

export async function hasIdleTimeoutElapsed({ storage }: Platform): Promise<boolean> {
  const lastActivityAt = Number(await storage.getItem(LAST_ACTIVITY_KEY));
  // The absolute value keeps a clock that is set back from extending the session.
  return Math.abs(Date.now() - lastActivityAt) >= IDLE_TIMEOUT_MS;
}

interface IdleListeners {
  onActivity: () => void;
  onTimeout: () => void;
}

/** Counts only the user's input as activity, never a request. Returns the function that stops it. */
export function startIdleMonitor(
  platform: Platform,
  { onActivity, onTimeout }: IdleListeners,
): () => void {
  let lastInputAt = 0;

  async function checkTimeout({ hasInput }: { hasInput: boolean }): Promise<void> {
    // The first input after a computer wakes up can precede the timer, and must not count.
    if (await hasIdleTimeoutElapsed(platform)) {
      onTimeout();
    } else if (hasInput) {
      await recordActivity(platform);
      onActivity();
    }
  }

  const timer = setInterval(() => void checkTimeout({ hasInput: false }), CHECK_INTERVAL_MS);
  const unsubscribe = platform.sharedDevice?.subscribeToUserActivity(() => {
    if (Math.abs(Date.now() - lastInputAt) >= CHECK_INTERVAL_MS) {
      lastInputAt = Date.now();
      void checkTimeout({ hasInput: true });
    }
  });
  return () => {
    clearInterval(timer);
    unsubscribe?.();
  };
}
