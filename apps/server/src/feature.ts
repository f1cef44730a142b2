import type { FastifyInstance } from 'fastify';
import type { RouteHandler } from './http/handler.ts';
import type { Job } from './jobs/job.ts';
import type { EventSource } from './live/event-source.ts';
import type { Services } from './services.ts';

/** What one directory under src/features adds to the server. */
export interface Feature {
  handlers: RouteHandler[];
  jobs?: Job<unknown>[];
  eventSources?: EventSource<unknown>[];
  /** Registers endpoints that are not routes of the contract. */
  registerEndpoints?: (server: FastifyInstance, services: Services) => Promise<void>;
}
