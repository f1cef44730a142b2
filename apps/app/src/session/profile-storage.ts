import type { Platform } from '../platform/platform.ts';
import type { DeviceStorage } from '../platform/storage/types.ts';

/** Every key of a profile is `<area>/<profile id>/<name>`. */
export type StorageArea = 'cache' | 'outbox' | 'drafts';

/** One area of one profile. Names are relative to it. */
export interface ProfileStorage {
  getItem(name: string): Promise<string | null>;
  setItem(name: string, value: string): Promise<void>;
  removeItems(names: string[]): Promise<void>;
  listItems(namePrefix?: string): Promise<[name: string, value: string][]>;
}

/** Writes fail once `signal` aborts, so a late response cannot store anything after sign-out. */
export function createProfileStorage(
  storage: DeviceStorage,
  area: StorageArea,
  profileId: string,
  signal: AbortSignal,
): ProfileStorage {
  const prefix = `${area}/${profileId}/`;
  return {
    getItem: (name) => storage.getItem(prefix + name),
    async setItem(name, value) {
      signal.throwIfAborted();
      await storage.setItem(prefix + name, value);
    },
    removeItems: (names) => storage.multiRemove(names.map((name) => prefix + name)),
    async listItems(namePrefix = '') {
      const keys = await storage.getAllKeys();
      const items = await storage.multiGet(
        keys.filter((key) => key.startsWith(prefix + namePrefix)),
      );
      return items.flatMap(([key, value]) =>
        value === null ? [] : [[key.slice(prefix.length), value]],
      );
    },
  };
}

async function removeMatchingItems(
  { storage, sharedDevice }: Platform,
  isMatch: (area: string, profileId: string) => boolean,
): Promise<void> {
  for (const target of sharedDevice ? [sharedDevice.tabStorage, storage] : [storage]) {
    const matchingKeys = (await target.getAllKeys()).filter((key) => {
      const [area = '', profileId = ''] = key.split('/');
      return isMatch(area, profileId);
    });
    await target.multiRemove(matchingKeys);
  }
}

export function removeCachesExcept(platform: Platform, keptProfileIds: string[]): Promise<void> {
  return removeMatchingItems(
    platform,
    (area, profileId) => area === 'cache' && !keptProfileIds.includes(profileId),
  );
}

/** Removes every area of `profileIds`, including their unsent work. */
export function removeProfileData(platform: Platform, profileIds: string[]): Promise<void> {
  return removeMatchingItems(platform, (_area, profileId) => profileIds.includes(profileId));
}
