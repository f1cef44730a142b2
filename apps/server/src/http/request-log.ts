import { type FastifyReply, type FastifyRequest, LogController } from 'fastify';

const SLOW_REQUEST_MS = 1000;

/** Replaces Fastify's log lines that quote a URL, which can hold a token or a searched name. */
export class RequestLogController extends LogController {
  constructor() {
    super({ disableRequestLogging: true });
  }

  /** Logs slow requests at level info and all others at level debug. */
  override requestCompleted(_error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    const durationMs = Math.round(reply.elapsedTime);
    const level = durationMs >= SLOW_REQUEST_MS ? 'info' : 'debug';
    request.log[level]({ req: request, res: reply, durationMs }, 'request completed');
  }

  override headersAlreadySent(_error: unknown, request: FastifyRequest): void {
    request.log.warn({ req: request }, 'reply was already sent');
  }
}
