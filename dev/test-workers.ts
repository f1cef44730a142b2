import { availableParallelism } from 'node:os';

/** A test server opens up to 12 connections, and PostgreSQL allows 100 by default. */
const MAX_WORKER_COUNT = 6;

export const TEST_WORKER_COUNT = Math.min(availableParallelism(), MAX_WORKER_COUNT);
