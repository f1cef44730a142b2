import type { Role } from '@sis/contract/route';
import { type ComponentType, createContext } from 'react';
import { useRequiredContext } from '../use-required-context.ts';
import type { ScreenName } from './navigation.ts';

export interface ScreenDefinition {
  /** A screen named like a tab in tabs.ts is shown as that tab. */
  name: ScreenName;
  /** The address, such as `lessons/:entryId/:date`. Other parameters go in the query string. */
  path: string;
  /** `signedOut` screens exist only before sign-in; `everyone` screens also after it. */
  access: readonly Role[] | 'signedOut' | 'everyone';
  /** Use `createLazyScreen`, unless the screen must be part of a family's first download. */
  component: ComponentType;
  /** Rendered on the screen's tab; usually a `CountBadge`. */
  TabBadge?: ComponentType;
}

/** What one directory under src/features adds to the app. */
export interface AppFeature {
  screens: ScreenDefinition[];
  /** An icon button at the end of every tab screen's header. */
  HeaderAction?: ComponentType;
  /** Below the header of every signed-in screen. */
  ScreenBanner?: ComponentType;
  /** Below the header of every tab screen. */
  TabBanner?: ComponentType;
  /** Below every screen before sign-in. */
  SignedOutFooter?: ComponentType;
  /** A `ListRow` in Settings. */
  SettingsRow?: ComponentType;
  /** Stays mounted while a profile is open, for prefetching and subscriptions. It can navigate. */
  ProfileEffects?: ComponentType;
}

export const FeaturesContext = createContext<AppFeature[] | null>(null);

export function useFeatures(): AppFeature[] {
  return useRequiredContext(FeaturesContext, 'FeaturesContext');
}

/** Lists the screens of `role`, or with null those of someone who is signed out. */
export function listScreens(features: AppFeature[], role: Role | null): ScreenDefinition[] {
  return features
    .flatMap((feature) => feature.screens)
    .filter(({ access }) => {
      if (typeof access === 'string') {
        return access === 'everyone' || role === null;
      }
      return role !== null && access.includes(role);
    });
}
