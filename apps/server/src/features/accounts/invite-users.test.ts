import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { ensureTestAccount } from '../../../test/test-accounts.ts';
import {
  createInviteContext,
  deliverInvitation,
  extractLink,
  inviteAs,
  listMailsTo,
} from '../../../test/test-invitations.ts';
import { createTestSchool } from '../../../test/test-school.ts';
import { createTestServer } from '../../../test/test-server.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { inviteUsers } from './invite-users.ts';

const server = await createTestServer();
afterAll(() => server.close());

let school;
beforeEach(async () => {
  school = await createTestSchool(server);
});

async function deliverMail(user, admin = school.admin) {
  await deliverInvitation(server, admin, user);
  return listMailsTo(server, user.email).at(-1);
}

function listInvitations(user) {
  return server.db.selectFrom('invitation').selectAll().where('userId', '=', user.id).execute();
}

test('the mail names the school and the role, and links to the invitation', async () => {
  const mail = await deliverMail(school.mathTeacher);

  expect(mail.subject).toBe('Pozvánka do školního systému – ZŠ Lipová');
  expect(mail.text).toContain('Učitel: Alena Nováková');
  expect(extractLink(mail)).toMatch(/^http:\/\/localhost\/invite#[0-9A-Z]{16}$/);
});

test('a parent of two gets one mail that names both children', async () => {
  await inviteAs(server, school.admin, [school.otherParent, school.otherParent]);
  await server.runJobs();

  const mails = listMailsTo(server, school.otherParent.email);
  expect(mails).toHaveLength(1);
  expect(mails[0].text).toContain('Děti: Jan Chalupa, Sofie Chalupová');
});

test.each([
  [null, 'Prijať pozvánku'],
  ['en', 'Accept the invitation'],
])('in a Slovak school, a user with language %s reads "%s"', async (language, expected) => {
  const slovakSchool = await createTestSchool(server, { country: 'SK' });
  const teacher = await slovakSchool.createUser('teacher', 'Ján', 'Kováč', { language });

  expect((await deliverMail(teacher, slovakSchool.admin)).text).toContain(expected);
});

test('markup in a name stays text in the HTML mail', async () => {
  const teacher = await school.createUser('teacher', '<img src=x>', 'A & B');

  expect((await deliverMail(teacher)).html).toContain('&lt;img src=x&gt; A &amp; B');
});

test('users who cannot be invited are skipped with the reason', async () => {
  await ensureTestAccount(server.services, school.mathTeacher);
  const users = [
    school.parent,
    school.mathTeacher,
    await school.createUser('student', 'Adam', 'Adámek', { email: null }),
    await school.createUser('teacher', 'Bára', 'Bílá', { status: 'removed' }),
    await school.createUser('student', 'Ota', 'Horák', { email: school.parent.email }),
  ];

  expect(await inviteAs(server, school.admin, users)).toMatchObject({
    invited: [{ userId: school.parent.id }],
    skipped: [
      { displayName: 'Adam Adámek', reason: 'no_email' },
      { displayName: 'Bára Bílá', reason: 'removed' },
      { displayName: 'Ota Horák', reason: 'shared_email' },
      { displayName: 'Alena Nováková', reason: 'already_active' },
    ],
  });
});

test('an empty list invites nobody', async () => {
  expect(await inviteAs(server, school.admin, [])).toEqual({ invited: [], skipped: [] });
});

test('only an admin of the same school invites', async () => {
  const otherSchool = await createTestSchool(server);

  await expect(inviteAs(server, school.classTeacher, [school.eva])).rejects.toThrow('forbidden');
  await expect(inviteAs(server, otherSchool.admin, [school.eva])).rejects.toThrow('not_found');
  expect((await inviteAs(server, school.admin, [school.eva])).invited).toHaveLength(1);
});

test('a rolled-back transaction sends no mail', async () => {
  const context = await createInviteContext(server, school.admin);
  const transaction = runInTransaction(context.db, async (db) => {
    await inviteUsers({ ...context, db }, [school.parent.id]);
    throw new Error('rollback');
  });
  await expect(transaction).rejects.toThrow('rollback');

  await server.runJobs();

  expect(listMailsTo(server, school.parent.email)).toEqual([]);
});

test('concurrent invitations of one user send one mail', async () => {
  await Promise.all([1, 2, 3].map(() => inviteAs(server, school.admin, [school.parent])));
  await server.runJobs();

  expect(listMailsTo(server, school.parent.email)).toHaveLength(1);
});

test('the code is not stored in plain text', async () => {
  const code = await deliverInvitation(server, school.admin, school.parent);

  const codeRows = await server.db.selectFrom('invitationCode').selectAll().execute();
  expect(codeRows).not.toEqual([]);
  expect(JSON.stringify([codeRows, await listInvitations(school.parent)])).not.toContain(code);
});

test('a failed delivery shows on the invitation until a retry succeeds', async () => {
  await server.runJobs();
  vi.spyOn(console, 'error').mockImplementationOnce(() => {});
  vi.spyOn(server.services.mailer, 'sendMail').mockRejectedValueOnce(new Error('SMTP is down'));
  const now = server.services.clock();

  await inviteAs(server, school.admin, [school.parent]);
  await server.runJobs();
  expect(await listInvitations(school.parent)).toMatchObject([{ sentAt: null, mailFailedAt: now }]);

  await vi.waitFor(async () => {
    await server.database.pool.query(
      'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())',
    );
    await server.runJobs();
    expect(await listInvitations(school.parent)).toMatchObject([
      { sentAt: now, mailFailedAt: null },
    ]);
  }, 10_000);
});
