import { useIsFocused } from '@react-navigation/native';
import {
  type Conversation,
  listMessages,
  markConversationRead,
  type Message,
  type MessagePage,
} from '@sis/contract/messages';
import { buildRequest } from '@sis/contract/request';
import { useCallback, useEffect, useLayoutEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useProfileSync } from '../../../sync/profile-sync.ts';
import { useMutation } from '../../../sync/use-mutation.ts';
import { type Query, useQuery } from '../../../sync/use-query.ts';
import { useLiveEvents } from '../../live/live-events.ts';
import { ThreadStore } from './thread-store.ts';

interface Thread {
  query: Query<MessagePage>;
  store: ThreadStore;
  messages: Message[];
  hasOlder: boolean;
}

/** The next reconnect repeats a catch-up or read mark that has failed. */
function ignoreFailure(): void {}

/** The calling component must be keyed by `conversation.id`. */
export function useThread({ id: conversationId, participants }: Conversation): Thread {
  const { sendRequest } = useProfileSync();
  const query = useQuery(listMessages, { conversationId });
  const [store] = useState(
    () =>
      new ThreadStore((range) =>
        sendRequest(buildRequest(listMessages, { conversationId, ...range })),
      ),
  );
  const latestPage = query.data;

  useLayoutEffect(() => {
    if (latestPage) {
      store.applyLatestPage(latestPage).catch(ignoreFailure);
    }
  }, [latestPage, store]);

  useLiveEvents((event) => {
    if (event.type === 'ready') {
      store.fetchMissedMessages().catch(ignoreFailure);
    }
    if (event.type === 'message.new' && event.conversationId === conversationId) {
      const sender = participants.find(({ id }) => id === event.message.senderId);
      store.addLiveMessage({ ...event.message, senderName: sender?.name ?? '' });
    }
  });

  return { query, store, ...useSyncExternalStore(store.state.subscribe, store.state.getValue) };
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Moves the read mark to `lastStamp` while the thread is in front of the user. */
export function useReadMark(
  { id: conversationId, lastReadAt }: Conversation,
  lastStamp: string | undefined,
): void {
  const { mutate: markRead } = useMutation(markConversationRead);
  const isFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'active',
  );
  const isDue = isFocused && isAppActive && lastStamp !== undefined && lastStamp > lastReadAt;

  const sendReadMark = useCallback(() => {
    if (isDue) {
      markRead({ conversationId, lastReadAt: lastStamp }).catch(ignoreFailure);
    }
  }, [conversationId, isDue, lastStamp, markRead]);

  useEffect(sendReadMark, [sendReadMark]);
  useLiveEvents(({ type }) => {
    if (type === 'ready') {
      sendReadMark();
    }
  });
}
