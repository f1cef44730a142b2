import { startWorker } from '@sis/server/jobs/worker';
import { createSmtpMailer } from '@sis/server/mail/smtp-mailer';
import { createSchool } from '@sis/server/system/schools/create-school';
import { ensureTestAccount } from '@sis/server/test/test-accounts';
import { createTestServer, TEST_TODAY } from '@sis/server/test/test-server';
import { expect, onTestFinished, test, vi } from 'vitest';
import { invitePersonas, loadSampleSchoolsOnce } from './personas.ts';
import { czechPrimary } from './sample-schools/profiles/czech-primary.ts';
import { startStandIns } from './stand-ins.ts';

async function createDevServer() {
  const server = await createTestServer();
  onTestFinished(() => server.close());
  server.setTime('2026-09-02T06:00:00Z');
  const { mailbox, settings } = await startStandIns(server.db, onTestFinished);
  const mailer = createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM);
  const worker = await startWorker(
    { ...server.services, mailer },
    server.database.pool,
    console.error,
    { cronItems: [] },
  );
  onTestFinished(() => worker.stop());
  const log = vi.spyOn(console, 'log').mockImplementation(() => {});
  onTestFinished(() => log.mockRestore());

  /** Returns the lines that the invitations print. */
  async function runStart() {
    await loadSampleSchoolsOnce(server.services);
    log.mockClear();
    await invitePersonas(server.db, mailbox, server.services.clock());
    return log.mock.calls.map(([line]) => line);
  }
  return { ...server, runStart };
}

test('the first start prints a link for each role of each school', async () => {
  const server = await createDevServer();
  const expectedLines = ['Pod Lipami', 'Na Brehu'].flatMap((school) =>
    ['admin', 'teacher', 'student', 'parent'].map((role) =>
      expect.stringMatching(`${school} +${role} +http://localhost/invite#\\w+`),
    ),
  );
  expect(await server.runStart()).toEqual(expectedLines);
});

test('a later start lists who has a password and invites the others again', async () => {
  const server = await createDevServer();
  await server.runStart();
  const admin = await server.db
    .selectFrom('user')
    .select('id')
    .where('email', '=', czechPrimary.admin.email)
    .executeTakeFirstOrThrow();
  await ensureTestAccount(server.services, admin);

  expect(await server.runStart()).toEqual([
    expect.stringContaining('has a password'),
    ...Array(7).fill(expect.stringContaining('/invite#')),
  ]);
});

test('a database with a school of its own gets no samples and no invitations', async () => {
  const server = await createDevServer();
  await createSchool(server.db, { ...czechPrimary, name: 'Own' }, TEST_TODAY);

  expect(await server.runStart()).toEqual([]);
  expect(await server.db.selectFrom('school').select('name').execute()).toEqual([{ name: 'Own' }]);
});
