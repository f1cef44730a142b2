import { randomUUID } from 'node:crypto';
import { runOnce } from 'graphile-worker';
import { afterAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { inviteAs } from '../../test/test-invitations.ts';
import { createTestSchool } from '../../test/test-school.ts';
import { createTestServer } from '../../test/test-server.ts';
import { createLogger } from '../logger.ts';
import { pruneJob } from './prune-job.ts';
import { recoverQueue, runWithHeartbeat } from './queue-recovery.ts';
import { createWorkerOptions, startWorker } from './worker.ts';

const sendMail = vi.fn();
const server = await createTestServer({ mailer: { sendMail } });
const { pool } = server.database;
const school = await createTestSchool(server);
afterAll(() => server.close());

beforeEach(async () => {
  await pool.query('delete from graphile_worker._private_jobs; delete from job_heartbeat');
  await inviteAs(server, school.admin, [school.parent]);
});

async function getJob() {
  return (await pool.query('select * from graphile_worker.jobs')).rows[0];
}

function renameQueueTable(oldName, newName) {
  return pool.query(`alter table graphile_worker.${oldName} rename to ${newName}`);
}

function lockJob(age) {
  return pool.query(
    "update graphile_worker._private_jobs set locked_by = 'worker', locked_at = now() - $1::interval",
    [age],
  );
}

/** Runs the job at once against a mail server that answers `responseCode`. Returns the log. */
async function failJob(responseCode) {
  const message = `${responseCode} <${school.parent.email}> rejected`;
  sendMail.mockRejectedValue(
    Object.assign(new Error(message), { responseCode, response: message }),
  );
  let log = '';
  const logger = createLogger('error', { write: (line) => (log += line) });
  await pool.query('update graphile_worker._private_jobs set run_at = now()');
  await runOnce(
    createWorkerOptions(server.services, pool, (text, err) => logger.error({ err }, text)),
  );
  await expect.poll(getJob, { timeout: 30_000 }).toMatchObject({ locked_by: null });
  return log;
}

test.each([
  ['10 seconds', 'worker'],
  ['40 seconds', null],
])('a job locked %s ago with no heartbeat is then held by %s', async (age, expected) => {
  await lockJob(age);
  await recoverQueue(pool);
  expect((await getJob()).locked_by).toBe(expected);
});

test('a long job keeps its lock while its process lives', async () => {
  await lockJob('1 hour');
  await runWithHeartbeat(pool, 'worker', async () => {
    await vi.waitUntil(
      async () => (await pool.query('select from job_heartbeat')).rowCount,
      30_000,
    );
    await recoverQueue(pool);
  });
  expect((await getJob()).locked_by).toBe('worker');
});

test('a long job is unlocked once its heartbeat stops', async () => {
  await lockJob('1 hour');
  await pool.query("insert into job_heartbeat values ('worker', now() - interval '40 seconds')");
  await recoverQueue(pool);
  expect((await getJob()).locked_by).toBeNull();
});

test('after more failures in an outage than it has attempts, a mail is retried within 3 minutes', async () => {
  const { max_attempts: maxAttempts } = await getJob();
  for (let attempt = 0; attempt <= maxAttempts; attempt++) {
    await failJob(421);
    await recoverQueue(pool);
  }

  const job = await getJob();
  expect(job.attempts).toBeLessThan(maxAttempts);
  expect(job.run_at - Date.now()).toBeLessThan(3 * 60_000);
});

test('a permanently rejected mail uses up its attempts', async () => {
  for (let attempt = 0; attempt < 6; attempt++) {
    await failJob(550);
    await recoverQueue(pool);
  }
  expect((await getJob()).attempts).toBe(6);
});

test('a rejected address reaches neither the log nor the queue', async () => {
  const log = await failJob(550);

  expect(log).toContain('"responseCode":550');
  expect(log + (await getJob()).last_error).not.toContain(school.parent.email);
});

test('a worker whose first query fails runs jobs once the database has recovered', async () => {
  sendMail.mockReset();
  const logError = vi.fn();
  await renameQueueTable('_private_tasks', 'hidden');
  const worker = await startWorker(server.services, pool, logError, { cronItems: [] });
  onTestFinished(() => worker.stop());
  await vi.waitFor(() => expect(logError).toHaveBeenCalled(), 30_000);

  await renameQueueTable('hidden', '_private_tasks');

  await vi.waitFor(() => expect(sendMail).toHaveBeenCalled(), 30_000);
});

test('a worker that cannot record a result goes on to run later jobs', async () => {
  sendMail.mockReset().mockImplementationOnce(() => renameQueueTable('_private_jobs', 'hidden'));
  const logError = vi.fn();
  const worker = await startWorker(server.services, pool, logError, { cronItems: [] });
  onTestFinished(() => worker.stop());
  await vi.waitFor(
    () => expect(logError).toHaveBeenCalledWith(expect.stringContaining('Failed to complete')),
    30_000,
  );

  await renameQueueTable('hidden', '_private_jobs');
  await inviteAs(server, school.admin, [school.otherParent]);

  await vi.waitFor(() => expect(sendMail).toHaveBeenCalledTimes(2), 30_000);
});

test('receipts are kept for a year', async () => {
  const receipt = { userId: school.admin.id, route: 'POST /people' };
  await school.insertRow('commandReceipt', {
    ...receipt,
    commandId: randomUUID(),
    createdAt: '2026-01-10',
  });
  const kept = await school.insertRow('commandReceipt', {
    ...receipt,
    commandId: randomUUID(),
    createdAt: '2026-01-13',
  });

  await pruneJob.run({}, server.services);

  expect(await server.db.selectFrom('commandReceipt').selectAll().execute()).toEqual([kept]);
});
