import { Readable } from 'node:stream';
import { createError } from '@sis/contract/errors';
import { MAX_FILE_BYTES, MAX_FILE_MEGABYTES, UPLOAD_CONTENT_TYPE } from '@sis/contract/files';
import { sanitizeFileName } from '@sis/rules/file-names';
import { create as createContentDisposition } from 'content-disposition';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

/** What the handler of a `transfer: 'download'` route returns. */
export interface Download {
  fileName: string;
  contentType: string;
  content: Buffer | NodeJS.ReadableStream;
}

/** Leaves the body of an upload unread until its handler, which runs after authentication. */
export function acceptUploads(server: FastifyInstance): void {
  server.addContentTypeParser(UPLOAD_CONTENT_TYPE, (request, stream, done) => {
    const isJsonRoute = request.routeOptions.schema?.body !== undefined;
    done(isJsonRoute ? createError('invalid_input') : null, stream);
  });
}

function assertWithinFileLimit(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) {
    throw createError('payload_too_large', { params: { limitMegabytes: MAX_FILE_MEGABYTES } });
  }
}

/** Yields the body of a `transfer: 'upload'` route, and throws as soon as it passes the limit. */
export async function* readUpload({ body, headers }: FastifyRequest): AsyncGenerator<Buffer> {
  if (!(body instanceof Readable)) {
    throw createError('invalid_input');
  }
  assertWithinFileLimit(Number(headers['content-length'] ?? 0));
  let byteCount = 0;
  // Destroying the stream would close the socket before the refusal is sent.
  for await (const chunk of body.iterator({ destroyOnReturn: false })) {
    byteCount += chunk.length;
    assertWithinFileLimit(byteCount);
    yield chunk;
  }
}

/** Sets the headers that make a browser save the content and never run it as a page. */
export function prepareDownload(reply: FastifyReply, download: Download): Download['content'] {
  void reply.headers({
    'content-type': download.contentType,
    'content-disposition': createContentDisposition(sanitizeFileName(download.fileName)),
    'content-security-policy': "sandbox; default-src 'none'",
    'x-content-type-options': 'nosniff',
  });
  return download.content;
}
