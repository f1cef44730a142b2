import type { Conflict } from '@sis/contract/commands';
import type { Route } from '@sis/contract/route';
import type { RequestFailure } from '../session/http-client.ts';
import type { Session } from '../session/session.ts';
import type { Timestamp } from './command-age.ts';
import type { ReadCall } from './read-call.ts';
import {
  createVersionedRecords,
  type Migration,
  type VersionedRecords,
} from './versioned-records.ts';

/** Append one whenever a release changes `Command`, or the path or input of a queued route. */
const COMMAND_MIGRATIONS: Migration[] = [];

/** Tells the user what a command holds, in the lists of unsent and refused work. */
export interface CommandSummary {
  title: string;
  details: string;
}

export interface Command {
  /** The idempotency key. */
  id: string;
  /** The position in the outbox, which does not depend on the clock. */
  sequenceNumber: number;
  route: Pick<Route, 'method' | 'path' | 'topics'>;
  input: object;
  summary: CommandSummary;
  madeAt: Timestamp;
  /** The reads of its topics that were open when it was made. */
  affectedReads: ReadCall[];
  /**
   * `pending`: the server has not confirmed it. `accepted`: its result is not in the cache yet.
   * `refused` and `conflicted`: kept until the author dismisses it.
   */
  status: 'pending' | 'accepted' | 'refused' | 'conflicted';
  refusal?: RequestFailure;
  conflicts: Conflict[];
}

export function openCommandRecords(session: Session, profileId: string): VersionedRecords<Command> {
  return createVersionedRecords(session.openStorage('outbox', profileId), COMMAND_MIGRATIONS);
}

/** True while screens lay the command's input over server data. */
export function isOverlaid({ status }: Command): boolean {
  return status === 'pending' || status === 'accepted';
}
