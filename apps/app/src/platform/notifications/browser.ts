import type { PermissionState, SystemNotifications } from './types.ts';

const tapListeners = new Set<(data: unknown) => void>();
const openNotifications = new Set<Notification>();

/** Chrome on Android has the API but refuses its constructor. Without permission nothing shows. */
function canConstructNotification(): boolean {
  try {
    new Notification('').close();
    return true;
  } catch {
    return false;
  }
}

async function getPermission(): Promise<PermissionState> {
  if (!('Notification' in window)) {
    return 'unsupported';
  }
  if (Notification.permission !== 'default') {
    return Notification.permission;
  }
  return canConstructNotification() ? 'undetermined' : 'unsupported';
}

export const browserNotifications: SystemNotifications = {
  requiresUserGesture: true,
  getPermission,
  async requestPermission() {
    await Notification.requestPermission();
    return getPermission();
  },
  openSettings: null,
  getPushToken: async () => null,
  async showAlert({ title, data }) {
    const notification = new Notification(title, {
      tag: data.alertId,
      icon: '/icon-192.png',
      data,
    });
    openNotifications.add(notification);
    notification.onclose = () => openNotifications.delete(notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      tapListeners.forEach((listener) => listener(data));
    };
  },
  async dismissAll() {
    openNotifications.forEach((notification) => notification.close());
  },
  subscribeToTaps(listener) {
    tapListeners.add(listener);
    return () => void tapListeners.delete(listener);
  },
};
