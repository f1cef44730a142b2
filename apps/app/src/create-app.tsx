import { StatusBar } from 'expo-status-bar';
import { type ComponentType, type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { features } from './features.ts';
import { type Platform, PlatformContext } from './platform/platform.ts';
import { SessionContext, useSessionState } from './session/session-context.ts';
import { Session } from './session/session.ts';
import { useSessionMonitors } from './session/use-session-monitors.ts';
import { FeaturesContext } from './shell/feature.ts';
import { ProfileProvider } from './shell/profile-provider.tsx';
import { SignedInNavigator } from './shell/signed-in-navigator.tsx';
import { SignedOutNavigator } from './shell/signed-out-navigator.tsx';
import { SplashView } from './shell/splash-view.tsx';
import { StoreProvider } from './sync/store-provider.tsx';
import { ConfirmProvider } from './ui/confirm.tsx';
import { ThemeProvider } from './ui/theme-provider.tsx';
import { useTheme } from './ui/theme.ts';
import { ToastHost } from './ui/toast.tsx';

function SessionView(): ReactNode {
  const state = useSessionState();
  useSessionMonitors();
  switch (state.status) {
    case 'restoring':
      return <SplashView />;
    case 'signedOut':
      return <SignedOutNavigator />;
    case 'signedIn':
      // A profile that is not open has a store too, so that its outbox is sent.
      return state.profiles.map(({ id }) => (
        <StoreProvider key={`${state.signInId}/${id}`} profileId={id}>
          {id === state.profileId && (
            <ProfileProvider>
              <SignedInNavigator />
            </ProfileProvider>
          )}
        </StoreProvider>
      ));
  }
}

function AppFrame({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="auto" />
      <View style={{ flex: 1, backgroundColor: colors.page }}>
        <ConfirmProvider>{children}</ConfirmProvider>
      </View>
      <ToastHost />
    </SafeAreaProvider>
  );
}

export function createApp(platform: Platform): ComponentType {
  const session = new Session(platform);

  return function App() {
    useEffect(() => {
      void session.restore();
    }, []);

    return (
      <PlatformContext value={platform}>
        <SessionContext value={session}>
          <FeaturesContext value={features}>
            <ThemeProvider>
              <AppFrame>
                <SessionView />
              </AppFrame>
            </ThemeProvider>
          </FeaturesContext>
        </SessionContext>
      </PlatformContext>
    );
  };
}
