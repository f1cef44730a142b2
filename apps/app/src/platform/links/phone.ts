import { Linking } from 'react-native';
import type { Links } from './types.ts';

export function createPhoneLinks(serverUrl: string): Links {
  let currentUrl = Linking.getInitialURL();
  Linking.addEventListener('url', ({ url }) => {
    currentUrl = Promise.resolve(url);
  });

  function clearCurrentUrl(): void {
    currentUrl = Promise.resolve(null);
  }

  return {
    prefixes: ['skola://', serverUrl],
    getCurrentUrl: async () => (await currentUrl) ?? null,
    subscribe(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
    clearCurrentUrl,
    dismissLink: clearCurrentUrl,
  };
}
