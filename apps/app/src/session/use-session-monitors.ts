import { MINUTE_MS } from '@sis/rules/durations';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { usePlatform } from '../platform/platform.ts';
import { startIdleMonitor } from './idle-timeout.ts';
import { useIsOffline, useSession, useSessionState } from './session-context.ts';

const MIN_PROBE_INTERVAL_MS = 4000;
const KEEP_ALIVE_INTERVAL_MS = 2 * MINUTE_MS;

function useOtherTabs(): void {
  const { tabs } = usePlatform();
  const session = useSession();
  useEffect(() => {
    const unsubscribe = tabs.subscribe(({ type }) => {
      if (type === 'sessionChanged') {
        void session.restore();
      }
    });
    // A suspended tab can miss a message.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active' && session.getState().status === 'signedIn') {
        void session.restore();
      }
    });
    return () => {
      unsubscribe();
      subscription.remove();
    };
  }, [session, tabs]);
}

function useConnectionProbe(): void {
  const { subscribeToNetwork } = usePlatform();
  const session = useSession();
  const isOffline = useIsOffline();

  useEffect(
    () => subscribeToNetwork(() => void session.checkConnection()),
    [session, subscribeToNetwork],
  );

  useEffect(() => {
    if (!isOffline) {
      return;
    }
    let isProbing = false;
    async function probeServer(): Promise<void> {
      if (!isProbing) {
        isProbing = true;
        await session.checkConnection();
        isProbing = false;
      }
    }
    // The jitter spreads the load when a whole school reconnects.
    const timer = setInterval(probeServer, MIN_PROBE_INTERVAL_MS * (1 + Math.random()));
    return () => clearInterval(timer);
  }, [isOffline, session]);
}

function useIdleTimeout(): void {
  const platform = usePlatform();
  const session = useSession();
  const state = useSessionState();
  const isSharedDevice = state.status === 'signedIn' && !state.isOwnDevice;

  useEffect(() => {
    if (!isSharedDevice) {
      return;
    }
    let lastKeepAliveAt = Date.now();
    return startIdleMonitor(platform, {
      onTimeout: () => void session.expire(),
      // Typing a long text sends no request, and the server has an idle timeout of its own.
      onActivity() {
        if (Date.now() - lastKeepAliveAt >= KEEP_ALIVE_INTERVAL_MS) {
          lastKeepAliveAt = Date.now();
          session.refreshAccessToken().catch(() => {});
        }
      },
    });
  }, [isSharedDevice, platform, session]);
}

/** Keeps the session in step with other tabs, the network and the user's activity. */
export function useSessionMonitors(): void {
  useOtherTabs();
  useConnectionProbe();
  useIdleTimeout();
}
