import { renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { type Platform, PlatformContext } from '../src/platform/platform.ts';
import { SessionContext, useSessionState } from '../src/session/session-context.ts';
import { Session } from '../src/session/session.ts';
import { useSessionMonitors } from '../src/session/use-session-monitors.ts';
import { StoreProvider } from '../src/sync/store-provider.tsx';

function OpenProfile({ children }: { children: ReactNode }) {
  const state = useSessionState();
  useSessionMonitors();
  return (
    state.status === 'signedIn' && (
      <StoreProvider key={state.profileId} profileId={state.profileId}>
        {children}
      </StoreProvider>
    )
  );
}

/** Launches the signed-in profile of `platform` without any screen, and runs `useHook` in it. */
export async function renderProfileHook<Result>(platform: Platform, useHook: () => Result) {
  const session = new Session(platform);
  await session.restore();
  const rendered = await renderHook(useHook, {
    wrapper: ({ children }) => (
      <PlatformContext value={platform}>
        <SessionContext value={session}>
          <OpenProfile>{children}</OpenProfile>
        </SessionContext>
      </PlatformContext>
    ),
  });
  await waitFor(() => expect(rendered.result.current).not.toBeNull());
  return { ...rendered, session };
}
