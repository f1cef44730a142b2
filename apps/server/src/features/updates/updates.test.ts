import { generateKeyPairSync } from 'node:crypto';
import { mkdtemp, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createTestServer } from '../../../test/test-server.ts';
import { fetchUpdate } from '../../../test/update-client.ts';
import { publishUpdate, rollBackUpdate } from './publish-update.ts';

const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
const server = await createTestServer();
afterAll(() => server.close());
beforeEach(() => server.db.deleteFrom('appUpdate').execute());

async function publishVersion(version, serverUrl = server.services.config.publicUrl) {
  const directory = await mkdtemp(join(server.services.config.dataDirectory, 'export-'));
  await writeFile(join(directory, 'main.hbc'), `bundle ${version}`);
  const files = { bundle: 'main.hbc', assets: [] };
  const appConfig = { name: 'Škola', version, runtimeVersion: '1', extra: { serverUrl } };
  await publishUpdate(
    server.services,
    { directory, appConfig, fileMetadata: { android: files, ios: files } },
    privateKey,
  );
}

test('a phone gets the newest update, signed', async () => {
  await publishVersion('1.0.1');
  await publishVersion('1.0.2');
  expect(await fetchUpdate(server, publicKey)).toMatchObject({
    partName: 'manifest',
    isSignatureValid: true,
    body: { extra: { expoClient: { version: '1.0.2' } } },
  });
});

test('a phone that runs the newest update gets nothing', async () => {
  await publishVersion('1.0.1');
  const { body } = await fetchUpdate(server, publicKey);
  expect(
    await fetchUpdate(server, publicKey, { 'expo-current-update-id': body.id.toUpperCase() }),
  ).toBeNull();
});

test('a binary of another runtime version gets nothing', async () => {
  await publishVersion('1.0.1');
  expect(await fetchUpdate(server, publicKey, { 'expo-runtime-version': '2' })).toBeNull();
});

test("the bundle's key changes with its bytes although its file name does not", async () => {
  await publishVersion('1.0.1');
  const first = await fetchUpdate(server, publicKey);
  await publishVersion('1.0.2');
  const second = await fetchUpdate(server, publicKey);
  expect(second.body.launchAsset.key).not.toBe(first.body.launchAsset.key);
});

test('a rollback publishes the previous version as a newer update', async () => {
  await publishVersion('1.0.1');
  await publishVersion('1.0.2');
  const withdrawn = await fetchUpdate(server, publicKey);

  await rollBackUpdate(server.services, '1', privateKey);

  const restored = await fetchUpdate(server, publicKey);
  expect(restored.body.extra.expoClient.version).toBe('1.0.1');
  expect(Date.parse(restored.body.createdAt)).toBeGreaterThan(Date.parse(withdrawn.body.createdAt));
  expect(restored.isSignatureValid).toBe(true);
});

test('rolling back every update sends phones to their built-in version', async () => {
  await publishVersion('1.0.1');
  await publishVersion('1.0.2');

  await rollBackUpdate(server.services, '1', privateKey);
  await rollBackUpdate(server.services, '1', privateKey);

  expect(await fetchUpdate(server, publicKey)).toMatchObject({
    partName: 'directive',
    isSignatureValid: true,
    body: { type: 'rollBackToEmbedded' },
  });
});

test('an export built for another server is refused', async () => {
  await expect(publishVersion('1.0.1', 'https://other.example.org')).rejects.toThrow('PUBLIC_URL');
  expect(await fetchUpdate(server, publicKey)).toBeNull();
});
