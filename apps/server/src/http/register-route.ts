import { API_PREFIX, hasJsonBody, type Route } from '@sis/contract/route';
import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import { runInTransaction } from '../db/transaction.ts';
import type { Services } from '../services.ts';
import { authenticateAccount, authenticateActor } from './authenticate.ts';
import { executeCommandOnce } from './command-receipts.ts';
import { type Download, prepareDownload } from './file-transfer.ts';
import type { PublicContext, RouteHandler } from './handler.ts';
import { toJsonSchema } from './json-schema.ts';
import { validateInput } from './validate-input.ts';

export function registerRoute(
  server: FastifyInstance,
  services: Services,
  handler: RouteHandler,
): void {
  const { route } = handler;
  server.route({
    method: route.method,
    url: API_PREFIX + route.path,
    schema: buildFastifySchema(route),
    async handler(request, reply): Promise<object> {
      void reply.header('cache-control', 'no-store');
      const result = await dispatchRequest(handler, {
        ...services,
        now: services.clock(),
        request,
        reply,
      });
      return route.transfer === 'download' ? prepareDownload(reply, result as Download) : result;
    },
  });
}

async function dispatchRequest(
  { route, handle }: RouteHandler,
  publicContext: PublicContext,
): Promise<object> {
  const { request } = publicContext;
  if (route.access === 'public') {
    return handle(readInput(route, request), publicContext);
  }
  if (route.access === 'account') {
    const accountContext = await authenticateAccount(publicContext);
    return handle(readInput(route, request), accountContext);
  }

  const context = await authenticateActor(publicContext, route.access);
  const input = readInput(route, request);
  // An upload must not hold a connection while its bytes arrive, so it opens its own transaction.
  if (route.method === 'GET' || route.transfer === 'upload') {
    return handle(input, context);
  }
  return runInTransaction(context.db, (db) => {
    if (route.isCommand) {
      return executeCommandOnce(route, { ...context, db }, (commandContext) =>
        handle(input, commandContext),
      );
    }
    return handle(input, { ...context, db });
  });
}

function readInput(route: Route, request: FastifyRequest): unknown {
  const payload = hasJsonBody(route) ? request.body : request.query;
  return validateInput(route.input, { ...(payload as object), ...(request.params as object) });
}

function buildFastifySchema(route: Route): FastifySchema {
  const response = { 200: toJsonSchema(route.output.describe()) };
  if (!hasJsonBody(route)) {
    return { response };
  }
  const pathParameters = route.path.match(/(?<=:)\w+/g) ?? [];
  return { response, body: toJsonSchema(route.input.omit(pathParameters).describe()) };
}
