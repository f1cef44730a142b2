import { once } from 'node:events';
import { LIVE_PATH, UNAUTHENTICATED_CLOSE_CODE } from '@sis/contract/live';
import { ROLES } from '@sis/contract/route';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { connectLiveClient } from '../../test/live-client.ts';
import { createTestSchool } from '../../test/test-school.ts';
import { createTestServer, TEST_TODAY } from '../../test/test-server.ts';
import { publishRefetchHint } from './refetch-hints.ts';

const server = await createTestServer();
await server.fastify.ready();
afterAll(() => server.close());

let school;
beforeEach(async () => {
  school = await createTestSchool(server);
});

function publishHint(topic, audience, schoolId = school.id) {
  return publishRefetchHint(
    { db: server.db, actor: { schoolId, today: TEST_TODAY } },
    [topic],
    audience,
  );
}

/** Events keep their order, so a last one for everybody shows that all earlier ones have arrived. */
async function listReceivedTopics(client, schoolId = school.id) {
  await publishHint('school', { roles: ROLES }, schoolId);
  await expect.poll(() => client.events.at(-1)?.topics, { timeout: 20_000 }).toEqual(['school']);
  return client.events.slice(0, -1).flatMap(({ topics }) => topics);
}

test("a hint about a student reaches their parent and not a classmate's", async () => {
  const parent = await connectLiveClient(server, school.parent);
  const otherParent = await connectLiveClient(server, school.otherParent);

  await publishHint('grades', { familiesOf: [school.eva.id] });

  expect(await listReceivedTopics(parent)).toContain('grades');
  expect(await listReceivedTopics(otherParent)).not.toContain('grades');
});

test('a parent whose link has ended gets no more hints on an open socket', async () => {
  const parent = await connectLiveClient(server, school.parent);
  await server.db
    .updateTable('parentLink')
    .set({ validTo: '2027-01-11' })
    .where('parentId', '=', school.parent.id)
    .execute();

  await publishHint('grades', { familiesOf: [school.eva.id] });

  expect(await listReceivedTopics(parent)).toEqual([]);
});

test("another school's admin gets no hint", async () => {
  const otherSchool = await createTestSchool(server);
  const otherAdmin = await connectLiveClient(server, otherSchool.admin);

  await publishHint('timetable', { roles: ROLES, userIds: [otherSchool.admin.id] });

  expect(await listReceivedTopics(otherAdmin, otherSchool.id)).toEqual([]);
});

test.each([
  ['its session ends', () => server.db.deleteFrom('session').execute()],
  [
    'its user is removed',
    () =>
      server.db
        .updateTable('user')
        .set({ status: 'removed' })
        .where('id', '=', school.eva.id)
        .execute(),
  ],
])('a socket closes when %s', async (_name, revokeAccess) => {
  const student = await connectLiveClient(server, school.eva);
  await revokeAccess();
  expect(await student.closeCode).toBe(UNAUTHENTICATED_CLOSE_CODE);
});

test('a socket with an invalid token is closed', async () => {
  const socket = await server.fastify.injectWS(LIVE_PATH);
  socket.send(JSON.stringify({ accessToken: 'invalid', profileId: school.eva.id }));
  const [closeCode] = await once(socket, 'close');
  expect(closeCode).toBe(UNAUTHENTICATED_CLOSE_CODE);
});

test('a socket opens only from the origin of the app', async () => {
  const connectFrom = (origin) => server.fastify.injectWS(LIVE_PATH, { headers: { origin } });
  await expect(connectFrom('https://other.example.org')).rejects.toThrow('403');
  await expect(connectFrom(server.services.config.publicUrl)).resolves.toBeDefined();
});
