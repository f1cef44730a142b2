import { del, delMany, get, getMany, keys as getKeys, set } from 'idb-keyval';
import type { DeviceStorage } from './types.ts';

export const browserStorage: DeviceStorage = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: (key, value) => set(key, value),
  removeItem: (key) => del(key),
  getAllKeys: () => getKeys<string>(),
  async multiGet(keys) {
    const values = await getMany<string>(keys);
    return keys.map((key, index) => [key, values[index] ?? null]);
  },
  multiRemove: (keys) => delMany(keys),
};

export const browserTabStorage: DeviceStorage = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
  getAllKeys: async () => Object.keys(sessionStorage),
  multiGet: async (keys) => keys.map((key) => [key, sessionStorage.getItem(key)]),
  multiRemove: async (keys) => keys.forEach((key) => sessionStorage.removeItem(key)),
};
