import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import { createError } from '@sis/contract/errors';
import { API_PREFIX } from '@sis/contract/route';
import type { FastifyInstance, FastifyReply } from 'fastify';

export const WEB_BUILD_DIRECTORY = fileURLToPath(new URL('../../../app/dist/web', import.meta.url));

const CONTENT_HASH_PATTERN = /[.-][0-9a-f]{32}[.@]/;

/** A file without a content hash in its name, such as the service worker, is always revalidated. */
function setCacheControl(reply: FastifyReply, path: string): void {
  const isImmutable = CONTENT_HASH_PATTERN.test(basename(path));
  void reply.header(
    'cache-control',
    isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache',
  );
}

/** Serves the browser build, and its page for every address that the app routes itself. */
export async function serveWebApp(server: FastifyInstance, buildDirectory: string): Promise<void> {
  await server.register(fastifyStatic, {
    root: buildDirectory,
    preCompressed: true,
    cacheControl: false,
    setHeaders: setCacheControl,
  });
  server.setNotFoundHandler((request, reply) => {
    const isPageRequest = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (!isPageRequest || request.url.startsWith(`${API_PREFIX}/`)) {
      throw createError('not_found');
    }
    return reply.sendFile('index.html');
  });
}
