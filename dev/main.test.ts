import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase, getDatabaseUrl } from './databases.ts';

async function runFailingStart(environment) {
  const { code, stderr } = await promisify(execFile)(
    process.execPath,
    ['--no-warnings', '--import=tsx', 'dev/main.ts'],
    { env: { ...process.env, ...environment }, timeout: 50_000 },
  ).catch((error) => error);
  return { exitCode: code, errorLines: stderr.trim().split('\n') };
}

test('a port in use gets a two-line error', async () => {
  const database = await createTemporaryDatabase();
  onTestFinished(() => database.drop());
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => void listener.close());
  const { port } = listener.address();
  const DATABASE_URL = getDatabaseUrl(database.name, process.env.DATABASE_URL);

  expect(await runFailingStart({ DATABASE_URL, HOST: '127.0.0.1', PORT: port })).toEqual({
    exitCode: 1,
    errorLines: [`Port ${port} is in use.`, expect.stringContaining('PORT=')],
  });
});

test('an unreachable PostgreSQL gets a two-line error', async () => {
  const DATABASE_URL = `postgres:///sis_dev?host=${import.meta.dirname}`;
  expect(await runFailingStart({ DATABASE_URL })).toEqual({
    exitCode: 1,
    errorLines: [
      expect.stringContaining('Cannot reach PostgreSQL'),
      expect.stringContaining('DATABASE_URL'),
    ],
  });
});
