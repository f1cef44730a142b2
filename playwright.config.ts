import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { defineConfig } from '@playwright/test';
import { TEST_WORKER_COUNT } from './dev/test-workers.ts';

/** Each of these starts a renderer process for every browser context, which no test uses. */
const PRELOADING_FEATURES = [
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIOmniboxPopup',
  'WebUIReloadButton',
];

/** Playwright disables these too, but Chromium reads only the last `--disable-features`. */
const PLAYWRIGHT_DISABLED_FEATURES = [
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

const CHROMIUM_ARGUMENTS = [
  '--disable-gpu',
  `--disable-features=${[...PRELOADING_FEATURES, ...PLAYWRIGHT_DISABLED_FEATURES].join(',')}`,
  // A page lives for seconds, too short to gain from optimizing compilers or early garbage collection.
  '--js-flags=--no-maglev --no-turbofan --min-semi-space-size=32 --initial-old-space-size=256',
];

function findChromium(): string | undefined {
  const directories = (process.env.PATH ?? '').split(delimiter);
  return ['chromium', 'chromium-browser', 'google-chrome']
    .flatMap((name) => directories.map((directory) => join(directory, name)))
    .find((path) => existsSync(path));
}

export const CHROMIUM_PATH = process.env.CHROMIUM ?? findChromium();

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: TEST_WORKER_COUNT,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 30_000,
    locale: 'cs-CZ',
    // Far from the school's zone, so that any use of the device's zone shows up as a wrong day.
    timezoneId: 'Pacific/Honolulu',
    viewport: { width: 390, height: 844 },
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: CHROMIUM_PATH, args: CHROMIUM_ARGUMENTS },
  },
});
