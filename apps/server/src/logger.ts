import { getSystemErrorName } from 'node:util';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { type DestinationStream, type Logger, pino, stdTimeFunctions } from 'pino';

export const LOG_LEVELS = ['debug', 'info', 'warn', 'error'] as const;

/** Properties of system, PostgreSQL and SMTP errors that never hold a user's value. */
const SAFE_ERROR_PROPERTIES = ['code', 'syscall', 'table', 'column', 'constraint', 'responseCode'];

function getStackFrames(stack = ''): string[] {
  return stack.match(/(?<=^ {4}at ).*:\d+:\d+\)?$/gm) ?? [];
}

/** Omits the message: PostgreSQL quotes values in it, and a mail server quotes addresses. */
function serializeError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  const { errno = 0 } = error as NodeJS.ErrnoException;
  return {
    type: error.constructor.name,
    ...Object.fromEntries(
      Object.entries(error).filter(([name]) => SAFE_ERROR_PROPERTIES.includes(name)),
    ),
    systemError: errno < 0 ? getSystemErrorName(errno) : undefined,
    stack: getStackFrames(error.stack?.replace(error.message, '')),
  };
}

/** Creates a JSON logger that writes no URL, header, client address or error message. */
export function createLogger(
  level: (typeof LOG_LEVELS)[number],
  destination?: DestinationStream,
): Logger {
  return pino(
    {
      level,
      timestamp: stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: {
        err: serializeError,
        req: ({ method, routeOptions }: FastifyRequest) => ({ method, route: routeOptions?.url }),
        res: ({ statusCode }: FastifyReply) => ({ statusCode }),
      },
      // The WebSocket plugin logs a URL as `path`.
      redact: ['path'],
      hooks: {
        // Fastify, its plugins and pino itself use an error's message as the log message.
        logMethod(parameters, log) {
          const [fields, message] = parameters as unknown[];
          const error = fields instanceof Error ? fields : (fields as { err?: unknown })?.err;
          if (error instanceof Error && (message ?? error.message) === error.message) {
            log.call(this, fields, 'operation failed');
          } else {
            log.apply(this, parameters);
          }
        },
      },
    },
    destination,
  );
}
