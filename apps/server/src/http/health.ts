import { setTimeout } from 'node:timers/promises';
import { API_PREFIX } from '@sis/contract/route';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { getSystemDatabase } from '../access/system-database.ts';
import type { Database } from '../db/tables.ts';

export const HEALTH_PATH = `${API_PREFIX}/health`;
export const READINESS_PATH = `${API_PREFIX}/ready`;
const READINESS_TIMEOUT_MS = 2000;

function isDatabaseAvailable(db: Database): Promise<boolean> {
  const query = sql`select 1`.execute(getSystemDatabase(db));
  return Promise.race([
    query.then(() => true).catch(() => false),
    setTimeout(READINESS_TIMEOUT_MS, false, { ref: false }),
  ]);
}

/** Health says that the process answers. Readiness says that it also reaches the database. */
export function registerHealthEndpoints(server: FastifyInstance, db: Database): void {
  server.get(HEALTH_PATH, (_request, reply) =>
    reply.header('cache-control', 'no-store').send({ status: 'ok' }),
  );
  server.get(READINESS_PATH, async (_request, reply) => {
    const isReady = await isDatabaseAvailable(db);
    return reply
      .status(isReady ? 200 : 503)
      .header('cache-control', 'no-store')
      .send({ status: isReady ? 'ok' : 'unavailable' });
  });
}
