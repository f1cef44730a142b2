import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import { createError } from '@sis/contract/errors';
import { API_PREFIX } from '@sis/contract/route';
import type { FastifyInstance } from 'fastify';

export const WEB_BUILD_DIRECTORY = fileURLToPath(new URL('../../../app/dist/web', import.meta.url));

/** Serves the browser build, and its page for every address that the app routes itself. */
export async function serveWebApp(server: FastifyInstance, buildDirectory: string): Promise<void> {
  await server.register(fastifyStatic, { root: buildDirectory });
  server.setNotFoundHandler((request, reply) => {
    const isPageRequest = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (!isPageRequest || request.url.startsWith(`${API_PREFIX}/`)) {
      throw createError('not_found');
    }
    return reply.sendFile('index.html');
  });
}
