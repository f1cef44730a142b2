import { execFile } from 'node:child_process';
import { createHash, generateKeyPairSync } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { readExpoExport } from '@sis/server/features/updates/expo-export';
import { publishUpdate } from '@sis/server/features/updates/publish-update';
import { WEB_BUILD_DIRECTORY } from '@sis/server/http/web-app';
import { fetchUpdate } from '@sis/server/test/update-client';
import { expect, test } from './fixtures.ts';

const PHONE_BUILD_DIRECTORY = join(WEB_BUILD_DIRECTORY, '../phone');
const BUILD_TIMEOUT_MS = 600_000;

const APP_MARKER = 'x-profile-id';
const DEV_MARKERS = ['/dev/mail', 'loadSampleSchools', 'createTestSchool', 'sis_temporary_'];
const ANALYTICS_MARKERS = [
  'google-analytics.com',
  'googletagmanager.com',
  'app-measurement.com',
  'doubleclick.net',
  'graph.facebook.com',
  'amplitude.com',
  'mixpanel.com',
  'posthog.com',
  'segment.io',
  'sentry.io',
];

const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

// The tests share one export.
test.describe.configure({ mode: 'serial' });

test.beforeAll(async ({ workerServer: { services } }) => {
  test.setTimeout(BUILD_TIMEOUT_MS);
  await promisify(execFile)('npm', ['run', 'build:phone'], {
    env: { ...process.env, PUBLIC_URL: services.config.publicUrl },
  });
  await publishUpdate(services, await readExpoExport(PHONE_BUILD_DIRECTORY), privateKey);
});

async function readBundles(platform) {
  const buildDirectory = platform === 'web' ? WEB_BUILD_DIRECTORY : PHONE_BUILD_DIRECTORY;
  const directory = join(buildDirectory, '_expo/static/js', platform);
  const fileNames = await readdir(directory);
  return Buffer.concat(await Promise.all(fileNames.map((name) => readFile(join(directory, name)))));
}

for (const platform of ['android', 'ios']) {
  test(`the published ${platform} export has a valid signature and asset hashes`, async ({
    server,
  }) => {
    const update = await fetchUpdate(server, publicKey, { 'expo-platform': platform });
    expect(update.isSignatureValid).toBe(true);

    for (const asset of [update.body.launchAsset, ...update.body.assets]) {
      const bytes = Buffer.from(await (await fetch(asset.url)).arrayBuffer());
      expect(createHash('sha256').update(bytes).digest('base64url')).toBe(asset.hash);
    }
  });
}

for (const platform of ['android', 'ios', 'web']) {
  test(`the ${platform} bundle holds no dev code or analytics`, async () => {
    const bundles = await readBundles(platform);
    const foundMarkers = [APP_MARKER, ...DEV_MARKERS, ...ANALYTICS_MARKERS].filter((marker) =>
      bundles.includes(marker),
    );
    expect(foundMarkers).toEqual([APP_MARKER]);
  });
}
