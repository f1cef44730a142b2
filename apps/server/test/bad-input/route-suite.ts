import { getRouteKey } from '@sis/contract/route';
import { afterAll, expect, test } from 'vitest';
import { createTestServer } from '../test-server.ts';
import { createRouteFuzzer, listAllowedRoles, routes } from './route-fuzzer.ts';

/** Declares a test for each route that `includesRoute` selects and each role that may call it. */
export async function declareRouteTests({ includesRoute, minAcceptedShare, ...schoolOptions }) {
  const server = await createTestServer();
  afterAll(() => server.close());
  const fuzzer = await createRouteFuzzer(server, schoolOptions);
  const testedKeys = new Set();
  const acceptedKeys = new Set();
  const cases = routes
    .filter(includesRoute)
    .flatMap((route) =>
      listAllowedRoles(route).map((role) => [`${getRouteKey(route)} as ${role}`, role, route]),
    );

  test.each(cases)('%s neither fails nor leaks', async (key, role, route) => {
    const { failures, isAccepted } = await fuzzer.fuzzRoute(route, role);
    testedKeys.add(key);
    if (isAccepted) {
      acceptedKeys.add(key);
    }
    expect(failures, failures[0]).toEqual([]);
  });

  test('most routes and roles answered a generated input with 200', async ({ annotate }) => {
    const refusingKeys = [...testedKeys].filter((key) => !acceptedKeys.has(key));
    await annotate(`Of ${testedKeys.size}, these never did: ${refusingKeys.join(', ')}`);
    expect(acceptedKeys.size).toBeGreaterThanOrEqual(testedKeys.size * minAcceptedShare);
  });
}
