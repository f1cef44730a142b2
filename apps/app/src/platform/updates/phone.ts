import Constants from 'expo-constants';
import * as Updates from 'expo-updates';
import type { AppUpdates } from './types.ts';

export const phoneUpdates: AppUpdates = {
  version: Constants.expoConfig?.version ?? '',
  isEnabled: Updates.isEnabled,
  async downloadUpdate() {
    const { isAvailable, isRollBackToEmbedded } = await Updates.checkForUpdateAsync();
    if (!isAvailable && !isRollBackToEmbedded) {
      return false;
    }
    const download = await Updates.fetchUpdateAsync();
    return download.isNew || download.isRollBackToEmbedded;
  },
  applyUpdate: () => Updates.reloadAsync(),
};
