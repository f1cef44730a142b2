import type { Platform } from '../platform/platform.ts';
import { removeActivityRecord } from './idle-timeout.ts';
import { removeCachesExcept, removeProfileData } from './profile-storage.ts';
import type { RefreshToken } from './refresh-token.ts';
import { removeStoredSession, type StoredSession } from './stored-session.ts';

/** Deletes what a sign-in left on the device. If it has expired, the outbox and drafts stay. */
export async function eraseSignIn(
  platform: Platform,
  refreshToken: RefreshToken,
  { signInId, knownProfileIds }: StoredSession,
  { hasExpired }: { hasExpired: boolean },
): Promise<void> {
  await Promise.allSettled([
    platform.files.deleteLocalCopies(),
    platform.notifications.dismissAll(),
  ]);
  await removeStoredSession(platform, signInId, async () => {
    if (!hasExpired) {
      platform.links.clearCurrentUrl();
      await removeProfileData(platform, knownProfileIds);
    }
    await removeActivityRecord(platform);
    await refreshToken.scheduleRevocation();
  });
  await removeCachesExcept(platform, []);
}
