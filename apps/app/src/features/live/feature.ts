import { RECENT_TOPICS_WINDOW_MS } from '@sis/contract/live';
import type { Topic } from '@sis/contract/route';
import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { usePlatform } from '../../platform/platform.ts';
import { useSession } from '../../session/session-context.ts';
import type { AppFeature } from '../../shell/feature.ts';
import { useProfile } from '../../shell/profile-context.ts';
import { useProfileSync } from '../../sync/profile-sync.ts';
import { useRefetchTopics } from '../../sync/use-query.ts';
import { LiveConnection } from './live-connection.ts';
import { useLiveEvents } from './live-events.ts';

/** Hints that arrive within this time cause one refetch. */
const HINT_BATCH_MS = 250;

function useLiveConnection(): void {
  const platform = usePlatform();
  const session = useSession();
  const profileId = useProfile().user.id;

  useEffect(() => {
    const connection = new LiveConnection(platform, session, profileId);
    connection.connect();
    // A socket can die without a close event while the app is suspended or the network changes.
    const unsubscribeFromNetwork = platform.subscribeToNetwork(connection.connect);
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        connection.connect();
      }
    });
    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
      connection.disconnect();
    };
  }, [platform, profileId, session]);
}

function LiveUpdates(): null {
  const refetchTopics = useRefetchTopics();
  const { loadedAt } = useProfileSync();
  const hintedTopics = useRef<Topic[]>([]);
  useLiveConnection();

  useLiveEvents((event) => {
    if (event.type === 'ready') {
      // Just after launch, only `recentTopics` can have changed since the first reads.
      const isJustLaunched = Math.abs(Date.now() - loadedAt) < RECENT_TOPICS_WINDOW_MS;
      void refetchTopics(isJustLaunched && event.recentTopics ? event.recentTopics : undefined);
    }
    if (event.type === 'refetch') {
      if (hintedTopics.current.length === 0) {
        setTimeout(() => refetchTopics(hintedTopics.current.splice(0)), HINT_BATCH_MS);
      }
      hintedTopics.current.push(...event.topics);
    }
  });
  return null;
}

export const liveFeature: AppFeature = { screens: [], ProfileEffects: LiveUpdates };
