import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useState } from 'react';
import { usePlatform } from '../platform/platform.ts';
import { FeatureSlot } from './feature-slot.tsx';
import { listScreens, useFeatures } from './feature.ts';
import { createLinking, getScreenPaths } from './linking.ts';
import { useNavigationTheme } from './navigation-theme.ts';

const INITIAL_ROUTE_NAME = 'SignIn';

const Stack = createNativeStackNavigator();

export function SignedOutNavigator(): ReactNode {
  const { links } = usePlatform();
  const screens = listScreens(useFeatures(), null);
  const [linking] = useState(() =>
    createLinking(links, {
      initialRouteName: INITIAL_ROUTE_NAME,
      screens: getScreenPaths(screens),
    }),
  );
  return (
    <NavigationContainer
      linking={linking}
      documentTitle={{ enabled: false }}
      theme={useNavigationTheme()}
    >
      <Stack.Navigator initialRouteName={INITIAL_ROUTE_NAME} screenOptions={{ headerShown: false }}>
        {screens.map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      <FeatureSlot name="SignedOutFooter" />
    </NavigationContainer>
  );
}
