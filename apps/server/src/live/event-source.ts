import type { LiveEvent } from '@sis/contract/live';
import type { Topic } from '@sis/contract/route';
import type { Database } from '../db/tables.ts';
import { notifyOnCommit } from '../db/transaction.ts';
import type { Services } from '../services.ts';

export const EVENT_CHANNEL = 'live_events';

export interface Delivery {
  userIds: readonly string[];
  event: LiveEvent;
}

export interface DeliveryContext extends Services {
  schoolId: string;
}

/** One kind of live event. Each process that has sockets of the school resolves it on arrival. */
export interface EventSource<Payload> {
  name: string;
  /** The topics that a client must read again if it missed the event. */
  listTopics(payload: Payload): readonly Topic[];
  /** Returns the event and who may receive it now, or null if nobody. */
  resolveDelivery(payload: Payload, context: DeliveryContext): Promise<Delivery | null>;
}

export interface EventEnvelope {
  sourceName: string;
  schoolId: string;
  payload: unknown;
}

/**
 * Announces an event to every process when the transaction of `db` commits. `payload` holds ids
 * only: PostgreSQL refuses a notification of 8,000 bytes.
 */
export async function publishEvent<Payload>(
  db: Database,
  source: EventSource<Payload>,
  schoolId: string,
  payload: Payload,
): Promise<void> {
  const envelope: EventEnvelope = { sourceName: source.name, schoolId, payload };
  await notifyOnCommit(db, EVENT_CHANNEL, JSON.stringify(envelope));
}
