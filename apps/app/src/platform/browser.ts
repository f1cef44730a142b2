import { BrowserDateInput } from './date-input/browser.tsx';
import { browserLinks } from './links/browser.ts';
import type { Platform } from './platform.ts';
import { browserStorage } from './storage/browser.ts';

export const browserPlatform: Platform = {
  serverUrl: window.location.origin,
  fetch: window.fetch.bind(window),
  createId: () => crypto.randomUUID(),
  refreshTokenStore: null,
  DateInput: BrowserDateInput,
  storage: browserStorage,
  links: browserLinks,
};
