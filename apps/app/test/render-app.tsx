import { render } from '@testing-library/react-native';
import { createApp } from '../src/create-app.tsx';
import type { Platform } from '../src/platform/platform.ts';

/** Launches the app at `path`. To restart it, unmount the result and pass the same `platform` again. */
export function renderApp(platform: Platform, path?: string) {
  let currentUrl = path ? platform.serverUrl + path : null;
  const App = createApp({
    ...platform,
    links: {
      ...platform.links,
      getCurrentUrl: async () => currentUrl,
      clearCurrentUrl: () => void (currentUrl = null),
    },
  });
  return render(<App />);
}
