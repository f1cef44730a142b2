import { UPLOAD_CONTENT_TYPE } from '@sis/contract/files';
import { buildRequest } from '@sis/contract/request';

const REQUEST_TIMEOUT_MS = 15_000;

/** Calls `route` over HTTP. `content` is the body of an upload. */
export async function sendRequest(origin, route, input, { headers = {}, content } = {}) {
  const { method, url, body } = buildRequest(route, input);
  const response = await fetch(origin + url, {
    method,
    headers: { ...headers, 'content-type': content ? UPLOAD_CONTENT_TYPE : 'application/json' },
    body: content ?? JSON.stringify(body),
    duplex: 'half',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  return { status: response.status, output: await response.json() };
}
