import { type Alert, listAlerts } from '@sis/contract/notifications';
import { buildRequest } from '@sis/contract/request';
import type { Output } from '@sis/contract/route';
import { AppState } from 'react-native';
import type { Platform } from '../../platform/platform.ts';
import { Session } from '../../session/session.ts';

const STORAGE_KEY = 'handled-alerts';
const MAX_HANDLED_ID_COUNT = 300;
/** After a long time without a check, only the newest alerts are shown. */
const MAX_BURST_COUNT = 4;

/** Returns those of `alerts` that no tab, push or background task of this device has handled. */
function claimAlerts({ storage, tabs }: Platform, alerts: Alert[]): Promise<Alert[]> {
  return tabs.runExclusive(STORAGE_KEY, async () => {
    const handledIds: string[] = JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '[]');
    const newAlerts = alerts.filter(({ data }) => !handledIds.includes(data.alertId));
    if (newAlerts.length > 0) {
      const ids = [...newAlerts.map(({ data }) => data.alertId), ...handledIds];
      await storage.setItem(STORAGE_KEY, JSON.stringify(ids.slice(0, MAX_HANDLED_ID_COUNT)));
    }
    return newAlerts;
  });
}

/** Shows each alert once. One that arrives while the app is in the foreground is never shown. */
export async function raiseAlerts(platform: Platform, alerts: Alert[]): Promise<void> {
  const newAlerts = await claimAlerts(platform, alerts);
  if (AppState.currentState === 'active') {
    return;
  }
  for (const alert of newAlerts.slice(0, MAX_BURST_COUNT).reverse()) {
    await platform.notifications.showAlert(alert);
  }
}

export async function checkAlerts(platform: Platform, session: Session): Promise<void> {
  const state = session.getState();
  if (state.status !== 'signedIn') {
    return;
  }
  // In the foreground the bell covers the open profile only, so the others keep their alerts.
  const profileIds =
    AppState.currentState === 'active' ? [state.profileId] : state.profiles.map(({ id }) => id);
  for (const profileId of profileIds) {
    const request = buildRequest(listAlerts, {});
    const { alerts } = await session.sendAsProfile<Output<typeof listAlerts>>(profileId, request);
    await raiseAlerts(platform, alerts);
  }
}

/** For the phone's background task, which can run while no screen is mounted. */
export async function checkAlertsInBackground(platform: Platform): Promise<void> {
  if ((await platform.notifications.getPermission()) === 'granted') {
    const session = new Session(platform);
    await session.restore();
    await checkAlerts(platform, session);
  }
}
