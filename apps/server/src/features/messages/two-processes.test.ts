import { randomUUID } from 'node:crypto';
import { listMessages, sendMessage } from '@sis/contract/messages';
import { buildRequest } from '@sis/contract/request';
import { afterAll, expect, test } from 'vitest';
import { getDatabaseUrl } from '../../../../../dev/databases.ts';
import { openLiveSocket } from '../../../../../dev/live-socket.ts';
import { startMailbox } from '../../../../../dev/mailbox/mailbox.ts';
import { findFreePort, LOOPBACK_HOST } from '../../../../../dev/ports.ts';
import {
  API_NODE_ARGUMENTS,
  API_STARTUP_OUTPUT,
  startServerProcess,
} from '../../../../../dev/server-process.ts';
import { waitUntil } from '../../../../../dev/wait-until.ts';
import { createMessenger } from '../../../test/test-messages.ts';
import { createTestSchool } from '../../../test/test-school.ts';
import { createTestServer } from '../../../test/test-server.ts';

const WRITER_KEYS = [
  'admin',
  'classTeacher',
  'mathTeacher',
  'englishTeacher',
  'otherTeacher',
  'eva',
  'jan',
  'petr',
];
const RECONNECT_COUNT = 12;
const MESSAGES_PER_PHASE = 10;
const PHASE_TIMEOUT_MS = 30_000;

// The child processes use the real clock, so the tokens must too.
const server = await createTestServer({ clock: () => new Date() });
const mailbox = await startMailbox();
const processes = [];
afterAll(async () => {
  await Promise.all(processes.map((child) => child.stop()));
  await Promise.all([server.close(), mailbox.close()]);
});

async function startApiProcess() {
  const port = await findFreePort();
  const origin = `http://${LOOPBACK_HOST}:${port}`;
  const { secretKey, dataDirectory } = server.services.config;
  const child = startServerProcess({
    name: 'api',
    port,
    nodeArguments: API_NODE_ARGUMENTS,
    ignoredOutput: API_STARTUP_OUTPUT,
    environment: {
      DATABASE_URL: getDatabaseUrl(server.database.name, process.env.DATABASE_URL),
      PUBLIC_URL: origin,
      SECRET_KEY: secretKey,
      SMTP_URL: mailbox.smtpUrl,
      MAIL_FROM: 'skola@example.org',
      DATA_DIRECTORY: dataDirectory,
      HOST: LOOPBACK_HOST,
      PORT: String(port),
      PROCESS_COUNT: '1',
    },
  });
  processes.push(child);
  await child.waitUntilListening();
  return origin;
}

async function createHttpClient(user) {
  const authHeaders = await server.actAs(user).getAuthHeaders();
  const headers = { ...authHeaders, 'content-type': 'application/json' };
  return {
    frame: { accessToken: headers.authorization.replace('Bearer ', ''), profileId: user.id },
    async call(origin, route, input) {
      const { method, url, body } = buildRequest(route, input);
      const response = await fetch(origin + url, { method, headers, body: JSON.stringify(body) });
      expect(response.status).toBe(200);
      return response.json();
    },
  };
}

test(
  'a reconnecting reader gets every message of eight writers once and in order',
  { timeout: 240_000 },
  async () => {
    const origins = await Promise.all([startApiProcess(), startApiProcess()]);
    const school = await createTestSchool(server);
    const writers = WRITER_KEYS.map((key) => school[key]);
    const group = await createMessenger(server, school.admin).createGroup([
      ...writers,
      school.parent,
    ]);
    const reader = await createHttpClient(school.parent);
    const sentIds = [];
    const fetchedIds = [];
    const liveIdsByConnection = [];
    let cursor = new Date(0).toISOString();
    let isWriting = true;

    async function writeMessages(user, index) {
      const client = await createHttpClient(user);
      while (isWriting) {
        const input = { ...group, messageId: randomUUID(), body: 'Ahoj' };
        // The first writer also repeats each request against the other process.
        const targets = index === 0 ? origins : [origins[index % 2]];
        await Promise.all(targets.map((origin) => client.call(origin, sendMessage, input)));
        sentIds.push(input.messageId);
      }
    }

    async function reconnect(origin) {
      const liveIds = [];
      liveIdsByConnection.push(liveIds);
      const socket = await openLiveSocket(origin, reader.frame, (event) => {
        if (event.type === 'message.new') {
          liveIds.push(event.message.id);
        }
      });
      for (let hasMore = true; hasMore;) {
        const page = await reader.call(origin, listMessages, { ...group, after: cursor });
        fetchedIds.push(...page.messages.map(({ id }) => id));
        cursor = page.messages.at(-1)?.createdAt ?? cursor;
        hasMore = page.hasMore;
      }
      return socket;
    }

    async function waitForMoreItems(items) {
      const expectedLength = items.length + MESSAGES_PER_PHASE;
      expect(await waitUntil(() => items.length >= expectedLength, PHASE_TIMEOUT_MS)).toBe(true);
    }

    const writing = Promise.all(writers.map(writeMessages));
    let socket;
    for (let index = 0; index < RECONNECT_COUNT; index++) {
      socket?.close();
      await waitForMoreItems(sentIds);
      socket = await reconnect(origins[index % 2]);
      await waitForMoreItems(liveIdsByConnection.at(-1));
    }
    isWriting = false;
    await writing;

    const stored = await server.db
      .selectFrom('message')
      .select('id')
      .orderBy('createdAt')
      .execute();
    const storedIds = stored.map(({ id }) => id);
    expect(storedIds).toHaveLength(sentIds.length);
    // The last fetch ran while the writers were active, so the tail can only have arrived live.
    await expect
      .poll(() => [...new Set([...fetchedIds, ...liveIdsByConnection.at(-1)])], {
        timeout: PHASE_TIMEOUT_MS,
      })
      .toEqual(storedIds);
    expect(fetchedIds).toEqual(storedIds.slice(0, fetchedIds.length));
    for (const liveIds of liveIdsByConnection) {
      const startIndex = storedIds.indexOf(liveIds[0]);
      expect(liveIds).toEqual(storedIds.slice(startIndex, startIndex + liveIds.length));
    }
  },
);
