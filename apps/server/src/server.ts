import fastifyCookie from '@fastify/cookie';
import { fastify, type FastifyInstance } from 'fastify';
import { features } from './features.ts';
import { handleError } from './http/error-handler.ts';
import { acceptUploads } from './http/file-transfer.ts';
import { registerRoute } from './http/register-route.ts';
import { registerLiveEndpoint } from './live/endpoint.ts';
import type { Services } from './services.ts';

const MAX_JSON_BODY_BYTES = 2 ** 20;

/** Builds the API. The entry point adds the browser app, starts the job worker and listens. */
export async function createServer(services: Services): Promise<FastifyInstance> {
  const server = fastify({
    logger: { level: 'warn' },
    bodyLimit: MAX_JSON_BODY_BYTES,
    // Coercion would turn {"points": null} into 0.
    ajv: { customOptions: { coerceTypes: false, allowUnionTypes: true } },
  });
  server.setErrorHandler(handleError);
  acceptUploads(server);
  await server.register(fastifyCookie);
  await registerLiveEndpoint(
    server,
    services,
    features.flatMap((feature) => feature.eventSources ?? []),
  );

  for (const feature of features) {
    for (const handler of feature.handlers) {
      registerRoute(server, services, handler);
    }
    await feature.registerEndpoints?.(server, services);
  }
  return server;
}
