import type { Links } from './types.ts';

export const browserLinks: Links = {
  prefixes: [window.location.origin],
  getCurrentUrl: async () => window.location.href,
  subscribe(listener) {
    const handleHashChange = (event: HashChangeEvent): void => listener(event.newURL);
    window.addEventListener('hashchange', handleHashChange);
    return () => window.removeEventListener('hashchange', handleHashChange);
  },
  clearCurrentUrl: () => window.history.replaceState(null, '', '/'),
};
