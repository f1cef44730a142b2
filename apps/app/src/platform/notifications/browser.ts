import type { PermissionState, SystemNotifications } from './types.ts';

const tapListeners = new Set<(data: unknown) => void>();
const openNotifications = new Set<Notification>();

async function getPermission(): Promise<PermissionState> {
  if (!('Notification' in window)) {
    return 'unsupported';
  }
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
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
