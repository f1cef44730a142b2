import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runOnce } from 'graphile-worker';
import { createTemporaryDatabase } from '../../../dev/databases.ts';
import { startMailbox } from '../../../dev/mailbox/mailbox.ts';
import { createPushSender } from '../../../dev/push-stand-in.ts';
import { createAnonymousDatabase, scopeDatabase } from '../src/access/scoped-database.ts';
import { getSystemDatabase } from '../src/access/system-database.ts';
import { createWorkerOptions } from '../src/jobs/worker.ts';
import { createSmtpMailer } from '../src/mail/smtp-mailer.ts';
import { createServer } from '../src/server.ts';
import { findUserActor } from '../src/system/actors.ts';
import { createApiClient } from './api-client.ts';

/** Tuesday 09:10 in Prague, during the second period. */
export const TEST_NOW = '2027-01-12T08:10:00Z';
export const TEST_TODAY = '2027-01-12';

/** Builds the real server on a database, data directory and SMTP listener of its own. */
export async function createTestServer(serviceOverrides = {}) {
  const database = await createTemporaryDatabase({
    templateName: process.env.TEST_TEMPLATE_DATABASE,
  });
  const mailbox = await startMailbox();
  const dataDirectory = await mkdtemp(join(tmpdir(), 'sis-test-'));
  let now = new Date(TEST_NOW);
  const db = createAnonymousDatabase(database.pool);
  const pushSender = createPushSender({ db });

  const services = {
    config: {
      publicUrl: 'http://localhost',
      secretKey: randomBytes(32).toString('hex'),
      dataDirectory,
    },
    db,
    clock: () => now,
    mailer: createSmtpMailer(mailbox.smtpUrl, 'skola@example.org'),
    pushSender,
    ...serviceOverrides,
  };
  const fastify = await createServer(services);

  return {
    fastify,
    services,
    database,
    /** Unscoped, for arranging and inspecting rows. */
    db: getSystemDatabase(services.db),
    mails: mailbox.mails,
    /** Lists the `{ token, title, data }` that the push stand-in has sent for `user`. */
    listPushes: (user) => pushSender.listPushes(user.id),
    anonymous: createApiClient(fastify, services),
    /** Returns an API client that is signed in as `user`. */
    actAs: (user) => createApiClient(fastify, services, user),
    getScopedDatabase: async (user) =>
      scopeDatabase(services.db, await findUserActor(services.db, user.id, now)),
    setTime(instant) {
      now = new Date(instant);
    },
    /** Runs every job that is due and returns when none is left. */
    runJobs: () => runOnce(createWorkerOptions(services, database.pool, console.error)),
    async close() {
      await fastify.close();
      await Promise.all([mailbox.close(), database.drop(), rm(dataDirectory, { recursive: true })]);
    },
  };
}
