import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { createPhoneTabs } from '../tabs/phone.ts';
import { createPhoneStorage, excludeStorageFromBackup } from './phone.ts';

jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn() } }));
jest.mock('expo-sqlite', () => ({ defaultDatabaseDirectory: '/Documents/SQLite' }));
// `multiRemove` uses `withExclusiveTransactionAsync`, whose documented failure this reproduces.
jest.mock('expo-sqlite/kv-store', () => {
  const items = new Map();
  let isLocked = false;
  return {
    getAllKeys: async () => [...items.keys()],
    async setItem(key, value) {
      if (isLocked) {
        throw new Error('database is locked');
      }
      items.set(key, value);
    },
    async multiRemove(keys) {
      isLocked = true;
      await Promise.resolve();
      keys.forEach((key) => items.delete(key));
      isLocked = false;
    },
  };
});

const storage = createPhoneStorage(createPhoneTabs());

test('a write during a removal is stored', async () => {
  await storage.setItem('draft', 'text');
  await Promise.all([storage.multiRemove(['draft']), storage.setItem('command', 'text')]);
  expect(await storage.getAllKeys()).toEqual(['command']);
});

test('the database directory is excluded from backups on iOS', async () => {
  await excludeStorageFromBackup(storage);
  const expectedCalls = Platform.OS === 'ios' ? [['/Documents/SQLite']] : [];
  expect(BlobUtil.ios.excludeFromBackupKey.mock.calls).toEqual(expectedCalls);
});
