import { once } from 'node:events';
import { LIVE_PATH } from '@sis/contract/live';

/**
 * Opens a socket as `user` and returns once it is ready or the server has closed it. `events`
 * collects what follows.
 */
export async function connectLiveClient(server, user) {
  await server.fastify.ready();
  const { authorization } = await server.actAs(user).getAuthHeaders();
  const socket = await server.fastify.injectWS(LIVE_PATH);
  const closeCode = new Promise((resolve) => socket.once('close', resolve));
  socket.send(
    JSON.stringify({ accessToken: authorization.replace('Bearer ', ''), profileId: user.id }),
  );
  const isReady = await Promise.race([
    once(socket, 'message').then(() => true),
    closeCode.then(() => false),
  ]);

  const events = [];
  socket.on('message', (frame) => events.push(JSON.parse(frame)));
  return { socket, isReady, events, closeCode };
}
