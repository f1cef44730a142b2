import { del, get, set } from 'idb-keyval';
import type { DeviceStorage } from './types.ts';

export const browserStorage: DeviceStorage = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: (key, value) => set(key, value),
  removeItem: (key) => del(key),
};
