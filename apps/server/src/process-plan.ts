import { availableParallelism } from 'node:os';
import { OperatorError } from './operator-error.ts';
import type { Settings } from './settings.ts';

const MIN_CONNECTIONS_PER_PROCESS = 6;
const MAX_POOL_SIZE = 10;
/** The LISTEN connection for live events is outside the pool. */
const UNPOOLED_CONNECTION_COUNT = 1;

interface ProcessPlan {
  processCount: number;
  poolSize: number;
}

/** Leaves half of the cores to PostgreSQL. Two processes stay, so that one serves if the other fails. */
function countServerCores(coreCount: number): number {
  return Math.max(Math.ceil(coreCount / 2), Math.min(coreCount, 2));
}

/** Divides `DATABASE_MAX_CONNECTIONS` among the server processes of this machine. */
export function planProcesses(
  settings: Pick<Settings, 'PROCESS_COUNT' | 'DATABASE_MAX_CONNECTIONS'>,
  coreCount = availableParallelism(),
): ProcessPlan {
  const maxConnections = settings.DATABASE_MAX_CONNECTIONS;
  const maxProcessCount = Math.floor(maxConnections / MIN_CONNECTIONS_PER_PROCESS);
  const processCount =
    settings.PROCESS_COUNT ?? Math.max(1, Math.min(countServerCores(coreCount), maxProcessCount));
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
