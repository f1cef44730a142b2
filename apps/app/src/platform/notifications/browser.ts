import type { Alert } from '@sis/contract/notifications';
import type { PermissionState, SystemNotifications } from './types.ts';

const WORKER_URL = '/notification-worker.js';
/** No page lies in this scope, so the worker does not replace the one that serves the app. */
const WORKER_SCOPE = '/notification-worker/';

const tapListeners = new Set<(data: unknown) => void>();
const pageNotifications = new Set<Notification>();

function reportTap(data: unknown): void {
  tapListeners.forEach((listener) => listener(data));
}

navigator.serviceWorker?.addEventListener('message', ({ data: message }) => {
  if (message?.type === 'notificationTap') {
    reportTap(message.data);
  }
});

function getOptions({ data }: Alert): NotificationOptions {
  return { tag: data.alertId, icon: '/icon-192.png', data };
}

function showFromPage(alert: Alert): void {
  const notification = new Notification(alert.title, getOptions(alert));
  pageNotifications.add(notification);
  notification.onclose = () => pageNotifications.delete(notification);
  notification.onclick = () => {
    window.focus();
    notification.close();
    reportTap(alert.data);
  };
}

async function showFromWorker(alert: Alert): Promise<void> {
  const registration = await navigator.serviceWorker.register(WORKER_URL, { scope: WORKER_SCOPE });
  const newWorker = registration.installing ?? registration.waiting;
  while (newWorker && newWorker.state !== 'redundant' && !registration.active) {
    await new Promise((resolve) =>
      newWorker.addEventListener('statechange', resolve, { once: true }),
    );
  }
  await registration.showNotification(alert.title, getOptions(alert));
}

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
  async showAlert(alert) {
    try {
      showFromPage(alert);
    } catch {
      // Browsers on phones refuse the Notification constructor.
      await showFromWorker(alert);
    }
  },
  async dismissAll() {
    pageNotifications.forEach((notification) => notification.close());
    const registration = await navigator.serviceWorker?.getRegistration(WORKER_SCOPE);
    const workerNotifications = (await registration?.getNotifications()) ?? [];
    workerNotifications.forEach((notification) => notification.close());
  },
  subscribeToTaps(listener) {
    tapListeners.add(listener);
    return () => void tapListeners.delete(listener);
  },
};
