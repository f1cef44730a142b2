import { execFile, spawn } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { cp, mkdtemp, readdir, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { acceptInvitation, signIn } from '@sis/contract/accounts';
import { getProfile } from '@sis/contract/profile';
import { HEADERS } from '@sis/contract/route';
import { READINESS_PATH } from '@sis/server/http/health';
import { extractCode } from '@sis/server/test/test-invitations';
import { expect, onTestFinished, test } from 'vitest';
import { startMailbox } from '../dev/mailbox/mailbox.ts';
import { findFreePort, LOOPBACK_HOST } from '../dev/ports.ts';
import { ROOT_DIRECTORY } from '../dev/server-process.ts';
import { startScratchCluster } from './scratch-cluster.ts';
import { sendRequest } from './send-request.ts';

const RELEASE_PATHS = ['package.json', 'apps/server', 'packages', 'node_modules/@sis'];

/** Copies the server's source without dev/ and tests, so that an import of either fails. */
async function copyRelease() {
  const directory = await mkdtemp(join(tmpdir(), 'sis-release-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const path of RELEASE_PATHS) {
    await cp(join(ROOT_DIRECTORY, path), join(directory, path), {
      recursive: true,
      verbatimSymlinks: true,
      filter: (source) => !/(\/test|\.test\.ts)$/.test(source),
    });
  }
  const packageNames = await readdir(join(ROOT_DIRECTORY, 'node_modules'));
  for (const name of packageNames.filter((name) => name !== '@sis')) {
    await symlink(
      join(ROOT_DIRECTORY, 'node_modules', name),
      join(directory, 'node_modules', name),
    );
  }
  return directory;
}

async function writeSettingsFile(directory, settings) {
  const lines = Object.entries(settings).map(([name, value]) => `${name}=${String(value)}\n`);
  await writeFile(join(directory, '.env'), lines.join(''));
}

test('a release with production settings gets from create-school to a signed-in admin', async () => {
  const directory = await copyRelease();
  const cluster = await startScratchCluster();
  onTestFinished(() => cluster.remove());
  const mailbox = await startMailbox();
  onTestFinished(() => mailbox.close());
  const port = await findFreePort();
  const origin = `http://${LOOPBACK_HOST}:${port}`;
  await writeSettingsFile(directory, {
    DATABASE_URL: await cluster.createDatabase('school'),
    PUBLIC_URL: 'https://skola.example.org',
    SECRET_KEY: randomBytes(32).toString('base64'),
    SMTP_URL: mailbox.smtpUrl,
    MAIL_FROM: '"Škola <skola@example.org>"',
    DATA_DIRECTORY: join(directory, 'data'),
    PORT: port,
    PROCESS_COUNT: 1,
  });
  const npmOptions = {
    cwd: directory,
    env: { PATH: process.env.PATH, npm_config_update_notifier: 'false' },
  };
  const email = 'reditel@example.org';
  const credentials = { password: randomUUID(), tokenTransport: 'body', isOwnDevice: true };

  const schoolOptions = [
    '--name=ZŠ Lipová',
    '--country=CZ',
    '--admin-name=Milan Veselý',
    `--admin-email=${email}`,
  ];
  await promisify(execFile)(
    'npm',
    ['run', 'cli', '--', 'create-school', ...schoolOptions],
    npmOptions,
  );
  const server = spawn('npm', ['start', '--silent'], {
    ...npmOptions,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exit = once(server, 'exit');
  onTestFinished(async () => {
    server.kill();
    await exit;
  });
  await expect.poll(async () => (await fetch(origin + READINESS_PATH)).status).toBe(200);
  const code = extractCode(mailbox.mails[0]);
  const { output: invitation } = await sendRequest(origin, acceptInvitation, {
    ...credentials,
    code,
  });
  const { output: grant } = await sendRequest(origin, signIn, { ...credentials, email });
  const headers = {
    authorization: `Bearer ${grant.accessToken}`,
    [HEADERS.profileId]: invitation.profileId,
  };

  expect((await sendRequest(origin, getProfile, {}, { headers })).output).toMatchObject({
    user: { role: 'admin', email },
    school: { name: 'ZŠ Lipová' },
  });
});
