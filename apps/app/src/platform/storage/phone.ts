import { defaultDatabaseDirectory } from 'expo-sqlite';
import Storage from 'expo-sqlite/kv-store';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { Tabs } from '../tabs/types.ts';
import type { DeviceStorage } from './types.ts';

const LOCK_NAME = 'device-storage';

/**
 * Runs one operation at a time, in call order. In expo-sqlite, concurrent statements can overtake
 * each other, and a write during `multiRemove` fails with "database is locked".
 */
export function createPhoneStorage(tabs: Tabs): DeviceStorage {
  return {
    getItem: (key) => tabs.runExclusive(LOCK_NAME, () => Storage.getItem(key)),
    setItem: (key, value) => tabs.runExclusive(LOCK_NAME, () => Storage.setItem(key, value)),
    removeItem: (key) => tabs.runExclusive(LOCK_NAME, () => Storage.removeItem(key)),
    getAllKeys: () => tabs.runExclusive(LOCK_NAME, () => Storage.getAllKeys()),
    multiGet: (keys) => tabs.runExclusive(LOCK_NAME, () => Storage.multiGet(keys)),
    multiRemove: (keys) => tabs.runExclusive(LOCK_NAME, () => Storage.multiRemove(keys)),
  };
}

/** On iOS the database lies under Documents, which is backed up. Android has `allowBackup` off. */
export async function excludeStorageFromBackup(storage: DeviceStorage): Promise<void> {
  if (Platform.OS === 'ios') {
    // The first read creates the directory.
    await storage.getAllKeys();
    await BlobUtil.ios.excludeFromBackupKey(defaultDatabaseDirectory);
  }
}
