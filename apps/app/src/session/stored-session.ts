import type { ProfileSummary } from '@sis/contract/accounts';
import type { Platform } from '../platform/platform.ts';

const STORAGE_KEY = 'session';
const LOCK_NAME = 'stored-session';

/** What the app needs to open without the server. Without this record nobody is signed in. */
export interface StoredSession {
  /** Made on the device for each sign-in. */
  signInId: string;
  isOwnDevice: boolean;
  profiles: ProfileSummary[];
  /** Also holds the profiles that were removed since the sign-in, whose data sign-out must delete. */
  knownProfileIds: string[];
  lastProfileId: string | undefined;
}

export async function readStoredSession({ storage }: Platform): Promise<StoredSession | null> {
  const json = await storage.getItem(STORAGE_KEY);
  return json === null ? null : JSON.parse(json);
}

export function writeStoredSession(platform: Platform, session: StoredSession): Promise<void> {
  return platform.tabs.runExclusive(LOCK_NAME, () =>
    platform.storage.setItem(STORAGE_KEY, JSON.stringify(session)),
  );
}

/** Runs `task` unless another tab has ended or replaced the sign-in `signInId`. */
function runIfCurrent(
  platform: Platform,
  signInId: string,
  task: (session: StoredSession) => Promise<void>,
): Promise<void> {
  return platform.tabs.runExclusive(LOCK_NAME, async () => {
    const session = await readStoredSession(platform);
    if (session?.signInId === signInId) {
      await task(session);
    }
  });
}

export function updateStoredSession(
  platform: Platform,
  signInId: string,
  changes: Partial<StoredSession>,
): Promise<void> {
  return runIfCurrent(platform, signInId, (session) =>
    platform.storage.setItem(STORAGE_KEY, JSON.stringify({ ...session, ...changes })),
  );
}

/** Runs `cleanUp` first, so that an interrupted cleanup leaves the user visibly signed in. */
export function removeStoredSession(
  platform: Platform,
  signInId: string,
  cleanUp: () => Promise<void>,
): Promise<void> {
  return runIfCurrent(platform, signInId, () =>
    cleanUp().finally(() => platform.storage.removeItem(STORAGE_KEY)),
  );
}
