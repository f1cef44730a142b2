import { UNAUTHENTICATED_CLOSE_CODE } from '@sis/contract/live';
import { afterAll, expect, test, vi } from 'vitest';
import { connectLiveClient } from '../../test/live-client.ts';
import { createTestSchool } from '../../test/test-school.ts';
import { createTestServer } from '../../test/test-server.ts';

// The server starts its periodic access check when it is created.
vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
const server = await createTestServer();
afterAll(async () => {
  await server.close();
  vi.useRealTimers();
});

test('a socket closes within 30 s of the expiry of its session', async () => {
  const school = await createTestSchool(server);
  const student = await connectLiveClient(server, school.eva);

  await server.db.updateTable('session').set({ expiresAt: server.services.clock() }).execute();
  vi.advanceTimersByTime(30_000);

  expect(await student.closeCode).toBe(UNAUTHENTICATED_CLOSE_CODE);
});
