import { type ComponentType, createContext } from 'react';
import { useRequiredContext } from '../use-required-context.ts';
import type { RefreshTokenStore } from './credentials/types.ts';
import type { DateInputProps } from './date-input/types.ts';
import type { DeviceFiles } from './files/types.ts';
import type { Links } from './links/types.ts';
import type { SystemNotifications } from './notifications/types.ts';
import type { DeviceStorage } from './storage/types.ts';
import type { Tabs } from './tabs/types.ts';
import type { AppUpdates } from './updates/types.ts';

/** Returns the function that unsubscribes. */
type Subscribe = (listener: () => void) => () => void;

/** Everything that differs between a phone and a browser. The entry point hands it to the app. */
export interface Platform {
  /** An origin with no trailing slash. */
  serverUrl: string;
  fetch: typeof fetch;
  /** Returns a random UUID. */
  createId: () => string;
  /** Null in the browser, where the server keeps the token in an HttpOnly cookie. */
  refreshTokenStore: RefreshTokenStore | null;
  DateInput: ComponentType<DateInputProps>;
  storage: DeviceStorage;
  /** Null on phones, which always count as the user's own device. */
  sharedDevice: {
    /** Lasts as long as the browser tab. */
    tabStorage: DeviceStorage;
    subscribeToUserActivity: Subscribe;
  } | null;
  tabs: Tabs;
  /** Reports that the device has gained, lost or changed its network. */
  subscribeToNetwork: Subscribe;
  links: Links;
  /** Absent on phones. */
  setDocumentTitle?: (title: string) => void;
  notifications: SystemNotifications;
  openSocket: (url: string) => WebSocket;
  files: DeviceFiles;
  updates: AppUpdates;
}

export const PlatformContext = createContext<Platform | null>(null);

export function usePlatform(): Platform {
  return useRequiredContext(PlatformContext, 'PlatformContext');
}
