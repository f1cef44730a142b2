// These tests share one deployment and one stream of writes, and run in order.
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { PassThrough } from 'node:stream';
import { uploadFile } from '@sis/contract/files';
import { HEALTH_PATH, READINESS_PATH } from '@sis/server/http/health';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { isPortOpen } from '../dev/ports.ts';
import { createCleanupRegistry } from './cleanup-registry.ts';
import { openStorage, runCli, startDeployment } from './deployment.ts';
import { sendRequest } from './send-request.ts';
import { listStoredWrites } from './stored-writes.ts';
import { startWorkload } from './workload.ts';

const SEED = process.env.SEED ?? '1';
const WRITES_PER_PHASE = 10;
const WRITE_KINDS = ['grades', 'messages', 'invitations', 'files'];
/** PostgreSQL's CommandComplete of a write, followed by ReadyForQuery outside a transaction. */
const COMMITTED_REPLY_PATTERN = /(COMMIT|INSERT 0 1).Z.{4}I$/s;

const registerCleanup = createCleanupRegistry();
let deployment;
let workload;

beforeAll(async () => {
  deployment = await startDeployment(registerCleanup);
  workload = await startWorkload(deployment, SEED);
  registerCleanup(() => workload.abort());
});

async function waitForMoreWrites(kinds = WRITE_KINDS) {
  const before = workload.getAcknowledged();
  await vi.waitUntil(
    () =>
      kinds.every(
        (kind) => workload.getAcknowledged()[kind].length >= before[kind].length + WRITES_PER_PHASE,
      ),
    { timeout: 120_000, interval: 200 },
  );
}

function getStatuses(path) {
  const servers = [deployment.clusteredServer, deployment.proxiedServer];
  return Promise.all(servers.map(async ({ origin }) => (await fetch(origin + path)).status));
}

function listWorkerProcessIds() {
  return deployment.clusteredServer.logLines
    .filter((line) => line.includes('Server listening'))
    .map((line) => JSON.parse(line).pid);
}

async function queryCount(query) {
  return (await deployment.storage.pool.query(query)).rows[0].count;
}

describe(`under steady writes with SEED=${SEED}`, () => {
  test('servers that start together on an empty database both become ready', async () => {
    await expect.poll(() => getStatuses(READINESS_PATH)).toEqual([200, 200]);
    await waitForMoreWrites();
  });

  test('processes killed in the middle of jobs are replaced', async () => {
    const { smtpProxy } = deployment;
    smtpProxy.stall();
    // Only one process survives, so one of two lock holders is killed.
    await expect
      .poll(() =>
        queryCount(
          "select count(distinct locked_by) from graphile_worker.jobs where task_identifier = 'send-invitation'",
        ),
      )
      .toBeGreaterThanOrEqual(2);

    listWorkerProcessIds().forEach((processId) => process.kill(processId, 'SIGKILL'));
    await smtpProxy.stop();
    await smtpProxy.start();

    await expect.poll(listWorkerProcessIds).toHaveLength(4);
    await waitForMoreWrites();
  });

  test('while PostgreSQL is down the servers are healthy, not ready, and answer 503', async () => {
    const errorCount = workload.serverErrors.length;
    await deployment.cluster.crash();

    expect(await getStatuses(HEALTH_PATH)).toEqual([200, 200]);
    expect(await getStatuses(READINESS_PATH)).toEqual([503, 503]);
    await expect.poll(() => workload.serverErrors.length).toBeGreaterThan(errorCount + 50);
    const statuses = workload.serverErrors.slice(errorCount).map(({ status }) => status);
    expect(new Set(statuses)).toEqual(new Set([503]));
  });

  test('the servers recover when PostgreSQL is back', async () => {
    await deployment.cluster.start();

    await expect.poll(() => getStatuses(READINESS_PATH)).toEqual([200, 200]);
    await waitForMoreWrites();
  });

  test.each([
    ['databaseProxy', COMMITTED_REPLY_PATTERN],
    ['httpProxy', /^HTTP\/1.1 200/],
  ])(
    'writes continue when %s cuts connections after the commit',
    async (proxyName, replyPattern) => {
      const proxy = deployment[proxyName];
      proxy.cutReplies((reply) => replyPattern.test(reply));

      await waitForMoreWrites();
      await expect.poll(proxy.getCutCount).toBeGreaterThanOrEqual(30);

      proxy.cutReplies(() => false);
    },
  );

  test('writes continue while the mail server is down', async () => {
    const { smtpProxy, storage } = deployment;
    await smtpProxy.stop();
    const failedInvitations = storage.db
      .selectFrom('invitation')
      .select('id')
      .where('mailFailedAt', '>', new Date());

    await waitForMoreWrites();
    await expect.poll(() => failedInvitations.execute()).not.toEqual([]);

    await smtpProxy.start();
  });

  test('an unwritable file store fails uploads with 503, and other writes continue', async () => {
    const errorCount = workload.serverErrors.length;
    await deployment.setFileStoreWritable(false);

    await waitForMoreWrites(['grades', 'messages', 'invitations']);
    await expect
      .poll(() => workload.serverErrors.slice(errorCount))
      .toContainEqual({ path: uploadFile.path, status: 503 });

    await deployment.setFileStoreWritable(true);
    await waitForMoreWrites();
  });

  test('a backup restores into an empty database with equal rows and file hashes', async () => {
    const { directory, settings, cluster, storage } = deployment;
    const backupDirectory = join(directory, 'backup');
    const restoredSettings = {
      ...settings,
      DATABASE_URL: await cluster.createDatabase('restored'),
      DATA_DIRECTORY: join(directory, 'restored'),
    };
    const acknowledgedBefore = workload.getAcknowledged();

    await runCli(['backup', backupDirectory], settings);
    await workload.finish();
    // The command fails unless every table has the checksum that it had in the backup's snapshot.
    await runCli(['restore', backupDirectory], restoredSettings);

    const restored = await listStoredWrites(await openStorage(restoredSettings, registerCleanup));
    const live = await listStoredWrites(storage);
    for (const kind of WRITE_KINDS) {
      expect(restored[kind]).toEqual(expect.arrayContaining(acknowledgedBefore[kind]));
      expect(live[kind]).toEqual(expect.arrayContaining(restored[kind]));
    }
  });
});

describe('after the faults', () => {
  let acknowledged;
  let stored;

  beforeAll(async () => {
    acknowledged = await workload.finish();
    stored = await listStoredWrites(deployment.storage);
    console.log(
      `Acknowledged: ${WRITE_KINDS.map((kind) => `${acknowledged[kind].length} ${kind}`).join(', ')}`,
    );
  });

  test.each(['grades', 'messages', 'invitations'])(
    'acknowledged %s are stored exactly once',
    (kind) => {
      expect(stored[kind]).toHaveLength(acknowledged[kind].length);
      expect(new Set(stored[kind])).toEqual(new Set(acknowledged[kind]));
    },
  );

  // A repeated upload can leave a second file that nothing refers to. The clean-up job deletes it.
  test('every acknowledged file is stored with its hash', () => {
    expect(stored.files).toEqual(expect.arrayContaining(acknowledged.files));
  });

  test('every invitation is mailed, also those that a killed process had locked', async () => {
    const listUnmailed = () =>
      acknowledged.invitations.filter((email) => !deployment.mails.some(({ to }) => to === email));
    await expect.poll(listUnmailed).toEqual([]);
  });

  test('every failure was reported as 503', () => {
    expect(workload.serverErrors.filter(({ status }) => status !== 503)).toEqual([]);
  });

  test('no process has exited except the two killed ones', async () => {
    const { logLines } = deployment.clusteredServer;
    expect(logLines.filter((line) => line.includes('server process exited'))).toHaveLength(2);
    expect(await getStatuses(HEALTH_PATH)).toEqual([200, 200]);
  });

  test('the logs name the failures, but no person, content or secret', () => {
    const { clusteredServer, proxiedServer, settings, cluster } = deployment;
    const logLines = [...clusteredServer.logLines, ...proxiedServer.logLines];
    const privateTexts = [
      '@example.org',
      'Pozvaná',
      'Zpráva',
      'homework-',
      'Bearer',
      workload.school.courses.math.id,
      settings.SECRET_KEY,
      cluster.password,
    ];

    expect(logLines).toContainEqual(expect.stringContaining('request failed'));
    expect(logLines).toContainEqual(expect.stringContaining('job send-invitation'));
    expect(logLines.filter((line) => privateTexts.some((text) => line.includes(text)))).toEqual([]);
  });

  test('SIGTERM closes the port, and lets an upload in progress finish', async () => {
    const { clusteredServer: server, settings } = deployment;
    const listIncomingFiles = () => readdir(join(settings.DATA_DIRECTORY, 'incoming'));
    const incomingCount = (await listIncomingFiles()).length;
    const headers = await workload.getAuthHeaders(workload.school.eva);
    const content = new PassThrough();
    content.write('first ');
    const upload = sendRequest(
      server.origin,
      uploadFile,
      { name: 'slow.txt' },
      { headers, content },
    );
    await expect.poll(listIncomingFiles).toHaveLength(incomingCount + 1);

    process.kill(server.processId, 'SIGTERM');
    await expect.poll(() => isPortOpen(server.port)).toBe(false);
    content.end('second');

    expect(await upload).toMatchObject({ status: 200, output: { sizeBytes: 12 } });
    await expect(server.watchForExit()).rejects.toThrow('exited (0)');
    expect(server.logLines).not.toContainEqual(expect.stringContaining('shutdown timed out'));
  });
});
