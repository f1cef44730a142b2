import * as SecureStore from 'expo-secure-store';
import type { RefreshTokenStore } from './types.ts';

const KEY = 'refresh-token';

// Readable by background tasks while the phone is locked, and never restored to another device.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const phoneRefreshTokenStore: RefreshTokenStore = {
  getToken: () => SecureStore.getItemAsync(KEY, OPTIONS),
  setToken: (token) => SecureStore.setItemAsync(KEY, token, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
