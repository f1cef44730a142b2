import { useMemo } from 'react';
import { listScreens, type ScreenDefinition, useFeatures } from './feature.ts';
import { useProfile } from './profile-context.ts';
import { type TabName, TABS_BY_ROLE } from './tabs.ts';

export interface TabScreen extends Omit<ScreenDefinition, 'name'> {
  name: TabName;
}

/** Lists the tabs of the current role in their order. */
export function useTabScreens(): TabScreen[] {
  const features = useFeatures();
  const { role } = useProfile().user;
  return useMemo(() => {
    const screensByName = new Map<string, ScreenDefinition>(
      listScreens(features, role).map((screen) => [screen.name, screen]),
    );
    return TABS_BY_ROLE[role].flatMap((name) => {
      const screen = screensByName.get(name);
      return screen ? [{ ...screen, name }] : [];
    });
  }, [features, role]);
}
