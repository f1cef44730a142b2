import { defineRoute } from '@sis/contract/route';
import { fastify } from 'fastify';
import { expect, test, vi } from 'vitest';
import { array, object, string } from 'yup';
import { createApiClient } from '../../test/api-client.ts';
import { defineHandler } from './handler.ts';
import { registerRoute } from './register-route.ts';

const peopleSchema = object({ people: array(object({ name: string().required() })).required() });
const route = defineRoute({
  summary: 'Save people',
  method: 'POST',
  path: '/people',
  access: 'public',
  topics: [],
  input: peopleSchema,
  output: peopleSchema,
});

const DECLARED_FIELDS = { people: [{ name: 'Eva' }] };
const WITH_UNDECLARED_FIELDS = {
  people: [{ name: 'Eva', email: 'eva@example.org' }],
  role: 'admin',
};

function callRoute(handle, input) {
  const server = fastify();
  const services = { clock: () => new Date() };
  registerRoute(server, services, defineHandler(route, handle));
  return createApiClient(server, services).call(route, input);
}

test('an undeclared input field does not reach the handler', async () => {
  const handle = vi.fn().mockResolvedValue(DECLARED_FIELDS);
  await callRoute(handle, WITH_UNDECLARED_FIELDS);
  expect(handle).toHaveBeenCalledWith(DECLARED_FIELDS, expect.anything());
});

test('an undeclared output field does not reach the client', async () => {
  expect(await callRoute(async () => WITH_UNDECLARED_FIELDS, DECLARED_FIELDS)).toEqual(
    DECLARED_FIELDS,
  );
});
