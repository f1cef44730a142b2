import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, type ReactNode, useState } from 'react';
import { usePlatform } from '../platform/platform.ts';
import { Row, Stack } from '../ui/layout.tsx';
import { useIsWideLayout } from '../ui/theme.ts';
import { FeatureSlot } from './feature-slot.tsx';
import { listScreens, type ScreenDefinition, useFeatures } from './feature.ts';
import { createLinking, getScreenPaths, type RootParamList } from './linking.ts';
import { useNavigationTheme } from './navigation-theme.ts';
import { TABS_ROUTE_NAME } from './navigation.ts';
import { useProfile } from './profile-context.ts';
import { renderScreenBoundary } from './screen-boundary.tsx';
import { Sidebar } from './sidebar.tsx';
import { TabBar } from './tab-bar.tsx';
import { addSectionHistory } from './tab-router.ts';
import { isTabName } from './tabs.ts';
import { useTabScreens } from './use-tab-screens.ts';

const RootStack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

function renderTabBar({ state }: BottomTabBarProps): ReactNode {
  return <TabBar activeTabName={state.routes[state.index]?.name} />;
}

function TabsNavigator(): ReactNode {
  const tabScreens = useTabScreens();
  return (
    <Tabs.Navigator
      backBehavior="fullHistory"
      UNSTABLE_router={addSectionHistory}
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenBoundary}
    >
      {tabScreens.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}

function listStackScreens(screens: ScreenDefinition[]): ScreenDefinition[] {
  return screens.filter(({ name }) => !isTabName(name));
}

const RootNavigator = memo(function RootNavigator(): ReactNode {
  const screens = listScreens(useFeatures(), useProfile().user.role);
  return (
    <RootStack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenBoundary}>
      <RootStack.Screen name={TABS_ROUTE_NAME} component={TabsNavigator} />
      {listStackScreens(screens).map(({ name, component }) => (
        <RootStack.Screen key={name} name={name} component={component} />
      ))}
    </RootStack.Navigator>
  );
});

/** A screen above the tabs belongs to the tab whose path starts its own, however it was opened. */
function findOwningTabName(
  routeName: string | undefined,
  screens: ScreenDefinition[],
): string | undefined {
  const tabPath = screens.find(({ name }) => name === routeName)?.path.split('/')[0];
  return screens.find(({ name, path }) => isTabName(name) && path.split('/')[0] === tabPath)?.name;
}

/** Tabs at the bottom of one stack. The sidebar stands outside it, so it stays beside every screen. */
export function SignedInNavigator(): ReactNode {
  const { links } = usePlatform();
  const features = useFeatures();
  const isWideLayout = useIsWideLayout();
  const tabScreens = useTabScreens();
  const screens = listScreens(features, useProfile().user.role);
  const containerRef = useNavigationContainerRef<RootParamList>();
  const [activeTabName, setActiveTabName] = useState<string>();
  const [linking] = useState(() =>
    createLinking(links, {
      initialRouteName: TABS_ROUTE_NAME,
      screens: {
        [TABS_ROUTE_NAME]: { screens: getScreenPaths(tabScreens) },
        ...getScreenPaths(listStackScreens(screens)),
      },
    }),
  );

  function updateActiveTab(): void {
    const tabsState = containerRef.getRootState()?.routes[0]?.state;
    const underlyingTabName = tabsState?.routes[tabsState.index ?? 0]?.name;
    const routeName = containerRef.getCurrentRoute()?.name;
    setActiveTabName(findOwningTabName(routeName, screens) ?? underlyingTabName);
  }

  return (
    <NavigationContainer
      ref={containerRef}
      linking={linking}
      documentTitle={{ enabled: false }}
      theme={useNavigationTheme()}
      onReady={updateActiveTab}
      onStateChange={updateActiveTab}
    >
      <Row flex={1} gap={0} align="stretch">
        {isWideLayout && <Sidebar activeTabName={activeTabName} />}
        <Stack flex={1} gap={0}>
          <RootNavigator />
        </Stack>
      </Row>
      <FeatureSlot name="ProfileEffects" />
    </NavigationContainer>
  );
}
