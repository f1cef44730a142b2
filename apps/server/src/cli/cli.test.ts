import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { afterAll, expect, test, vi } from 'vitest';
import { startMailbox } from '../../../../dev/mailbox/mailbox.ts';
import { enrollAuthenticator } from '../../test/test-authenticator.ts';
import { createTestSchool } from '../../test/test-school.ts';
import { createTestServer } from '../../test/test-server.ts';
import { signInOnPhone } from '../../test/test-sign-in.ts';
import { createAscXml } from '../../test/timetable-files.ts';
import { createSchool } from '../system/schools/create-school.ts';

const CLI_PATH = fileURLToPath(new URL('../cli.ts', import.meta.url));

vi.setConfig({ testTimeout: 120_000 });
const server = await createTestServer();
const mailbox = await startMailbox();
afterAll(() => Promise.all([server.close(), mailbox.close()]));

function getDatabaseUrl() {
  const { database, host, port, user, password } = server.database.config;
  const parameters = Object.entries({ host, port, user, password }).filter(([, value]) => value);
  return `postgresql:///${database}?${new URLSearchParams(parameters).toString()}`;
}

const settings = {
  ...process.env,
  DATABASE_URL: getDatabaseUrl(),
  PUBLIC_URL: 'http://localhost',
  SECRET_KEY: server.services.config.secretKey,
  SMTP_URL: mailbox.smtpUrl,
  MAIL_FROM: 'skola@example.org',
  DATA_DIRECTORY: server.services.config.dataDirectory,
};

function runCli(args, env = settings) {
  return promisify(execFile)(process.execPath, ['--import', 'tsx', CLI_PATH, ...args], { env });
}

function runCreateSchool(email, env = settings) {
  const args = [
    '--name',
    'ZŠ Lipová',
    '--country',
    'sk',
    '--region',
    'kosicky',
    '--admin-name',
    'Milan Veselý',
  ];
  return runCli(['create-school', ...args, '--admin-email', email], env);
}

async function writeInputFile(content) {
  const path = join(settings.DATA_DIRECTORY, 'timetable');
  await writeFile(path, content);
  return path;
}

test('inspect timetable pipes its whole output, with no settings', async () => {
  const path = await writeInputFile(
    createAscXml({ cards: Array.from({ length: 1000 }, () => ({})) }),
  );
  const { stdout } = await runCli(['inspect', 'timetable', path], {});
  expect(JSON.parse(stdout).lessons).toHaveLength(1000);
});

test('a refusal prints its cause and exits with code 1', async () => {
  await expect(runCli(['inspect', 'timetable', await writeInputFile('')])).rejects.toMatchObject({
    code: 1,
    stderr: 'The file is empty.\n',
  });
});

test("create-school mails the first admin's invitation before it exits", async () => {
  await runCreateSchool('First@example.org');
  expect(mailbox.mails.at(-1)).toMatchObject({
    to: 'first@example.org',
    text: expect.stringContaining('/invite#'),
  });
});

test('a repeated create-school is refused', async () => {
  await runCreateSchool('repeated@example.org');
  await expect(runCreateSchool('repeated@example.org')).rejects.toThrow('already exists');
});

test('mail that cannot be delivered is reported as queued', async () => {
  // The listener offers no STARTTLS.
  const { stdout } = await runCreateSchool('queued@example.org', {
    ...settings,
    SMTP_URL: `${mailbox.smtpUrl}?requireTLS=true`,
  });
  expect(stdout).toContain('0 sent, 1 queued');
});

test("import timetable replaces a new school's usual bell schedule", async () => {
  const admin = { givenName: 'Milan', familyName: 'Veselý', email: 'import@example.org' };
  const newSchool = { name: 'ZŠ Nová', country: 'CZ', type: 'primary', region: null, admin };
  const { schoolId } = await createSchool(server.db, newSchool, '2026-09-01');
  await runCli([
    'import',
    'timetable',
    await writeInputFile(createAscXml()),
    '--as',
    admin.email,
    '--from',
    '2026-09-01',
  ]);
  const periods = await server.db
    .selectFrom('period')
    .selectAll()
    .where('schoolId', '=', schoolId)
    .orderBy('number')
    .execute();
  expect(periods.map(({ startTime }) => startTime)).toEqual(['07:10', '08:00', '08:55']);
});

test('reset-authenticator lets the password sign in again', async () => {
  const { mathTeacher } = await createTestSchool(server);
  await enrollAuthenticator(server, mathTeacher);
  await expect(signInOnPhone(server, mathTeacher.email)).rejects.toThrow('second_factor_required');
  await runCli(['reset-authenticator', '--email', mathTeacher.email.toUpperCase()]);
  await expect(signInOnPhone(server, mathTeacher.email)).resolves.toHaveProperty('accessToken');
});

test('reset-authenticator names an address that has no account', async () => {
  await expect(
    runCli(['reset-authenticator', '--email', 'nikdo@example.org']),
  ).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('"nikdo@example.org" has no account'),
  });
});
