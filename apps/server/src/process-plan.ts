import { availableParallelism } from 'node:os';
import { OperatorError } from './operator-error.ts';
import type { Settings } from './settings.ts';

/** The rest is left to PostgreSQL. On four cores, three processes serve more than two or four. */
const SERVER_SHARE_OF_CORES = 0.75;
const MIN_CONNECTIONS_PER_PROCESS = 6;
const MAX_POOL_SIZE = 10;
/** The LISTEN connection for live events is outside the pool. */
const UNPOOLED_CONNECTION_COUNT = 1;

interface ProcessPlan {
  processCount: number;
  poolSize: number;
}

/** Divides `DATABASE_MAX_CONNECTIONS` among the server processes of this machine. */
export function planProcesses(
  settings: Pick<Settings, 'PROCESS_COUNT' | 'DATABASE_MAX_CONNECTIONS'>,
  coreCount = availableParallelism(),
): ProcessPlan {
  const maxConnections = settings.DATABASE_MAX_CONNECTIONS;
  const maxProcessCount = Math.floor(maxConnections / MIN_CONNECTIONS_PER_PROCESS);
  const serverCoreCount = Math.ceil(coreCount * SERVER_SHARE_OF_CORES);
  const processCount =
    settings.PROCESS_COUNT ?? Math.max(1, Math.min(serverCoreCount, maxProcessCount));
  if (processCount > maxProcessCount) {
    throw new OperatorError(
      `DATABASE_MAX_CONNECTIONS is ${maxConnections}, but PROCESS_COUNT=${processCount} needs at least ${processCount * MIN_CONNECTIONS_PER_PROCESS}.`,
    );
  }
  const connectionsPerProcess = Math.floor(maxConnections / processCount);
  return {
    processCount,
    poolSize: Math.min(MAX_POOL_SIZE, connectionsPerProcess - UNPOOLED_CONNECTION_COUNT),
  };
}
