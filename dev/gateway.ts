import fastifyHttpProxy from '@fastify/http-proxy';
import { API_PREFIX } from '@sis/contract/route';
import { OperatorError } from '@sis/server/operator-error';
import { fastify, type FastifyInstance } from 'fastify';
import { renderMailPage } from './mailbox/mail-page.ts';
import type { ReceivedMail } from './mailbox/mailbox.ts';
import { isPortOpen, LOOPBACK_HOST } from './ports.ts';
import { waitUntil } from './wait-until.ts';

export const MAIL_PAGE_PATH = '/dev/mail';
const UPSTREAM_START_TIMEOUT_MS = 30_000;

interface GatewayOptions {
  host: string;
  port: number;
  apiPort: number;
  appPort: number;
  mails: readonly ReceivedMail[];
}

async function registerProxy(
  gateway: FastifyInstance,
  prefix: string,
  port: number,
): Promise<void> {
  await gateway.register(fastifyHttpProxy, {
    upstream: `http://${LOOPBACK_HOST}:${port}`,
    prefix,
    rewritePrefix: prefix,
    websocket: true,
    // Holds requests while the upstream starts or restarts.
    preHandler: async () => {
      await waitUntil(() => isPortOpen(port), UPSTREAM_START_TIMEOUT_MS);
    },
  });
}

function describeListenFailure(
  { code }: NodeJS.ErrnoException,
  host: string,
  port: number,
): string {
  return code === 'EADDRINUSE'
    ? `Port ${port} is in use.\nStop the program that holds it, or choose another: PORT=${port + 1} npm run dev`
    : `Cannot listen on ${host}:${port} (${code}).\nCheck HOST and PORT.`;
}

/** Serves the API, the app's bundler and the mailbox from one origin. */
export async function startGateway({
  host,
  port,
  apiPort,
  appPort,
  mails,
}: GatewayOptions): Promise<FastifyInstance> {
  const gateway = fastify({ forceCloseConnections: true });
  gateway.get(MAIL_PAGE_PATH, (_, reply) => reply.type('text/html').send(renderMailPage(mails)));
  await registerProxy(gateway, API_PREFIX, apiPort);
  await registerProxy(gateway, '/', appPort);
  try {
    await gateway.listen({ host, port });
  } catch (cause) {
    throw new OperatorError(describeListenFailure(cause as NodeJS.ErrnoException, host, port), {
      cause,
    });
  }
  return gateway;
}
