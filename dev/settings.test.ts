import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { resolveConnectionConfig } from '@sis/server/db/pool';
import { expect, onTestFinished, test } from 'vitest';
import { prepareServerSettings, readDevSettings } from './settings.ts';

async function createSettings() {
  const dataDirectory = await mkdtemp(join(tmpdir(), 'sis-test-'));
  onTestFinished(() => rm(dataDirectory, { recursive: true }));
  return { ...readDevSettings({}), dataDirectory };
}

async function readSecretKey(settings) {
  return (await prepareServerSettings(settings, {})).SECRET_KEY;
}

test.each([
  [{}, 'sis_dev'],
  [{ PGDATABASE: 'second' }, 'second'],
  [{ DATABASE_URL: 'postgres://db.example/first', PGDATABASE: 'second' }, 'first'],
  [{ DATABASE_URL: 'postgres://db.example:5433', PGDATABASE: 'second' }, 'second'],
  [{ DATABASE_URL: 'postgresql://anna@/?host=/sockets' }, 'sis_dev'],
])('%j selects the database %s', (environment, expectedName) => {
  const { databaseName, databaseUrl } = readDevSettings(environment);
  expect(databaseName).toBe(expectedName);
  expect(resolveConnectionConfig(databaseUrl).database).toBe(expectedName);
});

test("the server's DATABASE_URL keeps the credentials and options", () => {
  const settings = readDevSettings({
    DATABASE_URL: 'postgres://a:b%2F@db.example?sslmode=disable',
  });
  expect(settings.databaseUrl).toBe('postgres://a:b%2F@db.example/sis_dev?sslmode=disable');
});

test('the default address is port 3000 on loopback', () => {
  expect(readDevSettings({})).toMatchObject({ host: '127.0.0.1', port: 3000 });
});

test.each(['http', '0', '70000'])('PORT=%s is refused', (port) => {
  expect(() => readDevSettings({ PORT: port })).toThrow(`PORT is "${port}"`);
});

test('the secret key survives a restart', async () => {
  const settings = await createSettings();
  expect(await readSecretKey(settings)).toBe(await readSecretKey(settings));
});

test('each data directory gets its own secret key', async () => {
  expect(await readSecretKey(await createSettings())).not.toBe(
    await readSecretKey(await createSettings()),
  );
});
