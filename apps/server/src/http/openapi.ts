import fastifySwagger from '@fastify/swagger';
import { UPLOAD_CONTENT_TYPE } from '@sis/contract/files';
import { API_PREFIX, hasJsonBody, HEADERS, type Route } from '@sis/contract/route';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { number, object, string } from 'yup';
import { type JsonSchema, toJsonSchema } from './json-schema.ts';

export const OPENAPI_PATH = `${API_PREFIX}/openapi.json`;

const BINARY_CONTENT = { schema: { type: 'string', format: 'binary' } };
const ERROR_RESPONSE = {
  description: 'A refusal or failure',
  ...toJsonSchema(
    object({ code: string().required(), field: string(), params: object() }).describe(),
  ),
};

function describeAccess({ access }: Route): string {
  if (access === 'public') {
    return 'Needs no session.';
  }
  return access === 'account' ? 'Needs a session.' : `Roles: ${access.join(', ')}.`;
}

function describeHeaders({ access, isCommand }: Route): JsonSchema {
  const headers = object({
    ...(Array.isArray(access) && { [HEADERS.profileId]: string().required() }),
    ...(isCommand && { [HEADERS.commandId]: string().required(), [HEADERS.commandAge]: number() }),
  });
  return toJsonSchema(headers.describe());
}

function describeRoute(route: Route): FastifySchema {
  const pathParameters = route.path.match(/(?<=:)\w+/g) ?? [];
  const payload = toJsonSchema(route.input.omit(pathParameters).describe());
  const output =
    route.transfer === 'download'
      ? { content: { '*/*': BINARY_CONTENT } }
      : toJsonSchema(route.output.describe());
  return {
    summary: route.summary,
    description: describeAccess(route),
    tags: route.path.split('/').slice(1, 2),
    security: route.access === 'public' ? [] : [{ accessToken: [] }],
    headers: describeHeaders(route),
    params: toJsonSchema(route.input.pick(pathParameters).describe()),
    ...(hasJsonBody(route) ? { body: payload } : { querystring: payload }),
    ...(route.transfer === 'upload' && {
      body: { content: { [UPLOAD_CONTENT_TYPE]: BINARY_CONTENT } },
    }),
    response: { 200: { description: 'Success', ...output }, default: ERROR_RESPONSE },
  };
}

/** Serves the OpenAPI document of `routes`. Call it before they are registered. */
export async function serveOpenApi(server: FastifyInstance, routes: Route[]): Promise<void> {
  await server.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'School information system', version: '1' },
      components: {
        securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      },
    },
    transform({ url, route: endpoint }) {
      const route = routes.find(
        ({ method, path }) => method === endpoint.method && API_PREFIX + path === url,
      );
      return { url, schema: route ? describeRoute(route) : { hide: true } };
    },
  });
  server.get(OPENAPI_PATH, () => server.swagger());
}
