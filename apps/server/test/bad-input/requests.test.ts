import { once } from 'node:events';
import { getStudentGrades } from '@sis/contract/grades';
import { LIVE_PATH } from '@sis/contract/live';
import { sendMessage } from '@sis/contract/messages';
import { listPeople, removePerson } from '@sis/contract/people';
import { buildRequest } from '@sis/contract/request';
import { getRouteKey, hasJsonBody, ROLES } from '@sis/contract/route';
import { afterAll, describe, expect, test } from 'vitest';
import { createTestServer } from '../test-server.ts';
import { createRouteFuzzer, listAllowedRoles, routes } from './route-fuzzer.ts';
import { acceptsValue, createTypicalInput } from './valid-input.ts';

const server = await createTestServer();
afterAll(() => server.close());
const { school, foreignSchool, getOwnValues, sendRequest, listLeaks } =
  await createRouteFuzzer(server);

const createInput = (route) => createTypicalInput(route, getOwnValues(route));

function listUnboundedFields(schema, path) {
  if (schema.type === 'object') {
    return Object.entries(schema.fields).flatMap(([name, field]) =>
      listUnboundedFields(field, `${path} ${name}`),
    );
  }
  if (schema.type === 'array') {
    const hasMaximum = schema.describe().tests.some(({ params }) => params?.max ?? params?.length);
    return hasMaximum ? listUnboundedFields(schema.innerType, path) : [path];
  }
  const hugeValues = schema.type === 'number' ? [1e21, -1e21] : ['1'.repeat(10_001)];
  return hugeValues.some((value) => acceptsValue(schema, value)) ? [path] : [];
}

test('every input text, number and list is bounded', () => {
  expect(routes.flatMap((route) => listUnboundedFields(route.input, getRouteKey(route)))).toEqual(
    [],
  );
});

test.each([['anonymous', 401], ...ROLES.map((role) => [role, 403])])(
  'every route that is not for the %s caller answers %i',
  async (role, expectedStatus) => {
    for (const route of routes.filter(({ access }) => access !== 'public')) {
      if (!listAllowedRoles(route).includes(role)) {
        const { statusCode } = await sendRequest(role, route, createInput(route));
        expect(statusCode, getRouteKey(route)).toBe(expectedStatus);
      }
    }
  },
);

test.each([
  ['truncated', '{"a":', 400],
  ['null', 'null', 400],
  ['an object with a __proto__ key', '{"__proto__":{"role":"admin"}}', 400],
  ['nested 20,000 deep', `{"a":${'['.repeat(20_000)}${']'.repeat(20_000)}}`, 400],
  ['over 1 MB', `{"a":"${'x'.repeat(2 ** 20)}"}`, 413],
])('every route refuses a body that is %s', async (_, text, expectedStatus) => {
  const body = Buffer.from(text);
  const authHeaders = await server.actAs(school.admin).getAuthHeaders();
  const headers = { ...authHeaders, 'content-type': 'application/json' };
  const isForAdmin = ({ access }) => typeof access === 'string' || access.includes('admin');

  for (const route of routes.filter(hasJsonBody).filter(isForAdmin)) {
    const request = { ...buildRequest(route, createInput(route)), headers, body };
    expect((await server.fastify.inject(request)).statusCode, getRouteKey(route)).toBe(
      expectedStatus,
    );
  }
});

test('the refusal of a long message names the limit', async () => {
  const input = { ...createInput(sendMessage), body: 'x'.repeat(10_001) };

  const response = await sendRequest('teacher', sendMessage, input);

  expect(response.json()).toMatchObject({ field: 'body', params: { reason: 'too_long:10000' } });
});

test.each([
  [60, 'message'],
  [65, 'close'],
])('a socket frame of %i kB gets a %s event', async (kilobytes, expectedEvent) => {
  const { authorization } = await server.actAs(school.admin).getAuthHeaders();
  const frame = { accessToken: authorization.replace('Bearer ', ''), profileId: school.admin.id };
  const socket = await server.fastify.injectWS(LIVE_PATH);
  const events = ['message', 'close'].map((event) => once(socket, event).then(() => event));

  socket.send(JSON.stringify(frame).padEnd(kilobytes * 1024));

  expect(await Promise.race(events)).toBe(expectedEvent);
});

describe('the checks of the generated requests', () => {
  test("detect another school's names", async () => {
    const response = await server.actAs(foreignSchool.admin).send(listPeople);

    expect(listLeaks('admin', {}, response)).not.toEqual([]);
  });

  test.each(ROLES)("reach Eva's records as the %s", async (role) => {
    const response = await sendRequest(role, getStudentGrades, createInput(getStudentGrades));

    expect(response.body).toContain('Poznámka');
  });

  test("detect a classmate's grade", async () => {
    const input = { studentId: school.jan.id, semesterId: school.firstSemester.id };
    const response = await server.actAs(school.jan).send(getStudentGrades, input);

    expect(listLeaks('parent', input, response)).not.toEqual([]);
  });

  test("turn a write to another school's row into a server error", async () => {
    server.fastify.log.level = 'silent';
    const input = { userId: foreignSchool.otherParent.id };

    const response = await server.actAs(foreignSchool.admin).send(removePerson, input);

    expect(response.statusCode).toBe(500);
  });
});
