import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { findFreePort, LOOPBACK_HOST } from '../dev/ports.ts';

/** Forwards a loopback port to `targetPort`, and injects network faults on request. */
export async function startTcpProxy(targetPort) {
  const port = await findFreePort();
  const clients = new Set();
  let shouldCut = () => false;
  let cutCount = 0;
  let isStalled = false;

  const server = createServer({ noDelay: true }, (client) => {
    const target = connect({ port: targetPort, host: LOOPBACK_HOST, noDelay: true });
    clients.add(client);
    client.pipe(target);
    target.on('data', (chunk) => {
      if (shouldCut(chunk.toString('latin1'))) {
        cutCount++;
        client.destroy();
      } else if (!isStalled) {
        client.write(chunk);
      }
    });
    // 'close' follows every error.
    client.on('error', () => {});
    target.on('error', () => {});
    target.on('close', () => client.destroySoon());
    client.on('close', () => {
      clients.delete(client);
      target.destroy();
    });
  });

  async function start() {
    isStalled = false;
    await once(server.listen(port, LOOPBACK_HOST), 'listening');
  }

  await start();
  return {
    port,
    start,
    getCutCount: () => cutCount,
    /** Closes a connection in place of each reply that `predicate` accepts. */
    cutReplies(predicate) {
      shouldCut = predicate;
    },
    /** Keeps connections open, but delivers no reply until the next `start`. */
    stall() {
      isStalled = true;
    },
    /** Closes every connection and refuses new ones. */
    async stop() {
      clients.forEach((client) => client.destroy());
      await new Promise((resolve) => server.close(resolve));
    },
  };
}
