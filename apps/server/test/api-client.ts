import { randomUUID } from 'node:crypto';
import { ApiError } from '@sis/contract/errors';
import { UPLOAD_CONTENT_TYPE } from '@sis/contract/files';
import { buildRequest } from '@sis/contract/request';
import { HEADERS } from '@sis/contract/route';
import { signAccessToken } from '../src/http/access-token.ts';
import { createTestSession } from './test-accounts.ts';

function readOutput(response) {
  if (response.statusCode !== 200) {
    throw new ApiError(response.statusCode, response.json());
  }
  return response.json();
}

/** Calls routes through the whole HTTP stack, as `user` or anonymously. */
export function createApiClient(fastify, services, user?) {
  let session;

  async function getAuthHeaders() {
    if (!user) {
      return {};
    }
    session ??= createTestSession(services, user);
    const token = signAccessToken(await session, services.config.secretKey, services.clock());
    return { authorization: `Bearer ${token}`, [HEADERS.profileId]: user.id };
  }

  /** Returns the raw response. */
  async function send(route, input = {}, headers = {}) {
    const commandHeaders = route.isCommand ? { [HEADERS.commandId]: randomUUID() } : {};
    return fastify.inject({
      ...buildRequest(route, input),
      headers: { ...(await getAuthHeaders()), ...commandHeaders, ...headers },
    });
  }

  /** Returns the output, or throws an ApiError whose message contains the error code. */
  async function call(route, input = {}, headers = {}) {
    return readOutput(await send(route, input, headers));
  }

  /** Like `call`, for a route whose body is the file `content`. */
  async function upload(route, input, content) {
    const headers = { ...(await getAuthHeaders()), 'content-type': UPLOAD_CONTENT_TYPE };
    return readOutput(
      await fastify.inject({ ...buildRequest(route, input), headers, body: content }),
    );
  }

  return { call, send, upload, getAuthHeaders };
}
