import { getNotificationSummary } from '@sis/contract/notifications';
import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { PermissionState } from '../../platform/notifications/types.ts';
import { usePlatform } from '../../platform/platform.ts';
import { createObservable } from '../../session/observable.ts';
import { usePreference } from '../../sync/use-preference.ts';
import { useQuery } from '../../sync/use-query.ts';

const currentPermission = createObservable<PermissionState | undefined>(undefined);

/** Undefined until the system has answered. */
export function usePermission(): PermissionState | undefined {
  return useSyncExternalStore(currentPermission.subscribe, currentPermission.getValue);
}

export function useRequestPermission(): () => Promise<void> {
  const { notifications } = usePlatform();
  return useCallback(
    () => notifications.requestPermission().then(currentPermission.setValue),
    [notifications],
  );
}

/** Follows the system's settings. A phone asks once, when there is a first notification to show. */
export function usePermissionMonitor(): void {
  const { notifications } = usePlatform();
  const permission = usePermission();
  const requestPermission = useRequestPermission();
  const hasUnread = Boolean(useQuery(getNotificationSummary, {}).data?.unreadCount);
  const [promptState, setPromptState] = usePreference('notification-prompt');
  const shouldAsk =
    permission === 'undetermined' &&
    hasUnread &&
    !promptState &&
    !notifications.requiresUserGesture;

  useEffect(() => {
    function readPermission(): void {
      void notifications.getPermission().then(currentPermission.setValue);
    }
    readPermission();
    const subscription = AppState.addEventListener('change', readPermission);
    return () => {
      subscription.remove();
      currentPermission.setValue(undefined);
    };
  }, [notifications]);

  useEffect(() => {
    if (shouldAsk) {
      setPromptState('asked');
      void requestPermission();
    }
  }, [requestPermission, setPromptState, shouldAsk]);
}
