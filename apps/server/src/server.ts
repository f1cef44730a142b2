import fastifyCookie from '@fastify/cookie';
import { MINUTE_MS } from '@sis/rules/durations';
import { fastify, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { features } from './features.ts';
import { handleError } from './http/error-handler.ts';
import { acceptUploads } from './http/file-transfer.ts';
import { registerHealthEndpoints } from './http/health.ts';
import { serveOpenApi } from './http/openapi.ts';
import { registerRoute } from './http/register-route.ts';
import { RequestLogController } from './http/request-log.ts';
import { addSecurityHeaders } from './http/security-headers.ts';
import { registerLiveEndpoint } from './live/endpoint.ts';
import { createLogger } from './logger.ts';
import type { Services } from './services.ts';

const MAX_JSON_BODY_BYTES = 2 ** 20;
/** The time to receive a whole request. It allows the largest upload at about 300 kbit/s. */
const REQUEST_TIMEOUT_MS = 10 * MINUTE_MS;
const SOCKET_INACTIVITY_TIMEOUT_MS = 2 * MINUTE_MS;

interface ServerOptions {
  logger?: FastifyBaseLogger;
  /** See `TRUSTED_PROXIES` in the settings. */
  trustedProxies?: string;
}

/** Builds the API. The entry point adds the browser app, starts the job worker and listens. */
export async function createServer(
  services: Services,
  { logger = createLogger('warn'), trustedProxies }: ServerOptions = {},
): Promise<FastifyInstance> {
  const server = fastify({
    loggerInstance: logger,
    logController: new RequestLogController(),
    trustProxy: trustedProxies,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: SOCKET_INACTIVITY_TIMEOUT_MS,
    // A request that arrives on an open connection during shutdown is still served.
    return503OnClosing: false,
    bodyLimit: MAX_JSON_BODY_BYTES,
    // Coercion would turn {"points": null} into 0.
    ajv: { customOptions: { coerceTypes: false, allowUnionTypes: true } },
  });
  server.setErrorHandler(handleError);
  addSecurityHeaders(server);
  acceptUploads(server);
  await server.register(fastifyCookie);
  await registerLiveEndpoint(
    server,
    services,
    features.flatMap((feature) => feature.eventSources ?? []),
  );
  registerHealthEndpoints(server, services.db);
  await serveOpenApi(
    server,
    features.flatMap((feature) => feature.handlers.map(({ route }) => route)),
  );

  for (const feature of features) {
    for (const handler of feature.handlers) {
      registerRoute(server, services, handler);
    }
    await feature.registerEndpoints?.(server, services);
  }
  return server;
}
