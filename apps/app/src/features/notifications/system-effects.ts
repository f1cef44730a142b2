import {
  type Alert,
  alertDataSchema,
  getNotification,
  getNotificationSummary,
  LOCAL_TOKEN_PREFIX,
  registerPushToken,
} from '@sis/contract/notifications';
import { useEffect, useEffectEvent, useRef, useSyncExternalStore } from 'react';
import { usePlatform } from '../../platform/platform.ts';
import { createObservable } from '../../session/observable.ts';
import { useSession } from '../../session/session-context.ts';
import { useNavigator } from '../../shell/navigation.ts';
import { useMutation } from '../../sync/use-mutation.ts';
import { useFetchQuery, useIsFetching, useQuery } from '../../sync/use-query.ts';
import { useLiveEvents } from '../live/live-events.ts';
import { checkAlerts, raiseAlerts } from './alerts.ts';
import { usePermission } from './permission.ts';
import { useOpenNotification } from './use-open-notification.ts';

/** Outlives the open profile, because a tap may have to switch to another one. */
const pendingTap = createObservable<Alert['data'] | null>(null);

/** Registers the device once for each launch, and only with a server that can push. */
export function usePushToken(): void {
  const { notifications } = usePlatform();
  const session = useSession();
  const { mutate } = useMutation(registerPushToken);
  const summary = useQuery(getNotificationSummary, {});
  const isFetching = useIsFetching(summary);
  const canRegister = summary.data?.hasPushSender && !isFetching;
  const isRegistered = useRef(false);

  useEffect(() => {
    const state = session.getState();
    if (!canRegister || isRegistered.current || state.status !== 'signedIn') {
      return;
    }
    isRegistered.current = true;
    notifications
      .getPushToken()
      .then((token) => mutate({ token: token ?? LOCAL_TOKEN_PREFIX + state.signInId }))
      .catch(() => {
        // The next fetch of the summary tries again.
        isRegistered.current = false;
      });
  }, [canRegister, mutate, notifications, session]);
}

/** Raises system notifications from socket events. */
export function useSystemAlerts(): void {
  const platform = usePlatform();
  const session = useSession();
  const permission = usePermission();

  useLiveEvents((event) => {
    if (permission !== 'granted') {
      return;
    }
    // After a failure the bell still counts the notification, and the next event checks again.
    if (event.type === 'push' && alertDataSchema.isValidSync(event.data)) {
      raiseAlerts(platform, [{ title: event.title, data: event.data }]).catch(() => {});
    }
    if (
      event.type === 'ready' ||
      (event.type === 'refetch' && event.topics.includes('notifications'))
    ) {
      checkAlerts(platform, session).catch(() => {});
    }
  });
}

/** Opens the subject of a tapped system notification, in the profile that it belongs to. */
export function useAlertTaps(): void {
  const { notifications } = usePlatform();
  const session = useSession();
  const fetchQuery = useFetchQuery();
  const openNotification = useOpenNotification();
  const { navigate } = useNavigator();
  const tap = useSyncExternalStore(pendingTap.subscribe, pendingTap.getValue);

  const handleTap = useEffectEvent(async ({ profileId, notificationId }: Alert['data']) => {
    const state = session.getState();
    const isOwnProfile =
      state.status === 'signedIn' && state.profiles.some(({ id }) => id === profileId);
    if (isOwnProfile && state.profileId !== profileId) {
      await session.switchProfile(profileId);
      return;
    }
    pendingTap.setValue(null);
    if (isOwnProfile) {
      await fetchQuery(getNotification, { notificationId }).then(openNotification, () =>
        navigate('Notifications'),
      );
    }
  });

  useEffect(
    () =>
      notifications.subscribeToTaps((data) => {
        if (alertDataSchema.isValidSync(data)) {
          pendingTap.setValue(data);
        }
      }),
    [notifications],
  );

  useEffect(() => {
    if (tap) {
      void handleTap(tap);
    }
  }, [tap]);
}
