import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { createTestServer } from '../test/test-server.ts';
import { features } from './features.ts';
import { HEALTH_PATH, READINESS_PATH } from './http/health.ts';
import { OPENAPI_PATH } from './http/openapi.ts';
import { serveWebApp } from './http/web-app.ts';
import { createLogger } from './logger.ts';
import { createServer } from './server.ts';

const SCRIPT_NAME = `main-${'0a'.repeat(16)}.js`;

const testServer = await createTestServer();
const { pool } = testServer.database;
const buildDirectory = join(testServer.services.config.dataDirectory, 'web');
await mkdir(buildDirectory);
for (const name of ['index.html', 'service-worker.js', SCRIPT_NAME]) {
  await writeFile(join(buildDirectory, name), name);
  await writeFile(join(buildDirectory, `${name}.br`), brotliCompressSync(name));
}

let log = '';
const logger = createLogger('debug', { write: (line) => (log += line) });
const server = await createServer(testServer.services, { logger, trustedProxies: 'loopback' });
server.get('/client-address', (request) => request.ip);
server.get('/invalid-query/:token', ({ params }) => pool.query('select $1::uuid', [params.token]));
server.get('/lost-connection', () => pool.query('select pg_terminate_backend(pg_backend_pid())'));
server.get('/deadlock', () => pool.query('do $$ begin raise deadlock_detected; end $$'));
await serveWebApp(server, buildDirectory);

beforeEach(() => {
  log = '';
});
afterAll(async () => {
  await server.close();
  await testServer.close();
});

test.each([HEALTH_PATH, READINESS_PATH])('%s needs no session', async (path) => {
  expect((await server.inject(path)).json()).toEqual({ status: 'ok' });
});

test('a lost database connection answers 503 with Retry-After', async () => {
  expect(await server.inject('/lost-connection')).toMatchObject({
    statusCode: 503,
    headers: { 'retry-after': '2' },
  });
});

test('a deadlock answers 503', async () => {
  expect((await server.inject('/deadlock')).statusCode).toBe(503);
});

test('a failed query answers 500', async () => {
  expect((await server.inject('/invalid-query/x')).statusCode).toBe(500);
});

test('a failure is logged by route pattern and error code, without the values in it', async () => {
  await server.inject('/invalid-query/private-token?query=private-name');

  expect(JSON.parse(log.split('\n')[0])).toMatchObject({
    req: { route: '/invalid-query/:token' },
    err: { code: '22P02' },
  });
  expect(log).not.toContain('private-');
});

test('an unknown URL is not logged', async () => {
  await server.inject('/api/private-token');

  expect(log).toContain('"statusCode":404');
  expect(log).not.toContain('private-');
});

test.each([
  ['127.0.0.1', '203.0.113.7'],
  ['198.51.100.1', '198.51.100.1'],
])('a request forwarded by %s counts as coming from %s', async (remoteAddress, expected) => {
  const headers = { 'x-forwarded-for': '192.0.2.1, 203.0.113.7' };
  expect((await server.inject({ url: '/client-address', remoteAddress, headers })).body).toBe(
    expected,
  );
});

test.each(['/', HEALTH_PATH, '/api/unknown'])('%s has the security headers', async (path) => {
  expect((await server.inject(path)).headers).toMatchObject({
    'content-security-policy': expect.stringContaining("default-src 'none';script-src 'self';"),
    'strict-transport-security': 'max-age=31536000',
    'x-content-type-options': 'nosniff',
  });
});

describe('static files', () => {
  const headers = { accept: 'text/html', 'accept-encoding': 'br' };

  test.each(['/', '/index.html', '/grades', '/service-worker.js'])(
    '%s is always revalidated',
    async (url) => {
      expect(await server.inject({ url, headers })).toMatchObject({
        statusCode: 200,
        headers: { 'cache-control': 'no-cache' },
      });
    },
  );

  test('a hashed script is sent precompressed and cached for good', async () => {
    expect((await server.inject({ url: `/${SCRIPT_NAME}`, headers })).headers).toMatchObject({
      'cache-control': 'public, max-age=31536000, immutable',
      'content-encoding': 'br',
      'content-type': expect.stringContaining('javascript'),
      vary: 'accept-encoding',
    });
  });

  test('a client without compression gets the plain file', async () => {
    expect((await server.inject(`/${SCRIPT_NAME}`)).body).toBe(SCRIPT_NAME);
  });
});

describe('OpenAPI', () => {
  test('every route of the contract is described', async () => {
    const { paths } = (await server.inject(OPENAPI_PATH)).json();
    const operations = Object.values(paths).flatMap(Object.values);
    expect(operations).toHaveLength(features.flatMap(({ handlers }) => handlers).length);
  });

  test('an upload lists its query, its profile header and its binary body', async () => {
    const { paths } = (await server.inject(OPENAPI_PATH)).json();
    expect(paths['/api/files'].post).toMatchObject({
      parameters: expect.arrayContaining([
        expect.objectContaining({ in: 'query', name: 'name', required: true }),
        expect.objectContaining({ in: 'header', name: 'x-profile-id', required: true }),
      ]),
      requestBody: { content: { 'application/octet-stream': {} } },
    });
  });
});
