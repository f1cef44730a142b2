import { type ReactNode, useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { usePlatform } from '../platform/platform.ts';
import { useSession } from '../session/session-context.ts';
import { SplashView } from '../shell/splash-view.tsx';
import { showErrorToast } from '../ui/toast.tsx';
import {
  loadProfileSync,
  type ProfileSync,
  ProfileSyncContext,
  startProfileSync,
} from './profile-sync.ts';

interface StoreProviderProps {
  profileId: string;
  children: ReactNode;
}

/** Gives one profile a store of its own and keeps it in sync. Key it by sign-in and `profileId`. */
export function StoreProvider({ profileId, children }: StoreProviderProps): ReactNode {
  const session = useSession();
  const { tabs } = usePlatform();
  const [sync, setSync] = useState<ProfileSync>();

  useEffect(() => {
    loadProfileSync(session, tabs, profileId).then(setSync, showErrorToast);
  }, [profileId, session, tabs]);

  useEffect(() => sync && startProfileSync(session, tabs, sync), [session, sync, tabs]);

  if (!sync) {
    return children ? <SplashView /> : null;
  }
  return (
    <ProfileSyncContext value={sync}>
      <Provider store={sync.store}>{children}</Provider>
    </ProfileSyncContext>
  );
}
