import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Linking, Platform } from 'react-native';
import { i18n } from '../../i18n/i18n.ts';
import type { PermissionState, SystemNotifications } from './types.ts';

const CHANNEL_ID = 'default';
const TASK_NAME = 'check-notifications';
/** The shortest interval that Android allows. iOS chooses its own times. */
const TASK_INTERVAL_MINUTES = 15;

function toPermissionState({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PermissionState {
  if (granted) {
    return 'granted';
  }
  // Android asks a second time after one refusal.
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Android shows neither the permission dialog nor a notification without a channel. */
async function ensureChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: i18n.t('notifications:notifications'),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

export const phoneNotifications: SystemNotifications = {
  requiresUserGesture: false,
  getPermission: async () => toPermissionState(await Notifications.getPermissionsAsync()),
  async requestPermission() {
    await ensureChannel();
    return toPermissionState(await Notifications.requestPermissionsAsync());
  },
  openSettings: () => Linking.openSettings(),
  async getPushToken() {
    try {
      const { type, data } = await Notifications.getDevicePushTokenAsync();
      return `${type}:${data}`;
    } catch {
      // The build has no Firebase configuration or push entitlement.
      return null;
    }
  },
  async showAlert({ title, data }) {
    await ensureChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: data.notificationId,
      content: { title, data, sound: true },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
    });
  },
  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
  subscribeToTaps(listener) {
    function reportResponse(response: Notifications.NotificationResponse | null): void {
      if (response) {
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.content.data);
      }
    }
    reportResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(reportResponse);
    return () => subscription.remove();
  },
};

/** Has the system run `check` periodically, also while the app is closed. Call it at module scope. */
export function registerBackgroundCheck(check: () => Promise<void>): Promise<void> {
  TaskManager.defineTask(TASK_NAME, () =>
    check().then(
      () => BackgroundTask.BackgroundTaskResult.Success,
      () => BackgroundTask.BackgroundTaskResult.Failed,
    ),
  );
  return BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: TASK_INTERVAL_MINUTES });
}
