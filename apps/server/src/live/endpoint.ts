import { once } from 'node:events';
import fastifyWebsocket, { type WebSocket } from '@fastify/websocket';
import { createError } from '@sis/contract/errors';
import {
  type AuthenticationFrame,
  authenticationFrameSchema,
  LIVE_PATH,
  type LiveEvent,
  UNAUTHENTICATED_CLOSE_CODE,
} from '@sis/contract/live';
import type { FastifyInstance } from 'fastify';
import { verifyAccessToken } from '../http/access-token.ts';
import { validateInput } from '../http/validate-input.ts';
import type { Services } from '../services.ts';
import { findSessionActor } from '../system/actors.ts';
import { ChannelListener } from './channel-listener.ts';
import { EVENT_CHANNEL, type EventSource } from './event-source.ts';
import { refetchHintSource } from './refetch-hints.ts';
import { SocketHub, type Subscriber, TRY_AGAIN_CLOSE_CODE } from './socket-hub.ts';

const MAX_FRAME_BYTES = 64 * 1024;
const AUTHENTICATION_TIMEOUT_MS = 10_000;
const PING_INTERVAL_MS = 30_000;
/** Expiry sends no notification, so sessions are also checked periodically. */
const ACCESS_CHECK_INTERVAL_MS = 30_000;

async function readAuthenticationFrame(socket: WebSocket): Promise<AuthenticationFrame | null> {
  try {
    const [frame] = await once(socket, 'message', {
      signal: AbortSignal.timeout(AUTHENTICATION_TIMEOUT_MS),
    });
    return validateInput(authenticationFrameSchema, JSON.parse(String(frame)));
  } catch {
    return null;
  }
}

async function authenticateSocket(
  socket: WebSocket,
  { db, config, clock }: Services,
): Promise<Subscriber | null> {
  const frame = await readAuthenticationFrame(socket);
  const claims = frame && verifyAccessToken(frame.accessToken, config.secretKey, clock());
  const actor = claims && (await findSessionActor(db, claims.sessionId, frame.profileId, clock()));
  return actor ? { ...claims, socket, schoolId: actor.schoolId, userId: actor.userId } : null;
}

/** Pings keep proxies from closing an idle socket, and reveal a peer that has vanished. */
function startPinging(socket: WebSocket): void {
  let hasAnswered = true;
  const timer = setInterval(() => {
    if (hasAnswered) {
      hasAnswered = false;
      socket.ping();
    } else {
      socket.terminate();
    }
  }, PING_INTERVAL_MS);
  socket.on('pong', () => {
    hasAnswered = true;
  });
  socket.once('close', () => clearInterval(timer));
}

export async function registerLiveEndpoint(
  server: FastifyInstance,
  services: Services,
  featureSources: EventSource<unknown>[],
): Promise<void> {
  await server.register(fastifyWebsocket, {
    options: { maxPayload: MAX_FRAME_BYTES },
    errorHandler: (_error, socket) => socket.terminate(),
    // A closing handshake with a phone that has lost its signal would delay shutdown by 30 s.
    async preClose() {
      server.websocketServer.clients.forEach((socket) => socket.terminate());
      server.websocketServer.close();
    },
  });

  const hub = new SocketHub(services, [refetchHintSource, ...featureSources], (error) =>
    server.log.error({ err: error }, 'live event failed'),
  );
  const listener = new ChannelListener(services.db, {
    handlersByChannel: {
      [EVENT_CHANNEL]: (payload) => hub.deliverEvent(JSON.parse(payload)),
      access_changed: (accountId) => hub.closeRevokedSockets(accountId),
    },
    onConnected: () => hub.recentTopics.startRecording(),
    onConnectionLost: () =>
      server.websocketServer.clients.forEach((socket) => socket.close(TRY_AGAIN_CLOSE_CODE)),
  });
  const accessTimer = setInterval(
    () => hub.closeRevokedSockets(),
    ACCESS_CHECK_INTERVAL_MS,
  ).unref();
  server.addHook('onReady', () => listener.start());
  server.addHook('onClose', () => {
    clearInterval(accessTimer);
    return listener.stop();
  });

  server.get(
    LIVE_PATH,
    {
      websocket: true,
      async onRequest({ headers: { origin } }) {
        if (origin !== undefined && origin !== services.config.publicUrl) {
          throw createError('forbidden');
        }
      },
    },
    async (socket) => {
      const subscriber = await authenticateSocket(socket, services);
      if (!subscriber) {
        socket.close(UNAUTHENTICATED_CLOSE_CODE);
      } else if (!listener.isListening) {
        socket.close(TRY_AGAIN_CLOSE_CODE);
      } else if (socket.readyState === socket.OPEN) {
        hub.addSubscriber(subscriber);
        startPinging(socket);
        const recentTopics = hub.recentTopics.listTopics(subscriber.schoolId);
        socket.send(JSON.stringify({ type: 'ready', recentTopics } satisfies LiveEvent));
      }
    },
  );
}
