import { randomUUID } from 'node:crypto';
import type { Platform } from '../src/platform/platform.ts';
import type { DeviceStorage } from '../src/platform/storage/types.ts';
import { createPhoneTabs } from '../src/platform/tabs/phone.ts';
import { Session } from '../src/session/session.ts';
import type { FakeServer } from './fake-server.ts';

const SERVER_URL = 'https://school.example';

export function createMemoryStorage(): DeviceStorage {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
    multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null]),
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
  };
}

/** Records what is shown in `alerts`. A request for permission is granted. */
export function createTestNotifications(permission = 'undetermined') {
  const notifications = {
    permission,
    alerts: [],
    requiresUserGesture: false,
    getPermission: async () => notifications.permission,
    requestPermission: async () => (notifications.permission = 'granted'),
    openSettings: async () => {},
    getPushToken: async () => null,
    showAlert: async (alert) => void notifications.alerts.push(alert),
    dismissAll: async () => void notifications.alerts.splice(0),
    subscribeToTaps: () => () => {},
  };
  return notifications;
}

/** A phone that keeps everything in memory and talks to `server`. Nobody is signed in. */
export function createTestPlatform(
  server: FakeServer,
  overrides: Partial<Platform> = {},
): Platform {
  const keychain = createMemoryStorage();
  return {
    serverUrl: SERVER_URL,
    fetch: server.fetch,
    createId: randomUUID,
    refreshTokenStore: {
      getToken: () => keychain.getItem('token'),
      setToken: (token) => keychain.setItem('token', token),
      deleteToken: () => keychain.removeItem('token'),
    },
    DateInput: () => null,
    storage: createMemoryStorage(),
    sharedDevice: null,
    tabs: createPhoneTabs(),
    subscribeToNetwork: () => () => {},
    links: {
      prefixes: [SERVER_URL],
      getCurrentUrl: async () => null,
      subscribe: () => () => {},
      clearCurrentUrl() {},
    },
    notifications: createTestNotifications(),
    openSocket: () => ({ send() {}, close() {} }),
    files: { sources: ['document', 'photoLibrary', 'camera'], deleteLocalCopies: async () => {} },
    updates: { version: '1.0.0', isEnabled: false },
    ...overrides,
  };
}

/** Like `createTestPlatform`, with the account of `server` signed in. */
export async function createSignedInPlatform(
  server: FakeServer,
  overrides: Partial<Platform> = {},
): Promise<Platform> {
  const platform = createTestPlatform(server, overrides);
  server.hasSession = true;
  await new Session(platform).start(server.createGrant(), { isOwnDevice: !platform.sharedDevice });
  return platform;
}
