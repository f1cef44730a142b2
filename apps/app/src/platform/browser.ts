import { BrowserDateInput } from './date-input/browser.tsx';
import { browserFiles } from './files/browser.ts';
import { browserLinks } from './links/browser.ts';
import { subscribeToNetwork } from './network/device.ts';
import { browserNotifications } from './notifications/browser.ts';
import type { Platform } from './platform.ts';
import { browserStorage, browserTabStorage } from './storage/browser.ts';
import { browserTabs } from './tabs/browser.ts';
import { createBrowserUpdates } from './updates/browser.ts';
import { subscribeToUserActivity } from './user-activity/browser.ts';

export const browserPlatform: Platform = {
  serverUrl: window.location.origin,
  fetch: window.fetch.bind(window),
  createId: () => crypto.randomUUID(),
  refreshTokenStore: null,
  DateInput: BrowserDateInput,
  storage: browserStorage,
  sharedDevice: { tabStorage: browserTabStorage, subscribeToUserActivity },
  tabs: browserTabs,
  subscribeToNetwork,
  links: browserLinks,
  setDocumentTitle(title) {
    document.title = title;
  },
  notifications: browserNotifications,
  openSocket: (url) => new WebSocket(url),
  files: browserFiles,
  updates: createBrowserUpdates(),
};
