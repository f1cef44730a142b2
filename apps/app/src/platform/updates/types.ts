export interface AppUpdates {
  version: string;
  /** False under the dev server, and in a binary built without a signing certificate. */
  isEnabled: boolean;
  /** Downloads a newer version if there is one. Resolves to whether one is ready to apply. */
  downloadUpdate(): Promise<boolean>;
  /** Restarts into the downloaded version. Only a tap may call it. */
  applyUpdate(): Promise<void>;
}
