import { UPLOAD_CONTENT_TYPE } from '@sis/contract/files';
import { buildRequest } from '@sis/contract/request';
import { FAMILY_ROLES, getRouteKey, ROLES } from '@sis/contract/route';
import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { features } from '../../src/features.ts';
import { createMalformedArbitrary, listExtremeInputs } from './mutated-input.ts';
import { createPopulatedSchools } from './populated-schools.ts';
import { runAndRollBack } from './roll-back.ts';
import { sampleValues, SCALE } from './sampling.ts';
import { createInputArbitrary, createTypicalInput } from './valid-input.ts';

/** Numbers of requests for each route and role. */
const MAX_VALID_COUNT = 20;
const MAX_EXTREME_COUNT = 10 * SCALE;
const MALFORMED_COUNT = 3 + SCALE;
const OTHER_PEOPLE_COUNT = 1;

export const routes = features.flatMap(({ handlers }) => handlers.map(({ route }) => route));

export function listAllowedRoles({ access }) {
  if (access === 'public') {
    return ['anonymous'];
  }
  return access === 'account' ? ROLES : access;
}

function readResponseText({ headers, rawPayload, body }) {
  const entries = body.startsWith('PK') ? Object.entries(unzipSync(rawPayload)) : [];
  const unpackedTexts = entries.map(([path, bytes]) => path + strFromU8(bytes));
  return [JSON.stringify(headers), body, ...unpackedTexts].join('\n');
}

function abbreviateInput(input) {
  return JSON.stringify(input)
    .replaceAll(/(.{1,80}?)\1{20,}/g, '$1…')
    .slice(0, 1000);
}

/** Populates `server`, and returns functions that send it generated requests. */
export async function createRouteFuzzer(server, schoolOptions) {
  const fixture = await createPopulatedSchools(server, schoolOptions);
  const { school, getOwnValues, classmateIds, foreignIds } = fixture;
  const clients = {
    anonymous: server.anonymous,
    admin: server.actAs(school.admin),
    teacher: server.actAs(school.classTeacher),
    student: server.actAs(school.eva),
    parent: server.actAs(school.parent),
  };
  // Sessions are created on first use, and must not be rolled back with a request.
  await Promise.all(Object.values(clients).map((client) => client.getAuthHeaders()));

  async function sendUpload(client, route, input) {
    const headers = { ...(await client.getAuthHeaders()), 'content-type': UPLOAD_CONTENT_TYPE };
    return server.fastify.inject({ ...buildRequest(route, input), headers, body: 'obsah' });
  }

  function sendRequest(role, route, input) {
    const client = clients[role];
    return runAndRollBack(server, () =>
      route.transfer === 'upload' ? sendUpload(client, route, input) : client.send(route, input),
    );
  }

  /** Lists what `response` must not show to `role`. An id that the caller sent is no secret. */
  function listLeaks(role, input, response) {
    const secrets = fixture.foreignSecrets.concat(
      FAMILY_ROLES.includes(role) ? fixture.classmateSecrets : [],
    );
    const text = readResponseText(response);
    return secrets.filter(
      (secret) => text.includes(secret) && !JSON.stringify(input).includes(secret),
    );
  }

  /** Searches for an input that `route` accepts from `role`, then sends mutations of it. */
  async function fuzzRoute(route, role) {
    const sample = (arbitrary, count) => sampleValues(arbitrary, count, getRouteKey(route) + role);
    const listInputs = (valuesByField, randomCount) => [
      createTypicalInput(route, valuesByField),
      ...sample(createInputArbitrary(route, valuesByField), randomCount),
    ];
    const failures = [];
    const sentInputs = new Set();
    let isAccepted = false;

    async function checkInput(input) {
      const inputKey = JSON.stringify(input);
      if (sentInputs.has(inputKey)) {
        return;
      }
      sentInputs.add(inputKey);
      const response = await sendRequest(role, route, input);
      const leaks = listLeaks(role, input, response);
      if (response.statusCode >= 500 || leaks.length > 0) {
        failures.push(`${role}: ${response.statusCode} ${leaks.join()} ${abbreviateInput(input)}`);
      }
      isAccepted ||= response.statusCode === 200;
    }

    let baseInput;
    for (baseInput of listInputs(getOwnValues(route), MAX_VALID_COUNT)) {
      await checkInput(baseInput);
      if (isAccepted) {
        break;
      }
    }

    const extremeInputs = listExtremeInputs(route, baseInput, [classmateIds, foreignIds]);
    const extremeCount = Math.min(extremeInputs.length, MAX_EXTREME_COUNT);
    const lengths = { minLength: extremeCount, maxLength: extremeCount };
    const inputs = [
      ...sample(fc.subarray(extremeInputs, lengths), 1).flat(),
      ...sample(createMalformedArbitrary(route, baseInput), MALFORMED_COUNT),
      ...listInputs(foreignIds, OTHER_PEOPLE_COUNT),
      ...listInputs(classmateIds, OTHER_PEOPLE_COUNT),
    ];
    for (const input of inputs) {
      await checkInput(input);
    }
    return { failures, isAccepted };
  }

  return { ...fixture, sendRequest, listLeaks, fuzzRoute };
}
