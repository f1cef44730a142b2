import { createRequire } from 'node:module';
import { LOOPBACK_HOST } from './ports.ts';
import { API_STARTUP_OUTPUT, type ServerProcess, startServerProcess } from './server-process.ts';

const require = createRequire(import.meta.url);
const appRequire = createRequire(new URL('../apps/app/package.json', import.meta.url));

/** Runs the server in one process, and restarts it when its source or a migration changes. */
export function startApiWatcher(port: number, settings: Record<string, string>): ServerProcess {
  return startServerProcess({
    name: 'api',
    port,
    nodeArguments: [
      require.resolve('tsx/cli'),
      'watch',
      '--clear-screen=false',
      '--include=apps/server/src/db/migrations',
      'dev/api-main.ts',
    ],
    environment: { ...settings, HOST: LOOPBACK_HOST, PORT: String(port) },
    // tsx reports a forced kill on Ctrl-C, which reaches it both directly and through `stop`.
    ignoredOutput: [...API_STARTUP_OUTPUT, /Previous process hasn't exited/],
  });
}

/** Runs Expo's dev server for the browser. */
export function startAppWatcher(port: number): ServerProcess {
  return startServerProcess({
    name: 'app',
    port,
    nodeArguments: [
      // Expo's reload server calls Promise.withResolvers, which Node 20 lacks.
      `--require=${require.resolve('promise.withresolvers/auto')}`,
      appRequire.resolve('expo/bin/cli'),
      'start',
      'apps/app',
      '--web',
      '--localhost',
      '--port',
      String(port),
    ],
    environment: {
      // Expo does not watch files when CI is set.
      CI: undefined,
      BROWSER: 'none',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Bundles on-demand screens with the rest, so that opening one does not wait for the bundler.
      EXPO_NO_METRO_LAZY: '1',
      // Prevents the download of React Native DevTools.
      EXPO_UNSTABLE_HEADLESS: '1',
    },
    // The announced address is the internal one, where the app cannot reach the API.
    ignoredOutput: [
      /Waiting on/,
      /Download the React DevTools/,
      /Skipping web setup/,
      /Starting (project|Metro)/,
      /Logs for your project/,
      /offline mode/,
      /Networking has been disabled/,
    ],
  });
}

/** Requests the page's scripts, so that the first visitor does not wait for the bundler. */
export async function prebuildApp(port: number): Promise<void> {
  const origin = `http://${LOOPBACK_HOST}:${port}`;
  const page = await fetch(origin, { headers: { accept: 'text/html' } });
  for (const [, scriptPath = ''] of (await page.text()).matchAll(/<script src="(\/[^"]+)"/g)) {
    const script = await fetch(origin + scriptPath.replaceAll('&amp;', '&'));
    await script.arrayBuffer();
  }
}
