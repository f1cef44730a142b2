import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { phoneRefreshTokenStore } from './credentials/phone.ts';
import { PhoneDateInput } from './date-input/phone.tsx';
import { phoneFiles } from './files/phone.ts';
import { createPhoneLinks } from './links/phone.ts';
import { subscribeToNetwork } from './network/device.ts';
import { phoneNotifications } from './notifications/phone.ts';
import type { Platform } from './platform.ts';
import { createPhoneStorage } from './storage/phone.ts';
import { createPhoneTabs } from './tabs/phone.ts';
import { phoneUpdates } from './updates/phone.ts';

const serverUrl: string = Constants.expoConfig?.extra?.serverUrl;
const tabs = createPhoneTabs();

export const phonePlatform: Platform = {
  serverUrl,
  fetch: (input, init) => fetch(input, init),
  createId: randomUUID,
  refreshTokenStore: phoneRefreshTokenStore,
  DateInput: PhoneDateInput,
  storage: createPhoneStorage(tabs),
  sharedDevice: null,
  tabs,
  subscribeToNetwork,
  links: createPhoneLinks(serverUrl),
  notifications: phoneNotifications,
  openSocket: (url) => new WebSocket(url),
  files: phoneFiles,
  updates: phoneUpdates,
};
