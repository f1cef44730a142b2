import { createContext } from 'react';
import { AppState } from 'react-native';
import { useSelector } from 'react-redux';
import type { Tabs } from '../platform/tabs/types.ts';
import type { SendRequest } from '../session/http-client.ts';
import type { Session } from '../session/session.ts';
import { useRequiredContext } from '../use-required-context.ts';
import { invalidateTopics, type StoreServices } from './api.ts';
import { openCommandRecords } from './command.ts';
import { draftsSlice, openDraftRecords } from './drafts.ts';
import { OutboxSender } from './outbox-sender.ts';
import { OutboxStorage } from './outbox-storage.ts';
import { ReadCache } from './read-cache.ts';
import { readsSlice } from './reads-slice.ts';
import { createStore, type ProfileStore, type StoreState } from './store.ts';
import type { VersionedRecords } from './versioned-records.ts';

/** Without it, one request that always fails among others that succeed would cause a busy loop. */
const MIN_RECONNECT_INTERVAL_MS = 5000;

/** The store of one profile, and what connects it to the device's storage and the server. */
export interface ProfileSync extends StoreServices {
  profileId: string;
  /** Epoch milliseconds. No read of `store` started earlier. */
  loadedAt: number;
  store: ProfileStore;
  outbox: OutboxStorage;
  sender: OutboxSender;
  draftRecords: VersionedRecords<unknown>;
}

export const ProfileSyncContext = createContext<ProfileSync | null>(null);

export function useProfileSync(): ProfileSync {
  return useRequiredContext(ProfileSyncContext, 'ProfileSyncContext');
}

export const useStoreSelector = useSelector.withTypes<StoreState>();

/** Resolves once the store holds the stored drafts and commands of `profileId`. */
export async function loadProfileSync(
  session: Session,
  tabs: Tabs,
  profileId: string,
): Promise<ProfileSync> {
  const sendRequest: SendRequest = (request, headers) =>
    session.sendAsProfile(profileId, request, headers);
  const cache = new ReadCache(session.openStorage('cache', profileId));
  const store = createStore({ sendRequest, cache });
  const records = openCommandRecords(session, profileId);
  const outbox = new OutboxStorage({ profileId, records, store, tabs });
  const sender = new OutboxSender({ profileId, outbox, store, tabs, sendRequest });
  const draftRecords = openDraftRecords(session, profileId);

  const [drafts] = await Promise.all([draftRecords.readAll(), outbox.loadCommands()]);
  for (const [key, value] of Object.entries(drafts)) {
    store.dispatch(draftsSlice.actions.setDraft({ key, json: JSON.stringify(value) }));
  }
  return {
    profileId,
    loadedAt: Date.now(),
    store,
    outbox,
    sender,
    draftRecords,
    sendRequest,
    cache,
  };
}

/**
 * Sends the outbox now, and again with a refetch of the open reads on every reconnect and return
 * to the foreground. Returns the function that stops it.
 */
export function startProfileSync(
  session: Session,
  tabs: Tabs,
  { profileId, store, outbox, sender }: ProfileSync,
): () => void {
  function sendAndRefetch(): void {
    void sender.sendCommands();
    store.dispatch(invalidateTopics());
  }

  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let nextReconnectAt = 0;
  function handleReconnect(): void {
    nextReconnectAt = performance.now() + MIN_RECONNECT_INTERVAL_MS;
    store.dispatch(readsSlice.actions.countReconnect());
    sendAndRefetch();
  }

  const unsubscribeFromConnection = session.isOffline.subscribe(() => {
    clearTimeout(reconnectTimer);
    if (!session.isOffline.getValue()) {
      const delayMs = Math.max(nextReconnectAt - performance.now(), 0);
      reconnectTimer = setTimeout(handleReconnect, delayMs);
    }
  });
  const unsubscribeFromTabs = tabs.subscribe((message) => {
    if (message.type === 'outboxChanged' && message.profileId === profileId) {
      void outbox.loadCommands();
      // This tab takes over if the other one closes before it has sent everything.
      void sender.sendCommands();
    }
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      sendAndRefetch();
    }
  });
  sender.start();

  return () => {
    sender.stop();
    unsubscribeFromConnection();
    unsubscribeFromTabs();
    appStateSubscription.remove();
  };
}
