import cluster from 'node:cluster';
import { MINUTE_MS } from '@sis/rules/durations';
import type { FastifyInstance } from 'fastify';
import type { ConnectionConfig } from './db/pool.ts';
import { serveWebApp, WEB_BUILD_DIRECTORY } from './http/web-app.ts';
import { startWorker } from './jobs/worker.ts';
import { createLogger } from './logger.ts';
import { OperatorError } from './operator-error.ts';
import { planProcesses } from './process-plan.ts';
import { openServices } from './production-services.ts';
import { createServer } from './server.ts';
import type { Settings } from './settings.ts';
import { SHUTDOWN_TIMEOUT_MS, waitForStopSignal } from './stop-signal.ts';

const IDLE_CONNECTION_CHECK_INTERVAL_MS = 100;
const IDLE_DATABASE_CONNECTION_TIMEOUT_MS = 30 * MINUTE_MS;

/** Migrations and the operator's commands run without these limits. */
const DATABASE_TIMEOUTS: ConnectionConfig = {
  // Also limits the wait for a free connection of the pool.
  connectionTimeoutMillis: 5000,
  statement_timeout: 60_000,
  // Enforced by the client, for a database host that has stopped answering.
  query_timeout: 65_000,
  // Frees the row locks of a server machine that has vanished.
  idle_in_transaction_session_timeout: 120_000,
};

async function startListening(server: FastifyInstance, { HOST, PORT }: Settings): Promise<void> {
  await server.ready();
  try {
    await server.listen({ host: HOST, port: PORT });
  } catch (cause) {
    const { code } = cause as NodeJS.ErrnoException;
    throw new OperatorError(`Cannot listen on ${HOST}:${PORT} (${code}).\nCheck HOST and PORT.`, {
      cause,
    });
  }
}

/** Serves requests and runs jobs in this process until a stop signal, then drains both and exits. */
export async function runServer(settings: Settings): Promise<never> {
  const logger = createLogger(settings.LOG_LEVEL);
  const { services, pool } = await openServices(settings, {
    ...DATABASE_TIMEOUTS,
    // A new connection has to prepare and plan every statement again.
    idleTimeoutMillis: IDLE_DATABASE_CONNECTION_TIMEOUT_MS,
    max: planProcesses(settings).poolSize,
  });
  const server = await createServer(services, { logger, trustedProxies: settings.TRUSTED_PROXIES });
  await serveWebApp(server, WEB_BUILD_DIRECTORY);
  await startListening(server, settings);
  const stopSignal = waitForStopSignal();
  const worker = await startWorker(services, pool, (message, error) =>
    logger.error({ err: error }, message),
  );
  // Node's own report would print the error's message and properties.
  process.on('uncaughtException', (error) => {
    logger.fatal({ err: error }, 'uncaught exception');
    process.exit(1);
  });
  if (cluster.isPrimary) {
    logger.info({ processCount: 1 }, 'server ready');
  }

  await stopSignal;
  logger.info('shutting down');
  setTimeout(() => {
    logger.error('shutdown timed out');
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS);
  // `close` ends only the connections that are idle at that moment, not those that finish later.
  setInterval(() => server.server.closeIdleConnections(), IDLE_CONNECTION_CHECK_INTERVAL_MS);
  await Promise.allSettled([server.close(), worker.stop()]);
  await pool.end();
  process.exit(0);
}
