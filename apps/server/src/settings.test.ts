import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { planProcesses } from './process-plan.ts';
import { readSettings } from './settings.ts';

const example = parseEnv(await readFile(new URL('../../../.env.example', import.meta.url), 'utf8'));
const environment = { ...example, SECRET_KEY: randomBytes(32).toString('base64') };

test('the example file lacks only a secret key', () => {
  expect(() => readSettings(example)).toThrow(/^SECRET_KEY is not set$/);
  expect(readSettings(environment)).toMatchObject({ HOST: '127.0.0.1', PORT: 3000 });
});

test.each([
  ['SECRET_KEY', 'short'],
  ['SECRET_KEY', 'changeme'.repeat(5)],
  ['PUBLIC_URL', 'http://skola.example.org'],
  ['PUBLIC_URL', 'http://localhost.example.org'],
  ['PUBLIC_URL', 'https://example.org/skola'],
  ['PUBLIC_URL', 'skola.example.org'],
  ['SMTP_URL', 'smtp.example.org'],
  ['MAIL_FROM', 'Škola'],
  ['PORT', '70000'],
  ['PROCESS_COUNT', '0'],
  ['PROCESS_COUNT', 'all'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '0.0.0.0/0'],
  ['LOG_LEVEL', 'verbose'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({ ...environment, [name]: value })).toThrow(new RegExp(`^${name} `));
});

test.each([
  ['PUBLIC_URL', 'http://localhost:3000'],
  ['PUBLIC_URL', 'http://127.0.0.1:3000'],
  ['PUBLIC_URL', 'https://skola.example.org/'],
  ['TRUSTED_PROXIES', 'loopback, 10.0.0.0/24, fd00::1'],
])('%s=%s is accepted', (name, value) => {
  expect(readSettings({ ...environment, [name]: value })[name]).toBe(value);
});

test('an empty variable takes its default', () => {
  expect(readSettings({ ...environment, PORT: '' }).PORT).toBe(3000);
});

test.each([
  [1, 1],
  [2, 2],
  [4, 3],
  [8, 6],
])('%i cores get %i processes by default', (coreCount, expectedCount) => {
  expect(planProcesses(readSettings(environment), coreCount).processCount).toBe(expectedCount);
});

test.each([1, 4, 8, 13, 128])('%i cores stay within DATABASE_MAX_CONNECTIONS', (coreCount) => {
  const { processCount, poolSize } = planProcesses(readSettings(environment), coreCount);
  expect(processCount * (poolSize + 1)).toBeLessThanOrEqual(80);
});

test('more processes than the connections allow are refused', () => {
  const settings = readSettings({ ...environment, PROCESS_COUNT: '32' });
  expect(() => planProcesses(settings)).toThrow('DATABASE_MAX_CONNECTIONS');
});
