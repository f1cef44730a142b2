import type {
  LinkingOptions,
  NavigatorScreenParams,
  ParamListBase,
} from '@react-navigation/native';
import type { Links } from '../platform/links/types.ts';

export type RootParamList = { Tabs: NavigatorScreenParams<ParamListBase>; SignIn: undefined };

/** A fragment holds a secret code. It must not become a parameter, which would go in the query string. */
function removeFragment(url: string): string {
  return url.replace(/#.*/, '');
}

export function getScreenPaths(screens: { name: string; path: string }[]): Record<string, string> {
  return Object.fromEntries(screens.map(({ name, path }) => [name, path]));
}

export function createLinking(
  links: Links,
  config: LinkingOptions<RootParamList>['config'],
): LinkingOptions<RootParamList> {
  return {
    prefixes: links.prefixes,
    config,
    async getInitialURL() {
      const url = await links.getCurrentUrl();
      return url && removeFragment(url);
    },
    subscribe: (listener) => links.subscribe((url) => listener(removeFragment(url))),
  };
}
