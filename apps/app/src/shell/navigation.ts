import {
  CommonActions,
  type NavigationAction,
  StackActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useMemo } from 'react';
import { isTabName } from './tabs.ts';

export const TABS_ROUTE_NAME = 'Tabs';

/**
 * The parameters of each screen, by name. They are strings, because they come from the address.
 * Features add their screens with `declare module '../../shell/navigation.ts'`.
 */
export interface ScreenParams {}

export type ScreenName = keyof ScreenParams;

type OpenScreen = <Name extends ScreenName>(
  name: Name,
  ...params: undefined extends ScreenParams[Name] ? [ScreenParams[Name]?] : [ScreenParams[Name]]
) => void;

interface Navigator {
  /** Switches to a tab, or opens any other screen above the current one. */
  navigate: OpenScreen;
  /** Opens a screen that is not a tab in place of the current one. */
  replace: OpenScreen;
  goBack: () => void;
}

export function createNavigateAction(name: string, params?: object): NavigationAction {
  if (isTabName(name)) {
    return CommonActions.navigate(TABS_ROUTE_NAME, { screen: name, params }, { pop: true });
  }
  return CommonActions.navigate(name, params);
}

export function useNavigator(): Navigator {
  const navigation = useNavigation();
  return useMemo<Navigator>(
    () => ({
      navigate: (name, ...[params]) => navigation.dispatch(createNavigateAction(name, params)),
      replace: (name, ...[params]) => navigation.dispatch(StackActions.replace(name, params)),
      goBack: () => navigation.goBack(),
    }),
    [navigation],
  );
}

/** Returns the current screen's parameters and a function that merges new ones into its address. */
export function useScreenParams<Name extends ScreenName>(): [
  NonNullable<ScreenParams[Name]>,
  (params: Partial<NonNullable<ScreenParams[Name]>>) => void,
] {
  const navigation = useNavigation();
  const { key, params = {} } = useRoute();
  return [
    params as NonNullable<ScreenParams[Name]>,
    (newParams) => navigation.dispatch({ ...CommonActions.setParams(newParams), source: key }),
  ];
}
