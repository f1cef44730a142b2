import pg from 'pg';
import { afterAll, afterEach, beforeEach, expect, test, vi } from 'vitest';
import { connectLiveClient } from '../../test/live-client.ts';
import { createTestSchool } from '../../test/test-school.ts';
import { createTestServer } from '../../test/test-server.ts';
import { TRY_AGAIN_CLOSE_CODE } from './socket-hub.ts';

const server = await createTestServer();
const school = await createTestSchool(server);
afterAll(() => server.close());

async function canConnect() {
  return (await connectLiveClient(server, school.eva)).isReady;
}

beforeEach(() => expect.poll(canConnect).toBe(true));
afterEach(() => vi.restoreAllMocks());

/** Ends the LISTEN connection and fails each new one, until the mocks are restored. */
async function startListenOutage() {
  // The pool keeps its own reference to `Client`, so only the listener is affected.
  const { Client } = pg;
  vi.spyOn(pg, 'Client').mockImplementation(function (config) {
    return new Client({ ...config, database: `${config.database}_missing` });
  });
  await server.database.pool.query(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'live-events'`);
}

test('losing the LISTEN connection closes the sockets, so that clients catch up', async () => {
  const student = await connectLiveClient(server, school.eva);

  await startListenOutage();

  expect(await student.closeCode).toBe(TRY_AGAIN_CLOSE_CODE);
});

test('a socket is refused while LISTEN is down, and accepted once it is back', async () => {
  const student = await connectLiveClient(server, school.eva);
  await startListenOutage();
  await student.closeCode;

  const parent = await connectLiveClient(server, school.parent);
  expect(parent.isReady).toBe(false);
  expect(await parent.closeCode).toBe(TRY_AGAIN_CLOSE_CODE);

  vi.restoreAllMocks();
  await expect.poll(canConnect).toBe(true);
});
