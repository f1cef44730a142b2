import type { Database } from './db/tables.ts';
import type { PushSender } from './features/notifications/push-sender.ts';
import type { Mailer } from './mail/mailer.ts';

export type Clock = () => Date;

export interface ServerConfig {
  /** An origin with no trailing slash. */
  publicUrl: string;
  secretKey: string;
  dataDirectory: string;
  operatorName?: string;
}

/** What an entry point hands to the server, its jobs and the operator's commands. */
export interface Services {
  config: ServerConfig;
  /** The anonymous handle on the pool; see `createAnonymousDatabase`. */
  db: Database;
  clock: Clock;
  mailer: Mailer;
  /** Absent unless the operator supplies one. */
  pushSender?: PushSender;
}
