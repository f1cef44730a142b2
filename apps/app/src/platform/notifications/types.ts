import type { Alert } from '@sis/contract/notifications';

export type PermissionState = 'granted' | 'denied' | 'undetermined' | 'unsupported';

/** The notifications of the operating system or the browser. */
export interface SystemNotifications {
  /** True if `requestPermission` works only in response to a tap. */
  requiresUserGesture: boolean;
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Opens the place where a denied permission is changed. Null in a browser. */
  openSettings: (() => Promise<void>) | null;
  /** Returns `ios:<APNs token>` or `android:<FCM token>`, or null if the device has neither. */
  getPushToken(): Promise<string | null>;
  showAlert(alert: Alert): Promise<void>;
  dismissAll(): Promise<void>;
  /** Reports the data of each tapped notification, also of one that launched the app. */
  subscribeToTaps(listener: (data: unknown) => void): () => void;
}
