import {
  type DeviceInput,
  MAX_DEVICE_NAME_LENGTH,
  type SignInGrant,
  signOut,
} from '@sis/contract/accounts';
import Constants from 'expo-constants';
import { usePlatform } from '../../platform/platform.ts';
import { useSession } from '../../session/session-context.ts';
import { useIsInstalledApp } from './credential-fields.tsx';
import { CHOSEN_LANGUAGE_KEY, readChosenLanguage } from './language-choice.tsx';

/** Outlives sign-out: the token names nobody, and it spares this device from others' guesses. */
const DEVICE_TOKEN_KEY = 'device-token';

type StartSession = (
  grant: SignInGrant,
  options: { isOwnDevice: boolean; profileId?: string },
) => Promise<void>;

interface SessionStart {
  describeDevice: (isOwnDevice: boolean) => Promise<DeviceInput>;
  /** Continues to the address that the app was opened with. */
  startSession: StartSession;
  startSessionAtHome: StartSession;
}

/** The steps before and after a request that starts a session. */
export function useSessionStart(): SessionStart {
  const session = useSession();
  const isInstalledApp = useIsInstalledApp();
  const { storage, links, refreshTokenStore } = usePlatform();

  async function describeDevice(isOwnDevice: boolean): Promise<DeviceInput> {
    return {
      isOwnDevice,
      tokenTransport: session.tokenTransport,
      deviceToken: (await storage.getItem(DEVICE_TOKEN_KEY)) ?? undefined,
      deviceName: isInstalledApp
        ? Constants.deviceName?.slice(0, MAX_DEVICE_NAME_LENGTH)
        : undefined,
      language: await readChosenLanguage(storage),
    };
  }

  const startSession: StartSession = async ({ deviceToken, ...grant }, options) => {
    const replacedToken = await refreshTokenStore?.getToken();
    if (deviceToken) {
      await storage.setItem(DEVICE_TOKEN_KEY, deviceToken);
    }
    await storage.removeItem(CHOSEN_LANGUAGE_KEY);
    await session.start(grant, options);
    if (replacedToken) {
      // If this fails, the replaced session expires unused: its token no longer exists.
      session.callPublicRoute(signOut, { refreshToken: replacedToken }).catch(() => {});
    }
  };

  const startSessionAtHome: StartSession = async (grant, options) => {
    links.clearCurrentUrl();
    await startSession(grant, options);
  };

  return { describeDevice, startSession, startSessionAtHome };
}
